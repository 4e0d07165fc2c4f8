import { attendanceApi, attendanceKind } from '../../core/contracts/attendance';
import { companyApi } from '../../core/contracts/companies';
import { payrollApi } from '../../core/contracts/payroll';
import { workerApi } from '../../core/contracts/workers';
import { day, newPayroll } from '../support/payroll';
import { queued, sync } from '../support/sync';
import { markOf, siteClock } from '../support/workforce';

let site, admin, worker;
beforeEach(async () => {
  site = await newPayroll();
  ({ admin, worker } = site);
});

const edit = ({ id }, changes) =>
  admin.call(attendanceApi.edit, { id, ...changes });
const setWage = (dailyWage, from) =>
  admin.call(workerApi.update, {
    id: worker.id,
    dailyWage,
    startsOn: day(from),
  });

test('a mark that arrives after approval is paid once, as arrears, and flagged', async () => {
  await site.present(worker, 1, 2);
  await site.run(1, 7);
  const newcomer = await site.hire({ name: 'Anil', dailyWage: '500' });
  await sync(
    admin,
    [worker, newcomer].map(each =>
      queued(attendanceKind, markOf(each, day(6))),
    ),
  );
  expect((await site.run(5, 14)).lines).toMatchObject([
    { workerId: newcomer.id, gross: '0.00', arrears: '500.00' },
    {
      gross: '0.00',
      arrears: '800.00',
      net: '800.00',
      working: {
        arrears: [{ cause: 'attendance', from: day(1), to: day(7) }],
        flags: [{ flag: 'sentLate', count: 1 }],
      },
    },
  ]);
  expect((await site.preview(1, 40)).lines).toEqual([]);
});

test('a run approved before its period ends leaves the days to come for the next', async () => {
  await site.mark(worker, 1);
  const { id } = await site.preview(1, 30);
  await admin.at(siteClock(day(2), '18:00')).call(payrollApi.approve, { id });
  await site.present(worker, 2, 3);
  expect((await site.preview(3, 30)).lines).toMatchObject([
    { gross: '800.00', arrears: '800.00' },
  ]);
});

test('negative arrears never make a net negative: the remainder is carried on', async () => {
  const marks = await site.present(worker, 1, 2);
  await site.run(1, 7);
  await edit(marks[0], { status: 'absent' });
  await edit(marks[1], { status: 'half' });
  await site.mark(worker, 8);
  expect((await site.run(8, 14)).lines).toMatchObject([
    { gross: '800.00', arrears: '-800.00', carried: '-400.00', net: '0.00' },
  ]);
  expect((await site.preview(15, 21)).lines).toEqual([]);
  await site.mark(worker, 15);
  expect((await site.run(15, 21)).lines).toMatchObject([
    { arrears: '-400.00', net: '400.00' },
  ]);
  expect(await site.standing(worker)).toMatchObject({ balance: '2000.00' });
});

test('a back-dated rise reprices every run that it reaches, at that run’s overtime factor', async () => {
  await site.present(worker, 1, 3);
  await site.mark(worker, 8, { otHours: '4' });
  await site.run(1, 7);
  await site.run(8, 14);
  await admin.call(companyApi.update, { overtimeFactor: '2' });
  await setWage('900', 2);
  expect((await site.preview(15, 21)).lines).toMatchObject([
    {
      arrears: '375.00',
      working: {
        arrears: [{ cause: 'pay', amount: '200.00' }, { amount: '175.00' }],
      },
    },
  ]);
  await setWage('800', 2);
  expect((await site.preview(15, 21)).lines).toEqual([]);
});

test('an offset frees one worker’s days, incentive and advance', async () => {
  const other = await site.hire({ name: 'Zubair' });
  await site.mark(other, 1);
  await site.present(worker, 1, 2);
  await site.reward({ workerId: worker.id });
  await site.advance(worker, '500');
  const { id, lines } = await site.run(1, 7);
  await site.offset(lines[0]);
  expect(await admin.call(payrollApi.read, { id })).toMatchObject({
    workerCount: 1,
    totals: { net: '800.00' },
    lines: [{ isOffset: true }, { isOffset: false }],
  });
  await site.mark(worker, 3);
  expect((await site.run(1, 7)).lines).toMatchObject([
    {
      gross: '2400.00',
      incentives: '100.00',
      arrears: '0.00',
      advanceRecovery: '500.00',
    },
  ]);
  expect(await site.standing(worker)).toMatchObject({ balance: '2000.00' });
});

test('arrears already paid for an offset line are not paid again with its days', async () => {
  await site.present(worker, 1, 2);
  const first = await site.run(1, 7);
  await setWage('900', 1);
  await site.run(8, 14);
  await site.offset(first.lines[0]);
  expect((await site.run(1, 7)).lines).toMatchObject([
    { gross: '1800.00', arrears: '-200.00' },
  ]);
  expect(await site.standing(worker)).toMatchObject({ balance: '1800.00' });
});
