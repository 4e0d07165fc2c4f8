import type { ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { useColours } from '../theme/colours';
import { FONTS } from '../theme/fonts';
import { AXIS_GAP, CHART_HEIGHT, type ChartLayout } from './chartLayout';

export function ChartAxes({
  layout: { width, left, ticks, names, y },
}: {
  layout: ChartLayout;
}): ReactElement {
  const colours = useColours();
  const lettering = {
    fill: colours.muted,
    fontFamily: FONTS.regular.fontFamily,
    fontSize: 12,
  };
  return (
    <G>
      {ticks.map(({ value, text }) => (
        <G key={value}>
          <Line
            x1={left}
            x2={width}
            y1={y(value)}
            y2={y(value)}
            stroke={value === 0 ? colours.input : colours.line}
          />
          <SvgText
            {...lettering}
            x={left - AXIS_GAP}
            y={y(value) + 4}
            textAnchor="end"
          >
            {text}
          </SvgText>
        </G>
      ))}
      {names.map(({ centre, text }) => (
        <SvgText
          key={centre}
          {...lettering}
          x={centre}
          y={CHART_HEIGHT - 6}
          textAnchor="middle"
        >
          {text}
        </SvgText>
      ))}
    </G>
  );
}
