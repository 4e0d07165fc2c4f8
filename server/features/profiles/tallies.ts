import { eq, gte, isNotNull, sql, type SQL } from 'drizzle-orm';
import { dayIn } from '../../../core/domain/calendar';
import { groupBy } from '../../../core/domain/groupBy';
import type { ScoredNote, Share } from '../../../core/domain/scores';
import { isOpenOrder } from '../../../core/domain/workOrders';
import type { CompanyContext } from '../../shared/context';
import { amongIds, eqIfGiven, owned } from '../../shared/database/records';
import { attendance } from '../attendance';
import { fieldNotes } from '../fieldNotes';
import { indentFills, indentLines, indents } from '../indents';
import { isAcceptedDelivery, isStanding, stockTransactions } from '../stock';
import { workOrders } from '../workOrders';
import type { Participant } from './participants';
import { siteRecords, type ScoredSite } from './siteRecords';

type ById<Value> = Map<string | null, Value>;

/** Everything that is counted, each by the id of a worker, a party or a user. */
export interface Tallies {
  onTimeMarks: ById<Share>;
  onTimeDeliveries: ById<Share>;
  acceptedDeliveries: ById<Share>;
  notes: ById<ScoredNote[]>;
  /** A bit for each of the site's working days, set if it has a record by or for them. */
  activeDays: ById<number>;
  withOpenOrder: Set<string>;
}

/** Without a participant it counts for everyone. */
type Tally<Name extends keyof Tallies> = (
  context: CompanyContext,
  site: ScoredSite,
  only?: Participant,
) => Promise<Tallies[Name]>;

export const subjectIdsOf = ({ id, crew }: Participant): string[] => [
  id,
  ...crew.map(worker => worker.workerId),
];

const shareThat = (isMet: SQL): Record<keyof Share, SQL<number>> => ({
  met: sql<number>`(count(*) filter (where ${isMet}))::int`,
  of: sql<number>`count(*)::int`,
});

const byId = (rows: (Share & { id: string | null })[]): ById<Share> =>
  new Map(rows.map(({ id, ...share }) => [id, share]));

const tallyMarks: Tally<'onTimeMarks'> = (context, site, only) =>
  context.tx
    .select({
      id: attendance.workerId,
      ...shareThat(
        sql`${attendance.status} = 'present' and ${attendance.isOnTime}`,
      ),
    })
    .from(attendance)
    .where(
      owned(
        context,
        attendance,
        eq(attendance.projectId, site.projectId),
        gte(attendance.date, site.since),
        sql`'backFilled' <> all(${attendance.flags})`,
        only && amongIds(attendance.workerId, subjectIdsOf(only)),
      ),
    )
    .groupBy(attendance.workerId)
    .then(byId);

const { vendorId } = stockTransactions;

const isDelivery = (
  context: CompanyContext,
  { projectId }: ScoredSite,
  only?: Participant,
): SQL | undefined =>
  owned(
    context,
    stockTransactions,
    eq(stockTransactions.projectId, projectId),
    isNotNull(vendorId),
    eqIfGiven(vendorId, only?.id),
    isStanding,
  );

const tallyGrades: Tally<'acceptedDeliveries'> = (context, site, only) =>
  context.tx
    .select({ id: vendorId, ...shareThat(isAcceptedDelivery) })
    .from(stockTransactions)
    .where(isDelivery(context, site, only))
    .groupBy(vendorId)
    .then(byId);

const tallyFills: Tally<'onTimeDeliveries'> = (context, site, only) =>
  context.tx
    .select({
      id: vendorId,
      ...shareThat(sql`${stockTransactions.date} <= ${indents.neededBy}`),
    })
    .from(stockTransactions)
    .innerJoin(
      indentFills,
      owned(
        context,
        indentFills,
        eq(indentFills.receiptId, stockTransactions.id),
      ),
    )
    .innerJoin(
      indentLines,
      owned(context, indentLines, eq(indentLines.id, indentFills.lineId)),
    )
    .innerJoin(
      indents,
      owned(context, indents, eq(indents.id, indentLines.indentId)),
    )
    .where(isDelivery(context, site, only))
    .groupBy(vendorId)
    .then(byId);

const readNotes: Tally<'notes'> = async (context, site, only) => {
  const { partyId, type, state, outcome, dueDate, resolvedAt } = fieldNotes;
  const rows = await context.tx
    .select({ partyId, type, state, outcome, dueDate, resolvedAt })
    .from(fieldNotes)
    .where(
      owned(
        context,
        fieldNotes,
        eq(fieldNotes.projectId, site.projectId),
        isNotNull(partyId),
        eqIfGiven(partyId, only?.id),
      ),
    );
  return groupBy(
    rows.map(note => ({
      ...note,
      resolvedOn: note.resolvedAt && dayIn(site.timeZone, note.resolvedAt),
    })),
    note => note.partyId,
  );
};

const tallyActiveDays: Tally<'activeDays'> = async ({ tx }, site, only) => {
  const workingDays = sql`${sql.param(site.workingDays)}::date[]`;
  const { rows } = await tx.execute<{ id: string | null; days: number }>(sql`
    select id, bit_or(days) as days from (
      select subject_id, author_id, bit_or(1 << (array_position(${workingDays}, date) - 1)) as days
      from ${siteRecords({ ...site, since: site.workingDays.at(-1) ?? site.today }, only)}
      where kind <> 'absent' group by 1, 2
    ) as pairs, unnest(array[subject_id, author_id]) as id
    where days is not null group by id`);
  return new Map(rows.map(({ id, days }) => [id, days]));
};

const readOpenOrders: Tally<'withOpenOrder'> = async (context, site, only) => {
  const { projectId, partyId, state, isClosed } = workOrders;
  const orders = await context.tx
    .select({ partyId, state, isClosed })
    .from(workOrders)
    .where(
      owned(
        context,
        workOrders,
        eq(projectId, site.projectId),
        eqIfGiven(partyId, only?.id),
      ),
    );
  return new Set(orders.filter(isOpenOrder).map(order => order.partyId));
};

export async function readTallies(
  ...scope: Parameters<Tally<'notes'>>
): Promise<Tallies> {
  const [
    withOpenOrder,
    notes,
    onTimeMarks,
    activeDays,
    onTimeDeliveries,
    acceptedDeliveries,
  ] = await Promise.all([
    readOpenOrders(...scope),
    readNotes(...scope),
    tallyMarks(...scope),
    tallyActiveDays(...scope),
    tallyFills(...scope),
    tallyGrades(...scope),
  ]);
  return {
    withOpenOrder,
    notes,
    onTimeMarks,
    activeDays,
    onTimeDeliveries,
    acceptedDeliveries,
  };
}
