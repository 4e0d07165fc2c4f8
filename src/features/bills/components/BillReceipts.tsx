import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { ListFrame, RowCard } from '../../../shared/ui';
import type { BillViewModel } from '../hooks/useBill';
import { useBillTexts } from '../hooks/useBillTexts';

export function BillReceipts({ vm }: { vm: BillViewModel }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { describeReceipt } = useBillTexts();
  const { openReceipt } = vm;
  return (
    <ListFrame
      source={{ ...vm.bill, data: vm.bill.data?.receipts }}
      empty={{ title: t('workOrders.noItems') }}
      renderRow={receipt => (
        <RowCard
          title={receipt.materialName}
          subtitle={describeReceipt(receipt)}
          amount={formats.money(receipt.value)}
          onPress={openReceipt && (() => openReceipt(receipt))}
        />
      )}
      columns={[
        { label: t('bills.material'), cell: receipt => receipt.materialName },
        { label: t('bills.delivery'), cell: describeReceipt, flex: 1.5 },
        {
          label: t('common.rate'),
          cell: ({ rate }) => rate && formats.rate(rate),
          isFigure: true,
        },
        {
          label: t('common.amount'),
          cell: ({ value }) => formats.money(value),
          isFigure: true,
        },
      ]}
      onRowPress={openReceipt}
    />
  );
}
