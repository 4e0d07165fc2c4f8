import { alertApi } from '../../core/contracts/alerts';
import { companyApi } from '../../core/contracts/companies';
import { ledgerApi } from '../../core/contracts/ledger';
import { payrollApi } from '../../core/contracts/payroll';
import { workerApi } from '../../core/contracts/workers';
import { runSql } from '../support/database';
import { day, newPayroll } from '../support/payroll';
import { addCrew } from '../support/workforce';

let site, admin, worker, projectId;
beforeEach(async () => {
  site = await newPayroll();
  ({ admin, worker, projectId } = site);
});

test('a preview changes nothing, and approval posts gross and incentives', async () => {
  await site.present(worker, 1, 3);
  await site.reward({ workerId: worker.id });
  await site.advance(worker, '1000');
  const figures = {
    gross: '2400.00',
    incentives: '100.00',
    arrears: '0.00',
    advanceRecovery: '1000.00',
    net: '1500.00',
  };

  const draft = await site.preview(1, 7);
  expect(draft).toMatchObject({
    state: 'draft',
    totals: figures,
    lines: [figures],
  });
  expect(await site.earnings(worker)).toMatchObject({
    earned: '2500.00',
    unrun: '2500.00',
    advanceOutstanding: '1000.00',
  });

  const { lines } = await site.approve(draft);
  expect(
    await admin.call(ledgerApi.entry, { id: lines[0].ledgerEntryId }),
  ).toMatchObject({ kind: 'payroll', amount: '2500.00', refId: draft.id });
  expect(await site.standing(worker)).toMatchObject({ balance: '1500.00' });
  expect(await site.earnings(worker)).toMatchObject({
    earned: '2500.00',
    unrun: '0.00',
    advanceOutstanding: '0.00',
  });
});

test('a line is rounded once, and its parts add up to it', async () => {
  const odd = await site.hire({ dailyWage: '100.01' });
  for (const number of [1, 2, 3]) {
    await site.mark(odd, number, { status: 'half', otHours: '1' });
  }
  // 150.015 for the days and 56.255625 for the overtime.
  expect((await site.preview(1, 7)).lines).toMatchObject([
    { gross: '206.27', working: { dayPay: '150.02', overtimePay: '56.25' } },
  ]);
});

test('a worker whom the contractor pays is in no run', async () => {
  const contractorId = (await site.addParty()).id;
  await site.present(
    await site.hire({ contractorId, paidBy: 'contractor' }),
    1,
    2,
  );
  const { id, lines } = await site.preview(1, 7);
  expect(lines).toEqual([]);
  expect(await admin.refused(payrollApi.approve, { id })).toMatchObject({
    code: 'payrollEmpty',
  });
});

test('doubtful marks are flagged to the approver', async () => {
  await site.mark(worker, 1);
  await site.mark(worker, 2, { lat: 19.1 });
  const { flags } = (await site.preview(1, 7)).lines[0].working;
  expect(
    Object.fromEntries(flags.map(({ flag, count }) => [flag, count])),
  ).toEqual({ backFilled: 2, farFromSite: 1 });
});

test.each([
  ['a mark', () => site.mark(worker, 2)],
  ['an advance', () => site.advance(worker, '50')],
  ['an incentive', () => site.reward({ workerId: worker.id })],
  [
    'a rise',
    () =>
      admin.call(workerApi.update, {
        id: worker.id,
        dailyWage: '801',
        startsOn: day(1),
      }),
  ],
  [
    'a new overtime factor',
    () => admin.call(companyApi.update, { overtimeFactor: '2' }),
  ],
])('%s after the preview stops its approval', async (_, change) => {
  await site.mark(worker, 1, { otHours: '1' });
  const { id } = await site.preview(1, 7);
  await change();
  expect(await admin.refused(payrollApi.approve, { id })).toMatchObject({
    status: 422,
    code: 'payrollStale',
  });
  expect((await admin.call(ledgerApi.entries, { refId: id })).items).toEqual(
    [],
  );
});

test('of approvals made at once, only one pays', async () => {
  await site.present(worker, 1, 5);
  const drafts = [await site.preview(1, 7), await site.preview(1, 5)];
  const answers = await Promise.all(
    [...drafts, ...drafts].map(({ id }) =>
      admin.send(payrollApi.approve, { id }),
    ),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([
    200, 409, 422, 422,
  ]);
  expect(await site.standing(worker)).toMatchObject({ balance: '4000.00' });
});

test('marks that race an approval are paid once', async () => {
  for (const first of [1, 6, 11, 16]) {
    await site.mark(worker, first);
    const { id } = await site.preview(first, first + 4);
    await Promise.all([
      admin.send(payrollApi.approve, { id }),
      site
        .earnings(worker)
        .then(() => site.present(worker, first + 1, first + 4)),
    ]);
  }
  await site.run(1, 20);
  expect(await site.standing(worker)).toMatchObject({ balance: '16000.00' });
});

test('an approved run is neither approved again nor discarded, and the database keeps its days', async () => {
  await site.mark(worker, 1);
  const { id } = await site.run(1, 7);
  expect(await admin.refused(payrollApi.approve, { id })).toMatchObject({
    status: 409,
    current: { id, state: 'approved' },
  });
  expect(await admin.refused(payrollApi.discard, { id })).toMatchObject({
    status: 409,
  });
  const other = await site.preview(1, 7);
  await expect(
    runSql('update attendance set payroll_run_id = $1 where worker_id = $2', [
      other.id,
      worker.id,
    ]),
  ).rejects.toThrow('already paid');
});

test('under a cap, the rest of an advance is deferred so that each net can be paid', async () => {
  await admin.call(companyApi.update, { recoveryCapPct: '25' });
  await site.advance(worker, '1500');
  await site.present(worker, 1, 10);
  expect((await site.run(1, 5)).lines).toMatchObject([
    { advanceRecovery: '1000.00', net: '3000.00' },
  ]);
  expect(await site.standing(worker)).toMatchObject({
    balance: '3000.00',
    advanceNotYetDue: '500.00',
  });
  expect((await site.run(6, 10)).lines).toMatchObject([
    { advanceRecovery: '500.00', net: '3500.00' },
  ]);
  expect(await site.standing(worker)).toMatchObject({
    balance: '6500.00',
    advanceNotYetDue: '0.00',
  });
});

test('instalments take their share of each run, and the rest falls due on leaving', async () => {
  await site.advance(worker, '3000', { recoveryPct: '10' });
  await site.present(worker, 1, 10);
  expect((await site.run(1, 5)).lines).toMatchObject([
    { advanceRecovery: '400.00', net: '3600.00' },
  ]);
  await admin.call(workerApi.leave, { id: worker.id, leftAt: day(10) });
  expect((await site.run(6, 10)).lines).toMatchObject([
    { advanceRecovery: '2600.00', net: '1400.00' },
  ]);
  expect(await site.standing(worker)).toMatchObject({
    balance: '5000.00',
    advanceNotYetDue: '0.00',
  });
});

test('admins hear of a supervisor’s latest draft until it is approved', async () => {
  const supervisor = await site.addMember('supervisor');
  const alerted = async () =>
    (await admin.call(alertApi.list, {})).items.map(alert => alert.refId);
  await site.mark(worker, 1);
  const period = { projectId, from: day(1), to: day(7) };
  const first = await supervisor.call(payrollApi.preview, period);
  const second = await supervisor.call(payrollApi.preview, {
    ...period,
    replaces: first.id,
  });
  expect(
    (await admin.call(payrollApi.list, { projectId })).items,
  ).toMatchObject([{ id: second.id }]);
  expect(await alerted()).toEqual([second.id]);
  await site.approve(second);
  expect(await alerted()).toEqual([]);
});

test('days that every run missed are still shown as not yet run', async () => {
  await site.mark(worker, 1, { status: 'absent' });
  await site.present(worker, 2, 6);
  await site.run(4, 5);
  expect(await admin.call(payrollApi.unrun, { projectId })).toEqual({
    amount: '2400.00',
    workerCount: 1,
    firstDay: day(2),
  });
  expect(await admin.call(payrollApi.unrun, { projectId, to: day(1) })).toEqual(
    { amount: '0.00', workerCount: 0, firstDay: null },
  );
});

test('a roll of several hundred gives each worker one line, in order of name', async () => {
  await addCrew(site, 600);
  const first = await admin.call(workerApi.list, { projectId, limit: 500 });
  const rest = await admin.call(workerApi.list, {
    projectId,
    limit: 500,
    cursor: first.nextCursor,
  });
  const workerIds = [...first.items, ...rest.items].map(({ id }) => id);
  await site.reward({ workerIds, amount: '6010' });

  const draft = await site.preview(1, 7);

  expect(draft.lines.map(line => line.workerId)).toEqual(workerIds);
  expect(await admin.call(payrollApi.read, { id: draft.id })).toEqual(draft);
  expect(await site.approve(draft)).toMatchObject({
    workerCount: 601,
    totals: { incentives: '6010.00' },
  });
});
