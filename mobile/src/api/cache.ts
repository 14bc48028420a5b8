/** The server's answers, kept in memory and on the device so that lists show at once and offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Route } from '@tamis/shared/api';
import { DAY, SECOND } from '@tamis/shared/constants/durations';
import type { Topic } from '@tamis/shared/constants/topics';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { appVersion } from '../config/build';
import type { Input, Output } from './client';
import type { ApiError } from './errors';
import { serializeCache } from './serializeCache';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const LIFETIME = 14 * DAY;

const ROUTES_BY_TOPIC: Record<Topic, RegExp> = {
  // A match also takes a shared time, and the place of a proposal.
  matches: /^GET \/(matches(?!.*messages)|suggestions|players)/,
  wallet: /^GET \/wallet/,
  chats: /^GET \/chats/,
  // Whom one finds, and at what price, follows from one's own profile.
  me: /^GET \/(me|subscription|discover|suggestions|players)/,
};

export function createCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 10 * SECOND, gcTime: LIFETIME },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function refreshTopics(cache: QueryClient, topics: readonly Topic[]): Promise<void> {
  return cache.invalidateQueries({
    predicate: ({ queryKey: [route] }) =>
      topics.some((topic) => ROUTES_BY_TOPIC[topic].test(String(route))),
  });
}

/** Stores `data` as the response of `useApiQuery(route, input)`, checked against the contract. */
export function setRouteData<R extends Route>(
  cache: QueryClient,
  route: R,
  input: Input<R>,
  data: Output<R>,
): void {
  cache.setQueryData<unknown>([route, input], data);
}

/** Drops the pages of `route` after the first `pageCount`, which a refetch would all request. */
export function trimPages(cache: QueryClient, route: Route, pageCount: number): void {
  cache.setQueriesData<InfiniteData<unknown>>({ queryKey: [route] }, (data) =>
    data && data.pages.length > pageCount
      ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
      : undefined,
  );
}

export function storedCache(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'tamis.cache',
      serialize: serializeCache,
    }),
    maxAge: LIFETIME,
    buster: appVersion,
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => Boolean(state.data) },
  };
}
