import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useColours } from '../../../shared/ui';
import type { Point, Size } from '../application/viewport';

interface Props {
  size: Size;
  /** The site's pixel, where the two strong lines cross. */
  origin: Point;
  spacing: number;
}

export function SiteGrid({
  size: { width, height },
  origin,
  spacing,
}: Props): ReactElement {
  const colours = useColours();
  const marks = (start: number, length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / spacing) + 1 },
      (_, index) => (start % spacing) + index * spacing,
    );
  const upright = (x: number): string => `M${x.toFixed(1)} 0V${height}`;
  const level = (y: number): string => `M0 ${y.toFixed(1)}H${width}`;
  const lines = [
    ...marks(origin.x, width).map(upright),
    ...marks(origin.y, height).map(level),
  ];
  return (
    <>
      <Path d={lines.join('')} stroke={colours.line} />
      <Path
        d={upright(origin.x) + level(origin.y)}
        stroke={colours.input}
        strokeOpacity={0.6}
      />
    </>
  );
}
