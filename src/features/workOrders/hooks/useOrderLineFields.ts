import { useEffect, useState, type Ref } from 'react';
import type { View } from 'react-native';
import type { Decimal } from '../../../../core/domain/decimal';
import { lineAmount, totalOf } from '../../../../core/domain/money';
import { qtyLeftToOrder } from '../../../../core/domain/workOrders';
import { useWorkspace } from '../../../shared/application/workspace';
import { useBoundField, useFieldValue } from '../../../shared/ui';
import type { OrderableItem } from './useOrderableItems';

/** An order may hold thousands of items, so the form shows a few at a time. */
const PAGE_SIZE = 20;

interface TypedLine {
  boqItemId: string;
  qty?: Decimal | null;
  rate?: Decimal | null;
}

interface LineFieldsViewModel {
  shown: { name: string; item: OrderableItem; qty?: Decimal | null }[];
  range: { from: number; to: number; total: number };
  error: string | undefined;
  frameRef: Ref<View>;
  total: Decimal;
  showPrevious?(): void;
  showNext?(): void;
  /** Given while the first line that lacks a figure is on another page. */
  showUnfinished?(): void;
}

export function useOrderLineFields(
  items: Map<string, OrderableItem>,
  isUnpriced: boolean,
): LineFieldsViewModel {
  const { currency } = useWorkspace();
  const { change, error, frameRef } = useBoundField<TypedLine[]>('lines');
  const lines = useFieldValue<TypedLine[]>('lines');
  const itemIds = useFieldValue<string[]>('itemIds');
  const [wantedPage, setPage] = useState(0);

  useEffect(() => {
    if (itemIds.join() !== lines.map(line => line.boqItemId).join()) {
      const typed = new Map(lines.map(line => [line.boqItemId, line]));
      const newLine = (boqItemId: string): TypedLine => {
        const item = items.get(boqItemId);
        return { boqItemId, qty: item && qtyLeftToOrder(item) };
      };
      change(itemIds.map(id => typed.get(id) ?? newLine(id)));
    }
  });

  const pageOf = (index: number): number => Math.floor(index / PAGE_SIZE);
  const lastPage = pageOf(Math.max(lines.length - 1, 0));
  const page = Math.min(wantedPage, lastPage);
  const start = page * PAGE_SIZE;
  const onPage = lines.slice(start, start + PAGE_SIZE);
  const turnTo = (other: number): (() => void) | undefined =>
    other >= 0 && other <= lastPage && other !== page
      ? () => setPage(other)
      : undefined;
  return {
    shown: onPage.flatMap(({ boqItemId, qty }, index) => {
      const item = items.get(boqItemId);
      return item ? { name: `lines.${start + index}`, item, qty } : [];
    }),
    range: { from: start + 1, to: start + onPage.length, total: lines.length },
    error,
    frameRef,
    total: totalOf(
      lines.map(({ qty, rate }) =>
        lineAmount(qty ?? '0', rate ?? '0', currency),
      ),
      currency,
    ),
    showPrevious: turnTo(page - 1),
    showNext: turnTo(page + 1),
    showUnfinished: turnTo(
      pageOf(
        lines.findIndex(
          ({ qty, rate }) => !Number(qty) || !(rate || isUnpriced),
        ),
      ),
    ),
  };
}
