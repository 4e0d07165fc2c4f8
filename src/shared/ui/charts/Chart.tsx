import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../basics/Text';
import { useColours } from '../theme/colours';
import { ChartAxes } from './ChartAxes';
import {
  CHART_HEIGHT,
  PLOT_BOTTOM,
  PLOT_TOP,
  layOutChart,
} from './chartLayout';
import { ChartMarks } from './ChartMarks';
import { EmptyChart } from './EmptyChart';
import { withColours, type ColouredSeries, type Series } from './series';
import { SeriesKey } from './SeriesKey';

interface Props {
  label: string;
  categories: readonly string[];
  series: readonly Series[];
  formatValue(value: number): string;
  /** A shorter form for the value axis. */
  formatTick?(value: number): string;
  emptyText: string;
}

export function Chart({
  label,
  categories,
  series,
  formatValue,
  formatTick = formatValue,
  emptyText,
}: Props): ReactElement {
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number | null>(null);
  const values = series
    .flatMap(one => one.values)
    .filter(value => value !== null);
  if (!values.some(Boolean)) {
    return <EmptyChart text={emptyText} />;
  }

  const coloured = withColours(series, colours);
  const layout = layOutChart(width, { categories, values, formatTick });
  const picked = touched !== null && touched in categories ? touched : null;
  const pickAt = (x: number | undefined): void => {
    // Phones report touches and browsers pointers; a browser's touch has no position.
    if (x !== undefined) {
      setTouched(Math.floor((x - layout.left) / layout.step));
    }
  };
  const readingsAt = (index: number): { one: ColouredSeries; text: string }[] =>
    coloured.flatMap(one => {
      const value = one.values[index] ?? null;
      return value === null ? [] : [{ one, text: formatValue(value) }];
    });
  const inWords = categories.map(
    (category, index) =>
      `${category}: ${readingsAt(index)
        .map(({ one, text }) => `${one.label} ${text}`)
        .join(', ')}`,
  );

  return (
    <View className="gap-3">
      <View
        accessible
        role="img"
        aria-label={[label, ...inWords].join('. ')}
        style={{ height: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) =>
          setWidth(known => nativeEvent.layout.width || known)
        }
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            {picked !== null && (
              <Rect
                x={layout.left + picked * layout.step}
                y={PLOT_TOP}
                width={layout.step}
                height={PLOT_BOTTOM - PLOT_TOP}
                fill={colours.subtle}
              />
            )}
            <ChartAxes layout={layout} />
            <ChartMarks layout={layout} series={coloured} picked={picked} />
          </Svg>
        )}
        {picked !== null && (
          <View
            className={`absolute top-0 max-w-full gap-1 rounded-lg border border-line bg-card px-3 py-2 shadow-sm ${layout.x(picked) > width / 2 ? 'left-0' : 'right-0'}`}
          >
            <Text variant="pill">{categories[picked]}</Text>
            {readingsAt(picked).map(({ one, text }) => (
              <View key={one.label} className="flex-row justify-between gap-3">
                <SeriesKey series={one} />
                <Text isFigure variant="pill">
                  {text}
                </Text>
              </View>
            ))}
          </View>
        )}
        <View
          collapsable={false}
          className="absolute inset-0"
          onTouchStart={event => pickAt(event.nativeEvent.locationX)}
          onTouchMove={event => pickAt(event.nativeEvent.locationX)}
          onPointerDown={event => pickAt(event.nativeEvent.offsetX)}
          onPointerMove={event => pickAt(event.nativeEvent.offsetX)}
          onPointerLeave={event =>
            event.nativeEvent.pointerType === 'mouse' && setTouched(null)
          }
        />
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {coloured.map(one => (
          <SeriesKey key={one.label} series={one} />
        ))}
      </View>
    </View>
  );
}
