/** Money's part in deleting and exporting an account. */
import { readInBatches } from '../../database/batches';
import type { Db } from '../../database/connection';
import { deleteCards } from '../../database/queries/cards';
import {
  deletePayoutAccount,
  deletePayoutLink,
  findPayoutAccount,
} from '../../database/queries/payoutAccounts';
import { lockUnpaidMatches } from '../../database/queries/payments';
import { pageOfTransactions, type TransactionRow } from '../../database/queries/wallet';
import type { Context } from '../context';
import { forgetAtProvider, readSavedCard } from './cards';
import { queueMoney } from './plan';

export { heldPayoutCents } from '../../database/queries/wallet';

/** The ledger stays. What the player was still owed goes to the operator's attention. */
export async function erasePayer(tx: Db, userId: string): Promise<void> {
  const unpaid = await lockUnpaidMatches(tx, userId);
  await deletePayoutLink(tx, userId);
  await forgetAtProvider(tx, [
    ...(await deleteCards(tx, userId)),
    ...(await deletePayoutAccount(tx, userId)),
  ]);
  await queueMoney(tx, unpaid);
}

export async function exportMoney(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const [{ card }, account] = await Promise.all([
    readSavedCard(ctx, userId),
    findPayoutAccount(ctx.db, userId),
  ]);
  return {
    card,
    payoutAccount: account ? { ...account.holder, ibanLast4: account.last4 } : null,
    transactions: readInBatches<TransactionRow, object>(
      ({ after, limit }) =>
        pageOfTransactions(ctx.db, userId, after && [after.at, after.id], limit),
      ({ partner, ...transaction }) => transaction,
    ),
  };
}
