import { sql, type SQL } from 'drizzle-orm';
import { daysOf, instantAt, type Day } from '../../../core/domain/calendar';
import { ACTIVITY_DAYS, scoredSince } from '../../../core/domain/scores';
import type { CompanyContext } from '../../shared/context';
import { attendance, attendanceSums, hasMarks } from '../attendance';
import { fieldNotes } from '../fieldNotes';
import { pieceWork } from '../pieceWork';
import { progressEntries } from '../progress';
import { findProject, todayOn } from '../projects';
import { isStanding, stockTransactions } from '../stock';
import type { Participant } from './participants';

export interface ScoredSite {
  companyId: string;
  projectId: string;
  timeZone: string;
  today: Day;
  since: Day;
  /** The latest first. */
  workingDays: Day[];
}

const isOnSite = ({
  companyId,
  projectId,
}: Pick<ScoredSite, 'companyId' | 'projectId'>): SQL =>
  sql`company_id = ${companyId} and project_id = ${projectId}`;

export async function findScoredSite(
  context: CompanyContext,
  projectId: string,
): Promise<ScoredSite> {
  const { companyId, timeZone } = await findProject(context, projectId);
  const today = todayOn(context, { timeZone });
  const isEarlier = sql`${isOnSite({ companyId, projectId })} and date < steps.day`;
  // Steps back a working day at a time, which reads one row of each table for each.
  const { rows } = await context.tx.execute<{ day: Day }>(sql`
    with recursive steps (day, taken) as (
      select ${today}::date + 1, 0
      union all
      select greatest(
        (select date from ${attendance} where ${isEarlier} and status <> 'absent' order by date desc limit 1),
        (select date from ${progressEntries} where ${isEarlier} and qty > corrected_qty order by date desc limit 1),
        (select date from ${pieceWork} where ${isEarlier} and qty > 0 order by date desc limit 1)
      ), taken + 1
      from steps where day is not null and taken < ${ACTIVITY_DAYS}
    )
    select day::text from steps where taken > 0 and day is not null order by taken`);
  const workingDays = rows.map(row => row.day);
  return {
    companyId,
    projectId,
    timeZone,
    today,
    workingDays,
    since: scoredSince(today, workingDays),
  };
}

/** Staff are matched by who made a record, and everyone else by whom it is for. */
function concerns(
  only: Participant | undefined,
  isFor: (who: Participant) => SQL,
  author: SQL = sql`created_by`,
): SQL {
  if (!only) {
    return sql`true`;
  }
  return only.kind === 'staff' ? sql`${author} = ${only.id}` : isFor(only);
}

const isForParty = ({ id }: Participant): SQL => sql`party_id = ${id}`;

const isForCrew = ({ crew }: Participant): SQL =>
  sql`worker_id = any(${sql.param(crew.map(worker => worker.workerId))}::uuid[])`;

const isFromOrTo = ({ id }: Participant): SQL =>
  sql`(vendor_id = ${id} or to_party_id = ${id})`;

/**
 * The scored period's standing records, or one participant's, as a table named `records`. Each
 * is for a `subject_id` (a worker or a party) and by an `author_id` (a user).
 */
export function siteRecords(site: ScoredSite, only?: Participant): SQL {
  const isScored = sql`${isOnSite(site)} and date >= ${site.since}`;
  // The database may not know the project's time zone by the same name.
  const midnights = daysOf({ from: site.since, to: site.today }).map(day =>
    instantAt(site.timeZone, day),
  );
  const capturedOn = sql`${site.since}::date + width_bucket(captured_at, ${sql.param(midnights)}::timestamptz[]) - 1`;
  const marks =
    only?.kind === 'contractor'
      ? sql`select status, date, contractor_id, null::uuid, null::uuid, null::numeric, sum(marks)::int
          from ${attendanceSums} where ${isScored} and contractor_id = ${only.id} group by 1, 2, 3 having ${hasMarks}`
      : sql`select status, date, worker_id, marked_by, null::uuid, null::numeric, 1
          from ${attendance} where ${isScored} and ${concerns(only, isForCrew, sql`marked_by`)}`;
  return sql`(
    ${marks}
    union all
    select 'progress', date, party_id, created_by, boq_item_id, qty - corrected_qty, 1
    from ${progressEntries} where ${isScored} and qty > corrected_qty and ${concerns(only, isForParty)}
    union all
    select 'pieceWork', date, worker_id, created_by, boq_item_id, qty, 1
    from ${pieceWork} where ${isScored} and qty > 0 and ${concerns(only, isForCrew)}
    union all
    select case quality_grade when 'reject' then 'reject' else kind end, date, coalesce(vendor_id, to_party_id), created_by, material_id, qty, 1
    from ${stockTransactions} where ${isScored} and ${isStanding} and purpose is distinct from 'count' and ${concerns(only, isFromOrTo)}
    union all
    select 'note', ${capturedOn}, party_id, created_by, id, null, 1
    from ${fieldNotes} where ${isOnSite(site)} and captured_at >= ${midnights[0]} and ${concerns(only, isForParty)}
  ) as records (kind, date, subject_id, author_id, about_id, qty, count)`;
}
