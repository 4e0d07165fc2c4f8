import { accountApi } from '../../core/contracts/accounts';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { itemCheckApi, traceApi } from '../../core/contracts/materialQuality';
import { stockApi } from '../../core/contracts/stock';
import { daysAgo, PASSWORD } from '../support/company';
import { runSql } from '../support/database';
import { runJob } from '../support/jobs';
import { newStore } from '../support/stock';

test('issues draw on the oldest deliveries, and each side shows the other', async () => {
  const { admin, move, addBoqItem, contractor } = await newStore();
  const [footing, slab] = [await addBoqItem(), await addBoqItem()];
  const newer = await move('receive', '50', {
    date: daysAgo(3),
    qualityGrade: 'B',
    deliveryNote: 'DC-2',
  });
  await move('receive', '30', { date: daysAgo(9), rejectedQty: '5' });
  await move('issue', '20', { boqItemId: footing.id });
  await move('issue', '40', { boqItemId: slab.id });
  await move('return', '5', { boqItemId: slab.id });
  await move('wastage', '2');

  expect(
    (await admin.call(traceApi.deliveries, { id: slab.id })).deliveries,
  ).toMatchObject([
    {
      qualityGrade: 'B',
      deliveryNote: 'DC-2',
      vendorName: 'Bhima Depot',
      qty: '25',
    },
    { qualityGrade: 'A', qty: '10' },
  ]);
  expect(await admin.call(traceApi.destinations, { id: newer.id })).toEqual({
    destinations: [{ boqItemId: slab.id, toPartyId: contractor.id, qty: '25' }],
    wastedQty: '2',
    inStoreQty: '23',
  });
});

test('a trace that was read follows later issues, back-dated receipts and cancellations', async () => {
  const { admin, move, addBoqItem } = await newStore();
  const boqItemId = (await addBoqItem()).id;
  const drawn = async () =>
    (await admin.call(traceApi.deliveries, { id: boqItemId })).deliveries.map(
      ({ receiptId, qty }) => [receiptId, qty],
    );
  const newer = await move('receive', '50', { date: daysAgo(3) });
  await move('issue', '20', { boqItemId });
  expect(await drawn()).toEqual([[newer.id, '20']]);

  const older = await move('receive', '15', { date: daysAgo(9) });
  await runJob('retraceMoved');
  expect(await drawn()).toEqual([
    [newer.id, '5'],
    [older.id, '15'],
  ]);

  await admin.call(stockApi.cancel, { id: older.id, reason: 'Entered twice' });
  expect(await admin.call(traceApi.destinations, { id: older.id })).toEqual({
    destinations: [],
    wastedQty: '0',
    inStoreQty: '0',
  });
  await Promise.all(
    Array.from({ length: 10 }, () => [
      move('issue', '1', { boqItemId }),
      drawn(),
    ]).flat(),
  );
  expect(await drawn()).toEqual([[newer.id, '30']]);
});

test('a failed check opens a quality note and holds up the handover', async () => {
  const { admin, addBoqItem, contractor } = await newStore();
  const boqItemId = (await addBoqItem()).id;
  const passing = stage => ({ boqItemId, stage, outcome: 'passed' });
  const failing = {
    ...passing('installation'),
    outcome: 'failed',
    partyId: contractor.id,
  };
  await admin.call(itemCheckApi.record, passing('installation'));
  expect(await admin.refused(itemCheckApi.record, failing)).toMatchObject({
    errors: { remarks: 'Say what is wrong.' },
  });

  const { fieldNoteId } = await admin.call(itemCheckApi.record, {
    ...failing,
    remarks: 'Honeycombing',
  });
  expect(
    await admin.call(fieldNoteApi.read, { id: fieldNoteId }),
  ).toMatchObject({
    type: 'quality',
    partyId: contractor.id,
    text: 'Honeycombing\n\nFailed the installation check on C1 Concrete',
  });
  expect(
    await admin.refused(itemCheckApi.record, passing('handover')),
  ).toMatchObject({ code: 'installationNotPassed' });

  await admin.call(itemCheckApi.record, passing('installation'));
  expect(
    await admin.call(itemCheckApi.record, passing('handover')),
  ).toMatchObject({ fieldNoteId: null, checkedByName: 'Asha Rao' });
});

test('closing the company leaves none of its remarks', async () => {
  const { admin, move, addBoqItem, companyId } = await newStore();
  const remarks = 'Ask Ramesh';
  await move('receive', '1', { remarks });
  await admin.call(itemCheckApi.record, {
    boqItemId: (await addBoqItem()).id,
    stage: 'installation',
    outcome: 'failed',
    remarks,
  });
  await admin.call(accountApi.erase, { password: PASSWORD });
  expect(
    await runSql(
      'select remarks from stock_transactions where company_id = $1 union all select remarks from item_checks where company_id = $1',
      [companyId],
    ),
  ).toEqual([{ remarks: null }]);
});
