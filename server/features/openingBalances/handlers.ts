import { openingBalanceApi } from '../../../core/contracts/openingBalances';
import { handle, type Route } from '../../shared/http/route';
import { decide } from '../approvals';
import { listOpenings, openingApproval, readOpening } from './approval';
import { deleteOpening, draftOpening, editOpening } from './drafts';

export const routes: Route[] = [
  handle(openingBalanceApi.list, listOpenings),
  handle(openingBalanceApi.read, (context, { id }) => readOpening(context, id)),
  handle(openingBalanceApi.create, draftOpening),
  handle(openingBalanceApi.update, editOpening),
  handle(openingBalanceApi.remove, deleteOpening),
  handle(openingBalanceApi.verify, decide(openingApproval, 'verify')),
  handle(openingBalanceApi.approve, decide(openingApproval, 'approve')),
  handle(openingBalanceApi.reject, decide(openingApproval, 'reject')),
];
