import { LEDGER_READERS } from '../../../core/contracts/ledger';
import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';
import { ClosedStrip } from './components/ClosedStrip';

declare module '../../shared/application/slice' {
  interface Routes {
    FinalAccounts: undefined;
    /** The party's id. */
    FinalAccount: { id: string };
  }
}

export const closeOutSlice: AppSlice = {
  sections: [
    {
      tab: 'Finance',
      key: 'closeOut',
      label: 'closeOut.section',
      order: 90,
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/CloseOutScreen'),
        'CloseOutScreen',
      ),
    },
  ],
  screens: [
    {
      name: 'FinalAccounts',
      path: 'final-accounts',
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/FinalAccountsScreen'),
        'FinalAccountsScreen',
      ),
    },
    {
      name: 'FinalAccount',
      path: 'final-accounts/:id',
      roles: LEDGER_READERS,
      component: onDemand(
        () => import('./screens/FinalAccountScreen'),
        'FinalAccountScreen',
      ),
    },
  ],
  panels: {
    underTabHeader: [{ component: ClosedStrip }],
    partyLedger: [
      {
        roles: ['contractor'],
        component: onDemand(
          () => import('./components/FinalAccountButton'),
          'FinalAccountButton',
        ),
      },
    ],
  },
};
