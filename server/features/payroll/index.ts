import { payrollApi } from '../../../core/contracts/payroll';
import { on } from '../../shared/events';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { attendance, marksWritten } from '../attendance';
import { incentiveShares, sharesWritten } from '../incentives';
import { entriesOffset } from '../ledger';
import { pieceWorkWritten } from '../pieceWork';
import { payChanged } from '../workers';
import { approveRun } from './approveRun';
import { discardDraft, draftRun } from './draftRun';
import { freeOnOffset } from './freeOnOffset';
import { listRuns, readRun } from './queries';
import {
  catchBackDatedPay,
  catchLatePieces,
  catchLateWork,
} from './raiseArrears';
import { readUnrunWages } from './readDues';
import { readWorkerEarnings } from './workerEarnings';

export { restateRun } from './freeOnOffset';
export { readDues, readUnrunWages } from './readDues';
export { readRun } from './queries';
export { payrollLines, payrollRuns } from './tables';

export const payrollSlice: ServerSlice = {
  routes: [
    handle(payrollApi.list, listRuns),
    handle(payrollApi.read, (context, { id }) => readRun(context, id)),
    handle(payrollApi.unrun, readUnrunWages),
    handle(payrollApi.earnings, (context, { id }) =>
      readWorkerEarnings(context, id),
    ),
    handle(payrollApi.preview, draftRun),
    handle(payrollApi.approve, (context, { id }) => approveRun(context, id)),
    handle(payrollApi.discard, (context, { id }) => discardDraft(context, id)),
  ],
  listeners: [
    on(marksWritten, catchLateWork(attendance, 'attendance')),
    on(pieceWorkWritten, catchLatePieces),
    on(sharesWritten, catchLateWork(incentiveShares, 'incentive')),
    on(payChanged, catchBackDatedPay),
    on(entriesOffset, freeOnOffset),
  ],
};
