import type { KeyValueStore } from '../../application/ports/storage';
import { keysUnder, readFormat } from '../storage/storedJson';
import { ITEM_FORMAT, type OutboxItem } from './items';

const keyOf = (owner: string, id: string = ''): string =>
  `outbox:${owner}:${id}`;

/** An item in another format is left where it is, for the release that wrote it. */
export async function readItems(
  storage: KeyValueStore,
  owner: string,
): Promise<OutboxItem[]> {
  const texts = await storage.getMany(await keysUnder(storage, keyOf(owner)));
  return Object.values(texts).flatMap(
    text => readFormat<OutboxItem>(text, ITEM_FORMAT) ?? [],
  );
}

export const writeItems = (
  storage: KeyValueStore,
  owner: string,
  items: OutboxItem[],
): Promise<void> =>
  storage.setMany(
    Object.fromEntries(
      items.map(item => [keyOf(owner, item.id), JSON.stringify(item)]),
    ),
  );

export const removeItems = (
  storage: KeyValueStore,
  owner: string,
  items: OutboxItem[],
): Promise<void> => storage.removeMany(items.map(({ id }) => keyOf(owner, id)));

/** One owner for each company that the user has items in. */
export async function ownersOf(
  storage: KeyValueStore,
  userId: string,
): Promise<Set<string>> {
  const keys = await keysUnder(storage, keyOf(userId));
  return new Set(keys.map(key => key.split(':').slice(1, -1).join(':')));
}
