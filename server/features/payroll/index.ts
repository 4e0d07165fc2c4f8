import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { attendance, marksWritten } from '../attendance';
import { incentiveShares, sharesWritten } from '../incentives';
import { entriesOffset } from '../ledger';
import { pieceWorkWritten } from '../pieceWork';
import { payChanged } from '../workers';
import { freeOnOffset } from './freeOnOffset';
import { routes } from './handlers';
import {
  catchBackDatedPay,
  catchLatePieces,
  catchLateWork,
} from './raiseArrears';

export { restateRun } from './freeOnOffset';
export { readDues, readUnrunWages } from './readDues';
export { readRun } from './queries';
export { payrollLines, payrollRuns } from './tables';

export const payrollSlice: ServerSlice = {
  routes,
  listeners: [
    on(marksWritten, catchLateWork(attendance, 'attendance')),
    on(pieceWorkWritten, catchLatePieces),
    on(sharesWritten, catchLateWork(incentiveShares, 'incentive')),
    on(payChanged, catchBackDatedPay),
    on(entriesOffset, freeOnOffset),
  ],
};
