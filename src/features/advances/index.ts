import { ADVANCE_READERS } from '../../../core/contracts/advances';
import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export const AdvanceList = onDemand(
  () => import('./components/AdvanceList'),
  'AdvanceList',
);
export const GiveAdvanceSheet = onDemand(
  () => import('./components/GiveAdvanceSheet'),
  'GiveAdvanceSheet',
);

declare module '../../shared/application/slice' {
  interface Routes {
    Advance: { id: string };
  }
}

export const advancesSlice: AppSlice = {
  screens: [
    {
      name: 'Advance',
      path: 'advances/:id',
      roles: ADVANCE_READERS,
      component: onDemand(
        () => import('./screens/AdvanceScreen'),
        'AdvanceScreen',
      ),
    },
  ],
  panels: {
    partyLedger: [
      {
        roles: ADMINS,
        component: onDemand(
          () => import('./components/GiveAdvanceButton'),
          'GiveAdvanceButton',
        ),
      },
    ],
  },
  ledgerSources: { advance: 'Advance' },
};
