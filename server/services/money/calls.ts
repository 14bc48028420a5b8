/** Carries out an operation at the provider. No transaction is open, and a repeat is harmless. */
import { findPayoutAccount } from '../../database/queries/payoutAccounts';
import { readLocale } from '../../database/queries/payments';
import type { HoldOrder, HoldState, TransferState } from '../../ports/money';
import { netCents, type MoneyFacts, type Operation } from '../../rules/money/facts';
import { CARD_PAGE_LIFE } from '../../rules/money/nextStep';
import type { Context } from '../context';

/** What the provider says of one of our holds, payouts or refunds. */
export type Finding = { id: string; hold: HoldState } | { id: string; transfer: TransferState };

async function placeHold(ctx: Context, facts: MoneyFacts, id: string): Promise<HoldState> {
  const { matchId, payerId, priceCents, holds } = facts;
  // Once the match needs no hold, the order names no card, so no funds are reserved. It is still
  // placed, and then released, so that a delayed request with the same `id` cannot succeed.
  const hold = facts.goal === 'return' ? undefined : holds.find((each) => each.id === id);
  const order: HoldOrder = {
    id,
    matchId,
    payerId,
    amountCents: priceCents,
    cardId: hold?.cardId ?? null,
  };
  if (hold?.source === 'renewal') {
    return order.cardId ? ctx.ports.payments.placeHold(order) : { status: 'rejected' };
  }
  const visit = {
    locale: await readLocale(ctx.db, payerId),
    returnUrl: `${ctx.config.publicUrl}/payments/return/${id}`,
    lastsMs: CARD_PAGE_LIFE,
  };
  return ctx.ports.payments.placeHold({ ...order, visit });
}

async function payOut(ctx: Context, facts: MoneyFacts, id: string): Promise<TransferState> {
  const { matchId, payeeId } = facts;
  const account = await findPayoutAccount(ctx.db, payeeId);
  if (!account) return 'rejected';
  const { providerAccountId: accountId, holder } = account;
  return ctx.ports.payments.payOut({
    id,
    matchId,
    payeeId,
    accountId,
    holder,
    amountCents: netCents(facts),
  });
}

/** After a try whose outcome is unknown, reads by id before it asks again. */
export async function carryOut(
  ctx: Context,
  facts: MoneyFacts,
  operation: Operation,
): Promise<Finding> {
  const { payments } = ctx.ports;
  const { id, kind, holdId } = operation;
  const tried = operation.tries > 0;

  if (kind === 'payout') {
    const known = tried && (await payments.readPayout(id));
    return { id, transfer: known || (await payOut(ctx, facts, id)) };
  }
  if (kind === 'refund') {
    const known = tried && (await payments.readRefund(id));
    const order = { id, holdId, matchId: facts.matchId, amountCents: facts.priceCents };
    return { id, transfer: known || (await payments.refund(order)) };
  }

  const known = tried && (await payments.readHold(holdId));
  if (kind === 'hold') return { id, hold: known || (await placeHold(ctx, facts, id)) };
  const ended = known && known.status !== 'held' && known.status !== 'waiting';
  return { id: holdId, hold: ended ? known : await payments[kind](holdId) };
}
