import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useDisclosure } from '../../../shared/ui';
import { ItemList } from '../../workOrders';
import type { BillViewModel } from '../hooks/useBill';
import { LineSheet } from './LineSheet';

export function BillLines({ vm }: { vm: BillViewModel }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const opened = useDisclosure<string>();
  const bill = vm.bill.data;
  const line = bill?.lines.find(each => each.boqItemId === opened.value);
  const photoCounts = new Map(
    vm.checks?.data?.lines.map(each => [each.boqItemId, each.photoCount]),
  );
  return (
    <>
      <ItemList
        source={vm.bill}
        quantities={[
          { label: t('bills.previous'), of: each => each.previousQty },
          { label: t('bills.thisBill'), of: each => each.qty },
          { label: t('bills.toDate'), of: each => each.toDateQty },
        ]}
        remarkOn={({ boqItemId, reason, claimedQty, unit }) => {
          const qty = formats.quantity(claimedQty, unit);
          if (reason) {
            return { tone: 'waiting', text: t('bills.cut', { qty, reason }) };
          }
          const count = photoCounts.get(boqItemId);
          return count
            ? { tone: 'neutral', text: t('bills.photoCount', { count }) }
            : undefined;
        }}
        onOpen={each => opened.open(each.boqItemId)}
      />
      {bill && line && (
        <LineSheet bill={bill} line={line} vm={vm} onClose={opened.close} />
      )}
    </>
  );
}
