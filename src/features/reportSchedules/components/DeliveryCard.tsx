import type { ReactElement } from 'react';
import type { ReportDelivery } from '../../../../core/contracts/reportSchedules';
import { isUndelivered } from '../../../../core/domain/reportSchedules';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Notice, RowCard } from '../../../shared/ui';

const TONES = {
  waiting: 'waiting',
  sent: 'done',
  undelivered: 'problem',
} as const;

interface Props {
  delivery: ReportDelivery;
  onRetry(): void;
}

export function DeliveryCard({ delivery, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { state } = delivery;
  const unsent = isUndelivered(state) ? 'undelivered' : 'waiting';
  const shown = state === 'sent' ? state : unsent;
  return (
    <RowCard
      title={delivery.recipientName ?? t('common.deletedUser')}
      subtitle={formats.dayAndTime(delivery.changedAt)}
      pill={{ label: t(`reportSchedules.states.${shown}`), tone: TONES[shown] }}
    >
      {state !== 'sent' && state !== 'waiting' && (
        <Notice
          tone="neutral"
          text={t(`reportSchedules.reasons.${state}`)}
          action={
            isUndelivered(state)
              ? { label: t('reportSchedules.retry'), onPress: onRetry }
              : undefined
          }
        />
      )}
    </RowCard>
  );
}
