import Big from 'big.js';
import { eq, gte, isNull, lte } from 'drizzle-orm';
import type { SharedIncentive } from '../../../core/contracts/incentives';
import type { Worker } from '../../../core/contracts/workers';
import type { Day } from '../../../core/domain/calendar';
import { groupBy } from '../../../core/domain/groupBy';
import { toMoney } from '../../../core/domain/money';
import type { ArrearsCause } from '../../../core/domain/payroll';
import type { CompanyContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import type { SharedDay } from '../incentives';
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

/** Those whose line in the run was offset. Their days are free, so no record of theirs joins it. */
async function freedFrom(
  context: CompanyContext,
  run: RunRow,
  workerIds: string[],
): Promise<Set<string>> {
  const { runId, workerId, isOffset } = payrollLines;
  const lines = await context.tx
    .select({ workerId })
    .from(payrollLines)
    .where(
      owned(
        context,
        payrollLines,
        eq(runId, run.id),
        amongIds(workerId, workerIds),
        eq(isOffset, true),
      ),
    );
  return new Set(lines.map(line => line.workerId));
}

async function joinRun(
  context: CompanyContext,
  table: WorkTable,
  run: RunRow,
  records: WorkRecord[],
): Promise<void> {
  const freed = await freedFrom(
    context,
    run,
    records.map(record => record.workerId),
  );
  const ids = records
    .filter(record => !freed.has(record.workerId))
    .map(record => record.id);
  await context.tx
    .update(table)
    .set({ payrollRunId: run.id })
    .where(
      owned(
        context,
        table,
        amongIds(table.id, ids),
        isNull(table.payrollRunId),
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
        await joinRun(context, table, run, late);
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

export async function findClosingRuns(
  context: CompanyContext,
  { projectId, date, workerIds }: SharedDay,
): Promise<Map<string, string>> {
  const runOf = new Map<string, string>();
  for (const run of await readClosedRuns(context, projectId, date, date)) {
    const freed = await freedFrom(context, run, workerIds);
    workerIds
      .filter(id => !runOf.has(id) && !freed.has(id))
      .forEach(id => runOf.set(id, run.id));
  }
  return runOf;
}

/** A share is worth its amount whatever else the run paid, so no day is priced again. */
export const catchLateIncentive = (
  context: CompanyContext,
  { projectId, shares, isCancelled }: SharedIncentive,
): Promise<void> =>
  insertMany(
    context,
    arrears,
    shares
      .filter(share => share.payrollRunId && Big(share.amount).gt(0))
      .map(share => ({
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

export async function catchBackDatedPay(
  context: CompanyContext,
  { worker, startsOn }: { worker: Worker; startsOn: Day },
): Promise<void> {
  for (const run of await readClosedRuns(context, worker.projectId, startsOn)) {
    await raiseArrears(context, run, [{ workerId: worker.id }], 'pay');
  }
}
