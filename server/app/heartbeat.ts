import { lt, sql } from 'drizzle-orm';
import type { Services } from '../shared/context';
import { jobRunners } from './tables';

const BEAT_MS = 5_000;
const TOO_LONG_AGO = sql`now() - interval '30 seconds'`;

const beat = ({ database }: Services, id: string): Promise<void> =>
  database.transact(async tx => {
    const seen = { seenAt: sql`now()` };
    await tx
      .insert(jobRunners)
      .values({ id, ...seen })
      .onConflictDoUpdate({ target: jobRunners.id, set: seen });
    await tx.delete(jobRunners).where(lt(jobRunners.seenAt, TOO_LONG_AGO));
    await tx.execute(sql`
      select graphile_worker.force_unlock_workers(array_agg(locked_by))
      from graphile_worker.jobs
      where locked_at < ${TOO_LONG_AGO} and locked_by not in (select id from ${jobRunners})`);
  });

/**
 * Shows that a runner lives, until the returned function is called, and frees the jobs of
 * runners that have gone silent. The queue alone would keep those locked for four hours.
 */
export function startHeartbeat(services: Services, id: string): () => void {
  const timer = setInterval(
    () =>
      beat(services, id).catch(err =>
        services.log.warn({ err }, 'Missed a heartbeat'),
      ),
    BEAT_MS,
  );
  return () => clearInterval(timer);
}
