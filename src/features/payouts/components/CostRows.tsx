import type { ReactElement } from 'react';
import type { Payout } from '../../../../core/contracts/payouts';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailRow } from '../../../shared/ui';

/** The fee has its line even when it is nothing. */
export function CostRows({
  fee,
  total,
}: Pick<Payout, 'fee' | 'total'>): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <>
      <DetailRow label={t('payouts.fee')} value={money(fee)} />
      <DetailRow label={t('payouts.total')} value={money(total)} isStrong />
    </>
  );
}
