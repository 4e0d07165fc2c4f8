import Big from 'big.js';
import type { ReactElement } from 'react';
import type { WorkOrder } from '../../../../core/contracts/workOrders';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { ItemList } from './ItemList';

export function OrderItems({
  order,
}: {
  order: Loadable<WorkOrder>;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <ItemList
      source={order}
      quantities={[
        { label: t('workOrders.ordered'), of: line => line.qty },
        { label: t('workOrders.measured'), of: line => line.measuredQty },
        { label: t('workOrders.billed'), of: line => line.billedQty },
      ]}
      remarkOn={({ aboveBoqQty, pendingQty, unit }) => {
        const qty = formats.quantity(aboveBoqQty ?? pendingQty, unit);
        if (aboveBoqQty) {
          return { tone: 'waiting', text: t('workOrders.aboveBoqBy', { qty }) };
        }
        return Big(pendingQty).gt(0)
          ? { tone: 'neutral', text: t('workOrders.onOpenBill', { qty }) }
          : undefined;
      }}
    />
  );
}
