import { useMemo } from 'react';
import type { SelectOption } from '../../../shared/ui';
import { useServerItems } from './useBoqItems';

export function useBoqOptions(): SelectOption[] {
  const { data: items } = useServerItems();
  return useMemo(
    () =>
      (items ?? []).map(({ id, code, description, section }) => ({
        value: id,
        label: `${code} ${description}`.trim(),
        hint: section ?? undefined,
      })),
    [items],
  );
}
