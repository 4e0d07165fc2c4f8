import { attendanceApi } from '../../core/contracts/attendance';
import { boqApi } from '../../core/contracts/boq';
import { closeOutApi } from '../../core/contracts/closeOut';
import { companyApi } from '../../core/contracts/companies';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { indentApi } from '../../core/contracts/indents';
import { itemCheckApi } from '../../core/contracts/materialQuality';
import { pieceWorkApi } from '../../core/contracts/pieceWork';
import { progressApi } from '../../core/contracts/progress';
import { projectApi } from '../../core/contracts/projects';
import { retentionApi } from '../../core/contracts/retention';
import { stockApi } from '../../core/contracts/stock';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { tenderApi } from '../../core/contracts/tenders';
import { workOrderApi } from '../../core/contracts/workOrders';
import { newBilling } from '../support/bills';
import { newCompany, today } from '../support/company';
import { noteInput } from '../support/fieldNotes';
import { newPayer } from '../support/payouts';
import { ON_PIECE_RATE, payrollOf } from '../support/payroll';
import { queued, sync } from '../support/sync';
import { changesOf } from '../support/tenders';
import { markOf } from '../support/workforce';

const openChecks = async ({ admin, projectId }) =>
  (await admin.call(closeOutApi.read, { id: projectId })).checks
    .filter(check => check.count > 0)
    .map(({ key, count, amount }) => `${key} ${count} ${amount}`);

const close = ({ admin, projectId }) =>
  admin.call(closeOutApi.close, { id: projectId, confirmOpenChecks: true });

test('the checklist names all that is open, and closing over it must be confirmed', async () => {
  const site = await newBilling({ retentionPct: '10' });
  const { admin, projectId: id } = site;
  const payroll = payrollOf(site);
  expect(await openChecks(site)).toEqual([]);

  await site.post((await site.order({ measured: '60' })).some('50'));
  await site.advance('300', { recoveryPct: '10' });
  await site.receive('2');
  await admin.call(fieldNoteApi.create, noteInput(site));
  await changesOf(site).drafted({ amount: '5' });
  await payroll.mark(await payroll.hire(), 1);
  expect(await openChecks(site)).toEqual([
    'notes 1 null',
    'handover 1 null',
    'stock 1 800.00',
    'unbilled 1 1200.00',
    'wages 1 800.00',
    'approvals 1 null',
    'advances 1 300.00',
    'retention 1 200.00',
    'balances 1 1800.00',
  ]);
  expect((await admin.refused(closeOutApi.close, { id })).code).toBe(
    'checksStillOpen',
  );
  await close(site);
  expect(await admin.refused(closeOutApi.close, { id })).toMatchObject({
    status: 409,
    current: { status: 'closed' },
  });
});

test('a closed project’s final account is billed, released and paid down to nothing', async () => {
  const site = await newPayer({ retentionPct: '10', owed: null });
  const { admin, account, projectId } = site;
  const { workOrderId, boqItemId } = await site.order({ measured: '100' });
  await site.advance('1000', { recoveryPct: '10' });
  for (const stage of ['installation', 'handover']) {
    await admin.call(itemCheckApi.record, {
      boqItemId,
      stage,
      outcome: 'passed',
    });
  }
  await close(site);

  await site.post({ workOrderId, taxPct: '18', withholdingPct: '2' });
  await changesOf(site).approved({ amount: '500' });
  await site.debit('140');
  const { items } = await admin.call(closeOutApi.accounts, { projectId });
  expect(items).toMatchObject([
    {
      toSettle: '4000.00',
      balance: '4200.00',
      retentionHeld: '400.00',
      advanceNotYetDue: '600.00',
      unbilled: '0.00',
    },
  ]);
  expect(items[0].lines.map(({ head, amount }) => `${head} ${amount}`)).toEqual(
    [
      'bill 4000.00',
      'changeOrder 500.00',
      'tax 720.00',
      'withholding -80.00',
      'debitNote -140.00',
      'advance -1000.00',
    ],
  );

  await admin.call(closeOutApi.callInAdvances, account);
  await admin.call(retentionApi.release, { ...account, amount: '400' });
  await site.payCash('4000');
  expect(await admin.call(closeOutApi.account, account)).toMatchObject({
    toSettle: '0.00',
    balance: '0.00',
  });
  expect(await openChecks(site)).toEqual([]);
});

test('changing a project’s status closes and reopens it', async () => {
  const { admin, projectId: id, addBoqItem } = await newBilling();
  const entry = { boqItemId: (await addBoqItem()).id, qty: '1', date: today() };
  const change = async fields =>
    (await admin.call(projectApi.update, { id, ...fields })).status;

  expect(await change({ status: 'closed' })).toBe('closed');
  expect(await change({ name: 'Lake View II' })).toBe('closed');
  expect((await admin.refused(progressApi.log, entry)).code).toBe(
    'projectClosed',
  );
  expect(await change({ status: 'active' })).toBe('active');
  expect((await admin.call(progressApi.log, entry)).qty).toBe('1');
});

test('only a project with no records is deleted, and the last one frees the currency', async () => {
  const { admin, projectId: id, addBoqItem } = await newCompany();
  const item = await addBoqItem();
  expect((await admin.refused(projectApi.remove, { id })).code).toBe('inUse');

  await admin.call(boqApi.remove, { id: item.id });
  await admin.call(projectApi.remove, { id });
  expect(
    (await admin.call(companyApi.update, { currency: 'JPY' })).currency,
  ).toBe('JPY');
});

test('a closed project takes only the site records that were captured before it closed', async () => {
  const site = await newBilling();
  const { admin, projectId, partyId } = site;
  const payroll = payrollOf(site);
  const date = today();
  const boqItemId = (await site.addBoqItem()).id;
  const { materialId } = await site.receive('10');
  const work = { boqItemId, qty: '1', date };
  const offline = [
    [progressApi.log, work, 'progress'],
    [stockApi.record, { ...work, materialId, kind: 'issue' }, 'stockTxn'],
    [
      pieceWorkApi.log,
      { ...work, workerId: (await payroll.hire(ON_PIECE_RATE)).id },
      'pieceWork',
    ],
    [
      attendanceApi.mark,
      markOf(await payroll.hire(), date, { markedAt: undefined }),
      'attendance',
    ],
  ];
  const online = [
    [
      indentApi.create,
      { projectId, neededBy: date, lines: [{ materialId, qty: '1' }] },
    ],
    [
      stockCountApi.submit,
      { projectId, date, lines: [{ materialId, countedQty: '1' }] },
    ],
    [
      itemCheckApi.record,
      { boqItemId, stage: 'installation', outcome: 'passed' },
    ],
    [tenderApi.create, { projectId, title: 'Late', lines: [work] }],
    [
      workOrderApi.create,
      { projectId, partyId, lines: [{ ...work, rate: '1' }] },
    ],
  ];
  const { closedAt } = await close(site);
  const syncFrom = async time =>
    (
      await sync(
        admin,
        offline.map(([, payload, kind]) =>
          queued(kind, payload, { createdAt: new Date(time).toISOString() }),
        ),
      )
    ).map(({ status, problem }) => problem?.code ?? status);

  for (const [operation, input] of [...offline, ...online]) {
    expect([
      operation.path,
      (await admin.refused(operation, input)).code,
    ]).toEqual([operation.path, 'projectClosed']);
  }
  expect(await syncFrom(closedAt)).toEqual(Array(4).fill('projectClosed'));
  expect(await syncFrom(Date.parse(closedAt) - 1)).toEqual(
    Array(4).fill('applied'),
  );
  await admin.call(fieldNoteApi.create, noteInput(site));
  expect((await payroll.run(40, 40)).totals.gross).toBe('870.00');
  expect(
    (await admin.call(closeOutApi.accounts, { projectId, ofWorkers: true }))
      .items,
  ).toMatchObject([{ toSettle: '800.00' }, { toSettle: '70.00' }]);

  await admin.call(closeOutApi.reopen, { id: projectId });
  expect((await admin.send(progressApi.log, work)).status).toBe(201);
});
