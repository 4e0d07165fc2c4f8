import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { alertApi } from '../../core/contracts/alerts';
import { materialApi } from '../../core/contracts/materials';
import { photosApi } from '../../core/contracts/photos';
import { projectApi } from '../../core/contracts/projects';
import { stockApi, stockTxnKind } from '../../core/contracts/stock';
import { uploadPhoto } from '../../dev/sample/photos';
import { daysAgo } from '../support/company';
import { runSql } from '../support/database';
import { newStore } from '../support/stock';
import { queued, sync } from '../support/sync';

describe('cost', () => {
  test('is the moving average, and a back-dated receipt reprices nothing', async () => {
    const { admin, move, stock } = await newStore();
    await move('receive', '10', { rate: '100', date: daysAgo(5) });
    await move('receive', '20', { rate: '130', date: daysAgo(4) });
    const { id } = await move('issue', '5');
    await move('receive', '25', { rate: '200', date: daysAgo(9) });

    expect(await admin.call(stockApi.read, { id })).toMatchObject({
      value: '600.00',
      costAdjustment: '0',
    });
    expect(await stock()).toMatchObject({
      onHand: '50',
      stockValue: '8000.00',
      averageRate: '160',
    });
  });

  test('leaves no coin behind in an empty store', async () => {
    const { move, stock } = await newStore({}, { currency: 'JPY' });
    await move('receive', '3', { rate: '33.4' });
    const issues = [
      await move('issue', '1'),
      await move('issue', '1'),
      await move('issue', '1'),
    ];
    expect(issues.map(issue => issue.value)).toEqual(['33', '34', '33']);
    expect(await stock()).toMatchObject({ onHand: '0', stockValue: '0' });
  });

  test('of a return is what it was issued at', async () => {
    const { move, stock } = await newStore();
    await move('receive', '10', { rate: '100' });
    await move('issue', '5');
    await move('receive', '10', { rate: '200' });
    expect(await move('return', '5')).toMatchObject({
      value: '500.00',
      toPartyName: 'Contractor A',
    });
    expect(await stock()).toMatchObject({ stockValue: '3000.00' });
  });
});

test('a return is at most what that place had been issued by then', async () => {
  const { move, refusedMove, addParty, contractor } = await newStore();
  const other = await addParty({ name: 'Contractor B' });
  await move('receive', '20', { date: daysAgo(9) });
  await move('issue', '5', { date: daysAgo(3) });
  await move('issue', '5', { toPartyId: other.id });
  const tooMuch = { status: 422, code: 'returnAboveIssued' };

  expect(
    await refusedMove('return', '6', { toPartyId: contractor.id }),
  ).toMatchObject(tooMuch);
  expect(await refusedMove('return', '1', { date: daysAgo(4) })).toMatchObject(
    tooMuch,
  );
  await move('return', '8');
  expect(
    await refusedMove('return', '3', { toPartyId: other.id }),
  ).toMatchObject(tooMuch);
});

test('wastage after issue leaves the store alone, and counts in wastage %', async () => {
  const { move, refusedMove, stock, contractor } = await newStore();
  await move('receive', '100');
  await move('issue', '40');
  await move('wastage', '1');
  expect(
    await move('wastage', '3', { toPartyId: contractor.id }),
  ).toMatchObject({
    kind: 'wastage',
    purpose: 'siteWastage',
    value: '1200.00',
  });
  expect(await stock()).toMatchObject({
    onHand: '59',
    stockValue: '23600.00',
    wastagePct: '10',
  });
  expect(
    await refusedMove('wastage', '38', { isAlreadyIssued: true }),
  ).toMatchObject({ code: 'returnAboveIssued' });
  expect(await refusedMove('wastage', '60')).toMatchObject({
    code: 'insufficientStock',
  });
});

test('days of cover follow the last 14 days of use', async () => {
  const { move, stock } = await newStore();
  await move('receive', '100', { date: daysAgo(30) });
  await move('issue', '31', { date: daysAgo(14) });
  expect(await stock()).toMatchObject({ daysOfCover: null });
  await move('issue', '28', { date: daysAgo(13) });
  expect(await stock()).toMatchObject({ onHand: '41', daysOfCover: 20 });
});

test('each fall to the reorder level raises one alert', async () => {
  const { admin, move, material, addMember } = await newStore({
    reorderLevel: '50',
  });
  const storekeeper = await addMember('storekeeper');
  const alerts = async () => (await storekeeper.call(alertApi.list, {})).items;
  expect(await alerts()).toEqual([]);

  await move('receive', '40', { rejectedQty: '60' });
  await move('issue', '5');
  expect(await alerts()).toMatchObject([
    { kind: 'lowStock', refId: material.id },
  ]);

  await move('receive', '25');
  await move('issue', '10');
  expect(await alerts()).toMatchObject([{ isRead: false }, { isRead: true }]);

  await move('receive', '1');
  await admin.call(materialApi.update, { id: material.id, reorderLevel: '51' });
  expect(await alerts()).toHaveLength(3);
});

test('a bad reference or date refuses its own item only', async () => {
  const { admin, entry, stock, project, addBoqItem } = await newStore();
  const elsewhere = await admin.call(projectApi.create, {
    ...project,
    name: 'Hill View',
  });
  const foreignItem = await addBoqItem({ projectId: elsewhere.id });
  const results = await sync(
    admin,
    [
      entry('receive', '10'),
      entry('receive', '1', { vendorId: randomUUID() }),
      entry('issue', '1', { boqItemId: foreignItem.id }),
      entry('issue', '1', { materialId: randomUUID() }),
      entry('issue', '1', { date: daysAgo(-1) }),
      entry('issue', '1', { toPartyId: null }),
      entry('issue', '4'),
    ].map(payload => queued(stockTxnKind, payload)),
  );
  expect(results.map(({ problem }) => problem?.code)).toEqual([
    undefined,
    'notFound',
    'notFound',
    'notFound',
    'futureDate',
    'invalidInput',
    undefined,
  ]);
  expect(await stock()).toMatchObject({ onHand: '6' });
});

test('a closed project takes only what was captured before it closed', async () => {
  const { admin, projectId, entry, refusedMove } = await newStore();
  const earlier = queued(stockTxnKind, entry('receive', '5'), {
    createdAt: new Date(Date.now() - 60_000).toISOString(),
  });
  await runSql(
    `update projects set status = 'closed', closed_at = now() - interval '1 second' where id = $1`,
    [projectId],
  );
  expect(await refusedMove('receive', '5')).toMatchObject({
    code: 'projectClosed',
  });
  expect(await sync(admin, [earlier])).toMatchObject([{ status: 'applied' }]);
});

test('a delivery’s photo is for those who use Materials', async () => {
  const { admin, move, addMember } = await newStore();
  const id = await uploadPhoto(admin);
  await move('receive', '5', { photoIds: [id] });
  const statusFor = async role =>
    (await (await addMember(role)).send(photosApi.read, { id })).status;
  expect([
    await statusFor('storekeeper'),
    await statusFor('supervisor'),
  ]).toEqual([200, 404]);
});

test('a material with movements can’t be deleted', async () => {
  const { admin, move, material } = await newStore();
  await move('receive', '5');
  expect(
    await admin.refused(materialApi.remove, { id: material.id }),
  ).toMatchObject({ code: 'inUse' });
});

test('a set of movements ends as the same movements do one by one', async () => {
  const { admin, entry, addMaterial, stock } = await newStore();
  const step = fc.record({
    kind: fc.constantFrom('receive', 'issue', 'return', 'wastage'),
    qty: fc.integer({ min: 1, max: 9 }).map(String),
    rate: fc.integer({ min: 1, max: 999 }).map(String),
    date: fc.nat(4).map(daysAgo),
    isAlreadyIssued: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 25 }),
      async steps => {
        async function play(split) {
          const { id: materialId } = await addMaterial({ name: randomUUID() });
          const items = steps.map(each =>
            queued(
              stockTxnKind,
              entry(each.kind, each.qty, { ...each, materialId }),
            ),
          );
          const results = [];
          for (const batch of split(items)) {
            results.push(...(await sync(admin, batch)));
          }
          const { id, name, ...figures } = await stock(materialId);
          return [
            figures,
            results.map(
              ({ record, problem }) => record?.value ?? problem.detail,
            ),
          ];
        }
        expect(await play(items => [items])).toEqual(
          await play(items => items.map(item => [item])),
        );
      },
    ),
    { numRuns: 6 },
  );
});

test('a project can’t have one material twice, by adding or by renaming', async () => {
  const { admin, material, addMaterial } = await newStore();
  await expect(addMaterial({ name: ' CEMENT ' })).rejects.toThrow(
    'materialExists',
  );
  const outcomes = await Promise.allSettled(
    ['Sand', 'sand'].map(name => addMaterial({ name })),
  );
  const added = outcomes.flatMap(outcome =>
    outcome.status === 'fulfilled' ? outcome.value : [],
  );
  expect(added).toHaveLength(1);
  expect(
    await admin.refused(materialApi.update, {
      id: added[0].id,
      name: 'Cement',
    }),
  ).toMatchObject({ status: 422, code: 'materialExists' });
  expect(
    await admin.call(materialApi.update, { id: material.id, name: 'CEMENT' }),
  ).toMatchObject({ name: 'CEMENT' });
});

test('a material keeps its unit for as long as a movement stands', async () => {
  const { admin, material, move } = await newStore();
  const { id } = material;
  const receipt = await move('receive', '10');

  expect(
    await admin.refused(materialApi.update, { id, unit: 'tonnes' }),
  ).toMatchObject({ status: 422, code: 'unitInUse' });
  expect(
    await admin.call(materialApi.update, { id, name: 'OPC 53', unit: 'Bags' }),
  ).toMatchObject({ unit: 'Bags', onHand: '10' });

  await admin.call(stockApi.cancel, { id: receipt.id, reason: 'Wrong unit' });
  expect(
    await admin.call(materialApi.update, { id, unit: 'tonnes' }),
  ).toMatchObject({ unit: 'tonnes', onHand: '0' });
});

test('a receipt is told of all its missing fields at once', async () => {
  const { admin } = await newStore();
  const answer = await admin.send(stockApi.record, { kind: 'receive' });
  expect(Object.keys((await answer.json()).errors).sort()).toEqual([
    'date',
    'materialId',
    'qty',
    'qualityGrade',
    'rate',
    'vendorId',
  ]);
});
