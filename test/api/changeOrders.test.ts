import { billApi } from '../../core/contracts/bills';
import { boqApi } from '../../core/contracts/boq';
import { changeOrderApi } from '../../core/contracts/changeOrders';
import { incentiveApi } from '../../core/contracts/incentives';
import { projectApi } from '../../core/contracts/projects';
import { workOrderApi } from '../../core/contracts/workOrders';
import { daysBetween } from '../../core/domain/calendar';
import { newBilling } from '../support/bills';
import { today } from '../support/company';
import { changesOf } from '../support/tenders';

let site, admin, engineer, changes;
beforeEach(async () => {
  site = await newBilling();
  ({ admin, engineer } = site);
  changes = changesOf(site);
});

const balance = async () => (await site.balance()).balance;
const delay = async () =>
  daysBetween(
    site.project.plannedEnd,
    (await admin.call(projectApi.read, { id: site.projectId })).plannedEnd,
  );
const plannedQty = async id =>
  (await admin.call(boqApi.read, { id })).plannedQty;
const refusal = async fields =>
  (await engineer.refused(changeOrderApi.create, changes.input(fields))).code;

test('lump sums post, move the planned end, and are undone by an offset', async () => {
  const extra = await changes.approved({ amount: '5000', extraDays: 7 });
  await changes.approved({ amount: '-1200' });
  await changes.drafted({ amount: '300', extraDays: 1 });
  expect(await site.entries()).toMatchObject([
    { kind: 'changeOrder', amount: '5000.00', refId: extra.id },
    { kind: 'changeOrder', amount: '-1200.00' },
  ]);
  expect([await balance(), await delay()]).toEqual(['3800.00', 7]);

  await site.offset(extra.ledgerEntryId);
  expect([await balance(), await delay()]).toEqual(['-1200.00', 0]);
  expect(
    await admin.call(changeOrderApi.effect, { id: site.projectId }),
  ).toEqual({
    approved: { count: 1, amount: '-1200.00', extraDays: 0 },
    waiting: { count: 1, amount: '300.00', extraDays: 1 },
  });
});

test('an extension of time posts nothing, and an empty change is refused', async () => {
  expect(await changes.approved({ extraDays: 10 })).toMatchObject({
    state: 'approved',
    ledgerEntryId: null,
  });
  expect(await delay()).toBe(10);
  expect(await refusal({ amount: '0' })).toBe('lumpSumIsEmpty');
  const { id } = await changes.verified({ extraDays: -700 });
  expect((await admin.refused(changeOrderApi.approve, { id })).code).toBe(
    'changeEndsBeforeStart',
  );
});

test('it takes two people, posts once, and an edit undoes verification', async () => {
  const { id } = await changes.drafted({ amount: '100' });
  await admin.call(changeOrderApi.verify, { id });
  expect((await admin.refused(changeOrderApi.approve, { id })).code).toBe(
    'verifierCannotApprove',
  );
  expect(
    await engineer.call(changeOrderApi.update, { id, amount: '150' }),
  ).toMatchObject({ state: 'draft', verifiedBy: null });
  await engineer.call(changeOrderApi.verify, { id });
  await Promise.all(
    [1, 2].map(() => admin.send(changeOrderApi.approve, { id })),
  );
  expect(await balance()).toBe('150.00');
  expect(
    await admin.refused(changeOrderApi.update, { id, amount: '1' }),
  ).toMatchObject({ status: 409, current: { state: 'posted' } });
  expect((await admin.refused(changeOrderApi.remove, { id })).status).toBe(409);
});

test('a variation changes the order and the BOQ, and is paid through bills', async () => {
  const order = await site.order({ measured: '120' });
  const extra = await site.addBoqItem({ code: 'X1', plannedQty: null });
  expect(
    await changes.approved({
      lines: [
        { boqItemId: order.boqItemId, qty: '20' },
        { boqItemId: extra.id, qty: '5', rate: '7.5' },
      ],
    }),
  ).toMatchObject({ sort: 'variation', state: 'approved', amount: '837.50' });
  expect((await order.read()).amount).toBe('4837.50');
  expect([
    await plannedQty(order.boqItemId),
    await plannedQty(extra.id),
  ]).toEqual(['120', '5']);
  expect(await site.entries()).toEqual([]);
  await site.post({ workOrderId: order.workOrderId });
  expect(await balance()).toBe('4800.00');
});

test('a variation that its order can’t take is refused', async () => {
  const { boqItemId, some } = await site.order({ measured: '60' });
  await site.draft(some('60'));
  const other = (await site.addBoqItem()).id;
  for (const [code, line] of [
    ['omissionBelowBilled', { boqItemId, qty: '-41' }],
    ['rateIsTheOrders', { boqItemId, qty: '1', rate: '45' }],
    ['newItemNeedsRate', { boqItemId: other, qty: '1' }],
    ['itemNotOnOrder', { boqItemId: other, qty: '-1', rate: '1' }],
  ]) {
    expect(await refusal({ lines: [line] })).toBe(code);
  }
  await site.order();
  expect(await refusal({ lines: [{ boqItemId, qty: '1' }] })).toBe(
    'chooseOrderToVary',
  );
});

test('a variation is not approved at rates that nobody verified', async () => {
  const { boqItemId, workOrderId } = await site.order();
  const { id } = await changes.verified({
    lines: [{ boqItemId, qty: '10' }],
    extraDays: 3,
  });
  await admin.call(workOrderApi.update, {
    id: workOrderId,
    lines: [{ boqItemId, qty: '100', rate: '90' }],
  });
  expect((await admin.refused(changeOrderApi.approve, { id })).code).toBe(
    'rateIsTheOrders',
  );
  expect([await plannedQty(boqItemId), await delay()]).toEqual(['100', 0]);
});

test('an omission and a bill of the same work never both pass', async () => {
  for (let round = 0; round < 3; round++) {
    const { boqItemId, some } = await site.order({ measured: '70' });
    const { id } = await changes.verified(some('-50'));
    const [omission, bill] = await Promise.all([
      admin.send(changeOrderApi.approve, { id }),
      engineer.send(billApi.create, { ...site.account, ...some('70') }),
    ]);
    expect([omission.status, bill.status, await plannedQty(boqItemId)]).toEqual(
      omission.ok ? [200, 422, '50'] : [422, 201, '100'],
    );
  }
});

test('a contractor sees their change orders only once approved', async () => {
  const contractor = await site.addMember('contractor', site.partyId);
  await changes.verified({ amount: '1' });
  const { id } = await changes.approved({ amount: '2' });
  expect((await contractor.call(changeOrderApi.list, {})).items).toMatchObject([
    { id },
  ]);
});

test('an incentive to a firm is a lump sum, and follows it', async () => {
  const give = () =>
    admin.call(incentiveApi.give, {
      ...changes.input({ amount: '900' }),
      date: today(),
    });
  const { id, changeOrderId, shares } = await give();
  expect([shares, await balance()]).toEqual([[], '0.00']);
  await engineer.call(changeOrderApi.update, {
    id: changeOrderId,
    amount: '800',
  });
  await engineer.call(changeOrderApi.verify, { id: changeOrderId });
  const lumpSum = await admin.call(changeOrderApi.approve, {
    id: changeOrderId,
  });
  expect([lumpSum.isIncentive, await balance()]).toEqual([true, '800.00']);
  expect((await admin.call(incentiveApi.list, {})).items).toMatchObject([
    { id, lumpSumState: 'posted' },
  ]);
  expect((await admin.refused(incentiveApi.cancel, { id })).code).toBe(
    'incentiveIsPosted',
  );
  await site.offset(lumpSum.ledgerEntryId);
  expect(await admin.call(incentiveApi.read, { id })).toMatchObject({
    amount: '800.00',
    isCancelled: true,
  });

  const second = await give();
  expect(
    (await admin.call(incentiveApi.cancel, { id: second.id })).isCancelled,
  ).toBe(true);
  expect(
    (await admin.refused(changeOrderApi.read, { id: second.changeOrderId }))
      .status,
  ).toBe(404);
});
