import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { stepsWithoutReasons } from '../approvals';
import { blankOnClose } from '../erasure';
import { entriesOffset } from '../ledger';
import { receiptCancelled } from '../stock';
import { routes } from './handlers';
import { refuseChangeToBilledReceipt } from './receipts';
import { billLines, bills } from './tables';
import { freeOnOffset } from './takeBack';

export { readOpenSums } from './openSums';
export { readBill } from './readBill';
export { bills } from './tables';

export const billsSlice: ServerSlice = {
  routes,
  listeners: [
    on(entriesOffset, freeOnOffset),
    on(receiptCancelled, refuseChangeToBilledReceipt),
    blankOnClose(bills, {
      invoiceNumber: null,
      description: null,
      steps: stepsWithoutReasons,
    }),
    blankOnClose(billLines, { reason: null }),
  ],
};
