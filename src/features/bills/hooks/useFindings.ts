import Big from 'big.js';
import type { BillChecks } from '../../../../core/contracts/billing';
import type { Bill } from '../../../../core/contracts/bills';
import type { Decimal } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';

export interface Finding {
  id: string;
  title: string;
  text: string;
  amount: Decimal | null;
  open?(): void;
}

/** Warnings want a look before the bill passes. Sums are only good to know. */
export function useFindings(
  bill: Bill,
  checks: BillChecks,
): Record<'warnings' | 'sums', Finding[]> {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigator = useNavigator();
  const duplicates = checks.likelyDuplicates.map(
    ({ id, number, invoiceNumber, date, claimed }) => ({
      id,
      title: t('bills.checks.duplicate', { number }),
      text: [invoiceNumber, formats.day(date)].filter(Boolean).join(' · '),
      amount: claimed,
      open: () => navigator.push('Bill', { id }),
    }),
  );
  const notes = checks.notes.map(({ id, text, isOpen, unchargedPenalty }) => ({
    id,
    title: [
      isOpen && t('bills.checks.openNote'),
      unchargedPenalty && t('bills.checks.penalty'),
    ]
      .filter(Boolean)
      .join(' · '),
    text,
    amount: unchargedPenalty,
    open: () => navigator.navigate('FieldNote', { id }),
  }));
  const materials = checks.materialAboveNorm.map(
    ({ materialId: id, materialName, qty, unit, cost }) => ({
      id,
      title: t('bills.checks.material', { material: materialName }),
      text: t('bills.checks.materialHint', {
        qty: formats.quantity(qty, unit),
      }),
      amount: cost,
      open: () => navigator.navigate('MaterialReconciliation', { id }),
    }),
  );
  const sums = [
    {
      id: 'advances',
      title: t('bills.checks.advances'),
      text: t('bills.checks.advancesHint', {
        amount: formats.money(bill.advanceRecovery),
      }),
      amount: checks.advancesOutstanding,
    },
    {
      id: 'onAccount',
      title: t('bills.checks.onAccount'),
      text: t('bills.checks.onAccountHint'),
      amount: checks.onAccountLeft,
    },
  ];
  return {
    warnings: [...duplicates, ...notes, ...materials],
    sums: sums.filter(({ amount }) => Big(amount).gt(0)),
  };
}
