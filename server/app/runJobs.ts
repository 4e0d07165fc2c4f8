import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type Task,
} from 'graphile-worker';
import type { Services } from '../shared/context';
import type { Job } from '../shared/jobs';
import { scrubError } from '../shared/logging';

const CONCURRENT_JOBS = 3;

export function runJobs(
  services: Services,
  jobs: Job<never>[],
): Promise<Runner> {
  const toTask =
    (job: Job<never>): Task =>
    payload =>
      job.run(services, payload as never).catch((error: Error) => {
        // The queue stores the text of a job's last error.
        throw new Error(scrubError(error).message);
      });
  return run({
    pgPool: services.database.pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map(job => [job.name, toTask(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule }] : [],
      ),
    ),
    logger: new Logger(
      () => (level, message) =>
        services.log[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
}
