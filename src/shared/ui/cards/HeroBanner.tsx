import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../basics/Text';
import { FittedFigure } from './FittedFigure';

interface Props {
  eyebrow: string;
  figure: string;
  caption?: string;
  children?: ReactNode;
}

export function HeroBanner({
  eyebrow,
  figure,
  caption,
  children,
}: Props): ReactElement {
  return (
    <View className="gap-4 rounded-2xl bg-primary p-[20px]">
      <View className="gap-1">
        <Text variant="eyebrow" tone="onAccent">
          {eyebrow}
        </Text>
        <FittedFigure variant="hero" tone="onAccent" text={figure} />
        {!!caption && <Text tone="onAccent">{caption}</Text>}
      </View>
      {children}
    </View>
  );
}
