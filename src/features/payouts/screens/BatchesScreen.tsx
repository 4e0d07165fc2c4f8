import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { PayoutBatch } from '../../../../core/contracts/payoutBatches';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  ListFrame,
  Pill,
  RowCard,
  Screen,
  Toolbar,
  type PillProps,
} from '../../../shared/ui';
import { useBatches } from '../hooks/useBatches';

export function BatchesScreen(): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const vm = useBatches();
  const add = {
    label: t('payoutBatches.add'),
    icon: Plus,
    onPress: vm.openNew,
  };
  const sizeOf = (batch: PayoutBatch): string =>
    t('payouts.count', { count: batch.payoutCount });

  function pillOf({ processingCount, failedCount }: PayoutBatch): PillProps {
    if (processingCount > 0) {
      return {
        label: t('payoutBatches.open', { count: processingCount }),
        tone: 'moving',
      };
    }
    return failedCount > 0
      ? {
          label: t('payoutBatches.failed', { count: failedCount }),
          tone: 'problem',
        }
      : { label: t('payoutBatches.settled'), tone: 'done' };
  }

  return (
    <Screen header={<DetailHeader title={t('payoutBatches.title')} />}>
      <ListFrame<PayoutBatch>
        source={vm.batches}
        header={!!vm.batches.data?.length && <Toolbar actions={[add]} />}
        empty={{
          icon: Landmark,
          title: t('payoutBatches.emptyTitle'),
          hint: t('payoutBatches.emptyHint'),
          action: add,
        }}
        renderRow={batch => (
          <RowCard
            title={day(batch.date)}
            subtitle={sizeOf(batch)}
            amount={money(batch.amount)}
            pill={pillOf(batch)}
            onPress={() => vm.open(batch)}
          />
        )}
        columns={[
          { label: t('common.date'), cell: batch => day(batch.date) },
          {
            label: t('payouts.reference'),
            cell: batch => batch.reference,
            flex: 1.4,
          },
          { label: t('payouts.title'), cell: sizeOf },
          {
            label: t('common.amount'),
            cell: batch => money(batch.amount),
            isFigure: true,
          },
          {
            label: t('payouts.state'),
            cell: batch => <Pill {...pillOf(batch)} />,
            isFigure: true,
          },
        ]}
        onRowPress={vm.open}
      />
    </Screen>
  );
}
