import { alertApi } from '../../core/contracts/alerts';
import { stockTxnKind } from '../../core/contracts/stock';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { daysAgo } from '../support/company';
import { newStore } from '../support/stock';
import { queued, sync } from '../support/sync';

async function storeOfHundred() {
  const store = await newStore();
  await store.move('receive', '100', { date: daysAgo(5) });
  return store;
}

test('a shortage is posted once an admin approves, outside wastage %', async () => {
  const { admin, move, stock, count } = await storeOfHundred();
  const { id, lines } = await count('90');
  expect(lines).toMatchObject([
    { bookQty: '100', difference: '-10', differenceValue: '-4000.00' },
  ]);
  expect((await admin.call(alertApi.list, {})).items).toMatchObject([
    { kind: 'countToApprove', refId: id },
  ]);
  await move('issue', '30');
  expect(await stock()).toMatchObject({ onHand: '70' });

  expect(await admin.call(stockCountApi.approve, { id })).toMatchObject({
    state: 'approved',
    lines,
  });
  expect(await stock()).toMatchObject({
    onHand: '60',
    stockValue: '24000.00',
    wastagePct: '0',
  });
  expect(await admin.refused(stockCountApi.approve, { id })).toMatchObject({
    status: 409,
    current: { state: 'approved' },
  });
  expect((await admin.call(alertApi.list, {})).items).toEqual([]);
});

test('a surplus comes in at the average rate', async () => {
  const { admin, stock, count } = await storeOfHundred();
  await admin.call(stockCountApi.approve, { id: (await count('103')).id });
  expect(await stock()).toMatchObject({
    onHand: '103',
    stockValue: '41200.00',
  });
});

test('an issue made offline before the count explains its shortage', async () => {
  const { admin, entry, stock, count } = await storeOfHundred();
  const offline = queued(stockTxnKind, entry('issue', '10'), {
    createdAt: new Date(Date.now() - 1000).toISOString(),
  });
  const { id } = await count('90');
  await sync(admin, [offline]);
  expect(await admin.call(stockCountApi.approve, { id })).toMatchObject({
    lines: [{ difference: '0' }],
  });
  expect(await stock()).toMatchObject({ onHand: '90' });
});

test('a count of an earlier day covers all of that day, and no more', async () => {
  const { admin, move, count } = await storeOfHundred();
  const { id } = await count('90', daysAgo(1));
  await move('issue', '10', { date: daysAgo(1) });
  await move('issue', '5');
  expect(await admin.call(stockCountApi.read, { id })).toMatchObject({
    lines: [{ bookQty: '90' }],
  });
});

test('counts of one material can’t overlap', async () => {
  const { admin, stock, count } = await storeOfHundred();
  const first = await count('90');
  await expect(count('90')).rejects.toThrow('countIsWaiting');
  await admin.call(stockCountApi.withdraw, { id: first.id });
  await admin.call(stockCountApi.reject, {
    id: (await count('9')).id,
    reason: 'Count again',
  });
  await admin.call(stockCountApi.approve, { id: (await count('95')).id });
  await expect(count('95', daysAgo(1))).rejects.toThrow('countedLater');
  expect(await stock()).toMatchObject({ onHand: '95' });
});

test('a count that later issues contradict can’t be approved', async () => {
  const { admin, move, count } = await storeOfHundred();
  const { id } = await count('20');
  await move('issue', '50');
  expect(await admin.refused(stockCountApi.approve, { id })).toMatchObject({
    code: 'countContradicted',
  });
});
