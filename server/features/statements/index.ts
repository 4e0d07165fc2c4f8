import { statementApi } from '../../../core/contracts/statements';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { issueStatement } from './issueStatement';

export const statementsSlice: ServerSlice = {
  routes: [handle(statementApi.download, issueStatement)],
};
