import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export const OpeningList = onDemand(
  () => import('./components/OpeningList'),
  'OpeningList',
);

declare module '../../shared/application/slice' {
  interface Routes {
    OpeningBalance: { id: string };
  }
}

export const openingBalancesSlice: AppSlice = {
  screens: [
    {
      name: 'OpeningBalance',
      path: 'opening-balances/:id',
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/OpeningScreen'),
        'OpeningScreen',
      ),
    },
  ],
  alertLinks: {
    openingToVerify: 'OpeningBalance',
    openingToApprove: 'OpeningBalance',
  },
  ledgerSources: { openingBalance: 'OpeningBalance' },
};
