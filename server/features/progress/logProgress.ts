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
import { amongIds, owned } from '../../shared/database/records';
import {
  orRefusal,
  withoutRefusals,
  withRecords,
  type Captured,
} from '../../shared/http/queuedRoute';
import { boqItems } from '../boq';
import { parties, refuseWorker } from '../parties';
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
  party: { type: string } | undefined,
): NewEntry {
  if (!target) {
    throw notFound();
  }
  if (party) {
    refuseWorker(party);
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

async function readNamedParties(
  context: MemberContext,
  items: Logged[],
): Promise<Map<unknown, { type: string }>> {
  const ids = new Set(items.flatMap(({ input }) => input.partyId ?? []));
  if (ids.size === 0) {
    return new Map();
  }
  const rows = await context.tx
    .select({ id: parties.id, type: parties.type })
    .from(parties)
    .where(owned(context, parties, amongIds(parties.id, [...ids])));
  return new Map(rows.map(row => [row.id, row]));
}

export async function logProgress(
  context: MemberContext,
  items: Logged[],
): Promise<(ProgressEntry | Refusal)[]> {
  const targets = await lockTargets(
    context,
    items.map(({ input }) => input.boqItemId),
  );
  const named = await readNamedParties(context, items);
  const outcomes = items.map(item =>
    orRefusal(() =>
      accept(
        context,
        item,
        targets.get(item.input.boqItemId),
        named.get(item.input.partyId),
      ),
    ),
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
