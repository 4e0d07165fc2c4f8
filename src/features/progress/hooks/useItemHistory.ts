import Big from 'big.js';
import type { BoqItem } from '../../../../core/contracts/boq';
import { progressApi } from '../../../../core/contracts/progress';
import type {
  Loadable,
  LoadableList,
} from '../../../shared/application/loadable';
import { useParams } from '../../../shared/application/navigation';
import { useWrite, type Write } from '../../../shared/infrastructure/query';
import { useServerItem } from '../../boq';
import { useEntries, type ShownEntry } from './useEntries';

interface ItemHistoryViewModel {
  item: Loadable<BoqItem>;
  entries: LoadableList<ShownEntry>;
  isCorrectable(entry: ShownEntry): boolean;
  correct: Write<typeof progressApi.correct>;
}

const isCorrectable = ({
  isPending,
  qty,
  correctedQty = '0',
}: ShownEntry): boolean => !isPending && Big(qty).gt(correctedQty);

export function useItemHistory(): ItemHistoryViewModel {
  const { id } = useParams<'BoqItem'>();
  return {
    item: useServerItem(id),
    entries: useEntries(id),
    isCorrectable,
    correct: useWrite(progressApi.correct),
  };
}
