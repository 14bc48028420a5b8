/** The Challenger gives a card: to send, to accept, to replace a hold or to settle a refused charge. */
import { randomUUID } from 'node:crypto';
import type { Authorization, AuthorizeBody } from '@tamis/shared/api/money';
import { HOUR } from '@tamis/shared/constants/durations';
import type { Db } from '../../database/connection';
import { findSavedCard } from '../../database/queries/cards';
import { findHold, insertHolds, setHoldStatus } from '../../database/queries/holds';
import { readMoneyFacts, setDeclined } from '../../database/queries/payments';
import { isBeingPlaced, type MoneyFacts } from '../../rules/money/facts';
import {
  getAuthorizationProgress,
  type AuthorizationProgress,
} from '../../rules/money/paymentStatus';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { withLockedMatch } from '../matches/locking';
import { assertMayPay } from './debts';
import { updatePayments } from './planPayments';
import { processPayment } from './processPayment';
import { assertReturnsToApp } from './returnUrl';

const MAX_TRIES_AN_HOUR = 10;

function asPayer<Result>(
  ctx: Context,
  userId: string,
  matchId: string,
  work: (tx: Db, facts: MoneyFacts) => Promise<Result>,
): Promise<Result> {
  return withLockedMatch(ctx, matchId, userId, async (tx) => {
    const [facts] = await readMoneyFacts(tx, [matchId]);
    if (facts?.payerId !== userId) throw new Refusal('nothing_to_pay');
    if (facts.goal === 'return') throw new Refusal('payment_closed');
    return work(tx, facts);
  });
}

/** A decline is told once. */
async function takeProgress(tx: Db, facts: MoneyFacts): Promise<AuthorizationProgress> {
  const progress = getAuthorizationProgress(facts);
  if (progress.status === 'declined') await setDeclined(tx, facts.matchId, false);
  return progress;
}

/** Asks the provider about a hold that is under way, without waiting for its webhook. */
async function follow(
  ctx: Context,
  userId: string,
  matchId: string,
): Promise<AuthorizationProgress> {
  const known = await asPayer(ctx, userId, matchId, takeProgress);
  if (known.status !== 'pending' && known.status !== 'requires_action') return known;
  await processPayment(ctx, matchId);
  return asPayer(ctx, userId, matchId, takeProgress);
}

async function requestHold(
  ctx: Context,
  tx: Db,
  facts: MoneyFacts,
  body: AuthorizeBody,
): Promise<void> {
  const { matchId, payerId, holds } = facts;
  const { status } = getAuthorizationProgress(facts);
  // Choosing a card gives up a page that was left open; nothing else starts a second hold.
  if (status === 'authorized' || status === 'pending') return;
  if (status !== 'none' && !body.card) return;
  if (facts.goal === 'hold' && facts.funding === 'none') await assertMayPay(tx, payerId);

  const now = ctx.clock.now();
  if (
    holds.filter(({ createdAt }) => createdAt > now.getTime() - HOUR).length >= MAX_TRIES_AN_HOUR
  ) {
    throw new Refusal('too_many_card_tries', { max: MAX_TRIES_AN_HOUR });
  }
  const choice = body.card ?? (holds.some((hold) => hold.status === 'refused') ? 'new' : 'saved');
  const cardId = (choice === 'saved' && (await findSavedCard(tx, payerId))?.id) || null;
  const source = cardId ? 'saved' : 'new';

  await setDeclined(tx, matchId, false);
  await setHoldStatus(
    tx,
    holds.filter(isBeingPlaced).map(({ id }) => id),
    'unwanted',
  );
  await insertHolds(
    tx,
    [{ id: randomUUID(), matchId, source, cardId, returnUrl: body.returnUrl }],
    now,
  );
  await updatePayments(ctx, tx, [matchId]);
}

export async function checkAuthorization(
  ctx: Context,
  userId: string,
  matchId: string,
): Promise<Authorization | { status: 'none' }> {
  const progress = await follow(ctx, userId, matchId);
  if (progress.status === 'declined') throw new Refusal('payment_declined');
  return progress;
}

export async function authorize(
  ctx: Context,
  userId: string,
  matchId: string,
  body: AuthorizeBody = {},
): Promise<Authorization> {
  assertReturnsToApp(ctx, body.returnUrl);
  if (body.card) await follow(ctx, userId, matchId);
  else {
    const earlier = await checkAuthorization(ctx, userId, matchId);
    if (earlier.status !== 'none') return earlier;
  }

  await asPayer(ctx, userId, matchId, (tx, facts) => requestHold(ctx, tx, facts, body));
  const progress = await checkAuthorization(ctx, userId, matchId);
  // The hold has come to nothing, and a call made at the same time was the one told why.
  if (progress.status === 'none') throw new Refusal('payment_declined');
  return progress;
}

/** Gives the app's address, if it named one. The app then asks how the hold went. */
export async function returnAddressOf(ctx: Context, holdId: string): Promise<string | null> {
  return (await findHold(ctx.db, holdId))?.returnUrl ?? null;
}
