import type { InputOf } from '../../../../core/contracts/operation';
import { stockApi, type StockTxn } from '../../../../core/contracts/stock';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useRead, useWrite } from '../../../shared/infrastructure/query';

interface MovementViewModel {
  source: Loadable<StockTxn>;
  isCorrectable: boolean;
  isCancellable: boolean;
  correct(input: InputOf<typeof stockApi.correct>): Promise<void>;
  cancel(reason: string): Promise<unknown>;
  openMistake(): void;
}

export function useMovementDetail(): MovementViewModel {
  const { id } = useParams<'StockMovement'>();
  const { role } = useWorkspace();
  const navigator = useNavigator();
  const source = useRead(stockApi.read, { id });
  const correct = useWrite(stockApi.correct);
  const cancel = useWrite(stockApi.cancel);
  const isStanding = source.data?.cancelledAt === null;
  const isFromCount = source.data?.purpose === 'count';
  return {
    source,
    isCorrectable: isStanding && !isFromCount,
    isCancellable: isStanding && (!isFromCount || role === 'admin'),
    correct: async input =>
      navigator.setParams({ id: (await correct(input)).id }),
    cancel: reason => cancel({ id, reason }),
    openMistake: () =>
      navigator.push('StockMovement', { id: source.data?.correctsId ?? id }),
  };
}
