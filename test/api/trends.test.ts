import { changeOrderApi } from '../../core/contracts/changeOrders';
import { clientReceiptApi } from '../../core/contracts/clientReceipts';
import { dashboardApi } from '../../core/contracts/dashboard';
import { pieceWorkApi } from '../../core/contracts/pieceWork';
import { trendApi } from '../../core/contracts/trends';
import { workerApi } from '../../core/contracts/workers';
import { addDays, periodAround } from '../../core/domain/calendar';
import { totalOf } from '../../core/domain/money';
import { newBilling } from '../support/bills';
import { daysAgo, today } from '../support/company';
import { newPayer, payoutsOf } from '../support/payouts';
import { day, ON_PIECE_RATE, payrollOf } from '../support/payroll';
import { siteClock } from '../support/workforce';

const read = (
  { admin, projectId },
  operation = dashboardApi.read,
  range = undefined,
) => admin.call(operation, { id: projectId, range });

test('cash flow goes by the project’s months, and the months ahead hold the rest', async () => {
  const site = await newPayer({ startDate: today() });
  const { admin, projectId } = site;
  const first = periodAround(daysAgo(40), 'month').from;
  await site.addBoqItem();
  await admin.call(clientReceiptApi.create, {
    projectId,
    amount: '3000',
    date: first,
  });
  await site.advance('700', { date: addDays(first, -1) });
  const justAfterMidnight = payoutsOf({
    ...site,
    admin: admin.at(siteClock(first, '00:10')),
  });
  await justAfterMidnight.settle(await justAfterMidnight.send('2000'));

  const { months, ahead } = await read(site, trendApi.cashFlow);
  expect(months.slice(0, 2)).toMatchObject([
    { received: '0.00', paid: '700.00' },
    { from: first, received: '3000.00', paid: '2010.00', net: '990.00' },
  ]);
  expect(
    ['received', 'paid'].map(flow =>
      totalOf(
        ahead.map(month => month[flow]),
        'INR',
      ),
    ),
  ).toEqual(['2000.00', '997290.00']);
});

test('productivity is value over days worked, and turnover is leavers over the daily mean', async () => {
  const site = await newBilling();
  const { hire, mark } = payrollOf(site);
  const item = await site.addBoqItem();
  const mason = await hire({ contractorId: site.partyId });
  const fitter = await hire(ON_PIECE_RATE);
  for (const [number, status] of [
    [30, 'present'],
    [31, 'half'],
    [32, 'absent'],
    [1, 'present'],
  ]) {
    await mark(mason, number, { status });
  }
  await site.log(item.id, '30');
  await site.log(item.id, '6', { partyId: null });
  await site.admin.call(pieceWorkApi.log, {
    workerId: fitter.id,
    boqItemId: item.id,
    qty: '6',
    date: today(),
  });
  await site.admin.call(workerApi.leave, { id: mason.id, leftAt: day(33) });

  expect(await read(site, trendApi.productivity, 'fortnight')).toMatchObject({
    overall: { workerDays: '1.5', valuePerDay: '1200.00' },
    contractors: [
      { name: 'Contractor A', valuePerDay: '1000.00' },
      { name: null, value: '300.00', valuePerDay: null },
    ],
    workers: [{ id: fitter.id, valuePerDay: '300.00' }],
  });
  expect(
    (await read(site, trendApi.turnover, 'fortnight')).overall,
  ).toMatchObject({ left: 1, averageHeadcount: '1.5', turnoverPct: '66.67' });
});

test('a change is requested until it is approved', async () => {
  const site = await newBilling();
  const { id } = await site.engineer.call(changeOrderApi.create, {
    ...site.account,
    amount: '900',
    reason: 'Rock',
  });
  expect((await read(site, trendApi.changes)).overall).toEqual({
    variations: '0.00',
    lumpSums: '0.00',
    requested: '900.00',
  });
  await site.engineer.call(changeOrderApi.verify, { id });
  await site.admin.call(changeOrderApi.approve, { id });
  expect((await read(site, trendApi.changes)).steps.at(-1)).toMatchObject({
    lumpSums: '900.00',
    requested: '0.00',
  });
});
