/** Serializes the query cache into one AsyncStorage value of bounded size. */
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const MAX_QUERY_COUNT = 80;
/** In UTF-16 code units, each at most 3 bytes of UTF-8. Android cannot read a value over 2 MB. */
const MAX_SERIALIZED_LENGTH = 500_000;

const LAUNCH_KEYS: unknown[] = ['GET /me', 'GET /chats', 'GET /matches', 'tamis.sport'];

/** Whether the tabs need the query to render at launch. Discover opens with no filter. */
function isLaunchQuery([route, input]: QueryKey): boolean {
  if (route !== 'GET /discover') return LAUNCH_KEYS.includes(route);
  const { sport: _, ...filters } = (input as { query: Record<string, unknown> }).query;
  return Object.values(filters).every((value) => value === undefined);
}

function comparePriority(a: PersistedQuery, b: PersistedQuery): number {
  return (
    Number(isLaunchQuery(b.queryKey)) - Number(isLaunchQuery(a.queryKey)) ||
    b.state.dataUpdatedAt - a.state.dataUpdatedAt
  );
}

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** A restored query renders its data at once, with no error, and refetches on mount. */
function toStaleSuccess({ state, ...query }: PersistedQuery): PersistedQuery {
  const data = keepFirstPage(state.data);
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, isInvalidated: true },
  };
}

/** Keeps the launch queries, then the most recently updated ones that fit. */
export function serializeCache(client: PersistedClient): string {
  const candidates = [...client.clientState.queries]
    .sort(comparePriority)
    .slice(0, MAX_QUERY_COUNT)
    .map(toStaleSuccess);

  const queries: PersistedQuery[] = [];
  let remainingLength = MAX_SERIALIZED_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
