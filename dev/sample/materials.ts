import { materialApi, type Material } from '../../core/contracts/materials';
import { progressApi, type ProgressEntry } from '../../core/contracts/progress';
import { normApi } from '../../core/contracts/reconciliation';
import { stockApi, type StockEntryInput } from '../../core/contracts/stock';
import { createRandom } from '../random';
import { addChecks, addStoreStories } from './materialStories';
import { CEMENT, MATERIALS, type SampleMaterial } from './materialList';
import { siteTime, type Sample, type SampleSite } from './sample';

const ALLOWED_WASTE_PCT = '3';

/** Issues follow the progress, and a delivery comes whenever the next issue would leave the stock low. */
async function keepStore(
  { engineer, storekeeper, firms }: Sample,
  { project, items }: SampleSite,
  kind: SampleMaterial,
  work: ProgressEntry[],
): Promise<Material> {
  const { name, unit, load, reorderLevel, norms } = kind;
  const random = createRandom(load);
  const material = await storekeeper.call(materialApi.create, {
    projectId: project.id,
    name,
    unit,
    reorderLevel: String(reorderLevel),
  });
  const materialId = material.id;
  const normOf = new Map(items.map(({ id, code }) => [id, norms[code] ?? 0]));
  for (const [boqItemId, norm] of [...normOf].filter(([, qty]) => qty)) {
    await engineer.call(normApi.set, {
      boqItemId,
      materialId,
      qtyPerUnit: String(norm),
      allowedWastePct: ALLOWED_WASTE_PCT,
    });
  }

  let onHand = 0;
  for (const { date, boqItemId, partyId, qty: installed } of work) {
    const record = (
      time: string,
      qty: number,
      entry: Omit<StockEntryInput, 'materialId' | 'date' | 'qty'>,
    ): Promise<unknown> => {
      onHand += entry.kind === 'receive' ? qty : -qty;
      return storekeeper.at(siteTime(date, time)).call(stockApi.record, {
        ...entry,
        materialId,
        date,
        qty: String(qty),
      });
    };
    const isCareless =
      kind === CEMENT &&
      partyId === firms.civil.id &&
      project.name.startsWith('Riverside');
    const used =
      Number(installed) * normOf.get(boqItemId)! * (isCareless ? 1.07 : 1.01);
    const qty = Number(used.toFixed(unit === 'm³' ? 2 : 0));
    while (onHand - qty <= reorderLevel * 1.2) {
      await record('09:10', load, {
        kind: 'receive',
        vendorId:
          firms[
            kind === CEMENT && random.chance(0.3) ? 'steelVendor' : kind.vendor
          ].id,
        rate: String(Math.round((kind.rate * random.between(97, 104)) / 100)),
        qualityGrade: random.chance(0.12) ? 'B' : 'A',
        deliveryNote: `DC-${random.between(1000, 9999)}`,
        rejectedQty: random.chance(0.12) ? String(load / 20) : null,
      });
    }
    if (qty > 0) {
      await record('10:00', qty, {
        kind: 'issue',
        toPartyId: partyId,
        boqItemId,
      });
    }
    if (load > 100 && random.chance(0.06)) {
      await record('16:00', Math.ceil(reorderLevel / 25), {
        kind: 'wastage',
        remarks: 'Damaged in the store',
      });
    }
  }
  return material;
}

async function stockSite(
  sample: Sample,
  site: SampleSite,
): Promise<Material[]> {
  const { items: progress } = await sample.admin.call(progressApi.list, {
    projectId: site.project.id,
    limit: 500,
  });
  const codeOf = new Map(site.items.map(({ id, code }) => [id, code]));
  return Promise.all(
    MATERIALS.flatMap(kind => {
      const work = progress
        .filter(entry => codeOf.get(entry.boqItemId)! in kind.norms)
        .reverse();
      return work.length > 0 ? keepStore(sample, site, kind, work) : [];
    }),
  );
}

export async function addMaterials(sample: Sample): Promise<void> {
  const [firstStore = []] = await Promise.all(
    sample.sites.map(site => stockSite(sample, site)),
  );
  await addStoreStories(sample, firstStore);
  await Promise.all(sample.sites.map(site => addChecks(sample, site)));
}
