import { sql } from 'drizzle-orm';
import { describeRefusal } from '../../../core/contracts/problem';
import { SYNC_KIND_NAMES } from '../../../core/contracts/sync';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { isDeadlock } from '../../shared/database/connect';
import { problemFor } from '../../shared/http/problems';
import type { QueuedRoute } from '../../shared/http/queuedRoute';
import type { CheckedItem } from './checkItem';
import { refusedResult, resultOf, type Result } from './results';

/**
 * One set for each kind, always in the same order of kinds so that locks are too.
 * An item that names an earlier one of another kind moves its kind on to a later round.
 */
function intoSets(items: CheckedItem[]): CheckedItem[][] {
  const rounds: CheckedItem[][] = [];
  const roundOfKind = new Map<QueuedRoute, number>();
  const placed = new Map<unknown, { route: QueuedRoute; round: number }>();
  for (const item of items) {
    const { id, route, input } = item;
    let round = roundOfKind.get(route) ?? 0;
    for (const value of Object.values(input)) {
      const named = placed.get(value);
      if (named && named.route !== route) {
        round = Math.max(round, named.round + 1);
      }
    }
    roundOfKind.set(route, round);
    placed.set(id, { route, round });
    (rounds[round] ??= []).push(item);
  }
  return rounds.flatMap(round =>
    SYNC_KIND_NAMES.map(kind => round.filter(item => item.route.kind === kind)),
  );
}

/** A set that fails is undone and tried in halves, until the item at fault stands alone. */
async function applySet(
  context: MemberContext,
  items: CheckedItem[],
): Promise<Result[]> {
  const { tx, t, services } = context;
  const [first] = items;
  if (!first) {
    return [];
  }
  await tx.execute(sql`savepoint item_set`);
  try {
    const outcomes = await first.route.apply(context, items);
    const results = items.map((item, index) => {
      const outcome = outcomes[index];
      return outcome instanceof Refusal
        ? resultOf(item, outcome.options.current, {
            ...describeRefusal(outcome, t),
            current: undefined,
          })
        : resultOf(item, outcome);
    });
    await tx.execute(sql`release item_set`);
    return results;
  } catch (err) {
    if (isDeadlock(err)) {
      throw err;
    }
    await tx.execute(sql`rollback to item_set`);
    await tx.execute(sql`release item_set`);
    if (items.length > 1) {
      const middle = Math.ceil(items.length / 2);
      return [
        ...(await applySet(context, items.slice(0, middle))),
        ...(await applySet(context, items.slice(middle))),
      ];
    }
    const problem = { ...problemFor(err, t), current: undefined };
    if (problem.status >= 500) {
      services.log.error({ err }, `A ${first.route.kind} item failed`);
    }
    return [refusedResult(first.id, problem)];
  }
}

export async function applySets(
  context: MemberContext,
  items: CheckedItem[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (const set of intoSets(items)) {
    results.push(...(await applySet(context, set)));
  }
  return results;
}
