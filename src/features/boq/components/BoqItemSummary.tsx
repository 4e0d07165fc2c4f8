import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoqItem } from '../../../../core/contracts/boq';
import { Card, DetailCard, Grid, Text } from '../../../shared/ui';
import { useBoqItemTexts } from '../hooks/useBoqItemTexts';
import { ItemProgress } from './ItemProgress';

export function BoqItemSummary({ item }: { item: BoqItem }): ReactElement {
  const { t } = useTranslation();
  const texts = useBoqItemTexts();
  return (
    <Grid columns={{ phone: 1, desk: 2 }}>
      <Card>
        {Boolean(item.section) && <Text variant="eyebrow">{item.section}</Text>}
        <Text variant="rowTitle">{item.description}</Text>
        <ItemProgress item={item} />
      </Card>
      <DetailCard
        title={t('boq.planned')}
        rows={[
          { label: t('common.quantity'), value: texts.planned(item) },
          { label: t('common.rate'), value: texts.rate(item) },
          { label: t('boq.value'), value: texts.value(item), isStrong: true },
        ]}
      />
    </Grid>
  );
}
