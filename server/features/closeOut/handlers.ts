import { closeOutApi } from '../../../core/contracts/closeOut';
import { handle, type Route } from '../../shared/http/route';
import { callInAdvances } from '../advances';
import { closeProject, readCloseOut, reopenProject } from './closeProject';
import { listFinalAccounts, readFinalAccount } from './finalAccounts';

export const routes: Route[] = [
  handle(closeOutApi.read, (context, { id }) => readCloseOut(context, id)),
  handle(closeOutApi.close, closeProject),
  handle(closeOutApi.reopen, reopenProject),
  { ...handle(closeOutApi.accounts, listFinalAccounts), mayWrite: true },
  handle(closeOutApi.account, readFinalAccount),
  handle(closeOutApi.callInAdvances, async (context, account) => {
    await callInAdvances(context, account.projectId, account.partyId);
    return readFinalAccount(context, account);
  }),
];
