import { payoutApi } from '../../core/contracts/payouts';
import { payrollApi } from '../../core/contracts/payroll';
import { newPayer, PIN } from '../support/payouts';
import { payrollOf } from '../support/payroll';

/** Two workers with a net of 4,000 each, of whom `banked` has bank details. */
async function newRun() {
  const payer = await newPayer({ owed: null });
  const site = payrollOf(payer);
  const [banked, unbanked] = [
    await site.hire(),
    await site.hire({ name: 'Zubin Shah' }),
  ];
  await payer.setBankDetails({ id: banked.partyId });
  await Promise.all([site.present(banked, 1, 5), site.present(unbanked, 1, 5)]);
  const run = await site.run(1, 7);
  const state = async () =>
    (await payer.admin.call(payrollApi.read, { id: run.id })).state;
  return { payer, site, banked, unbanked, run, state };
}

it('pays a run by bank and the rest in cash, and pays again only what failed or came back', async () => {
  const { payer, run, state, unbanked } = await newRun();
  expect(await payer.payRun(run, 'bank')).toMatchObject({
    payoutCount: 1,
    amount: '4000.00',
    fee: '15.00',
    withoutBankDetails: [{ id: unbanked.partyId }],
  });
  expect(await payer.payRun(run, 'cash')).toMatchObject({
    payoutCount: 1,
    fee: '0.00',
    inFlightCount: 1,
    state: 'approved',
  });
  await expect(payer.payRun(run, 'cash')).rejects.toThrow('nobodyToPay');

  const pending = async () =>
    (await payer.listPayouts({ state: 'pending' }))[0];
  await payer.settle(await pending(), 'failed');
  expect((await payer.payRun(run, 'bank')).payoutCount).toBe(1);
  const paid = await payer.settle(await pending());
  expect(await state()).toBe('paid');

  await payer.offset(paid.ledgerEntryId);
  expect(await state()).toBe('approved');
  expect(await payer.payRun(run, 'cash')).toMatchObject({
    amount: '4000.00',
    state: 'paid',
  });
});

it('sets off what advances have taken since approval', async () => {
  const { payer, site, run, banked, unbanked } = await newRun();
  const input = { id: run.id, method: 'cash' };
  const { fingerprint } = await payer.admin.call(payoutApi.quoteRun, input);
  await site.advance(banked, '1500');
  await site.advance(unbanked, '4500');
  expect(
    await payer.admin.refused(payoutApi.payRun, {
      ...input,
      fingerprint,
      providerRef: 'V-1',
      pin: PIN,
    }),
  ).toMatchObject({
    code: 'runPaymentChanged',
    current: { amount: '2500.00' },
  });
  expect(await payer.payRun(run, 'cash')).toMatchObject({
    amount: '2500.00',
    setOff: '5500.00',
    nothingDueCount: 1,
    state: 'paid',
  });
  expect((await site.standing(banked)).balance).toBe('0.00');
  expect((await site.standing(unbanked)).balance).toBe('-500.00');

  await site.present(banked, 8, 12);
  await payer.payRun(await site.run(8, 14), 'cash');
  expect((await site.standing(banked)).balance).toBe('0.00');
});

it('does not pay a worker whose wage is already on its way as a payout of its own', async () => {
  const { payer, run, banked } = await newRun();
  const own = await payer.send('4000', { partyId: banked.partyId });
  expect(await payer.payRun(run, 'cash')).toMatchObject({
    amount: '4000.00',
    inFlightCount: 1,
    state: 'approved',
  });
  await payer.settle(own);
  expect(await payer.payRun(run, 'cash')).toMatchObject({
    amount: '0.00',
    state: 'paid',
  });
});

it('refuses to pay a draft', async () => {
  const { payer, site, banked } = await newRun();
  await site.mark(banked, 8);
  await expect(payer.payRun(await site.preview(8, 14), 'cash')).rejects.toThrow(
    'runNotApproved',
  );
});
