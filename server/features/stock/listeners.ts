import { STORE_ROLES } from '../../../core/domain/stock';
import type { Listener } from '../../shared/context';
import { blankOnClose } from '../erasure';
import { showPhotosOf } from '../photos';
import { stockCounts, stockTransactions } from './tables';

export const listeners: Listener[] = [
  showPhotosOf('stockTxn', async ({ role }) => STORE_ROLES.includes(role)),
  blankOnClose(stockTransactions, {
    remarks: null,
    deliveryNote: null,
    cancelReason: null,
    photoIds: [],
  }),
  blankOnClose(stockCounts, { rejectionReason: null }),
];
