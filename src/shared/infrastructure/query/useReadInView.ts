import { useNavigation } from '@react-navigation/native';
import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer } from 'react';
import type {
  InputOf,
  Operation,
  OutputOf,
} from '../../../../core/contracts/operation';
import type { Loadable } from '../../application/loadable';
import { queryOf } from './queries';
import { useReader, useStatus } from './useRead';

/**
 * For figures that nearly every write changes. While another screen covers them they are neither
 * read nor drawn, and they catch up when seen again.
 */
export function useReadInView<Op extends Operation>(
  operation: Op,
  input: InputOf<Op> | null,
): Loadable<OutputOf<Op>> {
  const navigation = useNavigation();
  const client = useQueryClient();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const options = queryOf<OutputOf<Op>>(useReader(), {
    operation,
    input: input ?? {},
    shape: 'record',
  });
  const query = useQuery({
    ...options,
    enabled: () => input !== null && navigation.isFocused(),
    notifyOnChangeProps: () => (navigation.isFocused() ? undefined : []),
  });

  const catchUp = useEffectEvent(() => {
    const cached = client.getQueryState(options.queryKey);
    if (
      cached?.dataUpdatedAt !== query.dataUpdatedAt ||
      cached.errorUpdatedAt !== query.errorUpdatedAt
    ) {
      redraw();
    }
    if (input && (onlineManager.isOnline() || cached?.data === undefined)) {
      void query.refetch({ cancelRefetch: false });
    }
  });
  useEffect(
    () => navigation.addListener('focus', () => catchUp()),
    [navigation],
  );

  return { ...useStatus(query), data: input ? query.data : undefined };
}
