import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { insertMatches } from '../../bench/population/matches';
import { button, expect, shown, tab, test } from './support/fixtures';

const ROW_COUNT = 2000;
const MAX_MOUNTED_ROWS = 120;

async function insertCopiesOfPlayer(world, { id }) {
  await world.db.run(sql`
    with copies as (
      insert into users (display_name, home_lat, home_lng, district_label, created_at,
                         last_active_at, onboarded_at)
      select 'Bruno', home_lat, home_lng, district_label, created_at, last_active_at, onboarded_at
      from users, generate_series(1, ${ROW_COUNT}) where id = ${id}
      returning id)
    insert into sport_levels (user_id, sport, ladder_index)
    select copies.id, sport, ladder_index from copies, sport_levels where user_id = ${id}`);
}

/** Completed matches, each with one Wallet row and one chat. Only the oldest is against Zoe. */
async function createPlayerWithMatches(world, { matchCount, messageCount = 0 }) {
  const player = await world.player();
  const bruno = await world.player({ displayName: 'Bruno' });
  const zoe = await world.player({ displayName: 'Zoe' });
  const matches = Array.from({ length: matchCount }, (_, index) => ({
    id: randomUUID(),
    challengerId: player.id,
    slicerId: index === matchCount - 1 ? zoe.id : bruno.id,
    state: 'completed',
    startsInHours: -2 * (index + 1) + (world.clock.now() - Date.now()) / 3_600_000,
    messageCount,
  }));
  await world.db.transaction((tx) => insertMatches(tx, matches));
  return { player, matches };
}

/** Scrolls the list that holds `row` until it renders `endText`. Returns the peak mounted count. */
function scrollToEnd(row, endText) {
  return row.evaluate(async (element, text) => {
    let list = element;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;

    let peakMountedCount = 0;
    while (!list.textContent.includes(text)) {
      list.scrollTop = list.scrollHeight;
      await new Promise(requestAnimationFrame);
      peakMountedCount = Math.max(peakMountedCount, list.firstElementChild.childElementCount);
    }
    return peakMountedCount;
  }, endText);
}

async function expectVirtualized(row, endText) {
  const peakMountedCount = await scrollToEnd(row.first(), endText);
  expect(peakMountedCount).toBeGreaterThan(10);
  expect(peakMountedCount).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);
}

test.describe('2,000 rows scroll with a bounded number mounted', () => {
  test('in Discover', async ({ world, phone }) => {
    const player = await world.player();
    await insertCopiesOfPlayer(world, player);
    const page = await phone(player);

    await expectVirtualized(button(page, /Bruno/), 'everyone within 10');
  });

  test('in Matches', async ({ world, phone }) => {
    const { player } = await createPlayerWithMatches(world, { matchCount: ROW_COUNT });
    const page = await phone(player, { path: '/matches' });
    await tab(page, 'Past').click();

    await expectVirtualized(button(page, /Bruno/), 'Zoe');
  });

  test('in Chats', async ({ world, phone }) => {
    const { player } = await createPlayerWithMatches(world, { matchCount: ROW_COUNT });
    const page = await phone(player, { path: '/chats' });

    await expectVirtualized(button(page, /Bruno/), 'Zoe');
  });

  test('in Wallet', async ({ world, phone }) => {
    const { player } = await createPlayerWithMatches(world, { matchCount: ROW_COUNT });
    const page = await phone(player, { path: '/wallet' });

    await expectVirtualized(button(page, /Bruno/), 'Zoe');
  });

  test('in a chat', async ({ world, phone }) => {
    const history = { matchCount: 1, messageCount: ROW_COUNT };
    const { player, matches } = await createPlayerWithMatches(world, history);
    const page = await phone(player, { path: `/chat/${matches[0].id}` });

    await expectVirtualized(shown(page, `#${ROW_COUNT}`), 'Meet at a club');
  });
});
