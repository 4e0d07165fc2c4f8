import Landmark from 'lucide-react-native/icons/landmark';
import { ADMINS } from '../../../core/domain/roles';
import {
  onDemand,
  type AppSlice,
  type SliceScreen,
} from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    Payout: { id: string };
    RunPayouts: { id: string };
    PayoutSettings: undefined;
    PayoutBatches: undefined;
    NewPayoutBatch: undefined;
    PayoutBatch: { id: string };
    PayoutResults: { id: string };
  }
}

const screens: SliceScreen[] = [
  {
    name: 'Payout',
    path: 'payouts/:id',
    component: onDemand(() => import('./screens/PayoutScreen'), 'PayoutScreen'),
  },
  {
    name: 'RunPayouts',
    path: 'run-payouts/:id',
    component: onDemand(
      () => import('./screens/RunPayoutsScreen'),
      'RunPayoutsScreen',
    ),
  },
  {
    name: 'PayoutSettings',
    path: 'settings/payouts',
    when: 'inCompany',
    component: onDemand(
      () => import('./screens/PayoutSettingsScreen'),
      'PayoutSettingsScreen',
    ),
  },
  {
    name: 'PayoutBatches',
    path: 'bank-batches',
    component: onDemand(
      () => import('./screens/BatchesScreen'),
      'BatchesScreen',
    ),
  },
  {
    name: 'NewPayoutBatch',
    path: 'bank-batches/new',
    component: onDemand(
      () => import('./screens/NewBatchScreen'),
      'NewBatchScreen',
    ),
  },
  {
    name: 'PayoutBatch',
    path: 'bank-batches/:id',
    component: onDemand(() => import('./screens/BatchScreen'), 'BatchScreen'),
  },
  {
    name: 'PayoutResults',
    path: 'bank-batches/:id/results',
    component: onDemand(
      () => import('./screens/ResultImportScreen'),
      'ResultImportScreen',
    ),
  },
];

export const payoutsSlice: AppSlice = {
  sections: [
    {
      tab: 'Finance',
      key: 'payouts',
      label: 'payouts.title',
      order: 40,
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/PayoutsScreen'),
        'PayoutsScreen',
      ),
    },
  ],
  screens: screens.map(screen => ({ ...screen, roles: ADMINS })),
  settingsRows: [
    {
      group: 'company',
      label: 'payouts.title',
      icon: Landmark,
      screen: 'PayoutSettings',
      roles: ADMINS,
    },
  ],
  panels: {
    partyLedger: [
      {
        roles: ADMINS,
        component: onDemand(
          () => import('./components/PartyButtons'),
          'PartyButtons',
        ),
      },
    ],
    payrollRun: [
      {
        roles: ADMINS,
        component: onDemand(() => import('./components/RunPanel'), 'RunPanel'),
      },
    ],
    worker: [
      {
        roles: ADMINS,
        component: onDemand(
          () => import('./components/WorkerBankDetails'),
          'WorkerBankDetails',
        ),
      },
    ],
  },
  ledgerSources: { payout: 'Payout' },
  alertLinks: {
    payoutPaid: { tab: 'Finance', section: 'ledger' },
    payoutFailed: 'Payout',
    bankDetailsChanged: 'PartyLedger',
  },
};
