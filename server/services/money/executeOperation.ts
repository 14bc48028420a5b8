/** Executes one operation at the provider. It is idempotent, and runs outside any transaction. */
import { findPayoutAccount } from '../../database/queries/payoutAccounts';
import { readLocale } from '../../database/queries/users';
import type { HoldOrder, HoldState, TransferState } from '../../ports/money';
import { getNetCents, type MoneyFacts, type Operation } from '../../rules/money/facts';
import { CARD_PAGE_TIMEOUT } from '../../rules/money/planner';
import type { Context } from '../context';

/** The provider's state of the hold, payout or refund `id`. */
export type ProviderResult =
  { id: string; hold: HoldState } | { id: string; transfer: TransferState };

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
    lastsMs: CARD_PAGE_TIMEOUT,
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
    amountCents: getNetCents(facts),
  });
}

/** On a retry, reads the operation by its id before sending it again. */
export async function executeOperation(
  ctx: Context,
  facts: MoneyFacts,
  operation: Operation,
): Promise<ProviderResult> {
  const { payments } = ctx.ports;
  const { id, kind, holdId } = operation;
  const isRetry = operation.tries > 0;

  if (kind === 'payout') {
    const existing = isRetry && (await payments.readPayout(id));
    return { id, transfer: existing || (await payOut(ctx, facts, id)) };
  }
  if (kind === 'refund') {
    const existing = isRetry && (await payments.readRefund(id));
    const order = { id, holdId, matchId: facts.matchId, amountCents: facts.priceCents };
    return { id, transfer: existing || (await payments.refund(order)) };
  }

  const existing = isRetry && (await payments.readHold(holdId));
  if (kind === 'hold') return { id, hold: existing || (await placeHold(ctx, facts, id)) };
  const ended = existing && existing.status !== 'held' && existing.status !== 'waiting';
  return { id: holdId, hold: ended ? existing : await payments[kind](holdId) };
}
