import { billApi } from '../../core/contracts/bills';
import { materialApi } from '../../core/contracts/materials';
import { partyApi } from '../../core/contracts/parties';
import { progressApi } from '../../core/contracts/progress';
import { stockApi } from '../../core/contracts/stock';
import { workOrderApi } from '../../core/contracts/workOrders';
import { today } from './company';
import { newLedger } from './ledger';

/** Short ways to order, measure and bill for `world.partyId`. */
export function billingOf({ admin, engineer, projectId, partyId, addBoqItem }) {
  const account = { projectId, partyId };
  const draft = (fields, author = engineer) =>
    author.call(billApi.create, { ...account, ...fields });
  const pass = async ({ id }) => {
    await engineer.call(billApi.verify, { id });
    return admin.call(billApi.approve, { id });
  };
  const log = (boqItemId, qty, fields = {}) =>
    engineer.call(progressApi.log, {
      boqItemId,
      qty,
      partyId,
      date: today(),
      ...fields,
    });
  return {
    account,
    draft,
    pass,
    log,
    /** Drafts, verifies and approves. */
    post: async fields => pass(await draft(fields)),
    refusal: async (fields, author = engineer) =>
      (await author.refused(billApi.create, { ...account, ...fields })).code,
    /** An order of one item, 100 at 40 unless given, with `measured` of it logged. */
    async order({ measured = undefined, ...line } = {}, author = admin) {
      const boqItemId = line.boqItemId ?? (await addBoqItem()).id;
      const { id } = await author.call(workOrderApi.create, {
        ...account,
        lines: [{ qty: '100', rate: '40', ...line, boqItemId }],
      });
      return {
        workOrderId: id,
        boqItemId,
        entry: measured && (await log(boqItemId, measured)),
        some: qty => ({ workOrderId: id, lines: [{ boqItemId, qty }] }),
        read: () => admin.call(workOrderApi.read, { id }),
      };
    },
    async receive(qty, fields = {}) {
      const material = await admin.call(materialApi.create, {
        projectId,
        name: `Cement ${crypto.randomUUID().slice(0, 8)}`,
        unit: 'bags',
        reorderLevel: '0',
      });
      return admin.call(stockApi.record, {
        materialId: material.id,
        kind: 'receive',
        qty,
        date: today(),
        vendorId: partyId,
        rate: '400',
        qualityGrade: 'A',
        ...fields,
      });
    },
  };
}

export async function newBilling({ retentionPct = '0', ...options } = {}) {
  const ledger = await newLedger(options);
  const world = { ...ledger, engineer: await ledger.addMember('engineer') };
  await ledger.admin.call(partyApi.update, {
    id: ledger.partyId,
    retentionPct,
  });
  return { ...world, ...billingOf(world) };
}
