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
const getUnder: KeyValueStore['getUnder'] = async prefix => {
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  const [keys, texts] = await inTable('readonly', table =>
    Promise.all([
      promisifyRequest(table.getAllKeys(range)),
      promisifyRequest(table.getAll(range)),
    ]),
  );
  return keys.map((key, at) => [key as string, texts[at]]);
};

/** In a browser, a named AsyncStorage is an IndexedDB database. */
export const createStorage = (): KeyValueStore => ({
  ...createAsyncStorage(DATABASE),
  getUnder,
});

export const secrets: SecretStore = {
  read: async name => localStorage.getItem(name),
  write: async (name, secret) => localStorage.setItem(name, secret),
  erase: async name => localStorage.removeItem(name),
};
