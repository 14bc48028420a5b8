/** Levels move money, so once a player is onboarded every change of one is on record. */
import type { Page } from '@tamis/shared/api/fields';
import type { HeldMe } from '@tamis/shared/api/profile';
import { LADDERS, SPORTS, type Sport } from '@tamis/shared/constants/sports';
import { isOnLadder } from '@tamis/shared/utils/profile';
import { levelAt } from '@tamis/shared/utils/sports';
import type { Db } from '../../database/connection';
import {
  dropOtherSports,
  findLevel,
  listLevelChanges,
  recordLevelChanges,
  writeLevels,
  type LevelRow,
} from '../../database/queries/levels';
import { lockUsers } from '../../database/queries/users';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { announceEdit, editProfile } from './me';

export function listLadders(): Page<{ sport: Sport; labels: string[] }> {
  return { items: SPORTS.map((sport) => ({ sport, labels: LADDERS[sport] })), nextCursor: null };
}

export function replaceLevels(ctx: Context, userId: string, levels: LevelRow[]): Promise<HeldMe> {
  const sports = levels.map(({ sport }) => sport);
  return editProfile(ctx, userId, async (tx, { onboarded }) => {
    if (onboarded) await recordLevelChanges(tx, userId, levels, ctx.clock.now());
    await dropOtherSports(tx, userId, sports, { remember: onboarded });
    await writeLevels(tx, userId, levels);
  });
}

/** An operator's correction. False if the level was already that one. */
export async function correctLevel(
  ctx: Context,
  tx: Db,
  userId: string,
  sport: Sport,
  ladderIndex: number,
): Promise<boolean> {
  const level = { sport, ladderIndex };
  if (!isOnLadder(level)) throw new Refusal('level_off_ladder', {}, 'ladderIndex');
  await lockUsers(tx, [userId]);
  const held = await findLevel(tx, userId, sport);
  if (!held) throw new Refusal('sport_not_in_profile');
  if (held.ladderIndex === ladderIndex) return false;

  await recordLevelChanges(tx, userId, [level], ctx.clock.now());
  await writeLevels(tx, userId, [level]);
  await announceEdit(tx, userId);
  return true;
}

export async function exportLevelChanges(
  db: Db,
  userId: string,
): Promise<{ sport: Sport; from: string; to: string; changedAt: Date }[]> {
  return (await listLevelChanges(db, userId)).map(({ sport, fromIndex, toIndex, changedAt }) => ({
    sport,
    from: levelAt(sport, fromIndex).label,
    to: levelAt(sport, toIndex).label,
    changedAt,
  }));
}
