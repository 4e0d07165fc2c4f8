import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../shared/application/ports/storage';

// Before Android 12, SQLite takes at most 999 values in one statement.
const KEYS_PER_CALL = 900;

const database = createAsyncStorage('plinthbook');

const inBatches = (keys: string[]): string[][] =>
  Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, batch) =>
    keys.slice(batch * KEYS_PER_CALL, (batch + 1) * KEYS_PER_CALL),
  );

export const storage: KeyValueStore = {
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: key => database.removeItem(key),
  setMany: entries => database.setMany(entries),
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const found = await Promise.all(
      inBatches(keys).map(batch => database.getMany(batch)),
    );
    return Object.assign({}, ...found);
  },

  async removeMany(keys) {
    await Promise.all(inBatches(keys).map(batch => database.removeMany(batch)));
  },
};
