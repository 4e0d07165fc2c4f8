import { budgetApi } from '../../core/contracts/budget';
import { clientReceiptApi } from '../../core/contracts/clientReceipts';
import { companyApi } from '../../core/contracts/companies';
import { dashboardApi } from '../../core/contracts/dashboard';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { progressApi } from '../../core/contracts/progress';
import { normApi } from '../../core/contracts/reconciliation';
import { stockApi } from '../../core/contracts/stock';
import { trendApi } from '../../core/contracts/trends';
import { forecastFinish } from '../../core/domain/forecast';
import { newBilling } from '../support/bills';
import { daysAgo, newCompany, today } from '../support/company';
import { newPayer } from '../support/payouts';
import { newPayroll } from '../support/payroll';
import { siteClock } from '../support/workforce';

const read = (
  { admin, projectId },
  operation = dashboardApi.read,
  range = undefined,
) => admin.call(operation, { id: projectId, range });

test('the values planned and installed are totals of rounded lines, and the share is exact', async () => {
  const company = await newCompany();
  for (let line = 0; line < 3; line++) {
    const { id } = await company.addBoqItem({ plannedQty: '3', rate: '0.335' });
    await company.admin.call(progressApi.log, {
      boqItemId: id,
      qty: '1',
      date: today(),
    });
  }
  expect(await read(company)).toMatchObject({
    plannedValue: '3.03',
    installedValue: '1.02',
    percentComplete: '33.33',
  });
});

describe('an empty project', () => {
  test.each([
    ['past its planned end', { plannedEnd: daysAgo(50) }],
    [
      'not started, with no budget',
      { startDate: daysAgo(-9), plannedEnd: daysAgo(-9), budget: '0' },
    ],
  ])('%s has plain figures and no alarm', async (_, fields) => {
    const company = await newCompany(fields);
    expect(await read(company)).toMatchObject({
      percentComplete: null,
      estimatedCompletion: null,
      committed: '0.00',
      spent: '0.00',
      paid: '0.00',
      projectedCost: company.project.budget,
      costs: { basis: 'tooEarly', earnedValue: null },
    });
    expect(await read(company, dashboardApi.schedule)).toMatchObject({
      forecast: null,
      daysLate: null,
    });
    expect(await read(company, dashboardApi.concerns)).toEqual({ items: [] });
    const trends = await Promise.all(
      Object.values(trendApi).map(trend => read(company, trend)),
    );
    expect(JSON.stringify(trends)).not.toMatch(/NaN|Infinity|Invalid/);
  });
});

test('tax, retention, withholding and advances are no cost, and an instalment is no payment', async () => {
  const site = await newPayer({
    owed: null,
    retentionPct: '10',
    budget: '1000',
  });
  const order = await site.order({ rate: '12.5', measured: '60' });
  expect(await read(site)).toMatchObject({
    spent: '0.00',
    committed: '1250.00',
    projectedCost: '1250.00',
    costs: { costOfWorkDone: '750.00', earnedValue: '600.00' },
  });

  await site.advance('100', { recoveryPct: '10' });
  await site.post({ ...order.some('40'), taxPct: '18', withholdingPct: '2' });
  await site.settle(await site.send('200'));
  await site.send('50');
  expect(await read(site)).toMatchObject({
    spent: '505.50',
    paid: '305.50',
    committed: '1255.50',
    projectedCost: '1259.17',
    costs: { unbilledWork: '250.00' },
  });
});

test('wages not yet run follow the overtime settings, however many read at once', async () => {
  const site = await newPayroll();
  await site.mark(site.worker, 1, { otHours: '4' });
  expect((await read(site)).costs.unrunWages).toBe('1400.00');
  await site.admin.call(companyApi.update, { overtimeFactor: '2' });
  const answers = await Promise.all([1, 2, 3, 4].map(() => read(site)));
  expect(new Set(answers.map(({ costs }) => costs.unrunWages))).toEqual(
    new Set(['1600.00']),
  );
  await Promise.all(
    [2, 3, 4, 5, 6].flatMap(number => [
      site.mark(site.worker, number),
      read(site),
    ]),
  );
  expect((await read(site)).costs.unrunWages).toBe('5600.00');
});

test('the forecast takes each item capped at its plan, today and halfway', async () => {
  const site = await newBilling();
  const [first, second] = [await site.addBoqItem(), await site.addBoqItem()];
  await site.log(first.id, '140', { date: daysAgo(200) });
  await site.log(second.id, '10', { date: daysAgo(199) });
  expect((await read(site, dashboardApi.schedule)).forecast).toBeNull();
  await site.log(second.id, '10');
  const forecast = forecastFinish({
    ...site.project,
    today: today(),
    shareDone: 0.6,
    shareDoneHalfway: 0.5,
  });
  expect(await read(site, dashboardApi.schedule)).toMatchObject({
    forecast,
    plannedPercent: '74.07',
  });
  const { points } = await read(site, trendApi.progress);
  expect(points).toContainEqual({
    date: today(),
    planned: '74.07',
    actual: '80',
    forecast: '80',
  });
  expect(points.at(-1)).toMatchObject({
    planned: '100',
    actual: null,
    forecast: '120',
  });
  expect((await read(site, trendApi.production, 'fortnight')).rate).toBe(
    (await read(site)).productionRate,
  );
});

test('concerns carry their days for all, and their money for admins only', async () => {
  const site = await newBilling();
  const { admin, account, partyId } = site;
  const { boqItemId } = await site.order({ measured: '10' });
  const { materialId } = await site.receive('100');
  await admin.call(normApi.set, { boqItemId, materialId, qtyPerUnit: '6' });
  await admin.call(stockApi.record, {
    materialId,
    kind: 'issue',
    qty: '70',
    date: today(),
    toPartyId: partyId,
  });
  await admin.call(fieldNoteApi.create, {
    ...account,
    type: 'quality',
    text: 'Honeycombing',
    capturedAt: siteClock(daysAgo(9), '10:00'),
    dueDate: daysAgo(3),
    penalty: '500',
  });
  await site.draft({ amount: '250' });

  const concerns = [
    {
      kind: 'stock',
      count: 1,
      days: 6,
      amount: null,
      worst: { id: materialId },
    },
    { kind: 'excessUse', days: null, amount: '4000.00' },
    { kind: 'overdueNotes', days: 3, amount: '500.00' },
    { kind: 'approvals', days: 0, amount: '250.00' },
  ];
  expect((await read(site, dashboardApi.concerns)).items).toMatchObject(
    concerns,
  );
  const asEngineer = { ...site, admin: site.engineer };
  expect((await read(asEngineer, dashboardApi.concerns)).items).toMatchObject(
    concerns.map(concern => ({ ...concern, amount: null })),
  );
  expect(await read(asEngineer)).toMatchObject({
    percentComplete: '10',
    budget: null,
    committed: null,
    spent: null,
    paid: null,
    projectedCost: null,
    costs: null,
  });
});

test('a budget is split up to its total, and the rest is the reserve', async () => {
  const company = await newCompany({ budget: '1000' });
  const split = {
    id: company.projectId,
    contracts: '500',
    materials: '300',
    labour: '200.01',
  };
  expect(await company.admin.refused(budgetApi.split, split)).toMatchObject({
    code: 'splitAboveBudget',
    detail: expect.stringContaining('₹0.01'),
  });
  await company.admin.call(budgetApi.split, { ...split, labour: '200' });
  await company.admin.call(budgetApi.split, { ...split, labour: '150' });
  expect(
    (await read(company)).costs.categories.map(({ budget }) => budget),
  ).toEqual(['500.00', '300.00', '150.00', '50.00']);
});

test('a client receipt is neither dated ahead nor finer than a coin, and stays off the ledger', async () => {
  const { admin, projectId, entries } = await newBilling();
  const receipt = await admin.call(clientReceiptApi.create, {
    projectId,
    amount: '5000',
    date: today(),
  });
  for (const [change, code] of [
    [{ date: daysAgo(-1) }, 'futureDate'],
    [{ amount: '0.005' }, 'tooPreciseForCurrency'],
  ]) {
    for (const operation of [
      clientReceiptApi.create,
      clientReceiptApi.update,
    ]) {
      expect(
        await admin.refused(operation, { ...receipt, ...change }),
      ).toMatchObject({ code });
    }
  }
  expect(
    (await admin.call(clientReceiptApi.list, { projectId })).items,
  ).toEqual([receipt]);
  expect(await entries()).toEqual([]);
});

test('first steps are ticked off by the records themselves', async () => {
  const { admin, addBoqItem, addMember } = await newPayroll();
  expect(await admin.call(dashboardApi.firstSteps, {})).toEqual({
    taken: ['workers'],
  });
  await addBoqItem();
  await addMember('engineer');
  expect(await admin.call(dashboardApi.firstSteps, {})).toEqual({
    taken: ['boq', 'team', 'workers'],
  });
});
