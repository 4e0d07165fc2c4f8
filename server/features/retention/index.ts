import { retentionApi } from '../../../core/contracts/retention';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { releaseRetention } from './releaseRetention';

export const retentionSlice: ServerSlice = {
  routes: [handle(retentionApi.release, releaseRetention)],
};
