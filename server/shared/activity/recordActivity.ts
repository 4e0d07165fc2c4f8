import Big from 'big.js';
import {
  ACTIVITY_FIGURES,
  type ActivityKind,
} from '../../../core/contracts/activity';
import type { Context } from '../context';
import { activity } from './tables';

/** Ids and figures only, so that erasing a person leaves the log whole. */
interface Change {
  kind: ActivityKind;
  subjectId?: string;
  before?: string | null;
  after?: string | null;
}

function isUnchanged({ kind, before, after }: Change): boolean {
  const isNumeric = !['role', 'text'].includes(ACTIVITY_FIGURES[kind]);
  return isNumeric && before && after
    ? Big(before).eq(after)
    : before !== undefined && before === after;
}

/** Logs a figure that changed or, given no figures, that something happened. */
export async function recordActivity(
  {
    tx,
    now,
    companyId,
    userId,
  }: Context & { companyId: string; userId: string },
  change: Change,
): Promise<void> {
  if (!isUnchanged(change)) {
    await tx
      .insert(activity)
      .values({ ...change, companyId, actorId: userId, at: now });
  }
}
