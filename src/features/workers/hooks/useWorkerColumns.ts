import type { WorkerFacts } from '../../../../core/contracts/workers';
import { useTranslation } from '../../../shared/application/translation';
import type { Column } from '../../../shared/ui';
import { useWorkerTexts } from './useWorkerTexts';

export function useWorkerColumns(): Column<WorkerFacts>[] {
  const { t } = useTranslation();
  const { gangOf, payOf } = useWorkerTexts();
  return [
    { label: t('common.name'), cell: worker => worker.name, flex: 1.5 },
    { label: t('workers.trade'), cell: worker => worker.trade ?? '' },
    { label: t('workers.contractor'), cell: gangOf, flex: 1.5 },
    { label: t('workers.pay'), cell: payOf, flex: 1.2 },
    {
      label: t('workers.paidBy'),
      cell: worker => t(`workers.payers.${worker.paidBy}`),
    },
  ];
}
