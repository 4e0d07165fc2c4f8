import Big from 'big.js';
import fc from 'fast-check';
import { billApi } from '../../core/contracts/bills';
import { ledgerApi } from '../../core/contracts/ledger';
import { progressApi } from '../../core/contracts/progress';
import { billingOf, newBilling } from '../support/bills';

const RATE = '33.5';
const ORDERED = 30;
const total = figures => figures.reduce((sum, each) => sum.plus(each), Big(0));

const move = fc.record({
  verb: fc.constantFrom(
    ...'draft draft draftAll onAccount edit certify remove pass pass pass offset offset correct correct'.split(
      ' ',
    ),
  ),
  pick: fc.nat(50),
  qty: fc.integer({ min: 1, max: 20 }).map(String),
});

/** Two orders share one item and its 40 of progress. */
async function newAccount(site) {
  const { id: partyId } = await site.addParty({ retentionPct: '5' });
  const billing = billingOf({ ...site, partyId });
  const line = { qty: String(ORDERED), rate: RATE };
  const first = await billing.order({ ...line, measured: '40' });
  const second = await billing.order({ ...line, boqItemId: first.boqItemId });
  await billing.post(first.some('10'));
  await billing.draft(second.some('10'));
  return { ...site, ...billing, ...first, partyId, orders: [first, second] };
}

async function play(site, bills, { verb, pick, qty }) {
  const { admin, engineer, account, boqItemId } = site;
  const { workOrderId } = site.orders[pick % 2];
  const fitting = bills.filter(
    ({ state }) => state === (verb === 'offset' ? 'posted' : 'draft'),
  );
  const { id, ledgerEntryId } = fitting[pick % fitting.length] ?? bills[0];
  const lines = [{ boqItemId, qty }];
  const reason = 'A mistake';
  const draft = fields =>
    engineer.send(billApi.create, { ...account, ...fields });
  const moves = {
    draft: () => draft({ workOrderId, lines }),
    draftAll: () => draft({ workOrderId }),
    onAccount: () => draft({ amount: `${qty}0` }),
    edit: () => engineer.send(billApi.update, { id, lines }),
    certify: () => engineer.send(billApi.certify, { id, lines, reason }),
    remove: () => engineer.send(billApi.remove, { id }),
    pass: () =>
      engineer
        .send(billApi.verify, { id })
        .then(() => admin.send(billApi.approve, { id })),
    offset: () =>
      ledgerEntryId
        ? admin.send(ledgerApi.offset, { id: ledgerEntryId, reason })
        : admin.send(billApi.cancel, { id, reason }),
    correct: () =>
      engineer.send(progressApi.correct, { id: site.entry.id, qty, reason }),
  };
  const { status, ok } = await moves[verb]();
  expect(status).toBeLessThan(500);
  return `${verb} ${ok}`;
}

async function checkedBills({ admin, account, partyId, orders }) {
  const { items } = await admin.call(billApi.list, account);
  const standing = await Promise.all(
    items
      .filter(bill => bill.state !== 'offset')
      .map(({ id }) => admin.call(billApi.read, { id })),
  );
  const qtyOf = bills => total(bills.map(bill => bill.lines[0]?.qty ?? 0));
  const progress = await admin.call(progressApi.list, account);
  expect(Number(qtyOf(standing))).toBeLessThanOrEqual(
    Number(total(progress.items.map(entry => entry.qty))),
  );
  for (const { workOrderId, read } of orders) {
    const its = standing.filter(bill => bill.workOrderId === workOrderId);
    const billed = qtyOf(its.filter(bill => bill.state === 'posted'));
    expect(Number(qtyOf(its))).toBeLessThanOrEqual(ORDERED);
    expect((await read()).lines[0]).toMatchObject({
      billedQty: billed.toFixed(),
      pendingQty: qtyOf(its).minus(billed).toFixed(),
    });
  }

  const posted = standing.filter(bill => bill.state === 'posted');
  const uncovered = total(
    posted.map(bill =>
      bill.basis === 'amount' ? bill.amount : `-${bill.onAccountDeducted}`,
    ),
  );
  expect(uncovered.gte(0)).toBe(true);
  const { balance, retentionHeld } = await admin.call(ledgerApi.balance, {
    id: partyId,
  });
  expect(total([balance, retentionHeld]).toFixed(2)).toBe(
    qtyOf(posted).times(RATE).plus(uncovered).toFixed(2),
  );
  return items;
}

test('no mix of drafts, approvals, offsets and corrections made at once bills a quantity twice', async () => {
  const company = await newBilling();
  const outcomes = new Set();
  const burst = fc.array(move, { minLength: 6, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(burst, { minLength: 4, maxLength: 4 }),
      async bursts => {
        const site = await newAccount(company);
        let bills = await checkedBills(site);
        for (const moves of bursts) {
          const played = moves.map(each => play(site, bills, each));
          (await Promise.all(played)).forEach(each => outcomes.add(each));
          bills = await checkedBills(site);
        }
      },
    ),
    { numRuns: 6, unbiased: true, endOnFailure: true },
  );
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'draft false',
      'pass true',
      'offset true',
      'correct false',
    ]),
  );
  expect((await company.audit()).ok).toBe(true);
}, 180_000);

test('of a bill and a correction that want the same work at once, only one passes', async () => {
  const site = await newBilling();
  for (let round = 0; round < 5; round++) {
    const { some, entry } = await site.order({ measured: '10' });
    const billing = () =>
      site.engineer.send(billApi.create, { ...site.account, ...some('6') });
    const answers = await Promise.all([
      billing(),
      site.admin.send(progressApi.correct, {
        id: entry.id,
        qty: '6',
        reason: 'Twice',
      }),
      billing(),
    ]);
    expect(answers.filter(answer => answer.status !== 422)).toMatchObject([
      { ok: true },
    ]);
  }
});
