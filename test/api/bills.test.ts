import { alertApi } from '../../core/contracts/alerts';
import { billingApi } from '../../core/contracts/billing';
import { billApi } from '../../core/contracts/bills';
import { partyApi } from '../../core/contracts/parties';
import { progressApi } from '../../core/contracts/progress';
import { newBilling } from '../support/bills';
import { daysAgo } from '../support/company';

const alertsOf = async member =>
  (await member.call(alertApi.list, {})).items.map(alert => alert.kind);

test('a running bill takes the party’s own unbilled progress at the order’s rate', async () => {
  const site = await newBilling({ retentionPct: '5' });
  const { workOrderId, boqItemId, read } = await site.order({ measured: '25' });
  await site.log(boqItemId, '7', { partyId: null });
  await site.log(boqItemId, '9', { partyId: (await site.addParty()).id });
  const first = await site.post({ workOrderId, taxPct: '18' });
  expect(first).toMatchObject({ amount: '1000.00', net: '1130.00' });
  expect(await site.refusal({ workOrderId })).toBe('nothingToBill');

  await site.log(boqItemId, '90');
  expect(
    (await site.engineer.call(billingApi.billable, site.account)).items,
  ).toMatchObject([{ workOrderId, count: 1, amount: '3000.00', taxPct: '18' }]);
  expect(await site.post({ workOrderId })).toMatchObject({
    number: 2,
    tax: '0.00',
    lines: [{ previousQty: '25', qty: '75', toDateQty: '100', rate: '40' }],
  });
  expect(await site.admin.call(billApi.read, { id: first.id })).toEqual(first);
  expect(await read()).toMatchObject({ billedAmount: '4000.00' });
});

test('rounding does not build up from bill to bill', async () => {
  const site = await newBilling();
  const { some } = await site.order({ measured: '3', rate: '33.335' });
  const drafts = [];
  for (const qty of ['1', '1', '1']) {
    drafts.unshift(await site.draft(some(qty)));
  }
  const amounts = [];
  for (const draft of drafts) {
    amounts.push((await site.pass(draft)).amount);
  }
  expect(amounts).toEqual(['33.34', '33.33', '33.34']);
});

test('a line stays within progress and the order, counting open bills and other orders', async () => {
  const site = await newBilling();
  const first = await site.order({ measured: '50', qty: '30' });
  const second = await site.order({ boqItemId: first.boqItemId });
  expect(await site.refusal(first.some('30.000001'))).toBe('overBilled');
  const open = await site.draft(first.some('30'));
  expect(await site.refusal(second.some('21'))).toBe('overBilled');
  const lines = [{ boqItemId: (await site.addBoqItem()).id, qty: '1' }];
  expect(await site.refusal({ ...second.some('1'), lines })).toBe(
    'itemNotOnOrder',
  );
  expect(await site.refusal({ ...second.some('1'), amount: '5' })).toBe(
    'billHasOneBasis',
  );
  const partyId = (await site.addParty()).id;
  expect(await site.refusal({ ...second.some('1'), partyId })).toBe('notFound');
  await site.engineer.call(billApi.remove, { id: open.id });
  expect((await site.draft(second.some('50'))).amount).toBe('2000.00');
});

test('two people pass a bill; an edit or a rejection returns it to draft', async () => {
  const site = await newBilling({ retentionPct: '10' });
  const { admin, engineer, partyId } = site;
  const { id } = await site.draft({ amount: '1000' });
  await admin.call(partyApi.update, { id: partyId, retentionPct: '50' });
  expect(await alertsOf(admin)).toEqual(['billToVerify']);
  expect(await admin.refused(billApi.approve, { id })).toMatchObject({
    status: 409,
    current: { state: 'draft' },
  });
  await admin.call(billApi.verify, { id });
  expect((await admin.refused(billApi.approve, { id })).code).toBe(
    'verifierCannotApprove',
  );
  await admin.call(billApi.reject, { id, reason: 'For the engineer' });
  await engineer.call(billApi.verify, { id });
  expect(
    await engineer.call(billApi.update, { id, amount: '2000' }),
  ).toMatchObject({ state: 'draft', verifiedBy: null, net: '1800.00' });
  await engineer.call(billApi.verify, { id });
  const answers = await Promise.all(
    [1, 2, 3].map(() => admin.send(billApi.approve, { id })),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 409, 409]);
  expect((await site.balance()).balance).toBe('1800.00');
  expect((await admin.refused(billApi.update, { id })).status).toBe(409);
  expect((await admin.refused(billApi.remove, { id })).status).toBe(409);
  expect(await alertsOf(admin)).toEqual([]);
  const { timeline } = await admin.call(billApi.read, { id });
  expect(timeline.map(step => step.event).join(' ')).toBe(
    'created verified rejected verified edited verified approved posted',
  );
});

test('a contractor’s claim is kept beside what is certified, and the rest can be billed later', async () => {
  const site = await newBilling();
  const { engineer } = site;
  const contractor = await site.addMember('contractor', site.partyId);
  const { some, workOrderId } = await site.order({ measured: '50' });
  expect(await site.refusal(some('51'), contractor)).toBe('overBilled');
  const { id } = await site.draft(some('50'), contractor);
  await engineer.call(billApi.reject, { id, reason: 'No invoice' });
  expect(await alertsOf(contractor)).toEqual(['claimSentBack', 'orderPlaced']);
  const change = qty => ({ id, lines: some(qty).lines, reason: 'Not cured' });
  expect((await engineer.refused(billApi.update, change('40'))).code).toBe(
    'claimIsTheContractors',
  );
  await site.log(some('1').lines[0].boqItemId, '5');
  expect((await engineer.refused(billApi.certify, change('51'))).code).toBe(
    'certifiedAboveClaim',
  );
  await engineer.call(billApi.certify, change('40'));
  await engineer.call(billApi.update, { id, withholdingPct: '2' });
  expect(
    (await contractor.refused(billApi.update, { id, withholdingPct: null }))
      .status,
  ).toBe(403);
  await contractor.call(billApi.update, change('50'));
  expect(await site.pass({ id })).toMatchObject({
    isClaim: true,
    claimed: '2000.00',
    amount: '1600.00',
    withholding: '32.00',
    lines: [{ claimedQty: '50', qty: '40', reason: 'Not cured' }],
  });
  expect(await alertsOf(contractor)).toEqual(['billPosted', 'orderPlaced']);

  const ours = await site.draft({ workOrderId });
  expect(ours.lines).toMatchObject([{ previousQty: '40', qty: '15' }]);
  expect(
    (await contractor.refused(billApi.remove, { id: ours.id })).status,
  ).toBe(403);
});

test('progress cannot be corrected below what is billed, until the bill is offset', async () => {
  const site = await newBilling({ retentionPct: '10' });
  const { some, entry, workOrderId } = await site.order({ measured: '50' });
  await site.advance('500', { recoveryPct: '10' });
  const bill = await site.post({ ...some('30'), withholdingPct: '2' });
  await site.draft(some('5'));
  const back = qty => ({ id: entry.id, qty, reason: 'Measured twice' });
  expect(
    await site.engineer.refused(progressApi.correct, back('16')),
  ).toMatchObject({
    code: 'correctionBelowBilled',
    detail: expect.stringContaining('at most 15 '),
  });
  await site.offset(bill.ledgerEntryId);
  expect(await site.balance()).toMatchObject({
    balance: '0.00',
    retentionHeld: '0.00',
    advanceNotYetDue: '500.00',
  });
  expect((await site.admin.call(billApi.read, { id: bill.id })).state).toBe(
    'offset',
  );
  await site.engineer.call(progressApi.correct, back('16'));
  expect((await site.draft({ workOrderId })).lines).toMatchObject([
    { previousQty: '0', qty: '29' },
  ]);
});

test('the final bill comes last and closes the order, and its offset reopens it', async () => {
  const site = await newBilling();
  const { some, read } = await site.order({ measured: '50' });
  const running = await site.draft(some('10'));
  const final = await site.draft({ ...some('10'), isFinal: true });
  await expect(site.pass(final)).rejects.toThrow('orderHasOpenBills');
  await site.pass(running);
  const posted = await site.admin.call(billApi.approve, { id: final.id });
  expect((await read()).isClosed).toBe(true);
  expect(await site.refusal(some('1'))).toBe('orderClosed');
  await site.offset(posted.ledgerEntryId);
  expect(await read()).toMatchObject({
    isClosed: false,
    lines: [{ billedQty: '10', billableQty: '40' }],
  });
});

test('a final bill with nothing left to measure still calls in the advance', async () => {
  const site = await newBilling();
  const { workOrderId } = await site.order();
  await site.advance('500', { recoveryPct: '10' });
  await site.post({ workOrderId, isFinal: true });
  expect(await site.balance()).toMatchObject({
    balance: '-500.00',
    advanceNotYetDue: '0.00',
  });
});

test('a bill with wrong figures is refused and takes no number', async () => {
  const site = await newBilling({ retentionPct: '10', currency: 'JPY' });
  expect(await site.refusal({})).toBe('invalidInput');
  expect(await site.refusal({ amount: '1.5' })).toBe('tooPreciseForCurrency');
  expect(await site.refusal({ amount: '1', date: daysAgo(-1) })).toBe(
    'futureDate',
  );
  expect(await site.refusal({ amount: '1', withholdingPct: '91' })).toBe(
    'deductionsAboveWork',
  );
  expect(await site.post({ amount: '1005' })).toMatchObject({
    number: 1,
    retention: '101',
    net: '904',
  });
});
