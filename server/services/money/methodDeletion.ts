/** Deletes cards and bank accounts at the provider, through the job queue. */
import type { Db } from '../../database/connection';
import { isPaymentMethodStored } from '../../database/queries/cards';
import { enqueue } from '../../database/queries/queue';
import type { Context } from '../context';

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

/** Also reaches a card whose id was never stored, such as one entered on an abandoned card page. */
export function enqueueMethodErasure(tx: Db, userId: string): Promise<void> {
  return enqueue(tx, [{ task: 'eraseAllPaymentMethods', payload: { userId } }]);
}

export async function eraseAllPaymentMethods(
  { ports: { payments } }: Context,
  { userId }: { userId: string },
): Promise<void> {
  for (const id of await payments.listPaymentMethods(userId))
    await payments.deletePaymentMethod(id);
}
