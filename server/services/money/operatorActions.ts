/** An operator's reads and changes of payments. A change requires the match to be locked. */
import { randomUUID } from 'node:crypto';
import type { Held } from '@tamis/shared/api/endpoint';
import type { Page } from '@tamis/shared/api/fields';
import type { matchMoney, moneyAttention } from '@tamis/shared/api/money';
import type { Db } from '../../database/connection';
import { findSavedCard } from '../../database/queries/cards';
import { insertHolds, listHolds } from '../../database/queries/holds';
import { listTransfers } from '../../database/queries/ledger';
import { dismissFailures, listOperations } from '../../database/queries/moneyOperations';
import { listAttention, readMoneyFacts, setPayoutHeld } from '../../database/queries/payments';
import { findPendingOperation, isOpen } from '../../rules/money/facts';
import { readCursor, timeAndIdKey, toPage } from '../../rules/paging';
import type { Context } from '../context';
import { enqueuePayments, planPayments, updatePayments } from './planPayments';

export async function holdPayout(ctx: Context, tx: Db, matchId: string): Promise<void> {
  await setPayoutHeld(tx, matchId, true);
  await planPayments(ctx, tx, [matchId]);
}

export async function releasePayout(ctx: Context, tx: Db, matchId: string): Promise<void> {
  await setPayoutHeld(tx, matchId, false);
  await planPayments(ctx, tx, [matchId]);
}

/**
 * Retries a failed payout or refund, a refused charge on the saved card, or a pending operation.
 * Returns false if there is nothing to retry.
 */
export async function retryPayment(ctx: Context, tx: Db, matchId: string): Promise<boolean> {
  const [facts] = await readMoneyFacts(tx, [matchId]);
  if (!facts) return false;
  const unsettled = facts.chargeStage === 'card_refused' && !facts.holds.some(isOpen);
  const card = unsettled && (await findSavedCard(tx, facts.payerId));
  const failed = facts.payoutStage === 'bank_refused' || facts.refundStage === 'refund_delayed';
  if (!card && !failed && !findPendingOperation(facts)) return false;

  if (card) {
    const hold = { id: randomUUID(), matchId, source: 'renewal', cardId: card.id } as const;
    await insertHolds(tx, [hold], ctx.clock.now());
  }
  await dismissFailures(tx, [matchId], ['payout', 'refund']);
  await updatePayments(ctx, tx, [matchId]);
  await enqueuePayments(tx, [matchId]);
  return true;
}

export async function listMoneyNeedingAttention(
  ctx: Context,
  cursor?: string,
): Promise<Page<Held<typeof moneyAttention>>> {
  const rows = await listAttention(ctx.db, readCursor(cursor, timeAndIdKey));
  return toPage(rows, ({ since, matchId }) => [since, matchId]);
}

export async function readMatchMoney(db: Db, matchId: string): Promise<Held<typeof matchMoney>> {
  const [facts] = await readMoneyFacts(db, [matchId]);
  return {
    payoutHeld: facts?.payoutHeld ?? false,
    holds: await listHolds(db, matchId),
    operations: await listOperations(db, matchId),
    ledger: await listTransfers(db, matchId),
  };
}
