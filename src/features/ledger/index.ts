import {
  LEDGER_READERS,
  type PartyBalance,
} from '../../../core/contracts/ledger';
import type { EntrySource } from '../../../core/domain/ledger';
import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';
import type { LedgerScope } from './hooks/useLedgerScope';

export { AnyPartyField } from './components/AnyPartyField';
export { PartyAction } from './components/PartyAction';
export { useEntryLink } from './hooks/useEntryLink';

declare module '../../shared/application/slice' {
  interface Routes {
    /** All projects, unless `scope` says otherwise. */
    PartyLedger: { id: string; scope?: LedgerScope };
    LedgerEntry: { id: string };
  }
  interface Slots {
    /** One button each, under a party's balance. */
    partyLedger: { party: PartyBalance };
  }
  interface AppSlice {
    /** The screen that shows an entry's source, opened with `{ id: refId }`. */
    ledgerSources?: Partial<Record<EntrySource, keyof Routes>>;
  }
}

const section = {
  tab: 'Finance',
  key: 'ledger',
  label: 'ledger.title',
  order: 10,
} as const;

export const ledgerSlice: AppSlice = {
  sections: [
    {
      ...section,
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/BalancesScreen'),
        'BalancesScreen',
      ),
    },
    {
      ...section,
      roles: ['contractor'],
      component: onDemand(
        () => import('./screens/OwnLedgerScreen'),
        'OwnLedgerScreen',
      ),
    },
  ],
  screens: [
    {
      name: 'PartyLedger',
      path: 'ledger/parties/:id',
      roles: LEDGER_READERS,
      component: onDemand(
        () => import('./screens/PartyLedgerScreen'),
        'PartyLedgerScreen',
      ),
    },
    {
      name: 'LedgerEntry',
      path: 'ledger/entries/:id',
      roles: LEDGER_READERS,
      component: onDemand(() => import('./screens/EntryScreen'), 'EntryScreen'),
    },
  ],
  alertLinks: { sumOpenAfterErasure: 'PartyLedger' },
};
