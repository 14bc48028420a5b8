/** Reads one's own profile, and frames every edit of it. */
import type { HeldMe } from '@tamis/shared/api/profile';
import { levelAt } from '@tamis/shared/utils/sports';
import type { Db } from '../../database/connection';
import { findProfile, lockProfile, onboardIfComplete } from '../../database/queries/profile';
import { signal } from '../../database/queries/signals';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { getPhotoUrl } from '../playerDisplay';

export async function readMe(ctx: Context, userId: string): Promise<HeldMe> {
  const { photoId, levels, ...profile } = await findProfile(ctx.db, userId, ctx.clock.now());
  return {
    ...profile,
    photoUrl: getPhotoUrl(ctx, photoId),
    levels: levels.map(({ sport, ladderIndex }) => levelAt(sport, ladderIndex)),
  };
}

/** Has each of the user's phones read the profile again. */
export function announceEdit(tx: Db, userId: string): Promise<void> {
  return signal(tx, [{ type: 'changed', topic: 'me', userIds: [userId] }]);
}

/** Runs `edit` with the user locked, ends onboarding if nothing is missing, and gives the result. */
export async function editProfile(
  ctx: Context,
  userId: string,
  edit: (tx: Db, before: { onboarded: boolean }) => Promise<unknown>,
): Promise<HeldMe> {
  await ctx.db.transaction(async (tx) => {
    const before = await lockProfile(tx, userId);
    if (!before) throw new Refusal('unauthenticated');
    await edit(tx, before);
    if (!before.onboarded) await onboardIfComplete(tx, userId, ctx.clock.now());
    await announceEdit(tx, userId);
  });
  return readMe(ctx, userId);
}
