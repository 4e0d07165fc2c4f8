import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextVariant } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { narrowestWidth, type Column } from './column';

interface Props<Item> {
  column: Column<Item>;
  role?: 'cell' | 'columnheader';
  variant: TextVariant;
  lines?: number;
  onPress?(): void;
  children: ReactNode;
}

export function TableCell<Item>({
  column,
  role,
  variant,
  lines,
  onPress,
  children,
}: Props<Item>): ReactElement {
  const { flex = 1, isFigure } = column;
  // Only the cells of a Table have a role, and only a Table can scroll sideways.
  const minWidth = role ? narrowestWidth(column) : 0;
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
      className={isFigure ? 'items-end pr-4' : 'px-2'}
      style={{ flex, minWidth }}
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
