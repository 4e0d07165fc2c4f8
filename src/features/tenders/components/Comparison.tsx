import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tender } from '../../../../core/contracts/tenders';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { ListFrame, Pill, RowCard, Text } from '../../../shared/ui';
import {
  useComparison,
  type ComparedRow,
  type Price,
} from '../hooks/useComparison';

/** With more prices than this, a desk shows cards too. */
const MOST_PRICE_COLUMNS = 6;

function PriceCell({ price }: { price?: Price | null }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  if (!price) {
    return <Pill tone="waiting" label={t('tenders.noRate')} />;
  }
  const { amount, rate, isLowest, isIncomplete } = price;
  const caption = [
    isLowest && t('tenders.lowest'),
    isIncomplete && t('tenders.incomplete'),
    rate && formats.rate(rate),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View
      className={`items-end rounded-lg px-2 py-0.5 ${isLowest ? 'bg-done' : ''}`}
    >
      <Text isFigure variant="label" tone={isLowest ? 'done' : 'default'}>
        {formats.money(amount)}
      </Text>
      {!!caption && (
        <Text
          isFigure
          variant="caption"
          className="text-right"
          tone={isLowest ? 'done' : 'muted'}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

export function Comparison({
  tender,
}: {
  tender: Loadable<Tender>;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { names, rows } = useComparison(tender.data);
  const quantityOf = ({ qty, unit }: ComparedRow): string =>
    qty ? formats.quantity(qty, unit) : '';
  const renderPrice = (row: ComparedRow, place: number): ReactElement => (
    <PriceCell price={row.prices[place]} />
  );
  const columns = [
    { label: t('boq.item'), cell: (row: ComparedRow) => row.title, flex: 1.4 },
    {
      label: t('common.quantity'),
      cell: quantityOf,
      isFigure: true,
      flex: 0.6,
    },
    ...names.map((label, place) => ({
      label,
      cell: (row: ComparedRow) => renderPrice(row, place),
      isFigure: true,
    })),
  ];
  return (
    <ListFrame
      source={{ ...tender, data: rows }}
      empty={{ title: t('tenders.noBids') }}
      columns={names.length > MOST_PRICE_COLUMNS ? undefined : columns}
      renderRow={row => (
        <RowCard title={row.title} subtitle={quantityOf(row)}>
          {names.map((name, place) => (
            <View key={place} className="flex-row items-center gap-3">
              <Text tone="muted" className="flex-1">
                {name}
              </Text>
              {renderPrice(row, place)}
            </View>
          ))}
        </RowCard>
      )}
    />
  );
}
