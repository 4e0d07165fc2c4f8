import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../shared/application/ports/storage';

// The iOS keychain outlives the app. This list doesn't, so a fresh install starts signed out.
const namesWritten = createAsyncStorage('secret-names');

export const secrets: SecretStore = {
  async read(name) {
    if ((await namesWritten.getItem(name)) === null) {
      return null;
    }
    const entry = await getGenericPassword({ service: name });
    return entry ? entry.password : null;
  },

  async write(name, secret) {
    const stored = await setGenericPassword(name, secret, {
      service: name,
      // A sync may still be running, and rotating its token, after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error(`The keychain did not store ${name}.`);
    }
    await namesWritten.setItem(name, name);
  },

  async erase(name) {
    await namesWritten.removeItem(name);
    await resetGenericPassword({ service: name });
  },
};
