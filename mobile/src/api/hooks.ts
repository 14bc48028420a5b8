/** The contract's routes as React hooks. A query's key is `[route, input]`. */
import type { Route } from '@tamis/shared/api';
import type { Page } from '@tamis/shared/api/fields';
import type { Topic } from '@tamis/shared/constants/topics';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRuntime } from '../contexts/RuntimeContext';
import { refreshTopics } from './cache';
import type { Input, Output } from './client';
import type { ApiError } from './errors';

type Read = Extract<Route, `GET ${string}`>;
type ItemOf<R extends Route> = Output<R> extends Page<infer Item> ? Item : never;

export function useApiQuery<R extends Read>(
  route: R,
  input: Input<R>,
  options?: Omit<UseQueryOptions<Output<R>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Output<R>> {
  const { client } = useRuntime();
  return useQuery({
    queryKey: [route, input],
    queryFn: () => client.call(route, input),
    ...options,
  });
}

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** For a list that takes a `cursor`. Its `data` is the items of all the pages read so far. */
export function usePagedQuery<R extends Read>(
  route: R,
  input: Input<R> & { query: object },
  options?: { enabled?: boolean },
): UseInfiniteQueryResult<ItemOf<R>[]> {
  const { client } = useRuntime();
  return useInfiniteQuery({
    queryKey: [route, input, 'pages'],
    // A refetch requests every loaded page in turn. `signal` stops one that is superseded.
    queryFn: ({ pageParam: cursor, signal }) =>
      client.call(route, { ...input, query: { ...input.query, cursor } }, signal) as Promise<
        Page<ItemOf<R>>
      >,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    ...options,
  });
}

export type ApiMutation<R extends Route> = UseMutationResult<Output<R>, ApiError, Input<R>>;

interface WriteOptions<R extends Route> extends Omit<
  UseMutationOptions<Output<R>, ApiError, Input<R>>,
  'mutationFn' | 'onSettled'
> {
  /** Read again afterwards, also after a refusal, which often means that they had changed. */
  changes?: readonly Topic[];
}

export function useApiMutation<R extends Route>(
  route: R,
  { changes = [], ...options }: WriteOptions<R> = {},
): ApiMutation<R> {
  const { client, cache } = useRuntime();
  return useMutation({
    mutationFn: (input) => client.call(route, input),
    onSettled: () => void refreshTopics(cache, changes),
    ...options,
  });
}
