import { onDemand, type AppSlice } from '../../shared/application/slice';
import { SyncButton } from './components/SyncButton';
import { SyncCompanion } from './components/SyncCompanion';
import { SyncStrip } from './components/SyncStrip';

declare module '../../shared/application/slice' {
  interface Routes {
    Sync: undefined;
  }
}

export const syncSlice: AppSlice = {
  screens: [
    {
      name: 'Sync',
      path: 'sync',
      component: onDemand(() => import('./screens/SyncScreen'), 'SyncScreen'),
    },
  ],
  headerButtons: [{ order: 5, component: SyncButton }],
  companions: [SyncCompanion],
  panels: { underTabHeader: [{ component: SyncStrip }] },
};
