import Big from 'big.js';
import {
  changeOrderApi,
  type ChangeOrder,
} from '../../../../core/contracts/changeOrders';
import { isUndecided } from '../../../../core/domain/approval';
import { addDays } from '../../../../core/domain/calendar';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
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
import { useEntryLink } from '../../ledger';
import { useChangeWords } from './useChangeWords';

interface ChangeViewModel {
  change: Loadable<ChangeOrder>;
  entryLink: ReturnType<typeof useEntryLink>;
  isEditable: boolean;
  approveTextOf(change: ChangeOrder): string;
  openOrder(): void;
  remove(): void;
}

export function useChange(): ChangeViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'ChangeOrder'>();
  const { projects, can } = useWorkspace();
  const { run } = useAction();
  const navigator = useNavigator();
  const showChanges = useSectionLink()('Finance', 'changes');
  const formats = useFormats();
  const words = useChangeWords();
  const change = useRead(changeOrderApi.read, { id });
  const remove = useWrite(changeOrderApi.remove);
  const workOrderId = change.data?.workOrderId;
  return {
    change,
    entryLink: useEntryLink(change.data?.ledgerEntryId),
    isEditable:
      can(changeOrderApi.update) && !!change.data && isUndecided(change.data),
    approveTextOf({ sort, amount, partyName: name, extraDays, projectId }) {
      const project = projects.find(each => each.id === projectId);
      const isTimeOnly = sort === 'lumpSum' && Big(amount).eq(0);
      return [
        !isTimeOnly &&
          t(`changeOrders.approveText.${sort}`, {
            name,
            amount: words.money(amount),
          }),
        project &&
          extraDays &&
          t('changeOrders.endMoves', {
            date: formats.day(addDays(project.plannedEnd, extraDays)),
          }),
      ]
        .filter(Boolean)
        .join(' ');
    },
    openOrder: () =>
      workOrderId && navigator.navigate('WorkOrder', { id: workOrderId }),
    remove: () =>
      void run(
        async () => {
          await remove({ id });
          showChanges();
        },
        {
          confirm: {
            title: t('changeOrders.remove'),
            text: t('changeOrders.removeText'),
            confirmLabel: t('common.delete'),
            isDanger: true,
          },
        },
      ),
  };
}
