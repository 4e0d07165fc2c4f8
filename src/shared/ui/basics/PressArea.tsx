import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface Props {
  onPress?(): void;
  role?: 'row';
  className: string;
  children: ReactNode;
}

/**
 * Widens a control's target to a whole card or row. Keyboards and screen readers
 * skip it and use the control inside, so it may hold other controls too.
 */
export function PressArea({
  onPress,
  className,
  ...rest
}: Props): ReactElement {
  return onPress ? (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className={`active:opacity-70 ${className}`}
      onPress={() => onPress()}
      {...rest}
    />
  ) : (
    <View className={className} {...rest} />
  );
}
