import { useEffect, useRef, type ReactElement } from 'react';
import type { BilledReceipt } from '../../../../core/contracts/bills';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { MultiSelectField, useBoundField } from '../../../shared/ui';
import { useBillTexts } from '../hooks/useBillTexts';

/** A new bill takes every receipt, until the user chooses. */
export function ReceiptsField({
  receipts,
}: {
  receipts: BilledReceipt[];
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { describeReceipt } = useBillTexts();
  const { value, change } = useBoundField<string[]>('receiptIds');
  const offered = useRef<string[] | null>(null);
  useEffect(() => {
    const ids = receipts.map(receipt => receipt.id);
    if (value === offered.current && ids.join() !== value?.join()) {
      offered.current = ids;
      change(ids);
    }
  });
  return (
    <MultiSelectField
      name="receiptIds"
      label={t('bills.receipts')}
      hint={t('bills.receiptsHint')}
      options={receipts.map(receipt => ({
        value: receipt.id,
        label: `${receipt.materialName} · ${money(receipt.value)}`,
        hint: describeReceipt(receipt),
      }))}
    />
  );
}
