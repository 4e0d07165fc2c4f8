import { eq } from 'drizzle-orm';
import {
  undoRecoveryStep,
  type RecoveryStep,
} from '../../../core/domain/advances';
import { isAdvanceTiming } from '../../../core/domain/ledger';
import { totalOf } from '../../../core/domain/money';
import type { MemberContext } from '../../shared/context';
import { findOwned, owned, updateOwned } from '../../shared/database/records';
import { postEntries, type Offset } from '../ledger';
import { advanceRecoveries, advances } from './tables';
import { timingEntry } from './timing';

/** What the offset entries had done to advances: a bill's or a run's recoveries, or an advance's own deferral. */
async function takeSteps(
  context: MemberContext,
  { source, refId, partyId, originals }: Offset,
): Promise<RecoveryStep[]> {
  if (source === 'advance' || source === 'openingBalance') {
    const timings = originals
      .filter(isAdvanceTiming)
      .map(entry => entry.amount);
    return originals.some(entry => entry.kind === 'advance')
      ? [
          {
            advanceId: refId,
            recovered: '0',
            fallsDue: totalOf(timings, context.currency),
          },
        ]
      : [];
  }
  return context.tx
    .delete(advanceRecoveries)
    .where(
      owned(
        context,
        advanceRecoveries,
        eq(advanceRecoveries.refId, refId),
        eq(advanceRecoveries.partyId, partyId),
      ),
    )
    .returning();
}

export async function undoOnOffset(
  context: MemberContext,
  offset: Offset,
): Promise<void> {
  for (const step of await takeSteps(context, offset)) {
    const advance = await findOwned(context, advances, step.advanceId);
    const isOffset =
      advance.isOffset ||
      offset.originals.some(entry => entry.id === advance.ledgerEntryId);
    const { fallsDue, ...figures } = undoRecoveryStep(
      { ...advance, isOffset },
      step,
      context.currency,
    );
    await updateOwned(context, advances, advance.id, { ...figures, isOffset });
    await postEntries(context, [
      timingEntry(
        { ...advance, source: 'advance', refId: advance.id },
        fallsDue,
      ),
    ]);
  }
}
