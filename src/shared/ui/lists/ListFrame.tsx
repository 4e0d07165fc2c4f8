import {
  useContext,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, View } from 'react-native';
import type { LoadableList } from '../../application/loadable';
import { BelowTheFold } from '../layout/BelowTheFold';
import { useGutter, usePageColumn } from '../layout/gutter';
import type { EmptyStateProps } from '../states/EmptyState';
import { ProblemNotice } from '../states/ProblemNotice';
import { WindowShapeContext } from '../theme/windowShape';
import { CARD_GAP, FixedCell, MeasuredCell } from './cardCells';
import type { Column } from './column';
import { ListFooter } from './ListFooter';
import { toListLines, type ListLine } from './listLines';
import { ListHeading, ListRow } from './ListLineView';
import { TABLE_ROW_HEIGHT } from './ListTableRow';
import { ListWithoutRows } from './ListWithoutRows';
import { TableCell } from './TableCell';
import { EmptyActionContext } from './Toolbar';
import { usePullToRefresh } from './usePullToRefresh';

const idOf = (item: unknown): string => (item as { id: string }).id;

interface Props<Item> {
  source: LoadableList<Item> & { search?: string };
  renderRow(item: Item): ReactNode;
  keyOf?(item: Item): string;
  empty: EmptyStateProps;
  header?: ReactNode;
  /** Give it only when every row is exactly this high. It spares measuring them. */
  rowHeight?: number;
  /** How many rows a phone shows before scrolling, where a tall header or tall rows leave room for few. */
  rowsInSight?: number;
  groupOf?(item: Item): string | null;
  /** With these the list is a table at desk width. */
  columns?: readonly Column<Item>[];
  /** For the table's rows. A card from `renderRow` takes its own press. */
  onRowPress?(item: Item): void;
}

export function ListFrame<Item>({
  source,
  renderRow,
  keyOf = idOf,
  empty,
  header,
  rowHeight = 0,
  rowsInSight = 6,
  groupOf,
  columns,
  onRowPress,
}: Props<Item>): ReactElement {
  const { data, problem } = source;
  const { isDesk, isSmall, textScale } = useContext(WindowShapeContext);
  const gutter = useGutter();
  const firstLines = isDesk ? 14 : rowsInSight;
  const table = isDesk ? columns : undefined;
  const refreshControl = usePullToRefresh(source);
  const headerHeight = useRef(0);
  const lineHeight = table ? TABLE_ROW_HEIGHT : rowHeight + CARD_GAP;
  const lines = useMemo(
    () => toListLines(data ?? [], { rowHeight: lineHeight, keyOf, groupOf }),
    [data, lineHeight, keyOf, groupOf],
  );
  // Large text or a narrow phone can make a row wrap.
  const hasKnownHeights = rowHeight > 0 && textScale === 1 && !isSmall;
  const CardCell = hasKnownHeights ? FixedCell : MeasuredCell;
  const hasTableHead = table && lines.length > 0;
  const isEmpty =
    data?.length === 0 && !source.hasMore && !source.search?.trim();

  const renderLine = (line: ListLine<Item>): ReactElement =>
    'heading' in line ? (
      <ListHeading heading={line.heading} isInTable={!!table} />
    ) : (
      <ListRow
        item={line.item}
        isLast={line === lines.at(-1)}
        renderRow={renderRow}
        table={table}
        onRowPress={onRowPress}
      />
    );

  return (
    <View className="laid-out-apart flex-1">
      <FlatList
        // A browser lays a change out sooner among blocks than among flex items.
        className="flex-1 web:block web:-outline-offset-2"
        contentContainerClassName={`web:block ${usePageColumn()}`}
        ListHeaderComponentClassName="web:block"
        CellRendererComponent={table ? undefined : CardCell}
        data={lines}
        renderItem={({ item }) => renderLine(item)}
        getItemLayout={
          hasKnownHeights
            ? (_, index) => ({
                index,
                length: lines[index]?.length ?? 0,
                offset: headerHeight.current + (lines[index]?.offset ?? 0),
              })
            : undefined
        }
        ListHeaderComponent={
          <View
            className={`gap-3 pt-4 ${(header || problem) && !hasTableHead ? 'pb-3' : ''}`}
            onLayout={({ nativeEvent: { layout } }) => {
              headerHeight.current = layout.height || headerHeight.current;
            }}
          >
            <EmptyActionContext
              value={isEmpty ? empty.action?.label : undefined}
            >
              {header}
            </EmptyActionContext>
            <ProblemNotice problem={problem} onRetry={source.refresh} />
            {hasTableHead && (
              <View className="flex-row items-center rounded-t-xl border border-line bg-subtle px-2 py-3">
                {table.map((column, at) => (
                  <TableCell key={at} column={column} variant="eyebrow">
                    {column.label}
                  </TableCell>
                ))}
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          <View className={gutter.bleed}>
            <ListWithoutRows source={source} empty={empty} />
          </View>
        }
        ListFooterComponent={
          <BelowTheFold after={Number(lines.length < firstLines)}>
            <ListFooter source={source} />
          </BelowTheFold>
        }
        refreshControl={refreshControl}
        onEndReached={
          source.hasMore && !problem ? () => source.loadMore?.() : undefined
        }
        initialNumToRender={firstLines}
        maxToRenderPerBatch={6}
        windowSize={5}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </View>
  );
}
