import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStore, promisifyRequest } from 'idb-keyval';
import type {
  KeyValueStore,
  SecretStore,
} from '../../src/shared/application/ports/storage';

const DATABASE = 'plinthbook';
/** Where AsyncStorage keeps its values. */
const inTable = createStore(DATABASE, 'entries');

/** AsyncStorage makes a request for each key, which for a long outbox takes half of the app's start. */
const getManyAsRange: KeyValueStore['getMany'] = async keys => {
  const sorted = [...keys].sort();
  const values = Object.fromEntries<string | null>(
    keys.map(key => [key, null]),
  );
  if (keys.length > 0) {
    const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
    const [found, texts] = await inTable('readonly', table =>
      Promise.all([
        promisifyRequest(table.getAllKeys(range)),
        promisifyRequest(table.getAll(range)),
      ]),
    );
    (found as string[]).forEach((key, at) => {
      if (key in values) {
        values[key] = texts[at];
      }
    });
  }
  return values;
};

/** In a browser, a named AsyncStorage is an IndexedDB database. */
export const createStorage = (): KeyValueStore => ({
  ...createAsyncStorage(DATABASE),
  getMany: getManyAsRange,
});

export const secrets: SecretStore = {
  read: async name => localStorage.getItem(name),
  write: async (name, secret) => localStorage.setItem(name, secret),
  erase: async name => localStorage.removeItem(name),
};
