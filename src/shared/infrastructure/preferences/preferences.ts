import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { LANGUAGES, type Language } from '../../../../core/locales/catalogue';
import type { Ports } from '../../application/ports';
import { serviceToken, useService } from '../../application/services';

/** Choices that belong to the device and outlive a sign-in. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: Language;
  /** Null for the address that the app was built with. */
  serverUrl: string | null;
  projectId: string | null;
  /** Company ids. */
  firstStepsHiddenFor: string[];
}

export type PreferenceStore = StoreApi<Preferences> & {
  persist: { rehydrate(): Promise<void> | void };
};

export const PREFERENCES = serviceToken<PreferenceStore>('preferences');

export const createPreferences = ({
  storage,
  device,
}: Ports): PreferenceStore =>
  createStore(
    persist<Preferences>(
      () => ({
        theme: 'system',
        language:
          LANGUAGES.find(language => device.locale().startsWith(language)) ??
          'en',
        serverUrl: null,
        projectId: null,
        firstStepsHiddenFor: [],
      }),
      {
        name: 'preferences',
        version: 1,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const store = useService(PREFERENCES);
  return [
    useStore(store, preferences => preferences[name]),
    value => store.setState({ [name]: value }),
  ];
}
