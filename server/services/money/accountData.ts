/** The payment part of exporting and deleting an account. */
import { readInBatches } from '../../database/batches';
import type { Db } from '../../database/connection';
import { deleteCards } from '../../database/queries/cards';
import { lockUnpaidMatches } from '../../database/queries/payments';
import {
  deletePayoutAccount,
  deletePayoutLink,
  findPayoutAccount,
} from '../../database/queries/payoutAccounts';
import { pageOfTransactions, type TransactionRow } from '../../database/queries/wallet';
import type { Context } from '../context';
import { readSavedCard } from './cards';
import { enqueueMethodDeletions, enqueueMethodErasure } from './methodDeletion';
import { enqueuePayments } from './planPayments';

/** Keeps the ledger. Payouts that are still owed to `userId` are flagged for the operator. */
export async function erasePaymentData(tx: Db, userId: string): Promise<void> {
  const unpaid = await lockUnpaidMatches(tx, userId);
  await deletePayoutLink(tx, userId);
  await enqueueMethodDeletions(tx, [
    ...(await deleteCards(tx, userId)),
    ...(await deletePayoutAccount(tx, userId)),
  ]);
  await enqueueMethodErasure(tx, userId);
  await enqueuePayments(tx, unpaid);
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
