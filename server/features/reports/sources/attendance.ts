import { eq, sql, type SQL } from 'drizzle-orm';
import type { Cell } from '../../../../core/contracts/table';
import {
  ATTENDANCE_STATUSES,
  type AttendanceStatus,
} from '../../../../core/domain/attendance';
import type { Day } from '../../../../core/domain/calendar';
import { chunksOf } from '../../../../core/domain/chunks';
import { sum, toQuantity } from '../../../../core/domain/decimal';
import { daysWorked } from '../../../../core/domain/payroll';
import { Refusal } from '../../../../core/domain/refusal';
import { MARKS, type ReportRow } from '../../../../core/domain/reportColumns';
import { stintsOf } from '../../../../core/domain/stints';
import type { Tally } from '../../../../core/domain/wages';
import type { CompanyContext } from '../../../shared/context';
import { acrossCores } from '../../../shared/database/acrossCores';
import {
  amongIds,
  eqIfGiven,
  lookUp,
  owned,
} from '../../../shared/database/records';
import {
  attendance,
  attendanceSums,
  hasMarks,
  summedDays,
  tallyColumns,
} from '../../attendance';
import { parties } from '../../parties';
import { workers, type WorkerRow } from '../../workers';
import { chartOverTime, daysToShow } from './charts';
import { datedIn, partByPart, type Scope, type Source } from './source';

const MOST_DAYS = 2000;
const MARKS_TO_A_BATCH = 64_000;

type Worker = Pick<WorkerRow, 'id' | 'partyId' | 'trade' | 'contractorId'>;

const { workerId, date, status } = attendance;

const isOfCrew = (crew: Worker[]): SQL =>
  amongIds(
    workerId,
    crew.map(worker => worker.id),
  );

const figuresOf = (tally: Tally): ReportRow => ({
  present: String(tally.present),
  half: String(tally.half),
  absent: String(tally.absent),
  daysWorked: toQuantity(daysWorked(tally)),
  otHours: toQuantity(tally.otHours),
});

async function readMarks(
  context: CompanyContext,
  crew: Worker[],
  scope: Scope,
  days: Day[],
): Promise<ReportRow[]> {
  const placesOf = (wanted: AttendanceStatus): SQL<number[] | null> =>
    sql`json_agg(${date} - ${days[0] ?? scope.from}::date) filter (where ${status} = ${wanted})`;
  const selectMarked = context.tx
    .select({
      workerId,
      present: placesOf('present'),
      half: placesOf('half'),
      absent: placesOf('absent'),
      otHours: tallyColumns.otHours,
    })
    .from(attendance)
    .where(datedIn(context, attendance, scope, isOfCrew(crew)))
    .groupBy(workerId);
  const marked = await acrossCores(context, () => selectMarked);
  const marksOf = new Map(marked.map(each => [each.workerId, each]));
  return crew.map(worker => {
    const own = marksOf.get(worker.id);
    const tally = {
      present: 0,
      half: 0,
      absent: 0,
      otHours: own?.otHours ?? '0',
    };
    const marks: Cell[] = days.map(() => null);
    for (const each of ATTENDANCE_STATUSES) {
      for (const place of own?.[each] ?? []) {
        marks[place] = MARKS[each];
        tally[each]++;
      }
    }
    return {
      worker: worker.partyId,
      trade: worker.trade,
      gang: worker.contractorId,
      // A mark can arrive while the report is read, for a day that has no column.
      marks: marks.slice(0, days.length),
      ...figuresOf(tally),
    };
  });
}

/** A crew as one row. Its marks are the days worked on each day. */
async function readAddedUp(
  context: CompanyContext,
  crew: Worker[],
  scope: Scope,
  days: Day[],
): Promise<ReportRow> {
  const tallies = await context.tx
    .select({ date, ...tallyColumns })
    .from(attendance)
    .where(datedIn(context, attendance, scope, isOfCrew(crew)))
    .groupBy(date);
  const workedOn = new Map(
    tallies.map(tally => [tally.date, toQuantity(daysWorked(tally))]),
  );
  const countOf = (wanted: AttendanceStatus): number =>
    tallies.reduce((count, tally) => count + tally[wanted], 0);
  return {
    marks: days.map(day => workedOn.get(day) ?? null),
    ...figuresOf({
      present: countOf('present'),
      half: countOf('half'),
      absent: countOf('absent'),
      otHours: toQuantity(sum(tallies.map(tally => tally.otHours))),
    }),
  };
}

async function readRoll(
  context: CompanyContext,
  { project, from, to, partyId: gangId }: Scope,
): Promise<Worker[]> {
  const { id, partyId, trade, contractorId, joinedAt, leftAt, pastStints } =
    workers;
  const everyone = await context.tx
    .select({ id, partyId, trade, contractorId, joinedAt, leftAt, pastStints })
    .from(workers)
    .where(
      owned(
        context,
        workers,
        eq(workers.projectId, project.id),
        eqIfGiven(contractorId, gangId),
      ),
    )
    .orderBy(lookUp(parties.name, partyId), id);
  return everyone.filter(worker =>
    stintsOf(worker).some(
      stint => stint.joinedAt <= to && (stint.leftAt ?? to) >= from,
    ),
  );
}

export const readAttendance: Source = async (context, scope) => {
  const { tx, t } = context;
  const roll = await readRoll(context, scope);
  const tallies = await tx
    .select({ date: attendanceSums.date, ...summedDays })
    .from(attendanceSums)
    .where(
      datedIn(
        context,
        attendanceSums,
        scope,
        eqIfGiven(attendanceSums.contractorId, scope.partyId),
      ),
    )
    .groupBy(attendanceSums.date)
    .having(hasMarks);
  const days = daysToShow(scope, tallies);
  if (days.length > MOST_DAYS) {
    throw new Refusal('musterTooLong', {
      params: { limit: String(MOST_DAYS) },
    });
  }
  const shown = roll.slice(0, scope.rowsShown);
  const rest = roll.slice(shown.length);
  const readShown = partByPart(
    chunksOf(shown, Math.ceil(MARKS_TO_A_BATCH / (days.length + 1))),
    (later, crew) => readMarks(later, crew, scope, days),
  );
  const readOthers = partByPart(
    rest.length > 0 ? [rest] : [],
    async (later, crew) => [await readAddedUp(later, crew, scope, days)],
  );
  return {
    days,
    note: t('reports.notes.attendance'),
    chart: chartOverTime(
      scope,
      { label: t('reports.columns.daysWorked'), valueKind: 'quantity' },
      tallies.map(tally => ({ date: tally.date, value: daysWorked(tally) })),
    ),
    rowsSaved: Math.max(0, rest.length - 1),
    readMore: async later => (await readShown(later)) ?? readOthers(later),
  };
};
