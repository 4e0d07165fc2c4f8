import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '../basics/Text';
import { DASHES, type ColouredSeries } from './series';

/** A series' mark and its name. */
export function SeriesKey({
  series: { label, kind, colour },
}: {
  series: ColouredSeries;
}): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View aria-hidden>
        <Svg width={15} height={10}>
          {kind === 'bar' ? (
            <Rect x={2} width={10} height={10} rx={3} fill={colour} />
          ) : (
            <Line
              x1={0}
              x2={15}
              y1={5}
              y2={5}
              stroke={colour}
              strokeWidth={2.5}
              strokeDasharray={kind === 'dashed' ? DASHES : undefined}
            />
          )}
        </Svg>
      </View>
      <Text variant="caption" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}
