import type {
  BilledReceipt,
  BillSummary,
} from '../../../../core/contracts/bills';
import { companyApi } from '../../../../core/contracts/companies';
import {
  billTitle,
  taxNamesOf,
  type TaxNames,
} from '../../../../core/locales/billWording';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useRead } from '../../../shared/infrastructure/query';

interface BillTexts extends TaxNames {
  titleOf(bill: BillSummary): string;
  describeReceipt(receipt: BilledReceipt): string;
}

export function useBillTexts(): BillTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  const company = useRead(companyApi.read, {}).data;
  return {
    ...taxNamesOf(t, company),
    titleOf: bill => billTitle(t, bill),
    describeReceipt: ({ qty, unit, date, deliveryNote }) =>
      [formats.quantity(qty, unit), formats.shortDay(date), deliveryNote]
        .filter(Boolean)
        .join(' · '),
  };
}
