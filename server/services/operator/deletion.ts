/** Deletes the account of someone who no longer has the app and has asked support. */
import { findAddressee } from '../../database/queries/operatorPlayers';
import { lockUsers } from '../../database/queries/users';
import { eraseAccount } from '../account/deletion';
import type { Context } from '../context';
import { logAction, type Order } from './actionLog';
import { readPlayerSummary, type PlayerSummary } from './players';

export async function deletePlayer(
  ctx: Context,
  order: Order,
): Promise<PlayerSummary & { changed: boolean }> {
  const playerId = order.id;
  const changed = await ctx.db.transaction(async (tx) => {
    await lockUsers(tx, [playerId]);
    if (!(await findAddressee(tx, playerId))) return false;
    await eraseAccount(ctx, tx, playerId);
    await logAction(ctx, tx, order, { action: 'delete_account', playerId });
    return true;
  });
  return { ...(await readPlayerSummary(ctx, playerId)), changed };
}
