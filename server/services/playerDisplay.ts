/** The name and photo of a player, as displayed to other players. */
import type { Partner } from '@tamis/shared/api/fields';
import type { Locale, Localized } from '@tamis/shared/constants/locales';
import type { Context } from './context';

const DELETED_PLAYER: Localized = { en: 'Deleted player', fr: 'Joueur supprimé' };

export function getPhotoUrl(ctx: Context, photoId: string | null): string | null {
  return photoId && `${ctx.config.publicUrl}/photos/${photoId}`;
}

/** A partner's `displayName` is null only if their account is deleted. */
export function getDisplayName(displayName: string | null, locale: Locale): string {
  return displayName ?? DELETED_PLAYER[locale];
}

export function toPartner(
  ctx: Context,
  user: { id: string; displayName: string | null; photoId: string | null },
  locale: Locale,
): Partner {
  return {
    id: user.id,
    displayName: getDisplayName(user.displayName, locale),
    photoUrl: getPhotoUrl(ctx, user.photoId),
    deleted: user.displayName === null,
  };
}
