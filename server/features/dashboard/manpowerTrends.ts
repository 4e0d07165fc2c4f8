import { between, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { OutputOf } from '../../../core/contracts/operation';
import type { trendApi } from '../../../core/contracts/trends';
import type { Period } from '../../../core/domain/calendar';
import type { Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import {
  mostProductiveFirst,
  productivityOf,
  turnoverOf,
  type Productivity,
} from '../../../core/domain/manpower';
import {
  coarseStepFor,
  holds,
  splitPeriod,
  stepFor,
  type Step,
} from '../../../core/domain/periods';
import { stintsOf } from '../../../core/domain/stints';
import type { CompanyContext } from '../../shared/context';
import { acrossCores } from '../../shared/database/acrossCores';
import { amongIds, owned } from '../../shared/database/records';
import { attendanceSums, hasMarks, summedDays } from '../attendance';
import { boqItems } from '../boq';
import { parties } from '../parties';
import { pieceWork } from '../pieceWork';
import { readValueBy } from '../progress';
import type { ProjectRow } from '../projects';
import { workers } from '../workers';

type ProductivityTrend = OutputOf<typeof trendApi.productivity>;

const datedIn = (
  context: CompanyContext,
  table: typeof attendanceSums | typeof pieceWork,
  projectId: string,
  { from, to }: Period,
  condition: SQL,
): SQL | undefined =>
  owned(
    context,
    table,
    eq(table.projectId, projectId),
    between(table.date, from, to),
    condition,
  );

/** Only piece work says what one person made. Each day with some is a day worked. */
async function readPieceWorkers(
  context: CompanyContext,
  projectId: string,
  period: Period,
): Promise<ProductivityTrend['workers']> {
  const rows = await context.tx
    .select({
      id: workers.id,
      name: parties.name,
      value: sql<Decimal>`coalesce(sum(${pieceWork.qty} * ${boqItems.rate}), 0)`,
      present: sql`count(distinct ${pieceWork.date})`.mapWith(Number),
    })
    .from(pieceWork)
    .innerJoin(boqItems, eq(boqItems.id, pieceWork.boqItemId))
    .innerJoin(workers, eq(workers.id, pieceWork.workerId))
    .innerJoin(parties, eq(parties.id, workers.partyId))
    .where(
      datedIn(context, pieceWork, projectId, period, gt(pieceWork.qty, '0')),
    )
    .groupBy(workers.id, parties.name);
  return rows
    .map(({ id, name, value, present }) => ({
      id,
      name,
      ...productivityOf([{ value }], [{ present, half: 0 }], context.currency),
    }))
    .sort(mostProductiveFirst);
}

type MarkSums = typeof attendanceSums.$inferSelect;

const readDaysWorkedBy = <Key extends 'date' | 'contractorId'>(
  context: CompanyContext,
  projectId: string,
  key: Key,
  period: Period,
): Promise<{ key: MarkSums[Key]; present: number; half: number }[]> =>
  context.tx
    .select({ key: sql<MarkSums[Key]>`${attendanceSums[key]}`, ...summedDays })
    .from(attendanceSums)
    .where(
      datedIn(
        context,
        attendanceSums,
        projectId,
        period,
        ne(attendanceSums.status, 'absent'),
      ),
    )
    .groupBy(attendanceSums[key])
    .having(hasMarks);

export async function readProductivity(
  context: CompanyContext,
  project: ProjectRow,
  period: Period,
): Promise<ProductivityTrend> {
  const { tx, currency } = context;
  const [marks, days, gangMarks, gangWork] = await acrossCores(context, () =>
    Promise.all([
      readDaysWorkedBy(context, project.id, 'date', period),
      readValueBy(context, project.id, 'date', period),
      readDaysWorkedBy(context, project.id, 'contractorId', period),
      readValueBy(context, project.id, 'partyId', period),
    ]),
  );
  const workOf = groupBy(gangWork, gang => gang.key);
  const marksOf = groupBy(gangMarks, gang => gang.key);
  const gangs = [...new Set([...workOf.keys(), ...marksOf.keys()])];
  const firms = await tx
    .select({ partyId: parties.id, name: parties.name })
    .from(parties)
    .where(
      owned(
        context,
        parties,
        amongIds(
          parties.id,
          gangs.filter(id => id !== null),
        ),
      ),
    );
  const ownCrew = gangs.includes(null) ? [{ partyId: null, name: null }] : [];
  const within = (part: Period): Productivity & Period => ({
    ...part,
    ...productivityOf(
      days.filter(day => holds(part, day.key)),
      marks.filter(mark => holds(part, mark.key)),
      currency,
    ),
  });
  const step = stepFor(period);
  return {
    period,
    step,
    overall: within(period),
    steps: splitPeriod(period, step).map(within),
    contractors: [...firms, ...ownCrew]
      .map(gang => ({
        ...gang,
        ...productivityOf(
          workOf.get(gang.partyId) ?? [],
          marksOf.get(gang.partyId) ?? [],
          currency,
        ),
      }))
      .sort(mostProductiveFirst),
    workers: await readPieceWorkers(context, project.id, period),
  };
}

export async function readTurnover(
  context: CompanyContext,
  project: ProjectRow,
  period: Period,
  step: Step = coarseStepFor(period),
): Promise<OutputOf<typeof trendApi.turnover>> {
  const { joinedAt, leftAt, pastStints } = workers;
  const roll = await context.tx
    .select({ joinedAt, leftAt, pastStints })
    .from(workers)
    .where(owned(context, workers, eq(workers.projectId, project.id)));
  const stints = roll.flatMap(stintsOf);
  return {
    period,
    step,
    overall: turnoverOf(stints, period),
    steps: splitPeriod(period, step).map(part => turnoverOf(stints, part)),
  };
}
