import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Text } from '../basics/Text';
import type { Column } from './column';
import { ListTableRow } from './ListTableRow';

interface HeadingProps {
  heading: string;
  isInTable: boolean;
}

export const ListHeading = memo(
  ({ heading, isInTable }: HeadingProps): ReactElement => (
    <View
      className={`min-h-9 justify-center ${isInTable ? 'border-x border-b border-line px-4' : 'pb-1'}`}
    >
      <Text role="heading" aria-level={2} variant="eyebrow" numberOfLines={1}>
        {heading}
      </Text>
    </View>
  ),
);

interface RowProps<Item> {
  item: Item;
  isLast: boolean;
  renderRow(item: Item): ReactNode;
  table: readonly Column<Item>[] | undefined;
  onRowPress?(item: Item): void;
}

function Row<Item>({
  item,
  isLast,
  renderRow,
  table,
  onRowPress,
}: RowProps<Item>): ReactNode {
  return table ? (
    <ListTableRow
      columns={table}
      item={item}
      isLast={isLast}
      onPress={onRowPress && (() => onRowPress(item))}
    />
  ) : (
    renderRow(item)
  );
}

/** A list that keeps its `renderRow` and columns the same draws only the rows that change. */
export const ListRow = memo(
  Row,
  ({ item: itemBefore, ...before }, { item, ...now }) =>
    shallow(before, now) && shallow(itemBefore, item),
) as typeof Row;
