import { useMemo } from 'react';
import { itemTitle } from '../../../../core/domain/itemTitle';
import type { SelectOption } from '../../../shared/ui';
import { useServerItems } from './useBoqItems';

export function useBoqOptions(): SelectOption[] {
  const { data: items } = useServerItems();
  return useMemo(
    () =>
      (items ?? []).map(item => ({
        value: item.id,
        label: itemTitle(item),
        hint: item.section ?? undefined,
      })),
    [items],
  );
}
