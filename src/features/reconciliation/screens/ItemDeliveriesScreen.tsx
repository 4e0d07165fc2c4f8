import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  ListFrame,
  RowCard,
  Screen,
  Text,
} from '../../../shared/ui';
import { useItemDeliveries } from '../hooks/useDeliveries';

export function ItemDeliveriesScreen(): ReactElement {
  const { t } = useTranslation();
  const { title, rows } = useItemDeliveries();
  return (
    <Screen header={<DetailHeader title={title} />}>
      <ListFrame
        source={rows}
        header={
          <Text variant="eyebrow">{t('materialQuality.deliveries')}</Text>
        }
        empty={{
          title: t('stock.nothingIssued'),
          hint: t('materialQuality.noDeliveries'),
        }}
        renderRow={row => <RowCard {...row} />}
      />
    </Screen>
  );
}
