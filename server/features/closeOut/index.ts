import { closeOutApi } from '../../../core/contracts/closeOut';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { callInAdvances } from '../advances';
import { closeProject, readCloseOut, reopenProject } from './closeProject';
import { listFinalAccounts, readFinalAccount } from './finalAccounts';

export const closeOutSlice: ServerSlice = {
  routes: [
    handle(closeOutApi.read, (context, { id }) => readCloseOut(context, id)),
    handle(closeOutApi.close, closeProject),
    handle(closeOutApi.reopen, reopenProject),
    handle(closeOutApi.accounts, listFinalAccounts),
    handle(closeOutApi.account, readFinalAccount),
    handle(closeOutApi.callInAdvances, async (context, account) => {
      await callInAdvances(context, account.projectId, account.partyId);
      return readFinalAccount(context, account);
    }),
  ],
};
