import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../basics/Text';

interface Props {
  rows: readonly { label: string; value: number; text: string }[];
}

/** Bars in the order given, each as long as its share of the largest. */
export function RankedBars({ rows }: Props): ReactElement {
  const largest = Math.max(...rows.map(({ value }) => Math.abs(value))) || 1;
  return (
    <View role="list" className="gap-4">
      {rows.map(({ label, value, text }, index) => (
        <View key={index} role="listitem" className="gap-1.5">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text numberOfLines={2} className="shrink grow basis-28">
              {label}
            </Text>
            <Text isFigure variant="label" className="max-w-full">
              {text}
            </Text>
          </View>
          <View className="h-2 rounded-full bg-subtle">
            <View
              className={`h-full rounded-full ${value < 0 ? 'bg-series3' : 'bg-series1'}`}
              style={{ width: `${(Math.abs(value) / largest) * 100}%` }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
