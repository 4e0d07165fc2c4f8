import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../basics/Text';
import { useColours } from '../theme/colours';
import { EmptyChart } from './EmptyChart';
import { SeriesKey } from './SeriesKey';

interface Row {
  label: string;
  value: number;
  text: string;
  hint?: string;
  /** A limit, drawn across the bar. A bar that passes it changes colour. */
  mark?: number;
}

interface Props {
  rows: readonly Row[];
  axis: {
    formatTick(value: number): string;
    barLabel: string;
    markLabel?: string;
  };
  emptyText: string;
}

/** Bars in the order given, on one scale from zero. */
export function RankedBars({ rows, axis, emptyText }: Props): ReactElement {
  const colours = useColours();
  if (rows.length === 0) {
    return <EmptyChart text={emptyText} />;
  }
  const largest = Math.max(
    1,
    ...rows.flatMap(({ value, mark = 0 }) => [value, mark]),
  );
  const toPercent = scaleLinear([0, largest], [0, 100]).nice().clamp(true);
  return (
    <View className="gap-3">
      <View role="list" className="gap-4">
        {rows.map(({ label, value, text, hint, mark }, index) => (
          <View key={index} role="listitem" className="gap-1.5">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text numberOfLines={2} className="shrink grow basis-28">
                {label}
              </Text>
              <Text isFigure variant="label" className="max-w-full">
                {text}
              </Text>
            </View>
            <View className="h-2 justify-center rounded-full bg-subtle">
              <View
                className={`h-full rounded-full ${value > (mark ?? value) ? 'bg-series3' : 'bg-series1'}`}
                style={{ width: `${toPercent(value)}%` }}
              />
              {mark !== undefined && (
                <View
                  className="absolute -ml-px h-4 w-0.5 rounded-full bg-ink"
                  style={{ left: `${toPercent(mark)}%` }}
                />
              )}
            </View>
            {!!hint && (
              <Text variant="caption" tone="muted">
                {hint}
              </Text>
            )}
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row border-t border-line pt-1.5">
        {['text-left', 'text-center', 'text-right'].map((side, index) => (
          <Text
            key={side}
            variant="caption"
            tone="muted"
            className={`flex-1 ${side}`}
          >
            {axis.formatTick(toPercent.invert(index * 50))}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <SeriesKey
          series={{
            label: axis.barLabel,
            kind: 'bar',
            colour: colours.series1,
            values: [],
          }}
        />
        {rows.some(({ mark }) => mark !== undefined) && (
          <View className="flex-row items-center gap-2">
            <View className="h-3 w-0.5 rounded-full bg-ink" />
            <Text variant="caption" tone="muted">
              {axis.markLabel}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
