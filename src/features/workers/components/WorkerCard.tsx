import type { ReactElement } from 'react';
import type { WorkerFacts } from '../../../../core/contracts/workers';
import { useTranslation } from '../../../shared/application/translation';
import { RowCard } from '../../../shared/ui';
import { useWorkerTexts } from '../hooks/useWorkerTexts';

interface Props {
  worker: WorkerFacts;
  onPress?(): void;
}

export function WorkerCard({ worker, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { leftOn, payOf, tradeAndGangOf } = useWorkerTexts();
  return (
    <RowCard
      title={worker.name}
      subtitle={tradeAndGangOf(worker)}
      pill={
        worker.paidBy === 'company'
          ? { label: payOf(worker), tone: 'moving' }
          : { label: t('workers.contractorPays'), tone: 'neutral' }
      }
      strip={
        worker.leftAt
          ? {
              tone: 'neutral',
              text: leftOn(worker.leftAt),
            }
          : undefined
      }
      onPress={onPress}
    />
  );
}
