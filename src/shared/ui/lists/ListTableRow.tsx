import type { ReactElement } from 'react';
import { PressArea } from '../basics/PressArea';
import type { Column } from './column';
import { TableCell } from './TableCell';

export const TABLE_ROW_HEIGHT = 56;

interface Props<Item> {
  columns: readonly Column<Item>[];
  item: Item;
  isLast: boolean;
  onPress?(): void;
}

export function ListTableRow<Item>({
  columns,
  item,
  isLast,
  onPress,
}: Props<Item>): ReactElement {
  const cells = columns.map(column => column.cell(item));
  // The first cell with something in it is the row's button for keyboards and screen readers.
  const lead = cells.findIndex(Boolean);
  return (
    <PressArea
      onPress={onPress}
      className={`min-h-14 flex-row items-center border-x border-b border-line bg-card px-2 py-1 ${isLast ? 'rounded-b-xl' : ''} ${onPress ? 'web:hover:bg-page' : ''}`}
    >
      {columns.map((column, at) => (
        <TableCell
          key={at}
          column={column}
          variant={at === 0 ? 'label' : 'body'}
          lines={2}
          onPress={at === lead ? onPress : undefined}
        >
          {cells[at]}
        </TableCell>
      ))}
    </PressArea>
  );
}
