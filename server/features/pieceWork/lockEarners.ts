import { eq, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '../../../core/domain/groupBy';
import type { DatedPayTerms } from '../../../core/domain/wages';
import type { CompanyContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { payTerms, workers, type WorkerRow } from '../workers';

export type Earner = WorkerRow & { terms: DatedPayTerms[] };

/** Workers with their terms, locked in id order so that a payroll approval and what adds to their pay take turns. */
export async function lockEarners(
  context: CompanyContext,
  ...conditions: (SQL | undefined)[]
): Promise<Earner[]> {
  const rows = await context.tx
    .select()
    .from(workers)
    .where(owned(context, workers, ...conditions))
    .orderBy(workers.id)
    .for('no key update');
  const ids = rows.map(row => row.id);
  const { workerId, startsOn, kind, rate, paidBy } = payTerms;
  const terms = groupBy(
    await context.tx
      .select({ workerId, startsOn, kind, rate, paidBy })
      .from(payTerms)
      .where(owned(context, payTerms, amongIds(workerId, ids)))
      .orderBy(sql`${startsOn} nulls first`),
    row => row.workerId,
  );
  return rows.map(row => ({ ...row, terms: terms.get(row.id) ?? [] }));
}

/** The ids of all a project's workers, locked in the same order. */
export async function lockRoll(
  context: CompanyContext,
  projectId: string,
): Promise<string[]> {
  const rows = await context.tx
    .select({ id: workers.id })
    .from(workers)
    .where(owned(context, workers, eq(workers.projectId, projectId)))
    .orderBy(workers.id)
    .for('no key update');
  return rows.map(row => row.id);
}
