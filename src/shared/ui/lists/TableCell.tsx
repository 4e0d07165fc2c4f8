import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextVariant } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import type { Column } from './column';

interface Props<Item> {
  column: Column<Item>;
  role?: 'cell' | 'columnheader';
  variant: TextVariant;
  lines?: number;
  onPress?(): void;
  children: ReactNode;
}

export function TableCell<Item>({
  column: { flex = 1, isFigure },
  role,
  variant,
  lines,
  onPress,
  children,
}: Props<Item>): ReactElement {
  const content =
    typeof children === 'object' ? (
      children
    ) : (
      <Text
        variant={variant}
        isFigure={isFigure}
        numberOfLines={isFigure ? undefined : lines}
        className={isFigure ? 'max-w-full text-right' : ''}
      >
        {children}
      </Text>
    );
  return (
    <View
      role={role}
      className={`px-2 ${isFigure ? 'items-end' : ''}`}
      style={{ flex }}
    >
      {onPress ? (
        <Touchable onPress={onPress} className="rounded-md">
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}
