import { onDemand, type AppSlice } from '../../shared/application/slice';
import { SettingsButton } from './components/SettingsButton';

declare module '../../shared/application/slice' {
  interface Routes {
    Settings: undefined;
  }
}

export const settingsSlice: AppSlice = {
  screens: [
    {
      name: 'Settings',
      path: 'settings',
      when: 'signedIn',
      component: onDemand(
        () => import('./screens/SettingsScreen'),
        'SettingsScreen',
      ),
    },
  ],
  headerButtons: [{ order: 100, component: SettingsButton }],
};
