import { eq, lt, not, sql } from 'drizzle-orm';
import {
  planRecovery,
  type RecoveryPlan,
  type RecoveryStep,
} from '../../../core/domain/advances';
import { groupBy } from '../../../core/domain/groupBy';
import type { EntrySource } from '../../../core/domain/ledger';
import type { CompanyContext } from '../../shared/context';
import { givenRows, insertMany } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import {
  lockLedger,
  postEntries,
  type EntryRow,
  type NewEntry,
} from '../ledger';
import { advanceRecoveries, advances, type AdvanceRow } from './tables';
import { timingEntry } from './timing';

/** What one bill, or one worker's line of a run, recovers. */
export interface Recovery {
  projectId: string;
  partyId: string;
  source: EntrySource;
  refId: string;
  plan: RecoveryPlan;
}

/** Each party's advances that are still outstanding, oldest first. To act on them, lock the ledger first. */
export async function readOpenAdvances(
  context: CompanyContext,
  projectId: string,
  partyIds?: readonly string[],
): Promise<Map<string, AdvanceRow[]>> {
  const rows = await context.tx
    .select()
    .from(advances)
    .where(
      owned(
        context,
        advances,
        eq(advances.projectId, projectId),
        partyIds && amongIds(advances.partyId, partyIds),
        not(advances.isOffset),
        lt(advances.recovered, advances.amount),
      ),
    )
    .orderBy(advances.date, advances.id);
  return groupBy(rows, row => row.partyId);
}

async function applySteps(
  context: CompanyContext,
  steps: RecoveryStep[],
): Promise<void> {
  if (steps.length === 0) {
    return;
  }
  const { advanceId, recovered, fallsDue } = advanceRecoveries;
  await context.tx.execute(sql`
    update ${advances} set
      recovered = ${advances.recovered} + given.recovered,
      not_yet_due = ${advances.notYetDue} - given."fallsDue"
    from ${givenRows({ advanceId, recovered, fallsDue }, steps)}
    where ${owned(context, advances, sql`${advances.id} = given."advanceId"`)}`);
}

/** Posts the entries together with the plans' instalments and deferrals, and moves the advances. One plan to a party. */
export async function postWithRecoveries(
  context: CompanyContext,
  entries: readonly NewEntry[],
  recoveries: readonly Recovery[],
): Promise<EntryRow[]> {
  const steps = recoveries.flatMap(({ plan, ...origin }) =>
    plan.steps.map(step => ({ ...origin, ...step })),
  );
  await applySteps(context, steps);
  await insertMany(
    context,
    advanceRecoveries,
    steps.map(({ advanceId, refId, partyId, recovered, fallsDue }) => ({
      advanceId,
      refId,
      partyId,
      recovered,
      fallsDue,
    })),
  );
  return postEntries(context, [
    ...entries,
    ...steps.map(step => timingEntry(step, step.fallsDue)),
  ]);
}

/** Makes all that a party still holds fall due now, as when a worker leaves. */
export async function callInAdvances(
  context: CompanyContext,
  projectId: string,
  partyId: string,
): Promise<void> {
  await lockLedger(context);
  const open = await readOpenAdvances(context, projectId, [partyId]);
  const { steps } = planRecovery(
    open.get(partyId) ?? [],
    { earned: '0', isFinal: true },
    context.currency,
  );
  await applySteps(context, steps);
  await postEntries(
    context,
    steps.map(step =>
      timingEntry(
        { projectId, partyId, source: 'advance', refId: step.advanceId },
        step.fallsDue,
      ),
    ),
  );
}
