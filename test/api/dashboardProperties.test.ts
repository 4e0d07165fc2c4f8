import fc from 'fast-check';
import { attendanceApi } from '../../core/contracts/attendance';
import { boqApi } from '../../core/contracts/boq';
import { changeOrderApi } from '../../core/contracts/changeOrders';
import { dashboardApi } from '../../core/contracts/dashboard';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { incentiveApi } from '../../core/contracts/incentives';
import { payrollApi } from '../../core/contracts/payroll';
import { pieceWorkApi } from '../../core/contracts/pieceWork';
import { progressApi } from '../../core/contracts/progress';
import { stockApi } from '../../core/contracts/stock';
import { trendApi } from '../../core/contracts/trends';
import { workerApi } from '../../core/contracts/workers';
import { workOrderApi } from '../../core/contracts/workOrders';
import { totalOf } from '../../core/domain/money';
import { today } from '../support/company';
import { runJob } from '../support/jobs';
import { newPayer } from '../support/payouts';
import { day, ON_PIECE_RATE, payrollOf } from '../support/payroll';
import { plainFigures } from '../support/plainFigures';
import { driftedSums, foldSums } from '../support/runningSums';

const reason = 'As agreed';

/** Each write takes a number from 1 to 40, as its size, its day or its choice of record. */
async function writesOn(site) {
  const { admin, engineer, account, projectId, partyId } = site;
  const wages = payrollOf(site);
  const [mason, fitter] = [await wages.hire(), await wages.hire(ON_PIECE_RATE)];
  const vendor = await site.addParty({ type: 'vendor', name: 'Bhima Depot' });
  const orders = [
    await site.order({ measured: '15' }),
    await site.order({ qty: '60', rate: '33.35' }),
  ];
  const { materialId } = await site.receive('30', {
    vendorId: vendor.id,
    rate: '7',
  });
  const pick = (items, n) => items[n % items.length];
  const some = async ({ list }, n) => ({
    id: pick((await admin.call(list, { projectId })).items, n).id,
  });
  const move = (kind, n, fields) =>
    admin.call(stockApi.record, {
      materialId,
      kind,
      qty: `${n}`,
      date: today(),
      ...fields,
    });
  const receive = (n, qualityGrade = 'A') =>
    move('receive', n, { vendorId: vendor.id, rate: `${n}.5`, qualityGrade });
  const change = async fields => {
    const { id } = await engineer.call(changeOrderApi.create, {
      ...account,
      reason,
      ...fields,
    });
    await engineer.call(changeOrderApi.verify, { id });
    await admin.call(changeOrderApi.approve, { id });
  };
  const offset = kind => async n => {
    const entry = pick(
      (await site.entries()).filter(
        each => each.kind === kind && !each.purpose && !each.reversesId,
      ),
      n,
    );
    await site.offset(
      entry.id,
      ['penalty', 'debitNote'].includes(kind) ? '0.5' : undefined,
    );
  };
  return {
    progress: n =>
      site.log(pick(orders, n).boqItemId, `${3 * n}`, { date: day(n) }),
    ownProgress: n =>
      site.log(pick(orders, n).boqItemId, `${n}`, { partyId: null }),
    correctProgress: async n =>
      admin.call(progressApi.correct, {
        ...(await some(progressApi, n)),
        qty: '1',
        reason,
      }),
    editBoq: n =>
      admin.call(boqApi.update, {
        id: pick(orders, n).boqItemId,
        rate: `${40 + n}`,
      }),
    closeOrder: () =>
      admin.call(workOrderApi.close, { id: orders[1].workOrderId }),
    reopenOrder: () =>
      admin.call(workOrderApi.reopen, { id: orders[1].workOrderId }),
    measuredBill: n =>
      site.post({
        ...orders[0].some(`${1 + (n % 5)}`),
        taxPct: '18',
        withholdingPct: '2',
      }),
    billOnAccount: n =>
      site.post({ partyId: pick([partyId, vendor.id], n), amount: `${9 * n}` }),
    vendorBill: async n =>
      site.post({ partyId: vendor.id, receiptIds: [(await receive(n)).id] }),
    lumpSum: n => change({ amount: `${50 * n}` }),
    variation: n => change(orders[0].some(`${n}`)),
    debitNote: n => site.debit(`${n}`),
    async penalty(n) {
      const { id } = await admin.call(fieldNoteApi.create, {
        ...account,
        type: 'quality',
        text: reason,
        penalty: `${n}`,
        capturedAt: new Date().toISOString(),
      });
      await admin.call(fieldNoteApi.charge, { id });
    },
    advance: n =>
      site.advance(`${n}`, {
        partyId: pick([partyId, mason.partyId], n),
        recoveryPct: pick(['10', null, null], n),
        date: day(n),
      }),
    payout: async n =>
      site.settle(
        await site.send(`${n}`),
        pick(['failed', 'paid', 'paid', 'paid'], n),
      ),
    receipt: n => receive(n, pick(['A', 'B', 'reject'], n)),
    issue: n => move('issue', n, { toPartyId: partyId }),
    correctStock: async n =>
      admin.call(stockApi.correct, {
        ...(await some(stockApi, n)),
        qty: `${n}`,
        reason,
      }),
    mark: n => wages.mark(mason, n, { otHours: `${n % 3}` }),
    editMark: async n =>
      admin.call(attendanceApi.edit, {
        ...(await some(attendanceApi, n)),
        status: 'half',
      }),
    changeGang: n =>
      admin.call(workerApi.update, {
        id: mason.id,
        contractorId: pick([partyId, null], n),
      }),
    foldSums,
    async markThenRefreshByJob(n) {
      await wages.mark(mason, n);
      await runJob('refreshStaleAccruals');
    },
    rise: n =>
      admin.call(workerApi.update, {
        id: mason.id,
        dailyWage: `${800 + 16 * n}`,
        startsOn: day(n),
      }),
    pieceWork: n =>
      admin.call(pieceWorkApi.log, {
        workerId: fitter.id,
        boqItemId: orders[0].boqItemId,
        qty: `${n}`,
        date: day(n),
      }),
    correctPieceWork: async n =>
      admin.call(pieceWorkApi.correct, {
        ...(await some(pieceWorkApi, n)),
        qty: `${n % 4}`,
        reason,
      }),
    incentive: n => wages.reward({ workerId: mason.id, date: day(n) }),
    cancelIncentive: async n =>
      admin.call(incentiveApi.cancel, await some(incentiveApi, n)),
    payroll: n => wages.run(1, n),
    ...Object.fromEntries(
      [
        'bill',
        'changeOrder',
        'payroll',
        'debitNote',
        'penalty',
        'advance',
        'payout',
      ].map(kind => [`offset ${kind}`, offset(kind)]),
    ),
  };
}

test('after every write, edit and offset, the figures are those of a plain recomputation', async () => {
  const site = await newPayer({
    owed: null,
    retentionPct: '5',
    budget: '9000',
  });
  const writes = await writesOn(site);
  const names = Object.keys(writes);
  const order = fc
    .sample(fc.shuffledSubarray(names, { minLength: names.length }), 4)
    .flat();
  const numbers = fc.sample(
    fc.noBias(fc.integer({ min: 1, max: 40 })),
    order.length,
  );
  const accepted = new Set();
  const read = operation => site.admin.call(operation, { id: site.projectId });

  for (const [step, name] of order.entries()) {
    // A rule may refuse a write, or there may be nothing to edit yet.
    const [{ status }] = await Promise.allSettled([
      writes[name](numbers[step]),
    ]);
    if (status === 'fulfilled') {
      accepted.add(name);
    }
    const [{ costs, ...progress }, plain, drifted] = await Promise.all([
      read(dashboardApi.read),
      plainFigures(site.companyId, today()),
      driftedSums(site.companyId),
    ]);
    const figures = Object.keys(plain).map(key => [
      key,
      Number(costs[key] ?? progress[key]),
    ]);
    expect({ step, name, drifted, ...Object.fromEntries(figures) }).toEqual({
      step,
      name,
      drifted: [],
      ...plain,
    });
    // Without `to` the answer comes from stored figures, and with it from the records.
    const [stored, workedOut] = await Promise.all(
      [undefined, today()].map(to =>
        site.admin.call(payrollApi.unrun, { projectId: site.projectId, to }),
      ),
    );
    expect({ step, ...stored }).toEqual({ step, ...workedOut });
  }

  expect(accepted.size).toBeGreaterThan(0.85 * names.length);
  expect([...accepted]).toContain('foldSums');
  const { months } = await read(trendApi.cashFlow);
  expect(
    totalOf(
      months.map(({ paid }) => paid),
      'INR',
    ),
  ).toBe((await read(dashboardApi.read)).paid);
  expect(await site.audit()).toMatchObject({ ok: true });
}, 180_000);
