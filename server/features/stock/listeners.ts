import { STORE_ROLES } from '../../../core/domain/stock';
import type { CompanyContext, Listener } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import { companyClosed } from '../erasure';
import { showPhotosOf } from '../photos';
import { stockCounts, stockTransactions } from './tables';

async function blankFreeText(context: CompanyContext): Promise<void> {
  await context.tx
    .update(stockTransactions)
    .set({
      remarks: null,
      deliveryNote: null,
      cancelReason: null,
      photoIds: [],
    })
    .where(owned(context, stockTransactions));
  await context.tx
    .update(stockCounts)
    .set({ rejectionReason: null })
    .where(owned(context, stockCounts));
}

export const listeners: Listener[] = [
  showPhotosOf('stockTxn', async ({ role }) => STORE_ROLES.includes(role)),
  on(companyClosed, blankFreeText),
];
