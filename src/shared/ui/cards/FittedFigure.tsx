import { useState, type ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Text } from '../basics/Text';
import type { TextTone } from '../theme/tones';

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
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fitting = Math.floor(
    width / (text.length * CHARACTER_WIDTH * fontScale),
  );
  const fontSize = Math.min(SIZES[variant], Math.max(SMALLEST_SIZE, fitting));
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(known => layout.width || known)
      }
    >
      <Text
        isFigure
        // No limit: the fitting above allows for the whole scale.
        maxFontSizeMultiplier={0}
        variant={variant}
        tone={tone}
        style={[
          { fontSize },
          fitting < SMALLEST_SIZE && { lineHeight: fontSize * 1.4 },
        ]}
      >
        {text}
      </Text>
    </View>
  );
}
