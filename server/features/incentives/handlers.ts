import { incentiveApi } from '../../../core/contracts/incentives';
import { handle, type Route } from '../../shared/http/route';
import { listIncentives, readIncentive } from './queries';
import { cancelIncentive, giveIncentive } from './writeIncentive';

export const routes: Route[] = [
  handle(incentiveApi.list, listIncentives),
  handle(incentiveApi.read, readIncentive),
  handle(incentiveApi.give, giveIncentive),
  handle(incentiveApi.cancel, cancelIncentive),
];
