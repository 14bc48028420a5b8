import { dehydrate, QueryClient } from '@tanstack/react-query';
import { serializeCache } from '../serializeCache';

const DISCOVER_KEY = ['GET /discover', { query: { sport: 'tennis' } }, 'pages'];

/** `entries` are `[queryKey, data]` pairs, oldest first. */
function serializeEntries(entries) {
  const cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach(([key, data], index) => cache.setQueryData(key, data, { updatedAt: index + 1 }));
  return serializeCache({ buster: '', timestamp: 0, clientState: dehydrate(cache) });
}

const parseQueries = (serialized) => JSON.parse(serialized).clientState.queries;
const parseKeys = (serialized) => parseQueries(serialized).map(({ queryKey }) => queryKey);

/** 100 chats, each with 50 messages of the maximum length in 3-byte characters. */
const LARGE_CHATS = Array.from({ length: 100 }, (_, id) => [
  ['GET /matches/:id/messages', { params: { id } }],
  { pages: [Array(50).fill({ body: '球'.repeat(1000) })], pageParams: [] },
]);

test('the serialized cache stays under the 2 MB that Android can read', () => {
  expect(Buffer.byteLength(serializeEntries(LARGE_CHATS))).toBeLessThan(2_000_000);
});

test('the oldest queries are evicted first', () => {
  const keys = parseKeys(serializeEntries(LARGE_CHATS));

  expect(keys).toContainEqual(LARGE_CHATS.at(-1)[0]);
  expect(keys).not.toContainEqual(LARGE_CHATS[0][0]);
});

test('newer searches evict neither the user nor unfiltered Discover', () => {
  const page = { pages: [{ items: [] }], pageParams: [null] };
  const filteredSearches = Array.from({ length: 100 }, (_, maxKm) => [
    ['GET /discover', { query: { sport: 'tennis', maxKm } }, 'pages'],
    page,
  ]);

  const keys = parseKeys(
    serializeEntries([[['GET /me', {}], { id: 'lea' }], [DISCOVER_KEY, page], ...filteredSearches]),
  );

  expect(keys).toContainEqual(['GET /me', {}]);
  expect(keys).toContainEqual(DISCOVER_KEY);
});

test('only the first page of a list is persisted', () => {
  const data = { pages: [{ items: [1] }, { items: [2] }], pageParams: [null, 'cursor'] };

  const [query] = parseQueries(serializeEntries([[DISCOVER_KEY, data]]));

  expect(query.state.data).toEqual({ pages: [{ items: [1] }], pageParams: [null] });
});
