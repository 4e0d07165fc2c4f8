import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    Tender: { id: string };
    BidImport: { id: string; partyId: string };
  }
}

export const tendersSlice: AppSlice = {
  sections: [
    {
      tab: 'Finance',
      key: 'tenders',
      label: 'tenders.section',
      order: 32,
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/TendersScreen'),
        'TendersScreen',
      ),
    },
  ],
  screens: [
    {
      name: 'Tender',
      path: 'tenders/:id',
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/TenderScreen'),
        'TenderScreen',
      ),
    },
    {
      name: 'BidImport',
      path: 'tenders/:id/import/:partyId',
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/BidImportScreen'),
        'BidImportScreen',
      ),
    },
  ],
};
