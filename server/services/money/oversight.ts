/** What an operator sees of the money, and does to it. Changes expect the match to be locked. */
import { randomUUID } from 'node:crypto';
import type { Held } from '@tamis/shared/api/endpoint';
import { id, instant, type Page } from '@tamis/shared/api/fields';
import type { matchMoney, moneyAttention } from '@tamis/shared/api/money';
import { z } from 'zod';
import type { Db } from '../../database/connection';
import { findSavedCard } from '../../database/queries/cards';
import { insertHolds, listHolds } from '../../database/queries/holds';
import { listTransfers } from '../../database/queries/ledger';
import { dismissFailures, listOperations } from '../../database/queries/moneyOperations';
import { listAttention, readMoneyFacts, setPayoutHeld } from '../../database/queries/payments';
import { isOpen, unresolved } from '../../rules/money/facts';
import { readCursor, toPage } from '../../rules/paging';
import type { Context } from '../context';
import { planMoney, queueMoney, updateBooks } from './plan';

const attentionKey = z.tuple([instant, id]);

export async function holdPayout(ctx: Context, tx: Db, matchId: string): Promise<void> {
  await setPayoutHeld(tx, matchId, true);
  await planMoney(ctx, tx, [matchId]);
}

export async function releasePayout(ctx: Context, tx: Db, matchId: string): Promise<void> {
  await setPayoutHeld(tx, matchId, false);
  await planMoney(ctx, tx, [matchId]);
}

/**
 * Sends a failed payout or refund anew, tries the saved card for a refused charge, or asks again
 * about what is unresolved. Gives false when there is nothing of the kind.
 */
export async function retryMoney(ctx: Context, tx: Db, matchId: string): Promise<boolean> {
  const [facts] = await readMoneyFacts(tx, [matchId]);
  if (!facts) return false;
  const unsettled = facts.chargeStage === 'card_refused' && !facts.holds.some(isOpen);
  const card = unsettled && (await findSavedCard(tx, facts.payerId));
  const failed = facts.payoutStage === 'bank_refused' || facts.refundStage === 'refund_delayed';
  if (!card && !failed && !unresolved(facts)) return false;

  if (card) {
    const hold = { id: randomUUID(), matchId, source: 'renewal', cardId: card.id } as const;
    await insertHolds(tx, [hold], ctx.clock.now());
  }
  await dismissFailures(tx, [matchId], ['payout', 'refund']);
  await updateBooks(ctx, tx, [matchId]);
  await queueMoney(tx, [matchId]);
  return true;
}

export async function listMoneyNeedingAttention(
  ctx: Context,
  cursor?: string,
): Promise<Page<Held<typeof moneyAttention>>> {
  const rows = await listAttention(ctx.db, readCursor(cursor, attentionKey));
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
