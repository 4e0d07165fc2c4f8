import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { HEADING_GROWTH, Text } from '../basics/Text';
import type { TextTone } from '../theme/tones';
import { useTextScale } from '../theme/windowShape';

const SIZES = { hero: 30, title: 24 };
const SMALLEST_SIZE = 14;
/** The mean width of a bold figure's characters, as a share of its size. */
const CHARACTER_WIDTH = 0.62;

interface Props {
  variant: keyof typeof SIZES;
  tone?: TextTone;
  text: string;
}

/** A large figure that shrinks to stay on one line, and wraps rather than lose a digit. */
export function FittedFigure({ variant, tone, text }: Props): ReactElement {
  const largest = SIZES[variant] * Math.min(useTextScale(), HEADING_GROWTH);
  const [width, setWidth] = useState(Infinity);
  const fitting = Math.floor(width / (text.length * CHARACTER_WIDTH));
  const fontSize = Math.min(largest, Math.max(SMALLEST_SIZE, fitting));
  const lineHeight = Math.ceil(
    (fitting < SMALLEST_SIZE ? fontSize : largest) * 1.25,
  );
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(known => layout.width || known)
      }
    >
      <Text
        isFigure
        allowFontScaling={false}
        variant={variant}
        tone={tone}
        style={{ fontSize, lineHeight }}
      >
        {text}
      </Text>
    </View>
  );
}
