import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { ChartLayout } from './chartLayout';
import { DASHES, type ColouredSeries } from './series';

const WIDEST_BAR = 32;

interface Props {
  layout: ChartLayout;
  series: ColouredSeries[];
  picked: number | null;
}

export function ChartMarks({
  layout: { step, x, y },
  series,
  picked,
}: Props): ReactElement {
  const bars = series.filter(({ kind }) => kind === 'bar');
  const lines = series.filter(({ kind }) => kind !== 'bar');
  const slot = Math.min(WIDEST_BAR, (step * 0.8) / bars.length);
  const toPath = line<number | null>()
    .defined(value => value !== null)
    .x((_, index) => x(index))
    .y(value => y(value ?? 0));
  return (
    <G>
      {bars.map(({ label, colour, values }, place) => (
        <G key={label}>
          {values.map((value, index) =>
            value ? (
              <Rect
                key={index}
                x={x(index) + (place - bars.length / 2 + 0.075) * slot}
                y={Math.min(y(0), y(value))}
                width={slot * 0.85}
                height={Math.max(1, Math.abs(y(value) - y(0)))}
                rx={Math.min(3, slot / 4)}
                fill={colour}
              />
            ) : null,
          )}
        </G>
      ))}
      {lines.map(({ label, kind, colour, values }) => (
        <G key={label}>
          <Path
            d={toPath(values) ?? ''}
            fill="none"
            stroke={colour}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeDasharray={kind === 'dashed' ? DASHES : undefined}
          />
          {values.map((value, index) => {
            // A value with no neighbour makes no line.
            const isAlone =
              (values[index - 1] ?? values[index + 1] ?? null) === null;
            return (
              value !== null &&
              (isAlone || index === picked) && (
                <Circle
                  key={index}
                  cx={x(index)}
                  cy={y(value)}
                  r={4}
                  fill={colour}
                />
              )
            );
          })}
        </G>
      ))}
    </G>
  );
}
