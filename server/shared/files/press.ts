import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import type { PdfOrder, XlsxOrder } from './paper';

export type PressOrder = { pdf: PdfOrder } | { xlsx: XlsxOrder };

export interface PressAnswer {
  number: number;
  outcome: PromiseSettledResult<Uint8Array>;
}

// The build writes this entry beside the server's own, under the same extension.
const ENTRY = new URL(
  `./pressProcess${extname(import.meta.url)}`,
  import.meta.url,
);

const waiting = new Map<number, (outcome: PressAnswer['outcome']) => void>();
let running: ChildProcess | undefined;
let lastNumber = 0;

function start(): ChildProcess {
  const press = fork(ENTRY, { serialization: 'advanced' });
  const giveUp = (cause: unknown): void => {
    if (running === press) {
      running = undefined;
      const reason = new Error('The process that writes files ended', {
        cause,
      });
      waiting.forEach(settle => settle({ status: 'rejected', reason }));
    }
  };
  press.on('message', ({ number, outcome }: PressAnswer) =>
    waiting.get(number)?.(outcome),
  );
  press.on('error', giveUp).on('exit', giveUp);
  press.unref();
  press.channel?.unref();
  return press;
}

/** Writes a file in a process of its own, since seconds of drawing would hold up every other call. */
export function sendToPress(order: PressOrder): Promise<Uint8Array> {
  const number = ++lastNumber;
  return new Promise((resolve, reject) => {
    (running ??= start()).send({ number, order });
    waiting.set(number, outcome => {
      waiting.delete(number);
      if (outcome.status === 'fulfilled') {
        resolve(outcome.value);
      } else {
        reject(outcome.reason);
      }
    });
  });
}
