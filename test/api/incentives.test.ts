import { incentiveApi } from '../../core/contracts/incentives';
import { day, newPayroll } from '../support/payroll';

let site, admin, gangId, gang, outsider;
beforeEach(async () => {
  site = await newPayroll();
  admin = site.admin;
  gangId = (await site.addParty()).id;
  gang = [];
  for (const name of ['Anil', 'Bala', 'Chandu']) {
    gang.push(await site.hire({ name, contractorId: gangId }));
  }
  outsider = await site.hire({ contractorId: gangId, paidBy: 'contractor' });
});

const sharesOf = ({ shares }) =>
  shares.map(share => `${share.workerName} ${share.amount}`);

test('an equal split hands out the odd coin, and is fixed when it is made', async () => {
  await site.hire({ contractorId: gangId, leftAt: day(0) });
  expect(sharesOf(await site.reward({ gangId }))).toEqual([
    'Anil 33.34',
    'Bala 33.33',
    'Chandu 33.33',
  ]);
  await site.hire({ contractorId: gangId });
  expect(await site.preview(1, 7)).toMatchObject({
    workerCount: 3,
    totals: { incentives: '100.00' },
  });
});

test('a split by days counts half days, within its period', async () => {
  await site.present(gang[0], 1, 3);
  await site.mark(gang[1], 2, { status: 'half' });
  await site.mark(gang[2], 2, { status: 'absent' });
  const workerIds = gang.map(worker => worker.id);
  expect(
    sharesOf(
      await site.reward({
        workerIds,
        split: 'days',
        from: day(2),
        date: day(7),
      }),
    ),
  ).toEqual(['Anil 80.00', 'Bala 20.00']);
});

test('a worker’s own party names them alone', async () => {
  expect(sharesOf(await site.reward({ partyId: gang[1].partyId }))).toEqual([
    'Bala 100.00',
  ]);
});

test('an incentive that can’t be paid as given is refused', async () => {
  const award = {
    projectId: site.projectId,
    amount: '100',
    reason: 'Good work',
    date: day(1),
  };
  for (const [code, fields] of [
    ['invalidInput', {}],
    ['invalidInput', { gangId, workerId: gang[0].id }],
    ['notOnCompanyPay', { workerIds: [gang[0].id, outsider.id] }],
    ['nobodyToShare', { gangId, split: 'days' }],
    ['tooPreciseForCurrency', { gangId, amount: '1.005' }],
    ['futureDate', { gangId, date: day(42) }],
  ]) {
    expect(
      await admin.refused(incentiveApi.give, { ...award, ...fields }),
    ).toMatchObject({ code });
  }
});

test('a cancelled incentive is not paid, or comes back as arrears', async () => {
  const workerId = gang[0].id;
  const cancel = ({ id }) => admin.call(incentiveApi.cancel, { id });
  await cancel(await site.reward({ workerId, amount: '9000' }));
  const given = await site.reward({ workerId, amount: '900' });
  expect((await site.run(1, 7)).lines).toMatchObject([
    { incentives: '900.00' },
  ]);
  await cancel(given);
  await expect(cancel(given)).rejects.toThrow('409');
  await site.reward({ workerId, amount: '950' });
  expect((await site.preview(8, 14)).lines).toMatchObject([
    { incentives: '0.00', arrears: '50.00' },
  ]);
});

test('cancelling an incentive whose line was offset takes nothing more back', async () => {
  const [worker] = gang;
  await site.mark(worker, 2);
  const given = await site.reward({ workerId: worker.id });
  await site.offset((await site.run(1, 7)).lines[0]);
  await site.reward({ workerId: worker.id, amount: '30' });
  await admin.call(incentiveApi.cancel, { id: given.id });
  expect((await site.preview(1, 7)).lines).toMatchObject([
    { gross: '800.00', incentives: '30.00', arrears: '0.00' },
  ]);
});

test('a late share corrects the first run of its day in which its worker was not offset', async () => {
  for (const worker of gang) {
    await site.mark(worker, 2);
  }
  const lineOf = (run, worker) =>
    run.lines.find(line => line.workerId === worker.id);
  const first = await site.run(1, 7);
  await site.offset(lineOf(first, gang[1]));
  const second = await site.run(1, 7);
  await site.offset(lineOf(first, gang[2]));

  const { shares } = await site.reward({ gangId, amount: '300' });

  expect(shares.map(share => share.payrollRunId)).toEqual([
    first.id,
    second.id,
    second.id,
  ]);
  const next = await site.preview(1, 7);
  expect(gang.map(worker => lineOf(next, worker))).toMatchObject([
    { incentives: '0.00', arrears: '100.00' },
    { incentives: '0.00', arrears: '100.00' },
    { gross: '800.00', incentives: '0.00', arrears: '100.00' },
  ]);
});
