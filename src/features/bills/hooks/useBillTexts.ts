import { useTranslation } from 'react-i18next';
import type {
  BilledReceipt,
  BillSummary,
} from '../../../../core/contracts/bills';
import { companyApi } from '../../../../core/contracts/companies';
import { useFormats } from '../../../shared/application/formats';
import { useRead } from '../../../shared/infrastructure/query';

interface BillTexts {
  taxName: string;
  withholdingName: string;
  titleOf(bill: BillSummary): string;
  describeReceipt(receipt: BilledReceipt): string;
}

export function useBillTexts(): BillTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  const company = useRead(companyApi.read, {}).data;
  return {
    taxName: company?.taxName ?? t('bills.tax'),
    withholdingName: company?.withholdingName ?? t('bills.withholding'),
    titleOf({ number, basis, isFinal, isOnAccount }) {
      const sort = isOnAccount ? 'onAccount' : basis;
      return t(`bills.titles.${isFinal ? 'final' : sort}`, { number });
    },
    describeReceipt: ({ qty, unit, date, deliveryNote }) =>
      [formats.quantity(qty, unit), formats.shortDay(date), deliveryNote]
        .filter(Boolean)
        .join(' · '),
  };
}
