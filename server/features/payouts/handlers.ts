import { payoutApi } from '../../../core/contracts/payouts';
import { handle, type Route } from '../../shared/http/route';
import { payRun, quoteRun } from './payRun';
import { listPayouts, readInFlight, readPayoutDetail } from './queries';
import { confirmQuote, quotePayout } from './quotes';
import { recordPayment } from './recordPayment';
import { cancelPayout, settlePayout } from './settlePayout';

export const routes: Route[] = [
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
];
