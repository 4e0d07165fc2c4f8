import { partyApi } from '../../core/contracts/parties';
import { progressApi } from '../../core/contracts/progress';
import { stockApi } from '../../core/contracts/stock';
import { workerApi } from '../../core/contracts/workers';
import { today } from '../support/company';
import { newStore } from '../support/stock';

test('a worker is refused where a site record names a firm', async () => {
  const { admin, projectId, addBoqItem, move, refusedMove, stock } =
    await newStore();
  const { partyId } = await admin.call(workerApi.create, {
    projectId,
    name: 'Asha',
    kind: 'muster',
    dailyWage: '700',
    joinedAt: today(),
  });
  const item = await addBoqItem();
  const { id } = await move('receive', '10');

  const refusals = [
    await refusedMove('receive', '1', { vendorId: partyId }),
    await admin.refused(stockApi.correct, {
      id,
      vendorId: partyId,
      reason: 'Wrong vendor',
    }),
    await refusedMove('issue', '1', { toPartyId: partyId }),
    await admin.refused(progressApi.log, {
      boqItemId: item.id,
      qty: '1',
      date: today(),
      partyId,
    }),
  ];

  expect(
    refusals.map(({ code, errors }) => [code, ...Object.keys(errors)]),
  ).toEqual(
    ['vendorId', 'vendorId', 'toPartyId', 'partyId'].map(field => [
      'workersAreNotBilled',
      field,
    ]),
  );
  expect(await stock()).toMatchObject({ onHand: '10' });
});

test('a contractor becomes a vendor only once its gang is empty', async () => {
  const { admin, projectId } = await newStore();
  const { id } = await admin.call(partyApi.create, {
    type: 'contractor',
    name: 'Rao Masonry',
  });
  const worker = await admin.call(workerApi.create, {
    projectId,
    contractorId: id,
    name: 'Asha',
    kind: 'muster',
    dailyWage: '700',
    joinedAt: today(),
  });

  const refusal = await admin.refused(partyApi.update, { id, type: 'vendor' });
  await admin.call(workerApi.update, { id: worker.id, contractorId: null });
  const party = await admin.call(partyApi.update, { id, type: 'vendor' });

  expect(refusal.code).toBe('vendorHasNoGang');
  expect(party.type).toBe('vendor');
});
