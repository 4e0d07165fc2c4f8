import {
  clientReceiptApi,
  type ClientReceipt,
} from '../../../../core/contracts/clientReceipts';
import type { LoadableList } from '../../../shared/application/loadable';
import { useProject } from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';

export const useClientReceipts = (): LoadableList<ClientReceipt> =>
  usePagedList(clientReceiptApi.list, { projectId: useProject().id });
