import { billingApi } from '../../core/contracts/billing';
import { billApi } from '../../core/contracts/bills';
import { retentionApi } from '../../core/contracts/retention';
import { partyApi } from '../../core/contracts/parties';
import { billingOf } from '../support/bills';
import { right } from '../support/rights/right';

const VERIFIERS = ['admin', 'engineer'];
const READERS = [...VERIFIERS, 'contractor'];

const measured = async world =>
  (await billingOf(world).order({ measured: '20' })).some('10');
const received = async world => ({
  receiptIds: [(await billingOf(world).receive('5')).id],
});
const claimOf = basisOf => async world => {
  const { lines, receiptIds, ...basis } = await basisOf(world);
  const { id } = await billingOf(world).draft(
    { ...basis, lines, receiptIds },
    world.contractor,
  );
  return lines ? { id, lines } : { id, receiptIds };
};
const claimed = async world => ({ id: (await claimOf(measured)(world)).id });
const verified = async world => ({
  id: (await world.engineer.call(billApi.verify, await claimed(world))).id,
});
const after = prepare => async world => {
  await prepare(world);
  return billingOf(world).account;
};

export const rights = [
  right(billApi.list, READERS, after(claimed)),
  right(billApi.read, READERS, claimed),
  ...[measured, received].flatMap(basisOf => [
    right(billApi.create, READERS, async world => ({
      ...billingOf(world).account,
      ...(await basisOf(world)),
    })),
    right(billApi.update, READERS, claimOf(basisOf)),
  ]),
  right(billApi.remove, READERS, claimed),
  right(billApi.certify, VERIFIERS, async world => ({
    ...(await claimOf(measured)(world)),
    reason: 'Checked',
  })),
  right(billApi.verify, VERIFIERS, claimed),
  right(billApi.approve, ['admin'], verified),
  right(billApi.reject, VERIFIERS, verified),
  right(billApi.cancel, ['admin'], async world => {
    const { order, post } = billingOf(world);
    const { workOrderId } = await order();
    const { id } = await post({ workOrderId, isFinal: true });
    return { id, reason: 'Too early' };
  }),
  right(billingApi.billable, READERS, async world => {
    await Promise.all([measured(world), received(world)]);
    return { projectId: world.projectId };
  }),
  right(billingApi.receipts, READERS, after(received)),
  right(billingApi.checks, VERIFIERS, claimed),
  right(retentionApi.release, ['admin'], async world => {
    const { account, post } = billingOf(world);
    await world.admin.call(partyApi.update, {
      id: world.partyId,
      retentionPct: '10',
    });
    await post({ amount: '1000' });
    return { ...account, amount: '10' };
  }),
];
