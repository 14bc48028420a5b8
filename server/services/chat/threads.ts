/** How a thread begins: as an introduction, or with a challenge, which adopts the introduction. */
import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import type { Db } from '../../database/connection';
import {
  findAcquaintance,
  insertIntroduction,
  insertMatchThreads,
  type MatchPair,
} from '../../database/queries/threads';
import { lockUsers } from '../../database/queries/users';
import { INTRODUCTIONS_A_DAY } from '../../rules/chat';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';

export async function openChat(
  ctx: Context,
  userId: string,
  playerId: string,
): Promise<{ matchId: string }> {
  if (playerId === userId) throw new Refusal('own_profile');
  return ctx.db.transaction(async (tx) => {
    await lockUsers(tx, [userId, playerId]);
    const now = ctx.clock.now();
    const known = await findAcquaintance(tx, userId, playerId, later(now, -DAY));

    if (!known) throw new Refusal('player_not_found');
    if (known.matchId) return { matchId: known.matchId };
    if (known.paused) throw new Refusal('player_on_break');
    if (known.introductionsOpened >= INTRODUCTIONS_A_DAY)
      throw new Refusal('too_many_introductions', { max: INTRODUCTIONS_A_DAY });
    return { matchId: await insertIntroduction(tx, userId, playerId, now) };
  });
}

/** For challenges that have just been sent. A match that has its thread keeps it. */
export async function openMatchThread(tx: Db, matches: readonly MatchPair[]): Promise<void> {
  if (matches.length > 0) await insertMatchThreads(tx, matches);
}
