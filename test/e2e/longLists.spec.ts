import { randomUUID } from 'node:crypto';
import { HOUR } from '@tamis/shared/constants/durations';
import sql from 'sql-template-tag';
import { insertMatches } from '../../bench/population/matches';
import { button, expect, shown, tab, test } from './support/fixtures';

const ROW_COUNT = 2000;
const MAX_MOUNTED_ROWS = 120;
const MAX_PERSISTED_LENGTH = 200_000;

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
  // `startsInHours` counts from the system clock. The matches are past on the world's clock too.
  const latestHour = Math.min(0, (world.clock.now() - Date.now()) / HOUR);
  const matches = Array.from({ length: matchCount }, (_, index) => ({
    id: randomUUID(),
    challengerId: player.id,
    slicerId: index === matchCount - 1 ? zoe.id : bruno.id,
    state: 'completed',
    startsInHours: latestHour - 2 * (index + 1),
    messageCount,
  }));
  await world.db.transaction((tx) => insertMatches(tx, matches));
  return { player, matches };
}

function findList(rows) {
  return rows.first().evaluateHandle((row) => {
    let ancestor = row;
    while (getComputedStyle(ancestor).overflowY !== 'auto') ancestor = ancestor.parentElement;
    return ancestor;
  });
}

/** Scrolls until the list renders `endText`. Resolves with the peak number of mounted rows. */
function scrollToEnd(listHandle, endText) {
  return listHandle.evaluate(async (list, text) => {
    let peakMountedCount = 0;
    for (let frameIndex = 0; !list.textContent.includes(text); frameIndex++) {
      // Alternating by one pixel emits a scroll event on every frame, as a drag gesture does.
      list.scrollTop = list.scrollHeight - list.clientHeight - (frameIndex % 2);
      await new Promise(requestAnimationFrame);
      peakMountedCount = Math.max(peakMountedCount, list.firstElementChild.childElementCount);
    }
    return peakMountedCount;
  }, endText);
}

async function expectBoundedList(rows, endText) {
  const peakMountedCount = await scrollToEnd(await findList(rows), endText);
  expect(peakMountedCount).toBeGreaterThan(10);
  expect(peakMountedCount).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);

  const persistedCache = await rows.page().evaluate(() => localStorage['tamis.cache']);
  expect(persistedCache.length).toBeLessThanOrEqual(MAX_PERSISTED_LENGTH);
}

test.describe('2,000 rows scroll with a bounded number mounted and persisted', () => {
  test('in Discover', async ({ world, phone }) => {
    const player = await world.player();
    await insertCopiesOfPlayer(world, player);
    const page = await phone(player);

    await expectBoundedList(button(page, /Bruno/), 'everyone within 10');
  });

  test('in Matches, Chats and Wallet', async ({ world, phone }) => {
    test.slow();
    const { player } = await createPlayerWithMatches(world, { matchCount: ROW_COUNT });
    const matches = await phone(player, { path: '/matches' });
    const chats = await phone(player, { path: '/chats' });
    const wallet = await phone(player, { path: '/wallet' });
    await tab(matches, 'Past').click();

    // In parallel, because a list is idle between its render batches.
    await Promise.all(
      [matches, chats, wallet].map((page) => expectBoundedList(button(page, /Bruno/), 'Zoe')),
    );
  });

  test('in a chat', async ({ world, phone }) => {
    const history = { matchCount: 1, messageCount: ROW_COUNT };
    const { player, matches } = await createPlayerWithMatches(world, history);
    const page = await phone(player, { path: `/chat/${matches[0].id}` });

    await expectBoundedList(shown(page, `#${ROW_COUNT}`), 'Meet at a club');
  });
});

test('back at the top of Chats, the later pages are dropped and can load again', async ({
  world,
  phone,
}) => {
  const { player } = await createPlayerWithMatches(world, { matchCount: 100 });
  const page = await phone(player, { path: '/chats' });
  const list = await findList(button(page, /Bruno/));
  const getHeight = () => list.evaluate((element) => element.scrollHeight);
  await scrollToEnd(list, 'Zoe');
  const fullHeight = await getHeight();

  await list.evaluate((element) => (element.scrollTop = 0));

  await expect.poll(getHeight).toBeLessThan(fullHeight / 2);
  await scrollToEnd(list, 'Zoe');
});
