import { EventEmitter, once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Services } from '../shared/context';
import type { Job } from '../shared/jobs';
import { scrubError } from '../shared/logging';
import { startHeartbeat } from './heartbeat';

const CONCURRENT_JOBS = 3;
const RESTART_MS = 1_000;

function optionsFor(services: Services, jobs: Job<never>[]): RunnerOptions {
  const toTask =
    (job: Job<never>): Task =>
    payload =>
      job.run(services, payload as never).catch((error: Error) => {
        // The queue stores the text of a job's last error.
        throw new Error(scrubError(error).message);
      });
  return {
    pgPool: services.database.pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    // Unbatched, a failure to record a job's end is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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
  };
}

/** Runs jobs until the returned function is called. A runner gives up when it loses the database, and is started anew. */
export function runJobs(
  services: Services,
  jobs: Job<never>[],
): () => Promise<void> {
  const stopping = new AbortController();
  const stopAsked = once(stopping.signal, 'abort');

  async function runUntilLost(): Promise<void> {
    let stopHeartbeat: (() => void) | undefined;
    const events: WorkerEvents = new EventEmitter();
    events.once('pool:create', ({ workerPool }) => {
      stopHeartbeat = startHeartbeat(services, workerPool.id);
    });
    // Its own end can't be waited for: one that could not record a job's end may never finish
    // stopping, and one whose first fetch of a job failed repeats that failure for good.
    const givingUp = Promise.race([
      once(events, 'pool:gracefulShutdown'),
      once(events, 'worker:getJob:error'),
    ]);
    try {
      const runner = await run({ ...optionsFor(services, jobs), events });
      await Promise.race([runner.promise, givingUp, stopAsked]);
      // It refuses if it has stopped by itself.
      const stopped = runner.stop().catch(() => undefined);
      await (stopping.signal.aborted ? stopped : wait(RESTART_MS));
    } finally {
      stopHeartbeat?.();
    }
  }

  async function keepRunning(): Promise<void> {
    while (!stopping.signal.aborted) {
      await runUntilLost().catch(async err => {
        services.log.warn({ err }, 'Could not run jobs');
        await wait(RESTART_MS);
      });
    }
  }

  const running = keepRunning();
  return () => {
    stopping.abort();
    return running;
  };
}
