/** The saved card. */
import type { SavedCard } from '@tamis/shared/api/money';
import { countHeldMatches, deleteCards, findSavedCard } from '../../database/queries/cards';
import { lockUsers } from '../../database/queries/users';
import type { Context } from '../context';
import { enqueueMethodDeletions } from './methodDeletion';

export async function readSavedCard({ db }: Context, userId: string): Promise<SavedCard> {
  const card = await findSavedCard(db, userId);
  if (!card) return { card: null, heldMatches: 0 };
  const { brand, last4 } = card;
  return { card: { brand, last4 }, heldMatches: await countHeldMatches(db, userId) };
}

/** Holds stay in place. When one is next renewed, the player is asked for a card. */
export function removeCards(ctx: Context, userId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    await enqueueMethodDeletions(tx, await deleteCards(tx, userId));
  });
}
