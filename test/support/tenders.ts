import { changeOrderApi } from '../../core/contracts/changeOrders';
import { tenderApi } from '../../core/contracts/tenders';

const ITEMS = [
  {
    code: 'C1',
    description: 'Concrete',
    unit: 'm³',
    plannedQty: '100',
    rate: '50',
  },
  {
    code: 'P1',
    description: 'Plaster',
    unit: 'm²',
    plannedQty: '200',
    rate: '10',
  },
];

/** A tender for the whole of some new BOQ items. */
export async function openTender(
  { admin, projectId, addBoqItem, addParty },
  items = ITEMS,
) {
  const lines = [];
  for (const item of items) {
    const { id, plannedQty } = await addBoqItem(item);
    lines.push({ boqItemId: id, qty: plannedQty });
  }
  const { id } = await admin.call(tenderApi.create, {
    projectId,
    title: 'Structure',
    lines,
  });
  const ratesOf = (...rates) =>
    lines.map(({ boqItemId }, place) => ({ boqItemId, rate: rates[place] }));
  return {
    id,
    lines,
    ratesOf,
    read: () => admin.call(tenderApi.read, { id }),
    /** Answers the new bidder's party id. */
    async bid(name, ...rates) {
      const partyId = (await addParty({ name })).id;
      await admin.call(tenderApi.putBid, {
        id,
        partyId,
        rates: ratesOf(...rates),
      });
      return partyId;
    },
  };
}

export function changesOf({ admin, engineer, projectId, partyId }) {
  const input = fields => ({
    projectId,
    partyId,
    reason: 'Rock found',
    ...fields,
  });
  const drafted = fields => engineer.call(changeOrderApi.create, input(fields));
  const verified = async fields =>
    engineer.call(changeOrderApi.verify, { id: (await drafted(fields)).id });
  return {
    input,
    drafted,
    verified,
    approved: async fields =>
      admin.call(changeOrderApi.approve, { id: (await verified(fields)).id }),
  };
}
