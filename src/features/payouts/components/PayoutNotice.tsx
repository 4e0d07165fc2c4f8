import type { ReactElement } from 'react';
import type { Payout } from '../../../../core/contracts/payouts';
import { useTranslation } from '../../../shared/application/translation';
import { Notice } from '../../../shared/ui';

/** Says where the money is, unless it has simply arrived. */
export function PayoutNotice({
  payout,
  onBatch,
}: {
  payout: Payout;
  onBatch(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (payout.state === 'paid') {
    return payout.returnedAt ? (
      <Notice tone="problem" text={t('payouts.cameBack')} />
    ) : null;
  }
  if (payout.state === 'failed') {
    return (
      <Notice
        tone={payout.isCancelled ? 'neutral' : 'problem'}
        text={[payout.failureReason, t('payouts.freed')]
          .filter(Boolean)
          .join('\n')}
      />
    );
  }
  if (payout.isUncovered) {
    return <Notice tone="problem" text={t('payouts.uncovered')} />;
  }
  return payout.state === 'pending' && !payout.isLinked ? (
    <Notice
      tone="waiting"
      text={t('payouts.waitingForBatch')}
      action={{ label: t('payoutBatches.add'), onPress: onBatch }}
    />
  ) : (
    <Notice tone="moving" text={t('payouts.waitingForBank')} />
  );
}
