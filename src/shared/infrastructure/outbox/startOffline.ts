import type { QueryClient } from '@tanstack/react-query';
import type { DependencyContainer } from 'tsyringe';
import { resolve } from '../../application/services';
import { KEPT_READS } from '../query/keptReads';
import { QUERY_CLIENT, readsAnyOf, refreshTopics } from '../query/queries';
import { ownerKey, SESSION } from '../session/session';
import { isApplied, isMissingFrom, isWaiting } from './items';
import { OUTBOX, type Outbox } from './outbox';
import { SENDER, type Sender } from './sender';

/** An applied item goes once every read in use that it changes has been made again, and stored. */
async function releaseApplied(
  client: QueryClient,
  outbox: Outbox,
  sender: Sender,
): Promise<void> {
  const { owner, items } = outbox.state.getState();
  const applied = items.filter(isApplied);
  const oldestReadAt = Math.min(
    ...client
      .getQueryCache()
      .findAll({
        type: 'active',
        predicate: readsAnyOf(sender.topicsOf(applied)),
      })
      .map(({ state }) => state.dataUpdatedAt || Infinity),
  );
  await outbox.remove(
    owner,
    applied.filter(item => !isMissingFrom(oldestReadAt, item)),
  );
}

/** Restores the signed-in user's outbox and cached reads, and keeps the two in step. It waits for no network. */
export async function startOffline(
  container: DependencyContainer,
): Promise<void> {
  const session = resolve(container, SESSION);
  const client = resolve(container, QUERY_CLIENT);
  const keptReads = resolve(container, KEPT_READS);
  const outbox = resolve(container, OUTBOX);
  const sender = resolve(container, SENDER);

  outbox.state.subscribe((now, before) => {
    const isOnlyLonger = before.items.every(
      (item, at) => item === now.items[at],
    );
    if (isOnlyLonger || now.owner !== before.owner) {
      return;
    }
    const waiting = new Set(now.items.filter(isWaiting).map(({ id }) => id));
    const answered = before.items.filter(
      item => isWaiting(item) && !waiting.has(item.id),
    );
    if (answered.length > 0) {
      void refreshTopics(client, sender.topicsOf(answered));
    }
  });

  session.state.subscribe(({ user }) => {
    const { owner, items } = outbox.state.getState();
    if (ownerKey(user) !== owner) {
      void outbox.load(ownerKey(user)).then(sender.hurry);
    }
    if (!user) {
      client.clear();
      void keptReads.erase();
      void outbox.remove(owner, items.filter(isApplied));
    }
  });

  const { user } = session.state.getState();
  keptReads.watch(() => releaseApplied(client, outbox, sender));
  await Promise.all([
    user ? keptReads.restore() : keptReads.erase(),
    outbox.load(ownerKey(user)),
  ]);
}
