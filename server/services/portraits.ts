/** How a player appears to others. */
import type { Partner } from '@tamis/shared/api/fields';
import type { Locale, Localized } from '@tamis/shared/constants/locales';
import type { Context } from './context';

const DELETED_PLAYER: Localized = { en: 'Deleted player', fr: 'Joueur supprimé' };

export function photoUrl(ctx: Context, photoId: string | null): string | null {
  return photoId && `${ctx.config.publicUrl}/photos/${photoId}`;
}

/** Of those who have met another player, only the deleted have no name. */
export function shownName(displayName: string | null, locale: Locale): string {
  return displayName ?? DELETED_PLAYER[locale];
}

export function toPartner(
  ctx: Context,
  user: { id: string; displayName: string | null; photoId: string | null },
  locale: Locale,
): Partner {
  return {
    id: user.id,
    displayName: shownName(user.displayName, locale),
    photoUrl: photoUrl(ctx, user.photoId),
    deleted: user.displayName === null,
  };
}
