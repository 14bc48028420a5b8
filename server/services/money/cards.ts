/** The saved card. */
import type { SavedCard } from '@tamis/shared/api/money';
import type { Db } from '../../database/connection';
import {
  countHeldMatches,
  deleteCards,
  findSavedCard,
  isPaymentMethodStored,
} from '../../database/queries/cards';
import { enqueue } from '../../database/queries/queue';
import { lockUsers } from '../../database/queries/users';
import type { Context } from '../context';

export async function readSavedCard({ db }: Context, userId: string): Promise<SavedCard> {
  const card = await findSavedCard(db, userId);
  if (!card) return { card: null, heldMatches: 0 };
  const { brand, last4 } = card;
  return { card: { brand, last4 }, heldMatches: await countHeldMatches(db, userId) };
}

/** `ids` are the provider's ids of cards or bank accounts. */
export function enqueueMethodDeletions(tx: Db, ids: string[]): Promise<void> {
  return enqueue(
    tx,
    ids.map((id) => ({ task: 'deletePaymentMethod', payload: { id } })),
  );
}

/** Does nothing if the player has saved the same card or bank account again since its removal. */
export async function deletePaymentMethod(ctx: Context, { id }: { id: string }): Promise<void> {
  if (!(await isPaymentMethodStored(ctx.db, id))) await ctx.ports.payments.deletePaymentMethod(id);
}

/** Holds stay in place. When one is next renewed, the player is asked for a card. */
export function removeCards(ctx: Context, userId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    await enqueueMethodDeletions(tx, await deleteCards(tx, userId));
  });
}
