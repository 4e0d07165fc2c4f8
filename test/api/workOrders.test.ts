import { alertApi } from '../../core/contracts/alerts';
import { billingApi } from '../../core/contracts/billing';
import { billApi } from '../../core/contracts/bills';
import { boqApi } from '../../core/contracts/boq';
import { workOrderApi } from '../../core/contracts/workOrders';
import { newBilling } from '../support/bills';

test('an engineer’s order waits for an admin, unseen by the contractor', async () => {
  const site = await newBilling();
  const { admin, engineer } = site;
  const contractor = await site.addMember('contractor', site.partyId);
  const { workOrderId: id } = await site.order({ measured: '5' }, engineer);
  expect(await site.refusal({ workOrderId: id })).toBe('orderNotInForce');
  expect((await contractor.call(workOrderApi.list, {})).items).toEqual([]);
  expect(await admin.call(workOrderApi.approve, { id })).toMatchObject({
    state: 'approved',
    amount: '4000.00',
    lines: [{ measuredQty: '5', billableQty: '5' }],
  });
  for (const operation of [workOrderApi.update, workOrderApi.remove]) {
    expect((await engineer.refused(operation, { id })).status).toBe(403);
  }
});

test('a contractor is told of each order while it is in force', async () => {
  const site = await newBilling();
  const contractor = await site.addMember('contractor', site.partyId);
  const toldOf = async () =>
    (await contractor.call(alertApi.list, {})).items.map(({ refId }) => refId);
  const drafted = await site.order({}, site.engineer);
  const placed = await site.order();
  expect(await toldOf()).toEqual([placed.workOrderId]);

  await site.admin.call(workOrderApi.remove, { id: placed.workOrderId });
  await site.admin.call(workOrderApi.approve, { id: drafted.workOrderId });
  expect(await toldOf()).toEqual([drafted.workOrderId]);
});

test('a rejected order goes back to its author, whose edit sends it for approval again', async () => {
  const { admin, engineer, order } = await newBilling();
  const { workOrderId: id } = await order({}, engineer);
  const alertKinds = () =>
    Promise.all(
      [engineer, admin].map(async member =>
        (await member.call(alertApi.list, {})).items.map(({ kind }) => kind),
      ),
    );
  await admin.call(workOrderApi.reject, { id });
  expect(await alertKinds()).toEqual([['orderRejected'], []]);
  expect((await admin.refused(workOrderApi.approve, { id })).status).toBe(409);

  await engineer.call(workOrderApi.update, { id, title: 'Footings' });
  expect(await alertKinds()).toEqual([[], ['orderToApprove']]);
  expect((await admin.call(workOrderApi.approve, { id })).state).toBe(
    'approved',
  );
});

test('ordering more than the BOQ holds is flagged, to staff only', async () => {
  const site = await newBilling();
  const { admin } = site;
  const contractor = await site.addMember('contractor', site.partyId);
  const { id: boqItemId } = await site.addBoqItem({ rate: '7777.77' });
  const first = await site.order({ boqItemId, qty: '70', measured: '20' });
  expect((await first.read()).isAboveBoq).toBe(false);
  const second = await site.order({ boqItemId, qty: '40' });
  expect((await second.read()).lines).toMatchObject([{ aboveBoqQty: '10' }]);
  expect((await admin.call(workOrderApi.list, {})).items).toMatchObject([
    { number: 2, isAboveBoq: true },
    { number: 1, isAboveBoq: true },
  ]);

  const bill = await site.post(first.some('20'));
  const seen = JSON.stringify([
    await contractor.call(workOrderApi.read, { id: second.workOrderId }),
    await contractor.call(billApi.read, { id: bill.id }),
    await contractor.call(billingApi.billable, site.account),
  ]);
  expect(seen).not.toMatch(/7777\.77|"isAboveBoq":true|"aboveBoqQty":"/);

  await admin.call(workOrderApi.close, { id: first.workOrderId });
  expect((await second.read()).isAboveBoq).toBe(false);
});

test('a wrong rate can be put right until a bill stands on the order', async () => {
  const site = await newBilling();
  const { admin } = site;
  const {
    workOrderId: id,
    boqItemId,
    some,
  } = await site.order({ measured: '10' });
  const change = { id, lines: [{ boqItemId, qty: '100', rate: '45' }] };
  const bill = await site.post(some('10'));
  expect((await admin.refused(workOrderApi.update, change)).code).toBe(
    'orderIsBilled',
  );
  expect((await admin.refused(workOrderApi.remove, { id })).code).toBe('inUse');
  await site.offset(bill.ledgerEntryId);
  await admin.call(workOrderApi.update, change);
  expect((await site.post(some('10'))).amount).toBe('450.00');
  expect((await admin.call(billApi.read, { id: bill.id })).lines).toEqual(
    bill.lines,
  );
});

test('an order names each item once, and holds on to it', async () => {
  const site = await newBilling();
  const { admin } = site;
  const { workOrderId, boqItemId } = await site.order();
  const line = { boqItemId, qty: '1', rate: '1' };
  const twice = { ...site.account, lines: [line, line] };
  expect((await admin.refused(workOrderApi.create, twice)).errors).toEqual({
    lines: 'Each BOQ item may appear only once.',
  });
  const item = { id: boqItemId };
  expect((await admin.refused(boqApi.remove, item)).code).toBe('inUse');
  await admin.call(workOrderApi.remove, { id: workOrderId });
  await admin.call(boqApi.remove, item);
});
