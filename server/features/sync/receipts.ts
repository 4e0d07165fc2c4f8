import { eq, sql } from 'drizzle-orm';
import { describeRefusal } from '../../../core/contracts/problem';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { givenRows } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import type { Identified } from '../../shared/http/queuedRoute';
import type { CheckedItem } from './checkItem';
import { refusedResult, resultOf, type Result } from './results';
import { syncReceipts } from './tables';

/** The ids that this call may judge. A copy of an item sent at the same moment waits here for the first to commit. */
export async function claimItems(
  { tx, userId, now }: MemberContext,
  deviceId: string,
  items: CheckedItem[],
): Promise<Set<string>> {
  const { id, kind, revision } = syncReceipts;
  const given = givenRows(
    { id, kind, revision },
    items.map(item => ({
      id: item.id,
      kind: item.route.kind,
      revision: item.revision,
    })),
  );
  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into sync_receipts as kept (id, kind, revision, sent_by, device_id, received_at)
    select *, ${userId}, ${deviceId}, ${now} from ${given} order by id
    on conflict (company_id, id) do update
      set revision = excluded.revision, received_at = excluded.received_at, record_id = null, problem = null
      where kept.problem is not null and kept.sent_by = excluded.sent_by and kept.kind = excluded.kind
        and (excluded.revision > kept.revision) is not false
    returning id`);
  return new Set(rows.map(row => row.id));
}

/** A claim already says "applied, under its own id", so only other outcomes are written. */
export async function keepVerdicts(
  context: MemberContext,
  results: Result[],
): Promise<void> {
  const verdicts = results
    .filter(result => result.problem || result.record?.id !== result.id)
    .map(({ id, record, problem }) => ({ id, recordId: record?.id, problem }));
  if (verdicts.length === 0) {
    return;
  }
  const { id, recordId, problem } = syncReceipts;
  await context.tx
    .update(syncReceipts)
    .set({ recordId: sql`given."recordId"`, problem: sql`given.problem` })
    .from(givenRows({ id, recordId, problem }, verdicts))
    .where(owned(context, syncReceipts, eq(id, sql`given.id`)));
}

/** Answers items that were judged before, with their records as they stand now. */
export async function replay(
  context: MemberContext,
  items: CheckedItem[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (const route of new Set(items.map(item => item.route))) {
    const ofKind = items.filter(item => item.route === route);
    const ids = ofKind.map(item => item.id);
    const receipts = await context.tx
      .select()
      .from(syncReceipts)
      .where(
        owned(
          context,
          syncReceipts,
          amongIds(syncReceipts.id, ids),
          eq(syncReceipts.kind, route.kind),
          eq(syncReceipts.sentBy, context.userId),
        ),
      );
    const receiptOf = indexById(receipts);
    const recordOf = indexById(
      await route.read(
        context,
        receipts.map(({ id, recordId }) => recordId ?? id),
      ),
    );
    for (const item of ofKind) {
      const receipt = receiptOf.get(item.id);
      results.push(
        receipt
          ? resultOf(
              item,
              recordOf.get(receipt.recordId ?? item.id),
              receipt.problem,
            )
          : refusedResult(
              item.id,
              describeRefusal(new Refusal('itemIdTaken'), context.t),
            ),
      );
    }
  }
  return results;
}

/** Receipts name a user's devices, and nobody else can replay them. */
export async function dropReceipts(
  context: CompanyContext,
  { userId }: { userId: string },
): Promise<void> {
  await context.tx
    .delete(syncReceipts)
    .where(owned(context, syncReceipts, eq(syncReceipts.sentBy, userId)));
}

const indexById = <Row extends Identified>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map(row => [row.id, row]));
