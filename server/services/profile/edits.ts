/** Changes to one's name, home, preferences and week. */
import type { HeldMe, ProfileEdit } from '@tamis/shared/api/profile';
import type { Slot } from '@tamis/shared/utils/week';
import { updateProfile, writeSlots } from '../../database/queries/profile';
import { isAbusiveName } from '../../rules/abusiveNames';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { settleHome } from '../places/geocoder';
import { editProfile } from './me';

export async function changeProfile(
  ctx: Context,
  userId: string,
  edit: ProfileEdit,
): Promise<HeldMe> {
  if (edit.displayName && isAbusiveName(edit.displayName))
    throw new Refusal('name_abusive', {}, 'displayName');
  const home = edit.home && (await settleHome(ctx, edit.home));
  return editProfile(ctx, userId, (tx) =>
    updateProfile(tx, userId, { ...edit, home }, ctx.clock.now()),
  );
}

export function replaceSlots(ctx: Context, userId: string, slots: Slot[]): Promise<HeldMe> {
  return editProfile(ctx, userId, (tx) => writeSlots(tx, userId, slots));
}
