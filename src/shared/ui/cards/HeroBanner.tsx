import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { FittedFigure } from './FittedFigure';

interface Props {
  eyebrow: string;
  figure: string;
  caption?: string;
  onPress?(): void;
  children?: ReactNode;
}

export function HeroBanner({
  eyebrow,
  figure,
  caption,
  onPress,
  children,
}: Props): ReactElement {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      onPress={onPress}
      className={`gap-4 rounded-2xl bg-primary p-[20px] ${onPress ? 'grow' : ''}`}
    >
      <View className="gap-1">
        <Text variant="eyebrow" tone="onAccent">
          {eyebrow}
        </Text>
        <FittedFigure variant="hero" tone="onAccent" text={figure} />
        {!!caption && <Text tone="onAccent">{caption}</Text>}
      </View>
      {children}
      {onPress && (
        <View className="absolute right-4 top-5">
          <Icon icon={ChevronRight} size={16} tone="onAccent" />
        </View>
      )}
    </Box>
  );
}
