import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';
import { listeners } from './listeners';
import { dropOldQuotes } from './quotes';
import { chasePayouts, sendPayouts } from './sendPayouts';

export { applyAnswers } from './applyAnswers';
export { lockSoundLedger } from './lockSoundLedger';
export { readPaymentOrder } from './paymentOrder';
export { readPayoutDetail } from './queries';
export { newBatchReference, PAYOUT_REFERENCE } from './references';
export { payoutBatches, payouts } from './tables';

export const payoutsSlice: ServerSlice = {
  routes,
  listeners,
  jobs: [sendPayouts, chasePayouts, dropOldQuotes],
};
