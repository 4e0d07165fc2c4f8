import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { RowProblem, SheetPreview } from '../../../core/contracts/sheets';
import { useFormats } from '../application/formats';
import { useTranslation } from '../application/translation';
import {
  Chips,
  ListFrame,
  Notice,
  RowCard,
  type Column,
  type StatusTone,
} from '../ui';

type Outcome = RowProblem['outcome'];
type Line<Item> = { id: string } & ({ item: Item } | { problem: RowProblem });

const OUTCOMES = ['skipped', 'doubtful', 'ignored'] as const;
const TONES: Record<Outcome, StatusTone> = {
  skipped: 'problem',
  doubtful: 'waiting',
  ignored: 'neutral',
};

export interface ItemLook<Item> {
  renderItem(item: Item): ReactNode;
  /** With these the items are a table at desk width. */
  tableColumns?: readonly Column<Item>[];
  groupOf?(item: Item): string | null;
}

interface Props<Item> extends ItemLook<Item> {
  preview: SheetPreview<Item>;
  header: ReactNode;
  onRefresh(): void;
}

function ProblemCard({
  row,
  excerpt,
  outcome,
  detail,
}: RowProblem): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard
      title={row ? t('sheets.row', { row }) : t('sheets.wholeSheet')}
      subtitle={excerpt}
      strip={{ tone: TONES[outcome], text: detail }}
    />
  );
}

export function PreviewList<Item>({
  preview,
  header,
  onRefresh,
  renderItem,
  tableColumns,
  groupOf,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { items, itemCount, importedAt } = preview;
  const problems = useMemo(
    () => [...preview.problems, ...preview.ignored],
    [preview],
  );
  const countOf = (view: Outcome | 'items'): number =>
    view === 'items'
      ? itemCount
      : problems.filter(({ outcome }) => outcome === view).length;
  const [view, setView] = useState<Outcome | 'items'>(
    (['skipped', 'doubtful'] as const).find(countOf) ?? 'items',
  );
  const lines = useMemo(
    (): Line<Item>[] =>
      view === 'items'
        ? items.map((item, index) => ({ id: `item ${index}`, item }))
        : problems
            .filter(({ outcome }) => outcome === view)
            .map((problem, index) => ({ id: `${view} ${index}`, problem })),
    [view, items, problems],
  );
  const views = (['items', ...OUTCOMES.filter(countOf)] as const).map(
    value => ({
      value,
      label: t(`sheets.views.${value}`),
      count: countOf(value),
    }),
  );
  const columns = tableColumns?.map(column => ({
    ...column,
    cell: (line: Line<Item>) => 'item' in line && column.cell(line.item),
  }));

  return (
    <ListFrame<Line<Item>>
      source={{
        data: lines,
        problem: null,
        isRefreshing: false,
        refresh: onRefresh,
      }}
      renderRow={line =>
        'item' in line ? (
          renderItem(line.item)
        ) : (
          <ProblemCard {...line.problem} />
        )
      }
      groupOf={line => ('item' in line && groupOf?.(line.item)) || null}
      columns={view === 'items' ? columns : undefined}
      empty={{
        title: t('sheets.nothingFound'),
        hint: t('sheets.nothingFoundHint'),
      }}
      header={
        <>
          {header}
          {importedAt && (
            <Notice
              tone="waiting"
              text={t('sheets.duplicate', {
                when: formats.dayAndTime(importedAt),
              })}
            />
          )}
          <Chips
            label={t('sheets.show')}
            options={views}
            value={view}
            onChange={setView}
          />
          {view === 'items' && items.length < itemCount && (
            <Notice
              tone="neutral"
              text={t('sheets.firstOnly', {
                shown: items.length,
                count: itemCount,
              })}
            />
          )}
        </>
      }
    />
  );
}
