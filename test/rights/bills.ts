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
const ownDraftOf = basisOf => async world => {
  const basis = await basisOf(world);
  const { id } = await billingOf(world).draft(basis, world.caller);
  return basis.lines ? { id, lines: basis.lines } : { id, ...basis };
};
const drafted = async world => ({ id: (await ownDraftOf(measured)(world)).id });
const verified = async world => ({
  id: (await world.engineer.call(billApi.verify, await drafted(world))).id,
});
const after = prepare => async world => {
  await prepare(world);
  return billingOf(world).account;
};

export const rights = [
  right(billApi.list, READERS, after(drafted)),
  right(billApi.read, READERS, drafted),
  ...[measured, received].flatMap(basisOf => [
    right(billApi.create, READERS, async world => ({
      ...billingOf(world).account,
      ...(await basisOf(world)),
    })),
    right(billApi.update, READERS, ownDraftOf(basisOf)),
  ]),
  right(billApi.remove, READERS, drafted),
  right(billApi.certify, VERIFIERS, async world => ({
    ...(await ownDraftOf(measured)(world)),
    reason: 'Checked',
  })),
  right(billApi.verify, VERIFIERS, drafted),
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
  right(billingApi.checks, VERIFIERS, drafted),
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
