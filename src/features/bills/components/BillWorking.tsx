import type { ReactElement } from 'react';
import type { Bill } from '../../../../core/contracts/bills';
import { billSteps } from '../../../../core/locales/billWording';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailCard } from '../../../shared/ui';
import { useBillTexts } from '../hooks/useBillTexts';

export function BillWorking({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const steps = billSteps(t, bill, useBillTexts());
  return (
    <DetailCard
      title={t('bills.working')}
      rows={[
        ...steps.map(({ label, sign = '', amount }) => ({
          label,
          value: sign + money(amount),
        })),
        { label: t('bills.net'), value: money(bill.net), isStrong: true },
      ]}
    />
  );
}
