import {
  pieceWorkKind,
  type PieceInput,
} from '../../../../core/contracts/pieceWork';
import { refuseFutureDay, type Day } from '../../../../core/domain/calendar';
import { refuseUnlessOnPieceRate } from '../../../../core/domain/pieceWork';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useQueuedWrite } from '../../../shared/infrastructure/outbox';
import { useDialogs } from '../../../shared/ui';
import { useWorkerOptions, useWorkers } from '../../workers';

interface LogPieceViewModel {
  today: Day;
  hasNoPieceWorkers: boolean;
  save(input: PieceInput): Promise<void>;
}

export function useLogPiece(): LogPieceViewModel {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  const dialogs = useDialogs();
  const workers = useWorkers().data;
  const options = useWorkerOptions({ kind: 'piece' });
  const queue = useQueuedWrite(pieceWorkKind);
  return {
    today,
    hasNoPieceWorkers: !!workers && options.length === 0,
    async save(input) {
      refuseFutureDay(input.date, today);
      const worker = workers?.find(({ id }) => id === input.workerId);
      if (worker) {
        refuseUnlessOnPieceRate(worker, input.date);
      }
      await queue(input);
      dialogs.toast(t('pieceWork.logged'));
    },
  };
}
