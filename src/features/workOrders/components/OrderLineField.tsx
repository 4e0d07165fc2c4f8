import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Decimal } from '../../../../core/domain/decimal';
import { itemTitle } from '../../../../core/domain/itemTitle';
import {
  qtyAboveBoq,
  qtyLeftToOrder,
} from '../../../../core/domain/workOrders';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { DecimalField, FieldRow, Notice, Text } from '../../../shared/ui';
import type { OrderableItem } from '../hooks/useOrderableItems';

interface OrderLineFieldProps {
  name: string;
  item: OrderableItem;
  qty?: Decimal | null;
  isUnpriced: boolean;
}

export function OrderLineField({
  name,
  item,
  qty,
  isUnpriced,
}: OrderLineFieldProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { currency } = useWorkspace();
  const left = qtyLeftToOrder(item);
  const excess = qtyAboveBoq(item.orderedQty.plus(qty ?? 0), item.plannedQty);
  return (
    <View
      role="group"
      aria-label={itemTitle(item)}
      className="gap-3 rounded-xl border border-line p-[16px]"
    >
      <Text variant="label" numberOfLines={2}>
        {itemTitle(item)}
      </Text>
      <FieldRow>
        <DecimalField
          name={`${name}.qty`}
          label={t('common.quantity')}
          unit={item.unit}
          hint={
            left
              ? t('workOrders.leftToOrder', { qty: formats.quantity(left) })
              : undefined
          }
        />
        {!isUnpriced && (
          <DecimalField
            name={`${name}.rate`}
            label={t('common.rate')}
            unit={currency}
            hint={
              item.rate
                ? t('workOrders.boqRate', { rate: formats.rate(item.rate) })
                : undefined
            }
          />
        )}
      </FieldRow>
      {excess && (
        <Notice
          tone="waiting"
          text={t('workOrders.aboveBoqBy', {
            qty: formats.quantity(excess, item.unit),
          })}
        />
      )}
    </View>
  );
}
