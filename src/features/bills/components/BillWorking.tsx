import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bill } from '../../../../core/contracts/bills';
import type { Decimal } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { DetailCard } from '../../../shared/ui';
import { useBillTexts } from '../hooks/useBillTexts';

export function BillWorking({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { taxName, withholdingName } = useBillTexts();
  const at = (name: string, pct: Decimal | null): string =>
    t('bills.atPct', { name, pct: pct ?? '0' });
  const step = (
    label: string,
    sign: '+' | '−',
    amount: Decimal,
  ): { label: string; value: string } | false =>
    Big(amount).gt(0) && { label, value: sign + money(amount) };
  const isCut = !Big(bill.claimed).eq(bill.work);
  return (
    <DetailCard
      title={t('bills.working')}
      rows={[
        isCut && { label: t('bills.claimed'), value: money(bill.claimed) },
        {
          label: t(isCut ? 'bills.certified' : 'bills.work'),
          value: money(bill.work),
        },
        step(t('bills.onAccountDeducted'), '−', bill.onAccountDeducted),
        step(at(t('bills.retention'), bill.retentionPct), '−', bill.retention),
        step(t('bills.advanceRecovery'), '−', bill.advanceRecovery),
        step(at(taxName, bill.taxPct), '+', bill.tax),
        step(at(withholdingName, bill.withholdingPct), '−', bill.withholding),
        { label: t('bills.net'), value: money(bill.net), isStrong: true },
      ]}
    />
  );
}
