import type { ReactElement } from 'react';
import { View } from 'react-native';
import { roundTo } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { HeroBanner, Pill, Text } from '../../../shared/ui';
import type { Standing } from '../hooks/useStanding';

interface CompletionBannerProps {
  standing: Standing;
  onPress(): void;
}

export function CompletionBanner({
  standing,
  onPress,
}: CompletionBannerProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { percentComplete, cappedPercentComplete, plannedPercent } = standing;
  const banner = { eyebrow: t('dashboard.complete'), onPress };
  if (percentComplete === null || cappedPercentComplete === null) {
    return (
      <HeroBanner
        {...banner}
        figure="–"
        caption={t('dashboard.noPricedWork')}
      />
    );
  }
  return (
    <HeroBanner
      {...banner}
      figure={formats.percent(percentComplete)}
      caption={t('dashboard.valueOfPlan', {
        installed: formats.shortMoney(standing.installedValue),
        planned: formats.shortMoney(standing.plannedValue),
      })}
    >
      <View className="h-3 justify-center rounded-full bg-on-accent/25">
        <View
          className="h-full rounded-full bg-on-accent"
          style={{ width: `${Math.min(100, Number(percentComplete))}%` }}
        />
        <View
          className="absolute -ml-[3px] h-6 w-[7px] rounded-full border-2 border-primary bg-on-accent"
          style={{ left: `${Number(plannedPercent)}%` }}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text tone="onAccent">
          {t('dashboard.planForToday', {
            pct: formats.percent(roundTo(plannedPercent, 0).toFixed()),
          })}
        </Text>
        <Pill {...standing.health} />
      </View>
      {cappedPercentComplete !== percentComplete && (
        <Text tone="onAccent">
          {t('dashboard.capped', {
            pct: formats.percent(cappedPercentComplete),
          })}
        </Text>
      )}
    </HeroBanner>
  );
}
