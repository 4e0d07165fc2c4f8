import {
  CancelledError,
  onlineManager,
  QueryClient,
  type QueryFunctionContext,
  type QueryKey,
} from '@tanstack/react-query';
import type { User } from '../../../../core/contracts/accounts';
import { LARGEST_PAGE, type Page } from '../../../../core/contracts/fields';
import type { Operation, Topic } from '../../../../core/contracts/operation';
import { serviceToken } from '../../application/services';
import type { Api } from '../http/api';
import type { Sender } from '../outbox/sender';
import { ownerKey } from '../session/session';

const LONG_LIST_FRESH_FOR_MS = 15_000;

/** A colleague may have just changed it, so a screen reads again as it opens, unless that takes many calls. */
const freshFor = (data: unknown): number =>
  Array.isArray(data) && data.length > LARGEST_PAGE
    ? LONG_LIST_FRESH_FOR_MS
    : 0;

export const QUERY_CLIENT = serviceToken<QueryClient>('queryClient');

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    // A read with nothing cached tries once, even offline, so its screen shows why and does not spin.
    defaultOptions: {
      queries: {
        networkMode: 'offlineFirst',
        refetchOnMount: () => onlineManager.isOnline(),
        retry: false,
        staleTime: ({ state }) => freshFor(state.data),
      },
    },
  });

export interface Read {
  operation: Operation;
  input: Record<string, unknown>;
  shape: 'record' | 'pages' | 'wholeList';
}

/** Answers differ by user, company and role, so none is ever served to another. */
const queryKeyOf = (
  user: User | null,
  { operation, input, shape }: Read,
): QueryKey => [
  `${ownerKey(user)}:${user?.role}`,
  operation.reads ?? [],
  operation.path,
  shape,
  input,
];

/** Who reads, and through what. */
export interface Reader {
  api: Api;
  sender: Sender;
  user: User | null;
}

type Call = (more?: Read['input']) => Promise<unknown>;

async function fetchWholeList(call: Call): Promise<unknown[]> {
  const items: unknown[] = [];
  let cursor: string | null = null;
  do {
    const page = (await call({ limit: LARGEST_PAGE, cursor })) as Page<unknown>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

interface ReadQuery<Data> {
  queryKey: QueryKey;
  queryFn(
    context: Pick<QueryFunctionContext, 'client' | 'signal' | 'pageParam'>,
  ): Promise<Data>;
  gcTime: number;
  meta: { isKept: boolean };
}

export function queryOf<Data>(
  { api, sender, user }: Reader,
  read: Read,
): ReadQuery<Data> {
  const { operation, input, shape } = read;
  const queryKey = queryKeyOf(user, read);
  return {
    queryKey,
    // Kept reads are let go by size, not by age: a site can be without signal for days.
    gcTime: Infinity,
    meta: { isKept: true },
    queryFn({ client, signal, pageParam }) {
      const call: Call = more =>
        signal.aborted
          ? Promise.reject(new CancelledError())
          : api.call(operation, { ...input, ...more });
      return sender.readBetweenSends(
        operation.reads ?? [],
        () =>
          (shape === 'wholeList'
            ? fetchWholeList(call)
            : call(pageParam ? { cursor: pageParam } : {})) as Promise<Data>,
        client.getQueryData(queryKey) !== undefined,
      );
    },
  };
}

export const BY_CURSOR = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

export const readsAnyOf =
  (changed: readonly Topic[]) =>
  ({ queryKey: [, topics] }: { queryKey: QueryKey }): boolean =>
    Array.isArray(topics) && changed.some(topic => topics.includes(topic));

export async function refreshTopics(
  client: QueryClient,
  changed: readonly Topic[],
): Promise<void> {
  await client.invalidateQueries({ predicate: readsAnyOf(changed) });
}
