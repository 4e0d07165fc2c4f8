import {
  hashKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { KeyValueStore } from '../../application/ports/storage';
import { serviceToken } from '../../application/services';
import {
  entriesUnder,
  keysUnder,
  readFormat,
  readJson,
} from '../storage/storedJson';

const PREFIX = 'cache:';
const CACHE_FORMAT = 1;
// At three bytes a character this stays under the 2 MB that Android can read back.
const PART_CHARACTERS = 400_000;
const CHARACTERS_FOR_CLOSED_SCREENS = 1_500_000;

interface Header {
  format: typeof CACHE_FORMAT;
  queryKey: QueryKey;
  readAt: number;
  parts: number;
}

interface Kept extends Header {
  characters: number;
  data: unknown;
}

/** Keeps cached reads on the device, one by one, so that the app starts with no signal. */
export interface KeptReads {
  restore(): Promise<void>;
  /** Stores every answer from now on, and calls back whenever storage has caught up. */
  watch(onCaughtUp: () => Promise<void>): void;
  /** Takes one read out of storage: a closed screen's if there is one, and the largest first. */
  makeRoom(): Promise<boolean>;
  /** Empties storage and leaves memory as it is. */
  erase(): Promise<void>;
}

export const KEPT_READS = serviceToken<KeptReads>('keptReads');

const headerKey = ({ queryKey }: Header): string => PREFIX + hashKey(queryKey);

const partKeys = (header: Header): string[] =>
  Array.from({ length: header.parts }, (_, n) => `${headerKey(header)}#${n}`);

const isClosed = (query: Query): boolean => query.getObserversCount() === 0;

function cutIntoParts(json: string): string[] {
  // Cutting at a quote never splits a character in two.
  const cut = json.indexOf('"', PART_CHARACTERS);
  return cut < 0
    ? [json]
    : [json.slice(0, cut), ...cutIntoParts(json.slice(cut))];
}

export function createKeptReads(
  storage: KeyValueStore,
  client: QueryClient,
): KeptReads {
  const cache = client.getQueryCache();
  const kept = new Map<Query, Kept>();
  const unsaved = new Set<Query>();
  let lastTurn: Promise<void> = Promise.resolve();

  // A device that can't keep its reads still works online.
  const inTurn = (work: () => Promise<void>): Promise<void> =>
    (lastTurn = lastTurn.then(work).catch(() => undefined));

  async function drop(query: Query): Promise<void> {
    const header = kept.get(query);
    if (header) {
      kept.delete(query);
      await storage.removeMany([headerKey(header), ...partKeys(header)]);
    }
  }

  /** What a screen or the site needs now always stays. Of the rest, the newest that fit do. */
  async function trim(): Promise<void> {
    const closed = [...kept]
      .filter(([query]) => isClosed(query))
      .sort(([, a], [, b]) => b.readAt - a.readAt);
    let characters = 0;
    for (const [query, copy] of closed) {
      if (characters + copy.characters <= CHARACTERS_FOR_CLOSED_SCREENS) {
        characters += copy.characters;
      } else {
        await drop(query);
        cache.remove(query);
      }
    }
  }

  async function save(query: Query): Promise<void> {
    const { data, dataUpdatedAt } = query.state;
    const before = kept.get(query);
    const same = before?.data === data ? before : undefined;
    const json = same ? '' : JSON.stringify(data);
    const parts = same ? [] : cutIntoParts(json);
    const header: Header = {
      format: CACHE_FORMAT,
      queryKey: query.queryKey,
      readAt: dataUpdatedAt,
      parts: same?.parts ?? parts.length,
    };
    const keys = partKeys(header);
    await storage.setMany({
      [headerKey(header)]: JSON.stringify(header),
      ...Object.fromEntries(parts.map((part, n) => [keys[n], part])),
    });
    const characters = same?.characters ?? json.length;
    kept.set(query, { ...header, characters, data });
    if (before && before.parts > header.parts) {
      await storage.removeMany(partKeys(before).slice(header.parts));
    }
  }

  async function restore(): Promise<void> {
    const texts = Object.fromEntries(await entriesUnder(storage, PREFIX));
    const unusable = new Set(Object.keys(texts));
    for (const [key, text] of Object.entries(texts)) {
      const header =
        key.endsWith(']') && readFormat<Header>(text, CACHE_FORMAT);
      const json = header
        ? partKeys(header)
            .map(part => texts[part])
            .join('')
        : '';
      const data = readJson(json);
      if (header && data !== undefined) {
        const query = cache.build(client, {
          queryKey: header.queryKey,
          gcTime: Infinity,
        });
        query.setData(data, { updatedAt: header.readAt, manual: true });
        query.invalidate();
        kept.set(query, { ...header, characters: json.length, data });
        [key, ...partKeys(header)].forEach(used => unusable.delete(used));
      }
    }
    await storage.removeMany([...unusable]);
  }

  return {
    restore: () => inTurn(restore),
    watch(onCaughtUp) {
      cache.subscribe(event => {
        const { query } = event;
        if (event.type === 'removed') {
          unsaved.delete(query);
          void inTurn(() => drop(query));
        } else if (
          event.type === 'updated' &&
          event.action.type === 'success' &&
          query.meta?.isKept
        ) {
          unsaved.add(query);
          void inTurn(async () => {
            if (unsaved.delete(query)) {
              await save(query).then(trim);
            }
          });
          void inTurn(async () => (unsaved.size ? undefined : onCaughtUp()));
        }
      });
    },
    async makeRoom() {
      const [first] = [...kept].sort(
        ([a, copyA], [b, copyB]) =>
          Number(isClosed(b)) - Number(isClosed(a)) ||
          copyB.characters - copyA.characters,
      );
      await inTurn(async () => first && drop(first[0]));
      return first !== undefined;
    },
    erase: () =>
      inTurn(async () => {
        kept.clear();
        await storage.removeMany(await keysUnder(storage, PREFIX));
      }),
  };
}
