import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { chunksOf } from '../../core/domain/chunks';
import type { KeyValueStore } from '../shared/application/ports/storage';

// Before Android 12, SQLite takes at most 999 values in one statement.
const KEYS_PER_CALL = 900;

const database = createAsyncStorage('plinthbook');

export const storage: KeyValueStore = {
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: key => database.removeItem(key),
  setMany: entries => database.setMany(entries),
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const found = await Promise.all(
      chunksOf(keys, KEYS_PER_CALL).map(batch => database.getMany(batch)),
    );
    return Object.assign({}, ...found);
  },

  async removeMany(keys) {
    await Promise.all(
      chunksOf(keys, KEYS_PER_CALL).map(batch => database.removeMany(batch)),
    );
  },
};
