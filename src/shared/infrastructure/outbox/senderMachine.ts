import { assign, fromPromise, setup } from 'xstate';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

interface SenderJob {
  hasWork(): boolean;
  drain(): Promise<void>;
}

export const senderMachine = setup({
  types: {
    input: {} as SenderJob,
    context: {} as SenderJob & { failures: number; error: unknown },
    events: {} as { type: 'queued' | 'hurry' | 'upload' | 'post' },
  },
  actors: {
    drain: fromPromise<void, SenderJob>(({ input }) => input.drain()),
  },
  guards: { hasWork: ({ context }) => context.hasWork() },
  delays: {
    // Spread out, so that a site's phones don't all come back in the same second.
    pause: ({ context }) =>
      Math.min(FIRST_PAUSE_MS * 2 ** (context.failures - 1), LONGEST_PAUSE_MS) *
      (0.75 + Math.random() / 4),
  },
}).createMachine({
  context: ({ input }) => ({ ...input, failures: 0, error: null }),
  initial: 'idle',
  states: {
    idle: {
      always: { guard: 'hasWork', target: 'sending' },
      on: { '*': { guard: 'hasWork', target: 'sending' } },
    },
    sending: {
      invoke: {
        src: 'drain',
        input: ({ context }) => context,
        onDone: {
          target: 'idle',
          actions: assign({ failures: 0, error: null }),
        },
        onError: {
          target: 'backingOff',
          actions: assign(({ context, event }) => ({
            failures: context.failures + 1,
            error: event.error,
          })),
        },
      },
      initial: 'posting',
      states: { posting: {}, uploading: {} },
      on: { post: '.posting', upload: '.uploading' },
    },
    backingOff: { after: { pause: 'idle' }, on: { hurry: 'idle' } },
  },
});
