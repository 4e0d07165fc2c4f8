import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isAbovePlan, itemPercent } from '../../../../core/domain/completion';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Pill, ProgressBar, Text } from '../../../shared/ui';
import { PendingPill } from '../../../shared/ui/basics/PendingPill';
import type { ShownBoqItem } from '../hooks/useBoqItems';
import { useBoqItemTexts } from '../hooks/useBoqItemTexts';

export function ItemProgress({ item }: { item: ShownBoqItem }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const texts = useBoqItemTexts();
  const percent = itemPercent(item);
  return (
    <View className="w-full gap-1.5">
      <ProgressBar percent={percent ?? 0} label={t('boq.progress')} isThin />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" tone="muted" isFigure>
          {texts.progress(item)}
        </Text>
        {item.hasPendingProgress && <PendingPill />}
        {isAbovePlan(item) && (
          <Pill tone="waiting" label={t('boq.abovePlan')} />
        )}
        {percent !== null && (
          <Text variant="caption" isFigure>
            {formats.percent(percent)}
          </Text>
        )}
      </View>
    </View>
  );
}
