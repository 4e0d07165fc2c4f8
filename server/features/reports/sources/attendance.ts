import { between, eq, sql } from 'drizzle-orm';
import type { AttendanceStatus } from '../../../../core/domain/attendance';
import type { Day } from '../../../../core/domain/calendar';
import { chunksOf } from '../../../../core/domain/chunks';
import { toQuantity } from '../../../../core/domain/decimal';
import { daysWorked } from '../../../../core/domain/payroll';
import { Refusal } from '../../../../core/domain/refusal';
import { MARKS, type ReportRow } from '../../../../core/domain/reportColumns';
import { stintsOf } from '../../../../core/domain/stints';
import { tallyOf } from '../../../../core/domain/wages';
import type { CompanyContext } from '../../../shared/context';
import {
  amongIds,
  eqIfGiven,
  lookUp,
  owned,
} from '../../../shared/database/records';
import { attendance, tallyColumns } from '../../attendance';
import { parties } from '../../parties';
import { workers, type WorkerRow } from '../../workers';
import { chartOverTime, daysToShow } from './charts';
import { datedIn, partByPart, type Scope, type Source } from './source';

const MOST_DAYS = 2000;
const MARKS_TO_A_BATCH = 10_000;

async function readMarks(
  context: CompanyContext,
  crew: WorkerRow[],
  { from, to }: Scope,
  days: Day[],
): Promise<ReportRow[]> {
  const { workerId, date, status } = attendance;
  const marked = await context.tx
    .select({
      workerId,
      ...tallyColumns,
      statuses: sql<
        Record<Day, AttendanceStatus>
      >`json_object_agg(${date}, ${status})`,
    })
    .from(attendance)
    .where(
      owned(
        context,
        attendance,
        amongIds(
          workerId,
          crew.map(worker => worker.id),
        ),
        between(date, from, to),
      ),
    )
    .groupBy(workerId);
  const marksOf = new Map(marked.map(each => [each.workerId, each]));
  return crew.map(worker => {
    const own = marksOf.get(worker.id);
    const tally = own ?? tallyOf([]);
    return {
      worker: worker.partyId,
      trade: worker.trade,
      gang: worker.contractorId,
      marks: days.map(day => {
        const mark = own?.statuses[day];
        return mark ? MARKS[mark] : null;
      }),
      present: String(tally.present),
      half: String(tally.half),
      absent: String(tally.absent),
      daysWorked: toQuantity(daysWorked(tally)),
      otHours: toQuantity(tally.otHours),
    };
  });
}

export const readAttendance: Source = async (context, scope) => {
  const { tx, t } = context;
  const { project, from, to, partyId } = scope;
  const everyone = await tx
    .select()
    .from(workers)
    .where(
      owned(
        context,
        workers,
        eq(workers.projectId, project.id),
        eqIfGiven(workers.contractorId, partyId),
      ),
    )
    .orderBy(lookUp(parties.name, workers.partyId), workers.id);
  const onRoll = everyone.filter(worker =>
    stintsOf(worker).some(
      ({ joinedAt, leftAt }) => joinedAt <= to && (leftAt ?? to) >= from,
    ),
  );
  const ofTheGang = amongIds(
    attendance.workerId,
    onRoll.map(worker => worker.id),
  );
  const tallies = await tx
    .select({ date: attendance.date, ...tallyColumns })
    .from(attendance)
    .where(datedIn(context, attendance, scope, partyId ? ofTheGang : undefined))
    .groupBy(attendance.date);
  const days = daysToShow(scope, tallies);
  if (days.length > MOST_DAYS) {
    throw new Refusal('musterTooLong', {
      params: { limit: String(MOST_DAYS) },
    });
  }
  return {
    days,
    note: t('reports.notes.attendance'),
    chart: chartOverTime(
      scope,
      { label: t('reports.columns.daysWorked'), valueKind: 'quantity' },
      tallies.map(tally => ({ date: tally.date, value: daysWorked(tally) })),
    ),
    readMore: partByPart(
      chunksOf(onRoll, Math.ceil(MARKS_TO_A_BATCH / (days.length + 1))),
      (later, crew) => readMarks(later, crew, scope, days),
    ),
  };
};
