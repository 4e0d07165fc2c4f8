import type { ReactElement } from 'react';
import type { BoqItem } from '../../../../core/contracts/boq';
import { useTranslation } from '../../../shared/application/translation';
import { Card, DetailCard, Grid, Text } from '../../../shared/ui';
import { useBoqItem } from '../hooks/useBoqItems';
import { useBoqItemTexts } from '../hooks/useBoqItemTexts';
import { ItemProgress } from './ItemProgress';

function ProgressWithQueued({ id }: { id: string }): ReactElement | undefined {
  const item = useBoqItem(id).data;
  return item && <ItemProgress item={item} />;
}

export function BoqItemSummary({ item }: { item: BoqItem }): ReactElement {
  const { t } = useTranslation();
  const texts = useBoqItemTexts();
  return (
    <Grid columns={{ phone: 1, desk: 2 }}>
      <Card>
        {Boolean(item.section) && <Text variant="eyebrow">{item.section}</Text>}
        <Text variant="rowTitle">{item.description}</Text>
        <ProgressWithQueued id={item.id} />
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
