import { billingApi } from '../../core/contracts/billing';
import { billApi } from '../../core/contracts/bills';
import { stockApi } from '../../core/contracts/stock';
import { localServices } from '../../dev/localServices';
import { readUnbilled } from '../../server/features/accruals';
import { inCompany } from '../../server/shared/database/tenancy';
import { newBilling } from '../support/bills';

const services = localServices(process.env.TEST_DATABASE_URL, []);
afterAll(() => services.database.pool.end());

const unbilledOn = async ({ companyId, account }) =>
  (
    await inCompany(services, companyId, context =>
      readUnbilled(context, { ...account, partyIds: [account.partyId] }),
    )
  )[0];

test('an accepted receipt is billed once, and is fixed until the bill is offset', async () => {
  const site = await newBilling();
  const { admin } = site;
  const [first, second, rejected, others] = await Promise.all([
    site.receive('10'),
    site.receive('5', { qualityGrade: 'B' }),
    site.receive('3', { qualityGrade: 'reject' }),
    site.receive('2', { vendorId: (await site.addParty()).id }),
  ]);
  for (const { id } of [rejected, others]) {
    expect(await site.refusal({ receiptIds: [id] })).toBe('receiptNotBillable');
  }
  const input = { ...site.account, receiptIds: [first.id, first.id] };
  const answers = await Promise.all(
    [1, 2, 3].map(() => admin.send(billApi.create, input)),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([201, 422, 422]);
  const bill = await site.pass(await answers.find(each => each.ok).json());
  expect(bill).toMatchObject({ amount: '4000.00', receipts: [{ qty: '10' }] });
  expect(
    (await admin.call(billingApi.receipts, site.account)).items,
  ).toMatchObject([{ id: second.id, value: '2000.00' }]);

  const cancelling = { id: first.id, reason: 'Entered twice' };
  expect((await admin.refused(stockApi.cancel, cancelling)).code).toBe(
    'receiptIsOnBill',
  );
  await site.offset(bill.ledgerEntryId);
  const again = await site.draft({ receiptIds: [first.id, second.id] });
  await admin.call(billApi.update, { id: again.id, receiptIds: [second.id] });
  await admin.call(stockApi.cancel, cancelling);
  expect((await unbilledOn(site)).receipts).toBe('2000.00');
});

test('a party’s invoice number is taken once, however it is spaced', async () => {
  const site = await newBilling();
  const invoice = invoiceNumber => ({ amount: '100', invoiceNumber });
  const bill = await site.draft(invoice('INV 42'));
  await site.admin.call(billApi.update, { id: bill.id, ...invoice('INV 42') });
  expect(await site.refusal(invoice(' inv42'))).toBe('invoiceRepeated');
  const partyId = (await site.addParty()).id;
  await site.draft({ ...invoice('INV 42'), partyId });
  await site.offset((await site.pass(bill)).ledgerEntryId);
  expect((await site.draft(invoice('INV 42'))).state).toBe('draft');
});

test('a bill on account counts against the order, and comes off the next measured bills', async () => {
  const site = await newBilling({ retentionPct: '10' });
  expect((await site.post({ amount: '100' })).isOnAccount).toBe(false);
  const { some } = await site.order({ measured: '50' });
  const onAccount = await site.post({ amount: '1000' });
  expect(onAccount).toMatchObject({ basis: 'amount', isOnAccount: true });
  expect(await unbilledOn(site)).toMatchObject({
    orders: '3000.00',
    measured: '1000.00',
    onAccount: '1000.00',
  });

  const [small, rest] = await Promise.all(
    ['10', '40'].map(qty => site.draft(some(qty))),
  );
  expect(await site.pass(small)).toMatchObject({
    work: '400.00',
    amount: '0.00',
    ledgerEntryId: null,
  });
  const posted = await site.pass(rest);
  expect(posted).toMatchObject({
    onAccountDeducted: '600.00',
    amount: '1000.00',
    net: '900.00',
  });
  expect(await site.balance()).toMatchObject({
    balance: '1890.00',
    retentionHeld: '210.00',
  });
  expect(await unbilledOn(site)).toMatchObject({
    orders: '2000.00',
    measured: '0.00',
    onAccount: '0.00',
  });

  const cancel = ({ id }) =>
    site.admin.call(billApi.cancel, { id, reason: 'A mistake' });
  await expect(cancel(posted)).rejects.toThrow('billNeedsOffset');
  await site.offset(posted.ledgerEntryId);
  await expect(site.offset(onAccount.ledgerEntryId)).rejects.toThrow(
    'onAccountAlreadyDeducted',
  );
  await cancel(small);
  await site.offset(onAccount.ledgerEntryId);
  expect(await unbilledOn(site)).toMatchObject({
    orders: '4000.00',
    measured: '2000.00',
    onAccount: '0.00',
  });
});

test('a bill on account counts against unbilled receipts', async () => {
  const site = await newBilling();
  const receipt = await site.receive('10');
  const { id } = await site.draft({ amount: '3000' });
  await site.engineer.call(billApi.certify, {
    id,
    amount: '2500',
    reason: 'As agreed',
  });
  expect(await site.pass({ id })).toMatchObject({
    claimed: '3000.00',
    amount: '2500.00',
  });
  expect((await unbilledOn(site)).receipts).toBe('1500.00');
  await site.post({ receiptIds: [receipt.id] });
  expect((await site.balance()).balance).toBe('4000.00');
  expect((await unbilledOn(site)).receipts).toBe('0.00');
});
