import {
  QueryClient,
  type FetchQueryOptions,
  type QueryKey,
} from '@tanstack/react-query';
import type { User } from '../../../../core/contracts/accounts';
import { LARGEST_PAGE, type Page } from '../../../../core/contracts/fields';
import type { Operation, Topic } from '../../../../core/contracts/operation';
import { serviceToken } from '../../application/services';
import type { Api } from '../http/api';
import { ownerKey } from '../session/session';

const FRESH_FOR_MS = 15_000;
const KEPT_FOR_MS = 3_600_000;

export const QUERY_CLIENT = serviceToken<QueryClient>('queryClient');

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    // Each read tries once, even offline, so a screen with nothing cached shows why and does not spin.
    defaultOptions: {
      queries: {
        networkMode: 'offlineFirst',
        retry: false,
        staleTime: FRESH_FOR_MS,
        gcTime: KEPT_FOR_MS,
      },
    },
  });

export interface Read {
  operation: Operation;
  input: Record<string, unknown>;
  shape: 'record' | 'pages' | 'wholeList';
}

/** Answers differ by user, company and role, so none is ever served to another. */
export const queryKeyOf = (
  user: User | null,
  { operation, input, shape }: Read,
): QueryKey => [
  `${ownerKey(user)}:${user?.role}`,
  operation.reads ?? [],
  operation.path,
  shape,
  input,
];

async function fetchWholeList(
  api: Api,
  { operation, input }: Read,
): Promise<unknown[]> {
  const items: unknown[] = [];
  let cursor: string | null = null;
  do {
    const page = (await api.call(operation, {
      ...input,
      limit: LARGEST_PAGE,
      cursor,
    })) as Page<unknown>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const queryOf = <Data>(
  api: Api,
  user: User | null,
  read: Read,
): FetchQueryOptions<Data> => ({
  queryKey: queryKeyOf(user, read),
  queryFn: () =>
    (read.shape === 'wholeList'
      ? fetchWholeList(api, read)
      : api.call(read.operation, read.input)) as Promise<Data>,
});

export const refreshTopics = (
  client: QueryClient,
  changed: readonly Topic[],
): Promise<void> =>
  client.invalidateQueries({
    predicate: ({ queryKey: [, topics] }) =>
      Array.isArray(topics) && changed.some(topic => topics.includes(topic)),
  });
