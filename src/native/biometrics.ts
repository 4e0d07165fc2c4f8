import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Biometrics } from '../shared/application/ports/biometrics';

// The phone's passcode won't do: people on a site often know each other's.
const accessControl = ACCESS_CONTROL.BIOMETRY_CURRENT_SET;

// Android can fall back to a store that asks for nothing. iOS has only the one.
const GUARDED_STORES: readonly string[] = [STORAGE_TYPE.AES_GCM, 'keychain'];

export const biometrics: Biometrics = {
  isAvailable: async () => (await getSupportedBiometryType()) !== null,

  hasSecret: service => hasGenericPassword({ service }),

  async guard(service, secret, authenticationPrompt) {
    // A key that new fingerprints have invalidated must go first.
    await resetGenericPassword({ service });
    const stored = await setGenericPassword(service, secret, {
      service,
      accessControl,
      authenticationPrompt,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    }).catch(() => null);
    const isGuarded = !!stored && GUARDED_STORES.includes(stored.storage);
    if (!isGuarded) {
      await resetGenericPassword({ service });
    }
    return isGuarded;
  },

  async release(service, authenticationPrompt) {
    const entry = await getGenericPassword({
      service,
      accessControl,
      authenticationPrompt,
    }).catch(() => null);
    return entry ? entry.password : null;
  },

  async forget(service) {
    await resetGenericPassword({ service });
  },
};
