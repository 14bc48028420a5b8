/** Blocks. Search, profiles, chat and matches each read them; nobody is told of one. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { Page } from '@tamis/shared/api/fields';
import type { blockedPlayer, blockStatus } from '@tamis/shared/api/safety';
import type { Db } from '../../database/connection';
import {
  countBlocks,
  deleteBlock,
  findNextMatch,
  hasBlocked,
  insertBlock,
  pageOfBlocks,
} from '../../database/queries/blocks';
import { signal } from '../../database/queries/signals';
import { isPlayer, lockUsers } from '../../database/queries/users';
import { readCursor, timeAndIdKey, toPage } from '../../rules/paging';
import { Refusal } from '../../rules/refusal';
import type { Caller } from '../callers';
import type { Context } from '../context';
import { closeOpenProposals } from '../matches/bulkCancellation';
import { toPartner } from '../playerDisplay';

/** There is no limit by the day: someone who needs to block is never made to wait. */
const MAX_BLOCKS = 1000;

function refreshBoth(tx: Db, userIds: string[]): Promise<void> {
  const topics = ['me', 'chats', 'matches'] as const;
  return signal(
    tx,
    topics.map((topic) => ({ type: 'changed', topic, userIds })),
  );
}

/** Locks a player and the one that they block or report. */
export async function lockAgainst(tx: Db, userId: string, otherId: string): Promise<void> {
  if (userId === otherId) throw new Refusal('aimed_at_oneself');
  await lockUsers(tx, [userId, otherId]);
  if (!(await isPlayer(tx, otherId))) throw new Refusal('player_not_found');
}

/** Both users are locked already. */
export async function placeBlock(
  ctx: Context,
  tx: Db,
  userId: string,
  otherId: string,
): Promise<void> {
  if (!(await insertBlock(tx, userId, otherId, ctx.clock.now()))) return;
  if ((await countBlocks(tx, userId)) > MAX_BLOCKS)
    throw new Refusal('too_many_blocks', { max: MAX_BLOCKS });
  await closeOpenProposals(ctx, tx, userId, otherId);
  await refreshBoth(tx, [userId, otherId]);
}

export function blockPlayer(ctx: Context, userId: string, otherId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockAgainst(tx, userId, otherId);
    await placeBlock(ctx, tx, userId, otherId);
  });
}

export function unblockPlayer(ctx: Context, userId: string, otherId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    if (await deleteBlock(tx, userId, otherId)) await refreshBoth(tx, [userId, otherId]);
  });
}

export async function readBlock(
  ctx: Context,
  userId: string,
  otherId: string,
): Promise<Held<typeof blockStatus>> {
  const [blocked, nextMatch = null] = await Promise.all([
    hasBlocked(ctx.db, userId, otherId),
    findNextMatch(ctx.db, [userId, otherId], ctx.clock.now()),
  ]);
  return { blocked, nextMatch };
}

export async function listBlockedPlayers(
  ctx: Context,
  caller: Caller,
  cursor: string | undefined,
): Promise<Page<Held<typeof blockedPlayer>>> {
  const rows = await pageOfBlocks(ctx.db, caller.id, readCursor(cursor, timeAndIdKey));
  const players = rows.map((row) => ({
    ...toPartner(ctx, row, caller.locale),
    blockedAt: row.blockedAt,
  }));
  return toPage(players, (last) => [last.blockedAt, last.id]);
}
