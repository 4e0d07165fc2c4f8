import type { KeyValueStore } from '../../application/ports/storage';
import { entriesUnder, keysUnder, readFormat } from '../storage/storedJson';
import { isSetAside, isWaiting, ITEM_FORMAT, type OutboxItem } from './items';

const keyOf = (owner: string, id: string = ''): string =>
  `outbox:${owner}:${id}`;

/** An item in another format is left where it is, for the release that wrote it. */
export async function readItems(
  storage: KeyValueStore,
  owner: string,
): Promise<OutboxItem[]> {
  return (await entriesUnder(storage, keyOf(owner))).flatMap(
    ([, text]) => readFormat<OutboxItem>(text, ITEM_FORMAT) ?? [],
  );
}

/**
 * Tells without reading them all. Another browser tab sends the oldest item first, so it can't
 * change a waiting item without changing that one.
 */
export async function areAsStored(
  storage: KeyValueStore,
  owner: string,
  items: OutboxItem[],
): Promise<boolean> {
  const telltales = items
    .filter(isSetAside)
    .concat(items.find(isWaiting) ?? []);
  const [keys, texts] = await Promise.all([
    keysUnder(storage, keyOf(owner)).then(found => new Set(found)),
    storage.getMany(telltales.map(({ id }) => keyOf(owner, id))),
  ]);
  return (
    keys.size === items.length &&
    items.every(({ id }) => keys.has(keyOf(owner, id))) &&
    telltales.every(
      item => texts[keyOf(owner, item.id)] === JSON.stringify(item),
    )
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
