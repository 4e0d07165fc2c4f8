import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { runSql } from './database';

/** Runs a scheduled job now, and waits for it to end. */
export async function runJob(name) {
  const key = randomUUID();
  await runSql('select graphile_worker.add_job($1, job_key := $2)', [
    name,
    key,
  ]);
  for (;;) {
    const [job] = await runSql(
      'select last_error from graphile_worker.jobs where key = $1',
      [key],
    );
    if (!job) {
      return;
    }
    if (job.last_error) {
      throw new Error(job.last_error);
    }
    await wait(30);
  }
}
