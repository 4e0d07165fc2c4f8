import {
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '../../../../core/contracts/fields';
import type {
  InputOf,
  Operation,
  OutputOf,
} from '../../../../core/contracts/operation';
import type { Problem } from '../../../../core/contracts/problem';
import type { Loadable, LoadableList } from '../../application/loadable';
import { useService } from '../../application/services';
import { toProblem } from '../../application/toProblem';
import { useTranslation } from '../../application/translation';
import { API } from '../http/api';
import { SENDER } from '../outbox/sender';
import { useUser } from '../session/session';
import { BY_CURSOR, queryOf, type Read, type Reader } from './queries';
import { useIsOnline } from './useIsOnline';

type ItemOf<Op extends Operation> =
  OutputOf<Op> extends Page<infer Item> ? Item : never;

export function useReader(): Reader {
  const api = useService(API);
  const sender = useService(SENDER);
  const user = useUser();
  return useMemo(() => ({ api, sender, user }), [api, sender, user]);
}

export function useStatus({
  data,
  dataUpdatedAt,
  error,
  isRefetching,
  refetch,
}: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'error' | 'isRefetching'> & {
  refetch(): unknown;
}): Omit<Loadable<never>, 'data'> {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const explain = (problem: Problem): Problem | null => {
    if (isOnline || problem.status !== 0) {
      return problem;
    }
    // With data to show, the header's word that the app is offline is enough.
    return data ? null : { ...problem, detail: t('sync.notOnDevice') };
  };
  return {
    readAt: dataUpdatedAt,
    problem: error && explain(toProblem(error, t)),
    isRefreshing: isRefetching,
    refresh: () => void refetch(),
  };
}

function useShapedRead<Data>(
  operation: Operation,
  input: Read['input'] | null,
  shape: Read['shape'],
): Loadable<Data> {
  const query = useQuery({
    ...queryOf<Data>(useReader(), { operation, input: input ?? {}, shape }),
    enabled: input !== null,
  });
  return { ...useStatus(query), data: input ? query.data : undefined };
}

/** A cached read. With null for input it waits. */
export const useRead = <Op extends Operation>(
  operation: Op,
  input: InputOf<Op> | null,
): Loadable<OutputOf<Op>> => useShapedRead(operation, input, 'record');

/** Every page of a bounded list, for pickers and for searching offline. */
export const useWholeList = <Op extends Operation>(
  operation: Op,
  input: InputOf<Op> | null,
): LoadableList<ItemOf<Op>> => useShapedRead(operation, input, 'wholeList');

/** A list that grows without bound, a page at a time. */
export function usePagedList<Op extends Operation>(
  operation: Op,
  input: InputOf<Op> | null,
): LoadableList<ItemOf<Op>> {
  const query = useInfiniteQuery({
    ...queryOf<Page<ItemOf<Op>>>(useReader(), {
      operation,
      input: input ?? {},
      shape: 'pages',
    }),
    ...BY_CURSOR,
    enabled: input !== null,
  });
  return {
    // Offline, a further page that can't be had must say so, or its spinner never ends.
    ...useStatus({ ...query, data: !query.isFetchNextPageError && query.data }),
    data: useMemo(
      () => query.data?.pages.flatMap(page => page.items),
      [query.data],
    ),
    hasMore: query.hasNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
