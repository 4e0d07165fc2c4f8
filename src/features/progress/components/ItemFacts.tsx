import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { BoqItem } from '../../../../core/contracts/boq';
import { useTranslation } from '../../../shared/application/translation';
import { Slot } from '../../../shared/slots/Slot';
import { Text } from '../../../shared/ui';
import { BoqItemSummary } from '../../boq';

/** All that stands above an item's history. A new entry doesn't draw it again. */
export const ItemFacts = memo(({ item }: { item: BoqItem }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="gap-6">
      <BoqItemSummary item={item} />
      <Slot name="boqItem" props={{ item }} />
      <Text variant="eyebrow">{t('progress.history')}</Text>
    </View>
  );
});
