import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { stepsWithoutReasons } from '../approvals';
import { companyClosed } from '../erasure';
import { entriesOffset } from '../ledger';
import { receiptCancelled } from '../stock';
import { routes } from './handlers';
import { refuseChangeToBilledReceipt } from './receipts';
import { billLines, bills } from './tables';
import { freeOnOffset } from './takeBack';

export { readBill } from './readBill';
export { bills } from './tables';
export { readOpenSums, readUnbilled } from './unbilled';

async function blankFreeText(context: CompanyContext): Promise<void> {
  await context.tx
    .update(bills)
    .set({ invoiceNumber: null, description: null, steps: stepsWithoutReasons })
    .where(owned(context, bills));
  await context.tx
    .update(billLines)
    .set({ reason: null })
    .where(owned(context, billLines));
}

export const billsSlice: ServerSlice = {
  routes,
  listeners: [
    on(entriesOffset, freeOnOffset),
    on(receiptCancelled, refuseChangeToBilledReceipt),
    on(companyClosed, blankFreeText),
  ],
};
