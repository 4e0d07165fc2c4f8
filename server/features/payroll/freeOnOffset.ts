import { eq, isNull } from 'drizzle-orm';
import { totalsOf } from '../../../core/domain/payroll';
import type { CompanyContext, MemberContext } from '../../shared/context';
import {
  findOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import type { Offset } from '../ledger';
import { workers } from '../workers';
import { readLines } from './queries';
import { raiseArrears } from './raiseArrears';
import { WORK_TABLES } from './readWork';
import { arrears, payrollLines, payrollRuns, type RunRow } from './tables';

/** Brings an approved run's totals and state into step with its lines. It is paid once every line that stands is settled. */
export async function restateRun(
  context: CompanyContext,
  id: string,
): Promise<RunRow> {
  const standing = (await readLines(context, id)).filter(
    line => !line.isOffset,
  );
  const isPaid = standing.length > 0 && standing.every(line => line.settledAt);
  return updateOwned(context, payrollRuns, id, {
    totals: totalsOf(standing, context.currency),
    workerCount: standing.length,
    state: isPaid ? 'paid' : 'approved',
  });
}

/** All that an offset line had taken can be run again. */
export async function freeOnOffset(
  context: MemberContext,
  { source, refId: runId, partyId }: Offset,
): Promise<void> {
  if (source !== 'payrollRun') {
    return;
  }
  const { tx } = context;
  const { workerId } = await one(
    tx
      .update(payrollLines)
      .set({ isOffset: true })
      .where(
        owned(
          context,
          payrollLines,
          eq(payrollLines.runId, runId),
          eq(payrollLines.partyId, partyId),
        ),
      )
      .returning(),
  );
  await findOwned(context, workers, workerId, 'lock');
  for (const table of [...WORK_TABLES, arrears]) {
    await tx
      .update(table)
      .set({ payrollRunId: null })
      .where(
        owned(
          context,
          table,
          eq(table.workerId, workerId),
          eq(table.payrollRunId, runId),
        ),
      );
  }
  // The days will be priced afresh, so their arrears go: unpaid ones here, paid ones by a row of the opposite sign.
  await tx
    .delete(arrears)
    .where(
      owned(
        context,
        arrears,
        eq(arrears.correctsRunId, runId),
        eq(arrears.workerId, workerId),
        isNull(arrears.payrollRunId),
      ),
    );
  await raiseArrears(
    context,
    await restateRun(context, runId),
    [{ workerId }],
    'offset',
  );
}
