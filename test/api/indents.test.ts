import { alertApi } from '../../core/contracts/alerts';
import { indentApi } from '../../core/contracts/indents';
import { stockApi } from '../../core/contracts/stock';
import { daysAgo } from '../support/company';
import { newStore } from '../support/stock';

async function newBuyer(materialFields = {}) {
  const store = await newStore(materialFields);
  const { admin, projectId, material } = store;
  const asking = (qty, fields = {}) => ({
    projectId,
    neededBy: daysAgo(-7),
    lines: [{ materialId: material.id, qty }],
    ...fields,
  });
  return {
    ...store,
    asking,
    read: id => admin.call(indentApi.read, { id }),
    async approved(qty, fields = {}) {
      const { id } = await admin.call(indentApi.create, asking(qty, fields));
      await admin.call(indentApi.submit, { id });
      await admin.call(indentApi.approve, { id });
      return id;
    },
  };
}

test('an indent is rejected with a reason, edited and approved', async () => {
  const { admin, asking, addMember } = await newBuyer();
  const engineer = await addMember('engineer');
  const alertsOf = async member =>
    (await member.call(alertApi.list, {})).items.map(({ kind }) => kind);
  const { id } = await engineer.call(indentApi.create, asking('500'));
  expect(await admin.refused(indentApi.approve, { id })).toMatchObject({
    status: 409,
    current: { state: 'draft', number: 1 },
  });

  await engineer.call(indentApi.submit, { id });
  expect(await alertsOf(admin)).toEqual(['indentToApprove']);
  expect(
    await admin.call(indentApi.reject, { id, reason: 'Too many' }),
  ).toMatchObject({ state: 'rejected', reason: 'Too many' });
  expect([await alertsOf(admin), await alertsOf(engineer)]).toEqual([
    [],
    ['indentRejected'],
  ]);

  expect(
    await engineer.call(indentApi.update, { id, lines: asking('200').lines }),
  ).toMatchObject({ state: 'draft', reason: null, lines: [{ qty: '200' }] });
  await engineer.call(indentApi.submit, { id });
  await admin.call(indentApi.approve, { id });
  expect(
    await engineer.refused(indentApi.update, {
      id,
      lines: asking('900').lines,
    }),
  ).toMatchObject({ status: 409 });
  expect(await engineer.refused(indentApi.remove, { id })).toMatchObject({
    status: 409,
  });
});

test('accepted receipts fill it line by line', async () => {
  const { move, approved, read, material, addMaterial } = await newBuyer();
  const sand = await addMaterial({ name: 'Sand' });
  const id = await approved('', {
    lines: [
      { materialId: material.id, qty: '100' },
      { materialId: sand.id, qty: '5' },
    ],
  });
  await move('receive', '40', { rejectedQty: '60' });
  expect(await read(id)).toMatchObject({
    state: 'approved',
    lines: [{ receivedQty: '40' }, { receivedQty: '0' }],
    receipts: [{ qty: '40', vendorName: 'Bhima Depot' }],
  });

  await Promise.all([
    move('receive', '70'),
    move('receive', '5', { materialId: sand.id }),
  ]);
  expect(await read(id)).toMatchObject({
    state: 'fulfilled',
    lines: [{ receivedQty: '100' }, { receivedQty: '5' }],
  });
});

test('a delivery goes to the most urgent indent first, and a closed one takes no more', async () => {
  const { admin, move, approved, read } = await newBuyer();
  const later = await approved('50');
  const urgent = await approved('50', { neededBy: daysAgo(-1) });
  await move('receive', '60');
  await admin.call(indentApi.close, { id: later, reason: 'Not needed' });
  await move('receive', '60');
  expect(await read(urgent)).toMatchObject({
    state: 'fulfilled',
    isClosedShort: false,
  });
  expect(await read(later)).toMatchObject({
    state: 'fulfilled',
    isClosedShort: true,
    lines: [{ receivedQty: '10' }],
  });
});

test('correcting a receipt reopens the indent that it filled, and fills no later one', async () => {
  const { admin, move, approved, read } = await newBuyer();
  const old = await move('receive', '30');
  const id = await approved('100');
  const mistyped = await move('receive', '100');
  await admin.call(stockApi.correct, {
    id: mistyped.id,
    qty: '10',
    reason: 'Mistyped',
  });
  await admin.call(stockApi.correct, {
    id: old.id,
    rate: '410',
    reason: 'Mistyped',
  });
  expect(await read(id)).toMatchObject({
    state: 'approved',
    lines: [{ receivedQty: '10' }],
  });
});

test('two people who tap a low-stock alert get one draft', async () => {
  const { admin, move, material } = await newBuyer({ reorderLevel: '50' });
  await move('receive', '40');
  const tap = () => admin.call(indentApi.reorder, { id: material.id });
  const [first, second] = await Promise.all([tap(), tap()]);
  expect(first).toMatchObject({
    id: second.id,
    state: 'draft',
    neededBy: daysAgo(-7),
    lines: [{ materialId: material.id, qty: '60' }],
  });
});
