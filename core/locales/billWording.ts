import Big from 'big.js';
import type { TFunction } from 'i18next';
import type { BillSummary } from '../contracts/bills';
import type { Decimal } from '../domain/decimal';

export interface TaxNames {
  taxName: string;
  withholdingName: string;
}

interface BillStep {
  label: string;
  sign?: '+' | '−';
  amount: Decimal;
}

export const taxNamesOf = (
  t: TFunction,
  company?: Record<keyof TaxNames, string | null>,
): TaxNames => ({
  taxName: company?.taxName ?? t('bills.tax'),
  withholdingName: company?.withholdingName ?? t('bills.withholding'),
});

export function billTitle(
  t: TFunction,
  {
    number,
    basis,
    isFinal,
    isOnAccount,
  }: Pick<BillSummary, 'number' | 'basis' | 'isFinal' | 'isOnAccount'>,
): string {
  const sort = isOnAccount ? 'onAccount' : basis;
  return t(`bills.titles.${isFinal ? 'final' : sort}`, { number });
}

/** The steps from what was claimed to the net, without the net itself. */
export function billSteps(
  t: TFunction,
  bill: BillSummary,
  { taxName, withholdingName }: TaxNames,
): BillStep[] {
  const at = (name: string, pct: Decimal | null): string =>
    t('bills.atPct', { name, pct: pct ?? '0' });
  const step = (
    label: string,
    sign: BillStep['sign'],
    amount: Decimal,
  ): BillStep[] => (Big(amount).gt(0) ? [{ label, sign, amount }] : []);
  const isCut = !Big(bill.claimed).eq(bill.work);
  return [
    ...(isCut ? [{ label: t('bills.claimed'), amount: bill.claimed }] : []),
    { label: t(isCut ? 'bills.certified' : 'bills.work'), amount: bill.work },
    ...step(t('bills.onAccountDeducted'), '−', bill.onAccountDeducted),
    ...step(at(t('bills.retention'), bill.retentionPct), '−', bill.retention),
    ...step(t('bills.advanceRecovery'), '−', bill.advanceRecovery),
    ...step(at(taxName, bill.taxPct), '+', bill.tax),
    ...step(at(withholdingName, bill.withholdingPct), '−', bill.withholding),
  ];
}
