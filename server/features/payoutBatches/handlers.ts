import { payoutBatchApi } from '../../../core/contracts/payoutBatches';
import { handle, type Route } from '../../shared/http/route';
import { createBatch, listBatches, readBatch, writeBatchFile } from './batches';
import { commitResults, previewResults } from './importResults';

export const routes: Route[] = [
  handle(payoutBatchApi.list, listBatches),
  handle(payoutBatchApi.read, readBatch),
  handle(payoutBatchApi.create, createBatch),
  handle(payoutBatchApi.file, writeBatchFile),
  handle(payoutBatchApi.previewResults, previewResults),
  handle(payoutBatchApi.commitResults, commitResults),
];
