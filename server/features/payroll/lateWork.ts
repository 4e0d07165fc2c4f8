import Big from 'big.js';
import {
  eq,
  gt,
  gte,
  isNotNull,
  isNull,
  lte,
  notExists,
  type SQL,
} from 'drizzle-orm';
import type { Worker } from '../../../core/contracts/workers';
import type { Day } from '../../../core/domain/calendar';
import { groupBy } from '../../../core/domain/groupBy';
import { toMoney } from '../../../core/domain/money';
import type { ArrearsCause } from '../../../core/domain/payroll';
import type { CompanyContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import { incentiveShares, type WrittenIncentive } from '../incentives';
import { itemsAboveMeasured, pieceWork } from '../pieceWork';
import { raiseArrears, type Change } from './raiseArrears';
import type { WorkTable } from './readWork';
import { arrears, payrollLines, payrollRuns, type RunRow } from './tables';

type WorkRecord = Change & Record<'id' | 'projectId' | 'date', string>;

const readClosedRuns = (
  context: CompanyContext,
  projectId: string,
  from: Day,
  to?: Day,
): Promise<RunRow[]> =>
  context.tx
    .select()
    .from(payrollRuns)
    .where(
      owned(
        context,
        payrollRuns,
        eq(payrollRuns.projectId, projectId),
        gte(payrollRuns.closedTo, from),
        to ? lte(payrollRuns.from, to) : undefined,
      ),
    )
    .orderBy(payrollRuns.approvedAt, payrollRuns.id);

/** A record that is in no run joins this one, unless the worker's line was offset and their days are free. */
async function joinRun(
  context: CompanyContext,
  table: WorkTable,
  run: RunRow,
  records: SQL,
): Promise<void> {
  const offsetLine = context.tx
    .select({ id: payrollLines.id })
    .from(payrollLines)
    .where(
      owned(
        context,
        payrollLines,
        eq(payrollLines.runId, run.id),
        eq(payrollLines.workerId, table.workerId),
        eq(payrollLines.isOffset, true),
      ),
    );
  await context.tx
    .update(table)
    .set({ payrollRunId: run.id })
    .where(
      owned(
        context,
        table,
        records,
        isNull(table.payrollRunId),
        notExists(offsetLine),
      ),
    );
}

/** Listens for new and changed records. Those dated in an approved run's period become arrears. */
export const catchLateWork =
  (table: WorkTable, cause: ArrearsCause) =>
  async (
    context: CompanyContext,
    written: readonly WorkRecord[],
  ): Promise<void> => {
    for (const [projectId, records] of groupBy(
      written,
      record => record.projectId,
    )) {
      const days = records.map(record => record.date).sort();
      for (const run of await readClosedRuns(
        context,
        projectId,
        days[0]!,
        days.at(-1),
      )) {
        const late = records.filter(
          ({ date }) => run.from <= date && date <= run.closedTo!,
        );
        await joinRun(
          context,
          table,
          run,
          amongIds(
            table.id,
            late.map(record => record.id),
          ),
        );
        await raiseArrears(context, run, late, cause);
      }
    }
  };

export async function catchLatePieces(
  context: CompanyContext,
  entries: readonly (WorkRecord & { boqItemId: string })[],
): Promise<void> {
  const above = await itemsAboveMeasured(
    context,
    entries.map(entry => entry.boqItemId),
  );
  const flagged = entries.map((entry): WorkRecord => ({
    ...entry,
    flags: above.has(entry.boqItemId) ? ['aboveMeasured'] : [],
  }));
  await catchLateWork(pieceWork, 'pieceWork')(context, flagged);
}

/** A share is worth its amount whatever else the run paid, so no day is priced again. */
export async function catchLateIncentive(
  context: CompanyContext,
  { id, projectId, date, isCancelled }: WrittenIncentive,
): Promise<void> {
  const { incentiveId, workerId, payrollRunId, amount } = incentiveShares;
  // A cancelled share joins no run, or what was never paid would be taken back.
  const runs = isCancelled
    ? []
    : await readClosedRuns(context, projectId, date, date);
  for (const run of runs) {
    await joinRun(context, incentiveShares, run, eq(incentiveId, id));
  }
  const late = await context.tx
    .select({ workerId, payrollRunId, amount })
    .from(incentiveShares)
    .where(
      owned(
        context,
        incentiveShares,
        eq(incentiveId, id),
        isNotNull(payrollRunId),
        gt(amount, '0'),
      ),
    );
  await insertMany(
    context,
    arrears,
    late.map(share => ({
      projectId,
      workerId: share.workerId,
      correctsRunId: share.payrollRunId!,
      cause: 'incentive' as const,
      amount: toMoney(
        Big(share.amount).times(isCancelled ? -1 : 1),
        context.currency,
      ),
      createdAt: context.now,
    })),
  );
}

export async function catchBackDatedPay(
  context: CompanyContext,
  { worker, startsOn }: { worker: Worker; startsOn: Day },
): Promise<void> {
  for (const run of await readClosedRuns(context, worker.projectId, startsOn)) {
    await raiseArrears(context, run, [{ workerId: worker.id }], 'pay');
  }
}
