import Big from 'big.js';
import { eq, sql } from 'drizzle-orm';
import type {
  progressApi,
  ProgressEntry,
} from '../../../core/contracts/progress';
import { refuseFutureDay } from '../../../core/domain/calendar';
import { isAbovePlan } from '../../../core/domain/completion';
import { toQuantity } from '../../../core/domain/decimal';
import { loggedQuantity } from '../../../core/domain/measurement';
import { notFound, type Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { givenRows, insertMany } from '../../shared/database/bulk';
import { owned } from '../../shared/database/records';
import {
  orRefusal,
  withoutRefusals,
  withRecords,
  type Captured,
} from '../../shared/http/queuedRoute';
import { boqItems } from '../boq';
import { attachPhotos } from '../photos';
import { refuseIfClosed } from '../projects';
import { lockTargets, type Target } from './lockTargets';
import { readProgressEntries } from './queries';
import { progressEntries } from './tables';

type Logged = Captured<typeof progressApi.log>;
type NewEntry = typeof progressEntries.$inferInsert & { id: string };

/** Also raises the target's installed quantity, which the next entry then sees. */
function accept(
  { userId, now }: MemberContext,
  { input, id, capturedAt, isClockAhead }: Logged,
  target: Target | undefined,
): NewEntry {
  if (!target) {
    throw notFound();
  }
  refuseIfClosed(target, capturedAt);
  refuseFutureDay(input.date, target.today);
  const qty = loggedQuantity(input);
  target.installedQty = toQuantity(Big(target.installedQty).plus(qty));
  return {
    ...input,
    id,
    qty,
    capturedAt,
    isClockAhead,
    photoIds: input.photoIds ?? [],
    projectId: target.projectId,
    isAbovePlan: isAbovePlan(target),
    createdBy: userId,
    receivedAt: now,
  };
}

export async function logProgress(
  context: MemberContext,
  items: Logged[],
): Promise<(ProgressEntry | Refusal)[]> {
  const targets = await lockTargets(
    context,
    items.map(({ input }) => input.boqItemId),
  );
  const outcomes = items.map(item =>
    orRefusal(() => accept(context, item, targets.get(item.input.boqItemId))),
  );
  const entries = withoutRefusals(outcomes);
  await insertMany(context, progressEntries, entries);
  await attachPhotos(context, 'progress', entries);
  await context.tx
    .update(boqItems)
    .set({ installedQty: sql`given."installedQty"` })
    .from(
      givenRows({ id: boqItems.id, installedQty: boqItems.installedQty }, [
        ...targets.values(),
      ]),
    )
    .where(owned(context, boqItems, eq(boqItems.id, sql`given.id`)));
  return withRecords(outcomes, ids => readProgressEntries(context, ids));
}
