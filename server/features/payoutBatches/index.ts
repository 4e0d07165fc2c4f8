import { payoutBatchApi } from '../../../core/contracts/payoutBatches';
import { on } from '../../shared/events';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { beneficiaryErased } from '../beneficiaries';
import { createBatch, listBatches, readBatch, writeBatchFile } from './batches';
import {
  commitResults,
  discardOpenResults,
  previewResults,
} from './importResults';

export { bankFileRail } from './bankFileRail';

export const payoutBatchesSlice: ServerSlice = {
  routes: [
    handle(payoutBatchApi.list, listBatches),
    handle(payoutBatchApi.read, readBatch),
    handle(payoutBatchApi.create, createBatch),
    handle(payoutBatchApi.file, writeBatchFile),
    handle(payoutBatchApi.previewResults, previewResults),
    handle(payoutBatchApi.commitResults, commitResults),
  ],
  listeners: [on(beneficiaryErased, discardOpenResults)],
};
