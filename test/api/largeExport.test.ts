import { randomUUID } from 'node:crypto';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { insertMatches } from '../../bench/population/matches';
import { BATCH_SIZE } from '../../server/database/batches';
import { fileWorld } from '../support/fileWorld';

const MATCH_COUNT = BATCH_SIZE + 1;

const world = fileWorld();
let slicer, exported;

// Every match has the same timestamps, so each batch boundary falls between tied rows.
beforeAll(async () => {
  slicer = await world.player();
  const challenger = await world.player();
  const fixtures = Array.from({ length: MATCH_COUNT }, () => ({
    id: randomUUID(),
    challengerId: challenger.id,
    slicerId: slicer.id,
    state: 'completed',
    startsInHours: -2,
    messageCount: 4,
  }));
  await world.db.transaction((tx) => insertMatches(tx, fixtures));
  exported = await slicer.get('/me/export');
});

function expectDistinctItems(items, expectedCount) {
  expect(items).toHaveLength(expectedCount);
  expect(new Set(items.map((item) => JSON.stringify(item))).size).toBe(expectedCount);
}

test('an export of several batches holds each match once', () => {
  expectDistinctItems(exported.matches, MATCH_COUNT);
});

test('an export of several batches holds each of the player’s messages once', () => {
  expectDistinctItems(exported.messages, 2 * MATCH_COUNT);
});

test('an export of several batches holds each payout and commission once', () => {
  expectDistinctItems(exported.money.transactions, 2 * MATCH_COUNT);
});

test('a query that fails during the export aborts the response', async () => {
  const logError = vi.spyOn(world.ctx.log, 'error').mockImplementation(() => undefined);
  await world.db.pool.query('alter table messages rename to unavailable_messages');
  onTestFinished(() => world.db.pool.query('alter table unavailable_messages rename to messages'));

  const response = await fetch(`${world.url}/me/export`, {
    headers: { authorization: `Bearer ${slicer.token}` },
  });

  await expect(response.text()).rejects.toThrow('terminated');
  expect(logError).toHaveBeenCalledWith(expect.anything(), 'response stream failed');
});
