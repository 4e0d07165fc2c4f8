import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

export interface DetailRowProps {
  label: string;
  value: ReactNode;
  isStrong?: boolean;
  onPress?(): void;
}

/** A muted label and its value, which drops below the label when they don't fit side by side. */
export function DetailRow({
  label,
  value,
  isStrong,
  onPress,
  className = onPress ? '-my-3 rounded-md py-3' : '',
}: DetailRowProps & { className?: string }): ReactElement {
  const pair = (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 ${onPress ? 'flex-1' : className}`}
    >
      <Text
        variant={isStrong ? 'label' : 'body'}
        tone={isStrong ? 'default' : 'muted'}
        className="max-w-full"
      >
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          // Figures widen a hyphen, which would split a word.
          isFigure={!String(value).includes('-')}
          variant={isStrong ? 'cardTitle' : 'label'}
          tone={onPress ? 'accent' : 'default'}
          className="max-w-full"
        >
          {value}
        </Text>
      )}
    </View>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      className={`flex-row items-center gap-1 ${className}`}
    >
      {pair}
      <Icon icon={ChevronRight} size={16} tone="accent" />
    </Touchable>
  ) : (
    pair
  );
}
