import Big from 'big.js';
import { and, between, eq, not } from 'drizzle-orm';
import { groupBy } from '../../../core/domain/groupBy';
import {
  arrearsDue,
  priceWork,
  type ArrearsCause,
  type LineFlag,
} from '../../../core/domain/payroll';
import type { CompanyContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import { noWork, readWork } from './readWork';
import { arrears, payrollLines, type RunRow } from './tables';

export interface Change {
  workerId: string;
  flags?: LineFlag[];
}

/** Prices these workers' share of an approved run again. Any difference becomes arrears. The workers must be locked. */
export async function raiseArrears(
  context: CompanyContext,
  run: RunRow,
  changes: readonly Change[],
  cause: ArrearsCause,
): Promise<void> {
  const { tx, currency } = context;
  const changed = groupBy(changes, change => change.workerId);
  const workerIds = [...changed.keys()];
  const byWorker = await readWork(
    context,
    table =>
      and(
        between(table.date, run.from, run.to),
        eq(table.payrollRunId, run.id),
      ),
    workerIds,
  );
  const lines = groupBy(
    await tx
      .select()
      .from(payrollLines)
      .where(
        owned(
          context,
          payrollLines,
          eq(payrollLines.runId, run.id),
          amongIds(payrollLines.workerId, workerIds),
          not(payrollLines.isOffset),
        ),
      ),
    line => line.workerId,
  );
  const raised = groupBy(
    await tx
      .select()
      .from(arrears)
      .where(
        owned(
          context,
          arrears,
          eq(arrears.correctsRunId, run.id),
          amongIds(arrears.workerId, workerIds),
        ),
      ),
    row => row.workerId,
  );
  const rows = [...changed].map(([workerId, records]) => {
    const work = byWorker.get(workerId) ?? noWork();
    return {
      projectId: run.projectId,
      workerId,
      correctsRunId: run.id,
      cause,
      flags: records.flatMap(record => record.flags ?? []),
      amount: arrearsDue(
        { ...priceWork(work, run, currency), incentives: work.incentives },
        lines.get(workerId)?.[0],
        raised.get(workerId)?.map(row => row.amount) ?? [],
        currency,
      ),
      createdAt: context.now,
    };
  });
  await insertMany(
    context,
    arrears,
    rows.filter(row => !Big(row.amount).eq(0)),
  );
}
