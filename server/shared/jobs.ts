import { sql } from 'drizzle-orm';
import type { Instant } from '../../core/domain/calendar';
import type { Context, Services } from './context';

/** Work for later. A job that throws is tried again with back-off, so it must be safe to repeat. */
export interface Job<Payload> {
  name: string;
  /** A crontab pattern, in UTC, for a job that starts by itself. */
  schedule?: string;
  /** Lets other jobs go first, so that a pile of these never holds up a sign-in code. */
  isUnhurried?: boolean;
  run(services: Services, payload: Payload): Promise<void>;
}

/** The job exists only if the transaction commits. Waiting jobs with one `key` become one. */
export async function enqueue<Payload>(
  { tx }: Context,
  job: Job<Payload>,
  payload: Payload,
  { runAt, key }: { runAt?: Instant; key?: string } = {},
): Promise<void> {
  await tx.execute(
    sql`select enqueue_job(${job.name}, ${JSON.stringify(payload)}, ${runAt ?? null}, ${key ?? null}, ${job.isUnhurried ? 1 : 0})`,
  );
}
