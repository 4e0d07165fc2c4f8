import { boqApi } from '../../core/contracts/boq';
import { indentApi } from '../../core/contracts/indents';
import { itemCheckApi } from '../../core/contracts/materialQuality';
import { materialApi, type Material } from '../../core/contracts/materials';
import { stockApi } from '../../core/contracts/stock';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { addDays, type Instant } from '../../core/domain/calendar';
import { uploadPhoto } from './photos';
import { sampleToday, siteTime, type Sample, type SampleSite } from './sample';

const daysAgo = (days: number, time: string): Instant =>
  siteTime(addDays(sampleToday(), -days), time);

async function addIndents(
  { admin, engineer, storekeeper, firms }: Sample,
  [, steel, sand, aggregate, blocks]: Material[],
): Promise<void> {
  async function submitted(
    age: number,
    remarks: string,
    ...lines: [Material | undefined, string][]
  ): Promise<{ id: string }> {
    const author = engineer.at(daysAgo(age, '11:00'));
    const { id } = await author.call(indentApi.create, {
      projectId: steel!.projectId,
      neededBy: addDays(sampleToday(), 7 - age),
      remarks,
      lines: lines.map(([material, qty]) => ({
        materialId: material!.id,
        qty,
      })),
    });
    await author.call(indentApi.submit, { id });
    return { id };
  }
  await admin.at(daysAgo(9, '15:00')).call(indentApi.reject, {
    ...(await submitted(9, 'For the terrace slab', [steel, '9000'])),
    reason: 'Use the offcuts in the yard first, then ask again.',
  });
  await admin
    .at(daysAgo(4, '15:00'))
    .call(
      indentApi.approve,
      await submitted(
        4,
        'For the fourth-floor slab',
        [sand, '40'],
        [aggregate, '60'],
      ),
    );
  await storekeeper.at(daysAgo(1, '12:20')).call(stockApi.record, {
    materialId: sand!.id,
    kind: 'receive',
    qty: '24',
    date: addDays(sampleToday(), -1),
    vendorId: firms.quarryVendor.id,
    rate: '1270',
    qualityGrade: 'A',
    deliveryNote: 'DC-7741',
    photoIds: [await uploadPhoto(storekeeper)],
  });
  await submitted(1, 'Third-floor walls start on Monday', [blocks, '2400']);
}

/** Indents in each state, a count that finds cement short, one that waits, and cement running low. */
export async function addStoreStories(
  sample: Sample,
  materials: Material[],
): Promise<void> {
  const { admin, storekeeper } = sample;
  await addIndents(sample, materials);
  const [cement, ...others] = await Promise.all(
    materials.map(({ id }) => storekeeper.call(materialApi.read, { id })),
  );
  const { id, projectId, onHand } = cement!;
  const count = await storekeeper.call(stockCountApi.submit, {
    projectId,
    date: sampleToday(),
    lines: [
      { materialId: id, countedQty: String(Number(onHand) - 14) },
      ...others.map(other => ({
        materialId: other.id,
        countedQty: other.onHand,
      })),
    ],
  });
  await admin.call(stockCountApi.approve, { id: count.id });
  await storekeeper.call(stockCountApi.submit, {
    projectId,
    date: sampleToday(),
    lines: others.slice(-1).map(other => ({
      materialId: other.id,
      countedQty: String(Math.floor(Number(other.onHand) * 0.98)),
    })),
  });
  await storekeeper.call(materialApi.update, {
    id,
    reorderLevel: String(Math.ceil(Number(onHand) / 50) * 50),
  });
}

/** Finished items have passed; the concrete under way on the first site has not. */
export async function addChecks(
  { engineer, firms, sites }: Sample,
  site: SampleSite,
): Promise<void> {
  const { id: projectId, lat, lng } = site.project;
  const { items } = await engineer.call(boqApi.list, { projectId });
  for (const {
    id: boqItemId,
    code,
    section,
    installedQty,
    plannedQty,
  } of items) {
    if (site === sites[0] && code === '2.3') {
      await engineer.at(daysAgo(2, '15:40')).call(itemCheckApi.record, {
        boqItemId,
        stage: 'installation',
        outcome: 'failed',
        remarks: 'Cover to the bars is under 20 mm on beam B7, third floor.',
        partyId: firms.civil.id,
        lat,
        lng,
      });
    } else if (installedQty === plannedQty) {
      const passed = { boqItemId, outcome: 'passed' } as const;
      await engineer
        .at(daysAgo(1, '11:15'))
        .call(itemCheckApi.record, { ...passed, stage: 'installation' });
      if (section === 'Substructure') {
        await engineer
          .at(daysAgo(1, '16:30'))
          .call(itemCheckApi.record, { ...passed, stage: 'handover' });
      }
    }
  }
}
