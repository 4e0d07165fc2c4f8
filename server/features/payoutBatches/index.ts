import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { beneficiaryErased } from '../beneficiaries';
import { routes } from './handlers';
import { previews } from './importResults';

export { bankFileRail } from './bankFileRail';

export const payoutBatchesSlice: ServerSlice = {
  routes,
  // A bank's reasons can name the account's holder.
  listeners: [on(beneficiaryErased, previews.discardOpen)],
};
