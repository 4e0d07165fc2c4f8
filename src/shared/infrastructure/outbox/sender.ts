import { createActor, waitFor, type Actor } from 'xstate';
import type { Topic } from '../../../../core/contracts/operation';
import type { SyncKind } from '../../../../core/contracts/sync';
import { serviceToken } from '../../application/services';
import { createDrain, type DrainNeeds } from './drain';
import { isWaiting, type OutboxItem } from './items';
import { senderMachine } from './senderMachine';

export interface Sender {
  actor: Actor<typeof senderMachine>;
  /** Sends what is waiting without sitting out a pause. */
  hurry(): void;
  topicsOf(items: OutboxItem[]): Topic[];
  /**
   * Reads at a moment when no item that changes these topics is on its way, so the answer holds
   * exactly the items answered so far. While an answer is lost, an older copy is the safer one.
   */
  readBetweenSends<Data>(
    topics: readonly Topic[],
    read: () => Promise<Data>,
    hasOlderCopy: boolean,
  ): Promise<Data>;
}

export const SENDER = serviceToken<Sender>('sender');

interface Needs extends DrainNeeds {
  kinds: SyncKind[];
  isOnline(): boolean;
}

export function createSender({ kinds, isOnline, ...needs }: Needs): Sender {
  const waiting = (): OutboxItem[] =>
    needs.outbox.state.getState().items.filter(isWaiting);
  const topicsOf: Sender['topicsOf'] = items => {
    const names = new Set(items.map(({ op }) => op.kind));
    return kinds
      .filter(({ name }) => names.has(name))
      .flatMap(({ operation }) => operation.changes ?? []);
  };

  let posts = 0;
  const lastPostOn = new Map<Topic, number>();
  const drain = createDrain(needs, {
    onUpload: () => actor.send({ type: 'upload' }),
    onPost(batch) {
      posts += 1;
      topicsOf(batch).forEach(topic => lastPostOn.set(topic, posts));
      actor.send({ type: 'post' });
    },
  });
  const actor: Sender['actor'] = createActor(senderMachine, {
    input: {
      drain,
      hasWork: () =>
        isOnline() && needs.outbox.state.getState().items.some(isWaiting),
    },
  }).start();
  const hurry = (): void => actor.send({ type: 'hurry' });
  needs.outbox.state.subscribe(() => actor.send({ type: 'queued' }));

  return {
    actor,
    hurry,
    topicsOf,
    async readBetweenSends(topics, read, hasOlderCopy) {
      const isChangedBy = (items: OutboxItem[]): boolean =>
        topicsOf(items).some(topic => topics.includes(topic));
      for (;;) {
        if (isChangedBy(waiting())) {
          hurry();
          const { value, context } = await waitFor(
            actor,
            now =>
              !now.matches({ sending: 'posting' }) || !isChangedBy(waiting()),
          );
          const inDoubt = waiting().filter(({ attempts }) => attempts > 0);
          if (hasOlderCopy && value === 'backingOff' && isChangedBy(inDoubt)) {
            throw context.error;
          }
        }
        const postsBefore = posts;
        const data = await read();
        if (
          topics.every(topic => (lastPostOn.get(topic) ?? 0) <= postsBefore)
        ) {
          return data;
        }
      }
    },
  };
}
