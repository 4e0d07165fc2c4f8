import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export { ReleaseSheet } from './components/ReleaseSheet';

export const retentionSlice: AppSlice = {
  panels: {
    partyLedger: [
      {
        roles: ADMINS,
        component: onDemand(
          () => import('./components/ReleaseButton'),
          'ReleaseButton',
        ),
      },
    ],
  },
};
