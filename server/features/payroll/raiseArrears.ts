import Big from 'big.js';
import {
  and,
  between,
  eq,
  gte,
  isNull,
  lte,
  not,
  notExists,
} from 'drizzle-orm';
import type { Worker } from '../../../core/contracts/workers';
import type { Day } from '../../../core/domain/calendar';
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
import { itemsAboveMeasured, pieceWork } from '../pieceWork';
import { noWork, readWork, type WorkTable } from './readWork';
import { arrears, payrollLines, payrollRuns, type RunRow } from './tables';

interface Change {
  workerId: string;
  flags?: LineFlag[];
}

type WorkRecord = Change & Record<'id' | 'projectId' | 'date', string>;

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
  const { byWorker } = await readWork(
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
  ids: string[],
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
        amongIds(table.id, ids),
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
          late.map(record => record.id),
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

export async function catchBackDatedPay(
  context: CompanyContext,
  { worker, startsOn }: { worker: Worker; startsOn: Day },
): Promise<void> {
  for (const run of await readClosedRuns(context, worker.projectId, startsOn)) {
    await raiseArrears(context, run, [{ workerId: worker.id }], 'pay');
  }
}
