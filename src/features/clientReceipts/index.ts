import HandCoins from 'lucide-react-native/icons/hand-coins';
import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    ClientReceipts: undefined;
  }
}

export const clientReceiptsSlice: AppSlice = {
  screens: [
    {
      name: 'ClientReceipts',
      path: 'client-receipts',
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/ClientReceiptsScreen'),
        'ClientReceiptsScreen',
      ),
    },
  ],
  quickActions: [
    {
      label: 'clientReceipts.add',
      icon: HandCoins,
      roles: ADMINS,
      Sheet: onDemand(
        () => import('./components/ClientReceiptSheet'),
        'ClientReceiptSheet',
      ),
    },
  ],
};
