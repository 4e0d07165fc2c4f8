import { pieceWorkApi, pieceWorkKind } from '../../core/contracts/pieceWork';
import { progressApi } from '../../core/contracts/progress';
import { projectApi } from '../../core/contracts/projects';
import { workerApi } from '../../core/contracts/workers';
import { day, newPayroll, ON_PIECE_RATE } from '../support/payroll';
import { queued, sync } from '../support/sync';

let site, admin, plasterer, item;
beforeEach(async () => {
  site = await newPayroll();
  admin = site.admin;
  plasterer = await site.hire({ ...ON_PIECE_RATE, joinedAt: day(1) });
  item = await site.addBoqItem();
});

const entry = (qty, number = 1, fields = {}) => ({
  workerId: plasterer.id,
  boqItemId: item.id,
  qty,
  date: day(number),
  ...fields,
});
const log = (...facts) => admin.call(pieceWorkApi.log, entry(...facts));
const correct = ({ id }, qty) =>
  admin.call(pieceWorkApi.correct, { id, qty, reason: 'Mistyped' });

test('pieces are paid at the rate of their day, and days on the muster add nothing', async () => {
  await site.mark(plasterer, 1, { otHours: '2' });
  await log('10.5');
  await log('4', 3);
  await admin.call(workerApi.update, {
    id: plasterer.id,
    pieceRate: '72.125',
    startsOn: day(2),
  });
  expect((await site.preview(1, 7)).lines).toMatchObject([
    {
      gross: '1023.50',
      working: {
        pieces: [
          { qty: '10.5', rate: '70' },
          { qty: '4', rate: '72.125' },
        ],
      },
    },
  ]);
});

test('piece work above measured progress is flagged until progress catches up', async () => {
  const measure = qty =>
    admin.call(progressApi.log, { boqItemId: item.id, qty, date: day(1) });
  const flags = async () => (await site.preview(1, 7)).lines[0].working.flags;
  await measure('10');
  expect(await log('10')).toMatchObject({ isAboveMeasured: false });
  expect(await log('1')).toMatchObject({ isAboveMeasured: true });
  expect(await flags()).toEqual([{ flag: 'aboveMeasured', count: 2 }]);
  await measure('1');
  expect(await flags()).toEqual([]);
});

test('queued entries are judged one by one, and a replay adds nothing', async () => {
  const otherSite = await admin.call(projectApi.create, {
    ...site.project,
    name: 'Hill Top',
  });
  const otherItem = await site.addBoqItem({ projectId: otherSite.id });
  const items = [
    entry('1', 1, { workerId: site.worker.id }),
    entry('1', 1, { boqItemId: otherItem.id }),
    entry('1', 0),
    entry('1', 42),
    entry('3'),
  ].map(payload => queued(pieceWorkKind, payload));
  await sync(admin, items);
  expect(
    (await sync(admin, items)).map(
      result => result.problem?.code ?? result.record.id,
    ),
  ).toEqual([
    'notOnPieceRate',
    'pieceOnOtherSite',
    'notOnRoll',
    'futureDate',
    items[4].id,
  ]);
  expect(await site.earnings(plasterer)).toMatchObject({ earned: '210.00' });
});

test('a correction changes the gross before approval, and becomes arrears after it', async () => {
  const mistyped = await log('100');
  await correct(mistyped, '10');
  expect((await site.run(1, 7)).lines).toMatchObject([{ gross: '700.00' }]);
  expect(await correct(mistyped, '0')).toMatchObject({
    qty: '0',
    firstQty: '100',
  });
  await log('12', 2);
  expect((await site.preview(8, 14)).lines).toMatchObject([
    {
      gross: '0.00',
      arrears: '140.00',
      working: { flags: [{ flag: 'aboveMeasured' }] },
    },
  ]);
});
