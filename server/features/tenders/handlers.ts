import { tenderApi } from '../../../core/contracts/tenders';
import { handle, type Route } from '../../shared/http/route';
import { awardTender, undoAward } from './award';
import { writeBidForm } from './bidForm';
import { saveBid, withdrawBid } from './bids';
import { createTender, deleteTender, editTender } from './drafts';
import { commitBid, previewBid } from './importBid';
import { listTenders, readTender } from './queries';

export const routes: Route[] = [
  handle(tenderApi.list, listTenders),
  handle(tenderApi.read, (context, { id }) => readTender(context, id)),
  handle(tenderApi.create, createTender),
  handle(tenderApi.update, editTender),
  handle(tenderApi.remove, deleteTender),
  handle(tenderApi.form, writeBidForm),
  handle(tenderApi.putBid, async (context, bid) => {
    await saveBid(context, bid, 'dropped');
    return readTender(context, bid.id);
  }),
  handle(tenderApi.removeBid, withdrawBid),
  handle(tenderApi.previewBid, previewBid),
  handle(tenderApi.commitBid, commitBid),
  handle(tenderApi.award, awardTender),
  handle(tenderApi.reopen, undoAward),
];
