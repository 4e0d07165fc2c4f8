import fc from 'fast-check';
import { alertApi } from '../../core/contracts/alerts';
import { stockApi, stockTxnKind } from '../../core/contracts/stock';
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

describe('a movement made before a count and synced after its approval', () => {
  const offline = payload =>
    queued(stockTxnKind, payload, {
      createdAt: new Date(Date.now() - 1000).toISOString(),
    });

  test.each([
    ['issue', '10', '90', '0'],
    ['issue', '98', '2', '0'],
    ['wastage', '6', '90', '-4'],
    ['issue', '10', '100', '10'],
    ['receive', '50', '150', '0'],
    ['receive', '50', '140', '-10'],
  ])(
    'is not taken twice: %s %s, counted %s',
    async (kind, qty, counted, difference) => {
      const { admin, entry, stock, count } = await storeOfHundred();
      const item = offline(entry(kind, qty));
      const { id } = await admin.call(
        stockCountApi.approve,
        await count(counted),
      );

      expect(await sync(admin, [item])).toMatchObject([
        { status: 'applied', record: { value: `${qty * 400}.00` } },
      ]);
      expect(await stock()).toMatchObject({
        onHand: counted,
        stockValue: `${counted * 400}.00`,
      });
      expect(await admin.call(stockCountApi.read, { id })).toMatchObject({
        lines: [{ difference, differenceValue: `${difference * 400}.00` }],
      });
    },
  );

  test('is refused above what the book then held, and later ones take from the count', async () => {
    const { admin, entry, stock, count } = await storeOfHundred();
    const before = ['60', '41'].map(qty => offline(entry('issue', qty)));
    await admin.call(stockCountApi.approve, await count('30'));
    const after = ['31', '25'].map(qty =>
      queued(stockTxnKind, entry('issue', qty)),
    );

    expect(await sync(admin, [...before, ...after])).toMatchObject(
      ['applied', 'refused', 'refused', 'applied'].map(status => ({ status })),
    );
    expect(await stock()).toMatchObject({ onHand: '5', issuedQty: '85' });
  });

  test('takes the place of a surplus that was issued since, at its own rate', async () => {
    const { admin, entry, move, stock, count } = await storeOfHundred();
    await move('issue', '20', { date: daysAgo(2) });
    const late = [
      entry('return', '10', { date: daysAgo(1) }),
      entry('receive', '10', { rate: '500' }),
    ].map(offline);
    await admin.call(stockCountApi.approve, await count('100'));
    await move('issue', '95');

    await sync(admin, late);

    const { items } = await admin.call(stockApi.list, {});
    const issued = items
      .filter(({ kind }) => kind === 'issue')
      .reduce((total, row) => total + +row.value + +row.costAdjustment, 0);
    const { onHand, returnedQty, stockValue } = await stock();
    const { value, costAdjustment } = items.find(
      ({ kind }) => kind === 'return',
    );
    expect([onHand, returnedQty]).toEqual(['5', '10']);
    expect(issued - value - costAdjustment + +stockValue).toBeCloseTo(45000);
  });

  test('leaves the quantities as if it had come in time', () => {
    const movement = fc.record({
      kind: fc.constantFrom('receive', 'issue', 'wastage'),
      qty: fc.integer({ min: 1, max: 8 }).map(String),
      age: fc.nat(4),
      isLate: fc.boolean(),
    });
    async function play(early, late) {
      const { admin, entry, stock, count } = await storeOfHundred();
      const send = some =>
        sync(
          admin,
          some.map(({ kind, qty, age }) =>
            offline(entry(kind, qty, { date: daysAgo(age) })),
          ),
        );
      await send(early);
      await admin.call(stockCountApi.approve, await count('95', daysAgo(3)));
      await admin.call(stockCountApi.approve, await count('80', daysAgo(1)));
      await send(late);
      const { items } = await admin.call(stockCountApi.list, {});
      const { onHand, stockValue, wastedQty } = await stock();
      return [
        onHand,
        stockValue,
        wastedQty,
        items.map(({ lines }) => lines[0].difference),
      ];
    }
    return fc.assert(
      fc.asyncProperty(
        fc.array(movement, { minLength: 5, maxLength: 9 }),
        async all => {
          const [inTime, late] = await Promise.all([
            play(all, []),
            play(
              all.filter(each => !each.isLate),
              all.filter(each => each.isLate),
            ),
          ]);
          expect(late).toEqual(inTime);
        },
      ),
      { numRuns: 5 },
    );
  });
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
