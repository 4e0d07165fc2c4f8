import { payrollApi } from '../../../core/contracts/payroll';
import { handle, type Route } from '../../shared/http/route';
import { approveRun } from './approveRun';
import { discardDraft, draftRun } from './draftRun';
import { listRuns, readRun } from './queries';
import { readWorkerEarnings } from './workerEarnings';

export const routes: Route[] = [
  handle(payrollApi.list, listRuns),
  handle(payrollApi.read, (context, { id }) => readRun(context, id)),
  handle(payrollApi.earnings, (context, { id }) =>
    readWorkerEarnings(context, id),
  ),
  handle(payrollApi.preview, draftRun),
  handle(payrollApi.approve, (context, { id }) => approveRun(context, id)),
  handle(payrollApi.discard, (context, { id }) => discardDraft(context, id)),
];
