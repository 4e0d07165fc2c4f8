import type { ReactElement } from 'react';
import { View } from 'react-native';
import { daysBetween, type Day } from '../../../../core/domain/calendar';
import type { Forecast } from '../../../../core/domain/forecast';
import { earlierOf, laterOf } from '../../../../core/domain/periods';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Text } from '../../../shared/ui';

/** The share of the line that the dates take, which leaves room past the last. */
const SPAN_PERCENT = 92;

interface FinishRangeProps {
  forecast: Forecast;
  plannedEnd: Day;
  today: Day;
}

/** A line of days, with the range as a band, the likely date as a dot and the planned end as a tick. */
export function FinishRange({
  forecast: { earliest, likely, latest },
  plannedEnd,
  today,
}: FinishRangeProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const first = earlierOf(today, plannedEnd);
  const span = Math.max(1, daysBetween(first, laterOf(latest, plannedEnd)));
  const between = (from: Day, to: Day): `${number}%` =>
    `${(daysBetween(from, to) / span) * SPAN_PERCENT}%`;
  return (
    <View className="gap-3">
      <View className="h-3 justify-center rounded-full bg-subtle">
        <View
          className="absolute h-full rounded-full bg-series1/40"
          style={{
            left: between(first, earliest),
            width: between(earliest, latest),
          }}
        />
        <View
          className="absolute -ml-2 h-4 w-4 rounded-full border-2 border-card bg-accent"
          style={{ left: between(first, likely) }}
        />
        <View
          className="absolute -ml-px h-5 w-0.5 rounded-full bg-ink"
          style={{ left: between(first, plannedEnd) }}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <View className="max-w-full flex-row items-center gap-1.5">
          <View className="h-2.5 w-3.5 rounded-full bg-series1/40" />
          <Text variant="caption" tone="muted" className="shrink">
            {t('dashboard.range', {
              from: formats.day(earliest),
              to: formats.day(latest),
            })}
          </Text>
        </View>
        <View className="max-w-full flex-row items-center gap-1.5">
          <View className="mx-1.5 h-3 w-0.5 rounded-full bg-ink" />
          <Text variant="caption" tone="muted" className="shrink">
            {t('dashboard.plannedFor', { date: formats.day(plannedEnd) })}
          </Text>
        </View>
      </View>
    </View>
  );
}
