import { debitNoteApi } from '../../core/contracts/debitNotes';
import { progressApi } from '../../core/contracts/progress';
import {
  normApi,
  reconciliationApi,
} from '../../core/contracts/reconciliation';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { today } from '../support/company';
import { newStore } from '../support/stock';

/** 1,250 t received, and work that takes 1,150 t by its norm. */
async function newWorks(allowedWastePct = '0') {
  const store = await newStore({ unit: 't' });
  const { admin, projectId, material, contractor } = store;
  const item = await store.addBoqItem({ plannedQty: '5000' });
  await admin.call(normApi.set, {
    boqItemId: item.id,
    materialId: material.id,
    qtyPerUnit: '0.4',
    allowedWastePct,
  });
  await admin.call(progressApi.log, {
    boqItemId: item.id,
    qty: '2875',
    date: today(),
    partyId: contractor.id,
  });
  await store.move('receive', '1250', { rate: '7000' });
  return {
    ...store,
    item,
    excess: { materialId: material.id, partyId: contractor.id },
    reconciled: async () =>
      (await admin.call(reconciliationApi.read, { id: projectId }))
        .materials[0],
  };
}

test('the published cement register: 30 t over norm, 20 t unexplained', async () => {
  const { admin, move, count, reconciled } = await newWorks();
  await move('issue', '1180');
  await admin.call(stockCountApi.approve, { id: (await count('50')).id });
  expect(await reconciled()).toMatchObject({
    receivedQty: '1250',
    issuedQty: '1180',
    expectedQty: '1150',
    excessQty: '30',
    excessPct: '2.61',
    excessCost: '210000.00',
    unexplainedQty: '20',
    unexplainedCost: '140000.00',
    onHand: '50',
    lossCost: '350000.00',
  });
});

test('allowed waste, returns and items with no norm are not excess; waste on site is', async () => {
  const { move, reconciled, addBoqItem, addParty, item } = await newWorks('2');
  const onItem = { boqItemId: item.id };
  await move('issue', '1190', onItem);
  await move('return', '10', onItem);
  await move('wastage', '5', onItem);
  await move('issue', '25', { boqItemId: (await addBoqItem()).id });
  await move('issue', '1', {
    toPartyId: (await addParty({ name: 'Plumber' })).id,
  });
  expect(await reconciled()).toMatchObject({
    issuedQty: '1206',
    wastedInStoreQty: '0',
    contractors: [
      {
        partyName: 'Contractor A',
        allowedWasteQty: '23',
        outsideNormsQty: '25',
        excessQty: '7',
      },
      { partyName: 'Plumber', excessQty: '0', excessPct: null },
    ],
  });
});

test('an excess is charged once, however often it is tapped', async () => {
  const { admin, move, excess, projectId, contractor } = await newWorks();
  await move('issue', '1180');
  const answers = await Promise.all(
    [1, 2, 3].map(() => admin.send(reconciliationApi.chargeExcess, excess)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
  expect(
    (await admin.call(debitNoteApi.list, { projectId })).items,
  ).toMatchObject([
    {
      state: 'draft',
      partyId: contractor.id,
      amount: '210000.00',
      reason: 'Cement used above the norm: 30 t',
    },
  ]);

  await move('issue', '5');
  const further = await admin.call(reconciliationApi.chargeExcess, excess);
  expect(further).toMatchObject({ qty: '5', amount: '35000.00' });
  await admin.call(debitNoteApi.reject, {
    id: further.debitNoteId,
    reason: 'Measure first',
  });
  expect(
    await admin.call(reconciliationApi.chargeExcess, excess),
  ).toMatchObject({ qty: '5' });
});

test('use is summed by vendor, contractor and BOQ item', async () => {
  const { admin, move, projectId, addParty, addBoqItem } = await newStore();
  const other = await addParty({ type: 'vendor', name: 'Maval Stone' });
  const item = await addBoqItem();
  await move('receive', '60', { rate: '400', rejectedQty: '20' });
  await move('receive', '20', { rate: '440', qualityGrade: 'B' });
  await move('receive', '5', { vendorId: other.id, qualityGrade: 'reject' });
  await move('issue', '30', { boqItemId: item.id });
  await move('issue', '4');
  await move('return', '10', { boqItemId: item.id });
  const use = input =>
    admin.call(reconciliationApi.use, { projectId, ...input });

  const first = await use({ by: 'vendor', limit: 1 });
  expect(first.items).toMatchObject([
    {
      groupName: 'Bhima Depot',
      qty: '80',
      averageRate: '410',
      rejectionPct: '20',
    },
  ]);
  expect(
    (await use({ by: 'vendor', cursor: first.nextCursor })).items,
  ).toMatchObject([{ qty: '0', averageRate: null, rejectionPct: '100' }]);
  expect((await use({ by: 'contractor' })).items).toMatchObject([
    { groupName: 'Contractor A', qty: '24', cost: '9840.00' },
  ]);
  expect((await use({ by: 'boqItem' })).items).toMatchObject([
    { groupName: 'C1 Concrete', qty: '20' },
  ]);
});
