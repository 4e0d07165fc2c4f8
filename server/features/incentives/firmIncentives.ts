import { eq } from 'drizzle-orm';
import type { SharedIncentive } from '../../../core/contracts/incentives';
import { isUndecided } from '../../../core/domain/approval';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { findOwned, one, owned } from '../../shared/database/records';
import {
  changeOrders,
  deleteChangeOrder,
  draftChangeOrder,
} from '../changeOrders';
import { readIncentive } from './queries';
import { incentives } from './tables';

/** Payroll pays no firm, so its incentive is a lump sum, which two people must pass. */
export async function rewardFirm(
  context: MemberContext,
  award: Record<'projectId' | 'partyId' | 'amount' | 'reason' | 'date', string>,
): Promise<SharedIncentive> {
  const lumpSum = await draftChangeOrder(context, {
    ...award,
    isIncentive: true,
  });
  return readIncentive(
    context,
    await one(
      context.tx
        .insert(incentives)
        .values({
          ...award,
          changeOrderId: lumpSum.id,
          split: 'equal',
          workerCount: 0,
          createdBy: context.userId,
          createdAt: context.now,
        })
        .returning({ id: incentives.id }),
    ),
  );
}

export async function withdrawLumpSum(
  context: MemberContext,
  id: string,
): Promise<void> {
  if (!isUndecided(await findOwned(context, changeOrders, id, 'lock'))) {
    throw new Refusal('incentiveIsPosted');
  }
  await deleteChangeOrder(context, { id });
}

export async function followLumpSum(
  context: MemberContext,
  {
    id,
    amount,
    reason,
    isVoid,
  }: Record<'id' | 'amount' | 'reason', string> & { isVoid: boolean },
): Promise<void> {
  await context.tx
    .update(incentives)
    .set({
      amount,
      reason,
      isCancelled: isVoid,
      cancelledBy: isVoid ? context.userId : null,
    })
    .where(owned(context, incentives, eq(incentives.changeOrderId, id)));
}
