import { billingApi } from '../../core/contracts/billing';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { normApi } from '../../core/contracts/reconciliation';
import { stockApi } from '../../core/contracts/stock';
import { uploadPhoto } from '../../dev/sample/photos';
import { newBilling } from '../support/bills';
import { daysAgo, today } from '../support/company';
import { noteInput } from '../support/fieldNotes';

test('the verifier is shown the measurements, notes, excess material and advances behind a bill', async () => {
  const site = await newBilling();
  const { admin, engineer, partyId } = site;
  const { some, boqItemId } = await site.order({ measured: '6' });
  await site.log(boqItemId, '4', { photoIds: [await uploadPhoto(engineer)] });
  await site.advance('500');
  const { materialId } = await site.receive('100');
  await admin.call(normApi.set, { boqItemId, materialId, qtyPerUnit: '5' });
  await admin.call(stockApi.record, {
    materialId,
    kind: 'issue',
    qty: '58',
    date: today(),
    toPartyId: partyId,
  });
  await admin.call(fieldNoteApi.create, noteInput(site));
  const { id: noteId } = await admin.call(fieldNoteApi.create, noteInput(site));
  await admin.call(fieldNoteApi.charge, { id: noteId });
  await admin.call(
    fieldNoteApi.create,
    noteInput(site, { partyId: (await site.addParty()).id }),
  );

  const { id } = await site.draft(some('8'));
  expect(await engineer.call(billingApi.checks, { id })).toMatchObject({
    lines: [{ orderedQty: '100', measuredQty: '10', photoCount: 1 }],
    notes: [{ unchargedPenalty: '5000.00' }, { unchargedPenalty: null }],
    materialAboveNorm: [{ materialId, qty: '8', cost: '3200.00' }],
    advancesOutstanding: '500.00',
    likelyDuplicates: [],
  });
});

test('a similar invoice number, or the same amount soon after, is a likely duplicate', async () => {
  const site = await newBilling();
  const duplicatesOf = async fields => {
    const { id } = await site.draft(fields);
    const checks = await site.engineer.call(billingApi.checks, { id });
    return checks.likelyDuplicates.map(bill => bill.number);
  };
  await site.draft({
    amount: '900',
    invoiceNumber: 'INV-007',
    date: daysAgo(60),
  });
  expect(await duplicatesOf({ amount: '900' })).toEqual([]);
  expect(await duplicatesOf({ amount: '900' })).toEqual([2]);
  expect(await duplicatesOf({ amount: '1', invoiceNumber: 'inv/7' })).toEqual([
    1,
  ]);
  expect(await duplicatesOf({ amount: '2', invoiceNumber: 'INV-70' })).toEqual(
    [],
  );
});
