import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { attendance, marksWritten } from '../attendance';
import { closingRunsAsked, incentiveWritten } from '../incentives';
import { entriesOffset } from '../ledger';
import { pieceWorkWritten } from '../pieceWork';
import { payChanged } from '../workers';
import { freeOnOffset } from './freeOnOffset';
import { routes } from './handlers';
import {
  catchBackDatedPay,
  catchLateIncentive,
  catchLatePieces,
  catchLateWork,
  findClosingRuns,
} from './lateWork';

export { restateRun } from './freeOnOffset';
export { isWorthALine, readDues, readUnrunWages } from './readDues';
export { readRun } from './queries';
export { payrollLines, payrollRuns } from './tables';

export const payrollSlice: ServerSlice = {
  routes,
  listeners: [
    on(marksWritten, catchLateWork(attendance, 'attendance')),
    on(pieceWorkWritten, catchLatePieces),
    on(closingRunsAsked, findClosingRuns),
    on(incentiveWritten, catchLateIncentive),
    on(payChanged, catchBackDatedPay),
    on(entriesOffset, freeOnOffset),
  ],
};
