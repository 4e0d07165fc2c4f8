import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PricedItem } from '../../../../core/contracts/workOrders';
import type { Decimal } from '../../../../core/domain/decimal';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { ListFrame, RowCard, Text, type StatusTone } from '../../../shared/ui';

interface ItemListProps<Line> {
  source: Loadable<{ lines: Line[] }>;
  quantities: { label: string; of(line: Line): Decimal }[];
  remarkOn(line: Line): { tone: StatusTone; text: string } | undefined;
  onOpen?(line: Line): void;
}

/** The lines of an order or a bill, each with a few quantities side by side. */
export function ItemList<Line extends PricedItem>({
  source,
  quantities,
  remarkOn,
  onOpen,
}: ItemListProps<Line>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const rateOf = ({ rate, unit }: Line): string =>
    formats.rate(rate) + (unit && ` / ${unit}`);
  const figures = quantities.map(({ label, of }) => ({
    label,
    cell: (line: Line) => formats.quantity(of(line), line.unit),
    isFigure: true,
  }));
  const renderTitle = (line: Line): ReactElement => {
    const remark = remarkOn(line);
    return (
      <View className="max-w-full">
        <Text variant="label" numberOfLines={1}>
          {itemTitle(line)}
        </Text>
        {remark && (
          <Text variant="caption" tone={remark.tone} numberOfLines={1}>
            {remark.text}
          </Text>
        )}
      </View>
    );
  };
  return (
    <ListFrame
      source={{ ...source, data: source.data?.lines }}
      keyOf={line => line.boqItemId}
      empty={{ title: t('workOrders.noItems') }}
      renderRow={line => (
        <RowCard
          title={itemTitle(line)}
          strip={remarkOn(line)}
          onPress={onOpen && (() => onOpen(line))}
        >
          <View className="flex-row flex-wrap gap-x-3 gap-y-2">
            {figures.map(({ label, cell }) => (
              <View key={label} className="min-w-20 grow gap-0.5">
                <Text variant="caption" tone="muted">
                  {label}
                </Text>
                <Text variant="label" isFigure>
                  {cell(line)}
                </Text>
              </View>
            ))}
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-line pt-3">
            <Text tone="muted" isFigure>
              {rateOf(line)}
            </Text>
            <Text variant="cardTitle" isFigure>
              {formats.money(line.amount)}
            </Text>
          </View>
        </RowCard>
      )}
      columns={[
        { label: t('boq.item'), cell: renderTitle, flex: 3 },
        ...figures,
        { label: t('common.rate'), cell: rateOf, isFigure: true, flex: 1.2 },
        {
          label: t('common.amount'),
          cell: line => formats.money(line.amount),
          isFigure: true,
          flex: 1.2,
        },
      ]}
      onRowPress={onOpen}
    />
  );
}
