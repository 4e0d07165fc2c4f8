import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type {
  KeyValueStore,
  SecretStore,
} from '../../src/shared/application/ports/storage';

/** In a browser, a named AsyncStorage is an IndexedDB database. */
export const createStorage = (): KeyValueStore =>
  createAsyncStorage('plinthbook');

export const secrets: SecretStore = {
  read: async name => localStorage.getItem(name),
  write: async (name, secret) => localStorage.setItem(name, secret),
  erase: async name => localStorage.removeItem(name),
};
