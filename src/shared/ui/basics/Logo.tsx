import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useColours } from '../theme/colours';

const STEPS = [
  { x: 12, y: 41, width: 40 },
  { x: 18, y: 29, width: 28 },
  { x: 24, y: 17, width: 16 },
];

export function Logo({ size = 64 }: { size?: number }): ReactElement {
  const colours = useColours();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={14} fill={colours.primary} />
      {STEPS.map(step => (
        <Rect
          key={step.y}
          {...step}
          height={8}
          rx={2}
          fill={colours.onAccent}
        />
      ))}
    </Svg>
  );
}
