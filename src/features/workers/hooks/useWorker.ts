import { workerApi, type Worker } from '../../../../core/contracts/workers';
import { pickById, type Loadable } from '../../../shared/application/loadable';
import {
  useParams,
  useSectionLink,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';
import { useWorkers } from './useWorkers';

interface WorkerViewModel {
  worker: Loadable<Worker>;
  isEditable: boolean;
  isErasable: boolean;
  erase(): void;
  remove(): void;
}

export function useWorker(): WorkerViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'Worker'>();
  const { can } = useWorkspace();
  const showWorkers = useSectionLink()('Workforce', 'workers');
  const action = useAction();
  const erase = useWrite(workerApi.erase);
  const remove = useWrite(workerApi.remove);
  const roll = useWorkers();
  const onThisSite = pickById(roll, id, t);
  const isElsewhere = !!roll.data && !onThisSite.data;
  const elsewhere = useRead(workerApi.read, isElsewhere ? { id } : null);
  const worker = isElsewhere ? elsewhere : onThisSite;

  const askThen = (
    what: 'erase' | 'delete',
    work: () => Promise<unknown>,
  ): Promise<void> =>
    action.run(work, {
      confirm: {
        title: t(`workers.${what}.title`),
        text: t(`workers.${what}.text`, { name: worker.data?.name }),
        confirmLabel: t(`workers.${what}.confirm`),
        isDanger: true,
      },
    });

  return {
    worker,
    isEditable: can(workerApi.update) && worker.data?.isErased === false,
    isErasable: can(workerApi.erase),
    erase: () => askThen('erase', () => erase({ id })),
    remove: () =>
      askThen('delete', async () => {
        await remove({ id });
        showWorkers();
      }),
  };
}
