import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTextScale } from '../theme/windowShape';
import { narrowestWidth, type Column } from './column';
import { TableCell } from './TableCell';

const ROW_PADDING = 16;

interface Props<Item> {
  columns: readonly Column<Item>[];
  rows: readonly Item[];
  label?: string;
}

/** A short table, drawn whole. It scrolls sideways where its columns don't fit. */
export function Table<Item>({
  columns,
  rows,
  label,
}: Props<Item>): ReactElement {
  const fontScale = useTextScale();
  const width =
    columns.reduce((sum, column) => sum + narrowestWidth(column), ROW_PADDING) *
    fontScale;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      className="grow-0 rounded-xl border border-line bg-card"
      contentContainerClassName="grow"
    >
      <View role="table" aria-label={label} className="grow" style={{ width }}>
        <View role="row" className="flex-row items-center bg-subtle px-2 py-3">
          {columns.map((column, at) => (
            <TableCell
              key={at}
              role="columnheader"
              column={column}
              variant="eyebrow"
            >
              {column.label}
            </TableCell>
          ))}
        </View>
        {rows.map((item, index) => (
          <View
            key={index}
            role="row"
            className="min-h-12 flex-row items-center border-t border-line p-2"
          >
            {columns.map((column, at) => (
              <TableCell
                key={at}
                role="cell"
                column={column}
                variant={at === 0 ? 'label' : 'body'}
              >
                {column.cell(item)}
              </TableCell>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
