import {
  hashKey,
  InfiniteQueryObserver,
  notifyManager,
  QueryObserver,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { Page } from '../../../../core/contracts/fields';
import type { Instant } from '../../../../core/domain/calendar';
import { useSlices } from '../../../shared/application/slice';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  BY_CURSOR,
  queryOf,
  type Read,
} from '../../../shared/infrastructure/query/queries';
import { useReader } from '../../../shared/infrastructure/query/useRead';

const RENEW_AFTER_MS = 600_000;
const IN_THE_BACKGROUND = {
  staleTime: RENEW_AFTER_MS,
  refetchInterval: RENEW_AFTER_MS,
};

function useSiteReads(): Read[] {
  const slices = useSlices();
  const { project, today, can } = useWorkspace();
  const projectId = project?.id;
  return useMemo(
    () =>
      slices
        .flatMap(slice => slice.offlineReads ?? [])
        .flatMap(({ operation, input, isWholeList, isPaged }): Read[] => {
          const shape =
            (isWholeList && 'wholeList') || (isPaged && 'pages') || 'record';
          return projectId && can(operation)
            ? [{ operation, shape, input: input({ projectId, today }) }]
            : [];
        }),
    [slices, projectId, today, can],
  );
}

/** Keeps what the role needs on site fetched, as if a screen for each were open. */
export function useFetchAhead(): void {
  const client = useQueryClient();
  const reader = useReader();
  const reads = useSiteReads();
  useEffect(() => {
    const stops = reads.map(read => {
      const query = {
        ...queryOf<Page<unknown>>(reader, read),
        ...IN_THE_BACKGROUND,
      };
      const observer =
        read.shape === 'pages'
          ? new InfiniteQueryObserver(client, { ...query, ...BY_CURSOR })
          : new QueryObserver(client, query);
      return observer.subscribe(() => undefined);
    });
    return () => stops.forEach(stop => stop());
  }, [client, reader, reads]);
}

/** When the oldest of those reads was made. Null while one is missing. */
export function useSiteDataTime(): Instant | null {
  const client = useQueryClient();
  const reader = useReader();
  const reads = useSiteReads();
  const hashes = useMemo(
    () => reads.map(read => hashKey(queryOf(reader, read).queryKey)),
    [reader, reads],
  );
  const oldest = useSyncExternalStore(
    useCallback(
      onChange =>
        client.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
      [client],
    ),
    () =>
      Math.min(
        ...hashes.map(
          hash => client.getQueryCache().get(hash)?.state.dataUpdatedAt ?? 0,
        ),
      ),
  );
  return oldest && reads.length > 0 ? new Date(oldest).toISOString() : null;
}
