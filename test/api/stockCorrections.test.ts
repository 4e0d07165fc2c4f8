import { stockApi } from '../../core/contracts/stock';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { daysAgo } from '../support/company';
import { newStore } from '../support/stock';

const reason = 'Mistyped';

test('a receipt’s rate is put right after some was issued, and posted values stay', async () => {
  const { move, stock, addMember } = await newStore();
  const storekeeper = await addMember('storekeeper');
  const { id } = await move('receive', '100', { rate: '3800' });
  const issue = await move('issue', '40');

  expect(
    await storekeeper.call(stockApi.correct, { id, rate: '380', reason }),
  ).toMatchObject({ correctsId: id, qty: '100', value: '38000.00' });
  expect(await stock()).toMatchObject({ onHand: '60', stockValue: '22800.00' });
  expect(await storekeeper.call(stockApi.read, { id: issue.id })).toMatchObject(
    { value: '152000.00', costAdjustment: '-136800.00' },
  );
  expect(await move('return', '10')).toMatchObject({ value: '3800.00' });
  expect(
    await storekeeper.refused(stockApi.cancel, { id, reason }),
  ).toMatchObject({
    status: 409,
    current: {
      value: '380000.00',
      cancelReason: reason,
      cancelledByName: 'The storekeeper',
    },
  });
});

test.each([{ qty: '39' }, { date: daysAgo(1) }, { qualityGrade: 'reject' }])(
  'a correction to %j that would take a past day below zero changes nothing',
  async changes => {
    const { admin, move, stock } = await newStore();
    const { id } = await move('receive', '100', { date: daysAgo(9) });
    await move('issue', '40', { date: daysAgo(5) });
    await move('receive', '500');
    const before = await stock();
    expect(
      await admin.refused(stockApi.correct, { id, reason, ...changes }),
    ).toMatchObject({ code: 'correctionLeavesShortage' });
    expect(await stock()).toEqual(before);
  },
);

test('an issue gets its right quantity and contractor, but not less than came back', async () => {
  const { admin, move, stock, addParty } = await newStore();
  const other = await addParty({ name: 'Contractor B' });
  await move('receive', '100');
  const mistake = await move('issue', '80');
  const { id, ...right } = await admin.call(stockApi.correct, {
    id: mistake.id,
    qty: '8',
    toPartyId: other.id,
    reason,
  });
  expect(right).toMatchObject({
    toPartyName: 'Contractor B',
    value: '3200.00',
  });
  expect(await stock()).toMatchObject({ onHand: '92', issuedQty: '8' });

  await move('return', '5');
  const refusalOf = async changes =>
    (await admin.refused(stockApi.correct, { id, reason, ...changes })).code;
  expect(await refusalOf({ qty: '4' })).toBe('correctionBelowReturns');
  expect(await refusalOf({ qty: '106' })).toBe('correctionLeavesShortage');
  expect(await refusalOf({ toPartyId: null })).toBe('destinationMissing');
});

test('a receipt entered twice is cancelled, and what was issued takes the other’s cost', async () => {
  const { admin, move, stock } = await newStore();
  const { id } = await move('receive', '10', { rate: '900' });
  await move('issue', '4');
  await move('receive', '10', { rate: '90' });
  await admin.call(stockApi.cancel, { id, reason });
  expect(await stock()).toMatchObject({ onHand: '6', stockValue: '540.00' });
});

test('both halves of wastage on site are corrected together', async () => {
  const { admin, move, stock } = await newStore();
  await move('receive', '10');
  await move('issue', '10');
  const wastage = await move('wastage', '5', { isAlreadyIssued: true });
  const { id } = await admin.call(stockApi.correct, {
    id: wastage.id,
    qty: '2',
    reason,
  });
  expect(await stock()).toMatchObject({
    onHand: '0',
    wastedQty: '2',
    returnedQty: '2',
  });
  await admin.call(stockApi.cancel, { id, reason });
  expect(await stock()).toMatchObject({
    onHand: '0',
    wastedQty: '0',
    returnedQty: '0',
  });
});

test('a quantity that a count has settled is not settled twice', async () => {
  const { admin, move, stock, count } = await newStore();
  await move('receive', '500');
  const { id } = await move('receive', '100');
  const counted = await admin.call(stockCountApi.approve, await count('510'));

  await admin.call(stockApi.correct, { id, qty: '10', reason });

  expect(await stock()).toMatchObject({ onHand: '510' });
  expect(
    await admin.call(stockCountApi.read, { id: counted.id }),
  ).toMatchObject({
    lines: [{ bookQty: '510', difference: '0', differenceValue: '0.00' }],
  });
});

test('a count whose difference an admin cancelled no longer holds the stock', async () => {
  const { admin, move, stock, count, addMember } = await newStore();
  const { id } = await move('receive', '100');
  const { lines } = await admin.call(stockCountApi.approve, await count('9'));
  const difference = { id: lines[0].id, reason };

  expect(
    await (await addMember('storekeeper')).refused(stockApi.cancel, difference),
  ).toMatchObject({ code: 'countDifferenceIsFixed' });
  await admin.call(stockApi.cancel, difference);
  await admin.call(stockApi.correct, { id, qty: '90', reason });
  expect(await stock()).toMatchObject({ onHand: '90' });
});
