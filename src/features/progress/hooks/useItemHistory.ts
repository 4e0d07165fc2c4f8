import Big from 'big.js';
import type { BoqItem } from '../../../../core/contracts/boq';
import {
  progressApi,
  type ProgressEntry,
} from '../../../../core/contracts/progress';
import type {
  Loadable,
  LoadableList,
} from '../../../shared/application/loadable';
import { useParams } from '../../../shared/application/navigation';
import {
  usePagedList,
  useWrite,
  type Write,
} from '../../../shared/infrastructure/query';
import { useBoqItem } from '../../boq';

interface ItemHistoryViewModel {
  item: Loadable<BoqItem>;
  entries: LoadableList<ProgressEntry>;
  isCorrectable(entry: ProgressEntry): boolean;
  correct: Write<typeof progressApi.correct>;
}

export function useItemHistory(): ItemHistoryViewModel {
  const { id } = useParams<'BoqItem'>();
  return {
    item: useBoqItem(id),
    entries: usePagedList(progressApi.list, { boqItemId: id }),
    isCorrectable: entry => Big(entry.qty).gt(entry.correctedQty),
    correct: useWrite(progressApi.correct),
  };
}
