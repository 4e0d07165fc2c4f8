import { desc, eq, ne, not } from 'drizzle-orm';
import type { WorkerEarnings } from '../../../core/contracts/payroll';
import { outstandingOf } from '../../../core/domain/advances';
import { totalOf } from '../../../core/domain/money';
import { earnedOf } from '../../../core/domain/payroll';
import type { CompanyContext } from '../../shared/context';
import { findOwned, owned } from '../../shared/database/records';
import { readOpenAdvances } from '../advances';
import { workers } from '../workers';
import { readUnrunWages } from './readDues';
import { payrollLines, payrollRuns } from './tables';

const LATEST_RUNS = 3;

export async function readWorkerEarnings(
  context: CompanyContext,
  workerId: string,
): Promise<WorkerEarnings> {
  const { tx, currency } = context;
  const { projectId, partyId } = await findOwned(context, workers, workerId);
  const { id, from, to, state } = payrollRuns;
  const { gross, incentives, arrears, net } = payrollLines;
  const runs = await tx
    .select({ id, from, to, gross, incentives, arrears, net })
    .from(payrollLines)
    .innerJoin(payrollRuns, eq(id, payrollLines.runId))
    .where(
      owned(
        context,
        payrollLines,
        eq(payrollRuns.projectId, projectId),
        eq(payrollLines.workerId, workerId),
        not(payrollLines.isOffset),
        ne(state, 'draft'),
      ),
    )
    .orderBy(desc(to), desc(id));
  const approved = totalOf(
    runs.map(line => earnedOf(line, currency)),
    currency,
  );
  const { amount: unrun } = await readUnrunWages(context, {
    projectId,
    workerIds: [workerId],
  });
  const advances = await readOpenAdvances(context, projectId, [partyId]);
  return {
    earned: totalOf([approved, unrun], currency),
    approved,
    unrun,
    advanceOutstanding: totalOf(
      (advances.get(partyId) ?? []).map(outstandingOf),
      currency,
    ),
    latestRuns: runs.slice(0, LATEST_RUNS),
  };
}
