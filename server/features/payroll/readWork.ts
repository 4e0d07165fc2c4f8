import { and, count, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Day } from '../../../core/domain/calendar';
import type { Decimal } from '../../../core/domain/decimal';
import type { LineFlag, Work } from '../../../core/domain/payroll';
import { companyRate } from '../../../core/domain/wages';
import type { CompanyContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { attendance, tallyColumns } from '../attendance';
import { incentives, incentiveShares } from '../incentives';
import { itemsAboveMeasured, pieceWork } from '../pieceWork';
import { payTerms, termsFor } from '../workers';

/** The dated records that earn pay. Each names the one run that it belongs to, if any. */
export const WORK_TABLES = [attendance, pieceWork, incentiveShares] as const;
export type WorkTable = (typeof WORK_TABLES)[number];

/** Picks the same records from each of those tables. */
export type WorkFilter = (table: WorkTable) => SQL | undefined;

export interface WorkDone extends Work {
  incentives: Decimal;
  /** One for each time that it was raised. */
  flags: LineFlag[];
  firstDay: Day | null;
}

export const noWork = (): WorkDone => ({
  days: [],
  pieces: [],
  incentives: '0',
  flags: [],
  firstDay: null,
});

const terms = {
  kind: payTerms.kind,
  rate: payTerms.rate,
  paidBy: payTerms.paidBy,
};
const byTerms = [payTerms.companyId, payTerms.id];

/** Selects each row's flags in a group, or null if none has any. */
export const flagsIn = (column: AnyPgColumn): SQL<LineFlag[][] | null> =>
  sql`json_agg(${column}) filter (where cardinality(${column}) > 0)`;

const firstDayOf = (table: WorkTable): SQL<Day> => sql`min(${table.date})`;

/** Each worker's records, added up by the terms that price them, oldest terms first. */
export async function readWork(
  context: CompanyContext,
  filter: WorkFilter,
  workerIds?: readonly string[],
): Promise<Map<string, WorkDone>> {
  const { tx } = context;
  const { workerId } = payTerms;
  const isWanted = (
    table: WorkTable | typeof payTerms,
    ...conditions: (SQL | undefined)[]
  ): SQL | undefined =>
    owned(
      context,
      table,
      workerIds && amongIds(table.workerId, workerIds),
      ...conditions,
    );
  const pieces = await tx
    .select({
      workerId,
      firstDay: firstDayOf(pieceWork),
      itemIds: sql<string[]>`json_agg(${pieceWork.boqItemId})`,
      qty: sql<Decimal>`sum(${pieceWork.qty})`,
      ...terms,
    })
    .from(pieceWork)
    .innerJoin(payTerms, termsFor(pieceWork))
    .where(isWanted(pieceWork, filter(pieceWork), gt(pieceWork.qty, '0')))
    .groupBy(...byTerms)
    .orderBy(firstDayOf(pieceWork));
  const rewards = await tx
    .select({
      workerId: incentiveShares.workerId,
      firstDay: firstDayOf(incentiveShares),
      amount: sql<Decimal>`sum(${incentiveShares.amount})`,
    })
    .from(incentiveShares)
    .innerJoin(
      incentives,
      and(
        eq(incentives.id, incentiveShares.incentiveId),
        not(incentives.isCancelled),
      ),
    )
    .where(isWanted(incentiveShares, filter(incentiveShares)))
    .groupBy(incentiveShares.workerId);
  const above = await itemsAboveMeasured(
    context,
    pieces.flatMap(part => part.itemIds),
  );
  const { present, half, absent, otHours } = tallyColumns;
  // Added up terms by terms, which spares sorting the marks.
  const marks = tx
    .select({
      firstDay:
        sql<Day | null>`${firstDayOf(attendance)} filter (where ${attendance.status} <> 'absent')`.as(
          'first_day',
        ),
      flags: flagsIn(attendance.flags).as('flags'),
      present: present.as('present'),
      half: half.as('half'),
      absent: absent.as('absent'),
      otHours: otHours.as('ot_hours'),
    })
    .from(attendance)
    .where(and(termsFor(attendance), filter(attendance)))
    .having(gt(count(), 0))
    .as('marks');
  // The long read comes last, so that one crew can be priced while the next one's is running.
  const days = await tx
    .select({
      workerId,
      ...terms,
      firstDay: marks.firstDay,
      flags: marks.flags,
      present: marks.present,
      half: marks.half,
      absent: marks.absent,
      otHours: marks.otHours,
    })
    .from(payTerms)
    .crossJoinLateral(marks)
    .where(isWanted(payTerms))
    .orderBy(sql`${payTerms.startsOn} nulls first`);

  const byWorker = new Map<string, WorkDone>();
  const workOf = (row: {
    workerId: string;
    firstDay: Day | null;
  }): WorkDone => {
    const work = byWorker.get(row.workerId) ?? noWork();
    byWorker.set(row.workerId, work);
    if (!work.firstDay || (row.firstDay && row.firstDay < work.firstDay)) {
      work.firstDay = row.firstDay;
    }
    return work;
  };
  for (const part of days.filter(each => companyRate(each, 'muster'))) {
    const work = workOf(part);
    work.days.push(part);
    work.flags = work.flags.concat(part.flags?.flat() ?? []);
  }
  for (const part of pieces.filter(each => companyRate(each, 'piece'))) {
    const work = workOf(part);
    work.pieces.push(part);
    work.flags = work.flags.concat(
      part.itemIds.flatMap(id => (above.has(id) ? 'aboveMeasured' : [])),
    );
  }
  for (const reward of rewards) {
    workOf(reward).incentives = reward.amount;
  }
  return byWorker;
}
