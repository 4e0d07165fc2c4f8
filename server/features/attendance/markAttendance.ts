import { sql } from 'drizzle-orm';
import { notFound, type Refusal } from '../../../core/domain/refusal';
import { siteDayOf, type SiteDay } from '../../../core/domain/siteDay';
import type { MemberContext } from '../../shared/context';
import { givenRows, insertMany } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import { defineEvent, emit } from '../../shared/events';
import { orRefusal } from '../../shared/http/queuedRoute';
import { projects } from '../projects';
import { workers, type WorkerRow } from '../workers';
import { judgeMark, type SentMark } from './judgeMark';
import { attendance, type MarkRow } from './tables';

/** Told once a batch, with its workers locked: every first mark and edit, as it now stands. */
export const marksWritten = defineEvent<MarkRow[]>('marksWritten');

const KEEP_EDITS = sql`on conflict (company_id, worker_id, date) do update set
  (status, ot_hours, version, edited_at, edited_by, is_on_time, flags) =
  (excluded.status, excluded.ot_hours, excluded.version, excluded.edited_at, excluded.edited_by, excluded.is_on_time, excluded.flags)`;

type MarkedWorker = Pick<
  WorkerRow,
  'projectId' | 'joinedAt' | 'leftAt' | 'pastStints'
>;

const dayKey = (mark: Pick<MarkRow, 'workerId' | 'date'>): string =>
  mark.workerId + mark.date;

/** Locked in a fixed order, so two phones that mark one worker take turns. */
async function lockWorkers(
  context: MemberContext,
  batch: readonly SentMark[],
): Promise<Map<string, MarkedWorker>> {
  const { id, projectId, joinedAt, leftAt, pastStints } = workers;
  const ids = batch.map(({ input }) => input.workerId);
  const rows = await context.tx
    .select({ id, projectId, joinedAt, leftAt, pastStints })
    .from(workers)
    .where(owned(context, workers, amongIds(id, ids)))
    .orderBy(id)
    .for('no key update');
  return new Map(rows.map(row => [row.id, row]));
}

async function storedMarks(
  context: MemberContext,
  batch: readonly SentMark[],
): Promise<Map<string, MarkRow>> {
  const { workerId, date } = attendance;
  const days = batch.map(({ input }) => ({
    workerId: input.workerId,
    date: input.date,
  }));
  const rows = await context.tx
    .select()
    .from(attendance)
    .where(
      owned(
        context,
        attendance,
        sql`(${workerId}, ${date}) in (select * from ${givenRows({ workerId, date }, days)})`,
      ),
    );
  return new Map(rows.map(row => [dayKey(row), row]));
}

/** Judges marks in order, each seeing those before it, in four statements however many there are. */
export async function markAttendance(
  context: MemberContext,
  batch: readonly SentMark[],
): Promise<(MarkRow | Refusal)[]> {
  const roll = await lockWorkers(context, batch);
  const projectIds = new Set(
    [...roll.values()].map(worker => worker.projectId),
  );
  const sites = await context.tx
    .select()
    .from(projects)
    .where(owned(context, projects, amongIds(projects.id, [...projectIds])));
  const stored = await storedMarks(context, batch);
  const written = new Map<string, MarkRow>();
  const siteDays: Record<string, SiteDay> = {};

  const outcomes = batch.map(sent => {
    const { workerId, date } = sent.input;
    const worker = roll.get(workerId);
    const project = sites.find(site => site.id === worker?.projectId);
    if (!worker || !project) {
      return notFound();
    }
    const key = dayKey(sent.input);
    return orRefusal(() => {
      const mark = judgeMark(context, sent, {
        project,
        worker,
        siteDay: (siteDays[project.timeZone + date] ??= siteDayOf(
          project.timeZone,
          date,
          context.now,
        )),
        current: written.get(key) ?? stored.get(key),
      });
      written.set(key, mark);
      return mark;
    });
  });

  const marks = [...written.values()];
  if (marks.length > 0) {
    await insertMany(
      context,
      attendance,
      marks,
      stored.size > 0 ? KEEP_EDITS : undefined,
    );
    await emit(context, marksWritten, marks);
  }
  return outcomes;
}
