import { payoutApi } from '../../../core/contracts/payouts';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { listeners } from './listeners';
import { payRun, quoteRun } from './payRun';
import { listPayouts, readInFlight, readPayoutDetail } from './queries';
import { confirmQuote, dropOldQuotes, quotePayout } from './quotes';
import { recordPayment } from './recordPayment';
import { chasePayouts, sendPayouts } from './sendPayouts';
import { cancelPayout, settlePayout } from './settlePayout';

export { applyAnswers } from './applyAnswers';
export { lockSoundLedger } from './lockSoundLedger';
export { readPaymentOrder } from './paymentOrder';
export { readPayoutDetail } from './queries';
export { newBatchReference, PAYOUT_REFERENCE } from './references';
export { payoutBatches, payouts } from './tables';

export const payoutsSlice: ServerSlice = {
  routes: [
    handle(payoutApi.list, listPayouts),
    handle(payoutApi.inFlight, readInFlight),
    handle(payoutApi.read, readPayoutDetail),
    handle(payoutApi.quote, quotePayout),
    handle(payoutApi.confirm, confirmQuote),
    handle(payoutApi.record, recordPayment),
    handle(payoutApi.cancel, cancelPayout),
    handle(payoutApi.settle, settlePayout),
    handle(payoutApi.quoteRun, quoteRun),
    handle(payoutApi.payRun, payRun),
  ],
  listeners,
  jobs: [sendPayouts, chasePayouts, dropOldQuotes],
};
