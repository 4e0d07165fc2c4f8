import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import pLimit from 'p-limit';
import { Refusal } from '../../core/domain/refusal';

const HEAP_MEGABYTES = 512;
const LONGEST_CALL_MS = 120_000;
const IDLE_MS = 60_000;

type Work = (...parameters: never[]) => Promise<unknown>;

interface Answer {
  value?: unknown;
  refusal?: Pick<Refusal, 'code' | 'options'>;
  error?: unknown;
}

const TOO_HEAVY: Answer = {
  refusal: { code: 'fileTooHeavy', options: { status: 413 } },
};

async function ask(child: ChildProcess, call: unknown[]): Promise<Answer> {
  const answered = new AbortController();
  // Node ends by the same signal when its heap is full.
  const overdue = setTimeout(() => child.kill('SIGABRT'), LONGEST_CALL_MS);
  try {
    child.send(call);
    return await Promise.race([
      once(child, 'message', answered).then(([answer]) => answer),
      once(child, 'exit', answered).then(([code, signal]) =>
        signal === 'SIGABRT'
          ? TOO_HEAVY
          : { error: new Error(`A side process ended: ${signal ?? code}`) },
      ),
    ]);
  } finally {
    clearTimeout(overdue);
    answered.abort();
  }
}

/**
 * Runs seconds of computing in a process of its own, one call at a time, so that it holds up no
 * request and can't exhaust the server's memory. `name` is a file that calls `serveCalls`.
 */
export function sideProcess<Served extends Work>(
  name: `${string}Process`,
  besideUrl: string,
): Served {
  // The build writes each such file beside the server's own, under the same extension.
  const entry = new URL(`./${name}${extname(besideUrl)}`, besideUrl);
  const inTurn = pLimit(1);
  let child: ChildProcess | undefined;
  let idle: NodeJS.Timeout | undefined;

  async function run(call: unknown[]): Promise<unknown> {
    clearTimeout(idle);
    if (!child?.connected || child.signalCode) {
      child = fork(entry, {
        serialization: 'advanced',
        execArgv: [
          ...process.execArgv,
          `--max-old-space-size=${HEAP_MEGABYTES}`,
        ],
      });
      child.unref();
      child.channel?.unref();
    }
    const { value, refusal, error } = await ask(child, call);
    idle = setTimeout(
      () => child?.connected && child.disconnect(),
      IDLE_MS,
    ).unref();
    if (refusal || error) {
      throw refusal ? new Refusal(refusal.code, refusal.options) : error;
    }
    return value;
  }

  return ((...call) => inTurn(run, call)) as Served;
}

export function serveCalls(work: Work): void {
  const answer = (outcome: Answer): unknown => process.send?.(outcome);
  process.on('message', (call: never[]) =>
    work(...call).then(
      value => answer({ value }),
      error =>
        answer(
          error instanceof Refusal
            ? { refusal: { code: error.code, options: error.options } }
            : { error },
        ),
    ),
  );
  // A signal to the whole group must not end the work of a call that is draining.
  process.on('SIGINT', () => {}).on('SIGTERM', () => {});
  process.once('disconnect', () => process.exit());
}
