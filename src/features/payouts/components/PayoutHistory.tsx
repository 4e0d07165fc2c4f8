import type { ReactElement } from 'react';
import type { Payout } from '../../../../core/contracts/payouts';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Section, Timeline } from '../../../shared/ui';
import { usePayoutPill } from '../hooks/usePayoutPill';

export function PayoutHistory({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const pillOf = usePayoutPill();
  const steps = [
    {
      at: payout.createdAt,
      pill: pillOf({ state: 'pending' }),
      author: payout.createdByName ?? t('common.deletedUser'),
    },
    { at: payout.sentAt, pill: pillOf({ state: 'processing' }) },
    {
      at: payout.settledAt,
      pill: pillOf({ ...payout, returnedAt: null }),
      author: payout.settledByName,
      text: payout.failureReason,
    },
    { at: payout.returnedAt, pill: pillOf(payout) },
  ].slice(payout.method === 'bank' ? 0 : 2);
  return (
    <Section title={t('payouts.history')}>
      <Timeline
        events={steps.flatMap(({ at, ...step }) =>
          at ? { ...step, id: step.pill.label, time: dayAndTime(at) } : [],
        )}
      />
    </Section>
  );
}
