/** Sends a challenge, at the price and in the roles that its sender saw. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { challenge } from '@tamis/shared/api/matches';
import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import type { Db } from '../../database/connection';
import {
  countChallenges,
  findByClientId,
  insertDraft,
  type Draft,
} from '../../database/queries/matches';
import { lockUsers } from '../../database/queries/users';
import { findStartProblem } from '../../rules/match/guards';
import { partnerOf } from '../../rules/match/record';
import { quoteBetween } from '../../rules/price';
import { Refusal } from '../../rules/refusal';
import type { Caller } from '../callers';
import type { Context } from '../context';
import { assertMayPay } from '../money/debts';
import { readPricingProfiles } from '../pricingProfiles';
import { assertNoClash } from './clashes';
import { saveAndSendIfReady } from './funding';
import { toView, type MatchView } from './views';

type Challenge = Held<typeof challenge>;

const DAILY_CHALLENGES = 30;
const DAILY_DRAFTS = 150;

async function assertUnderLimit(tx: Db, userId: string, now: Date): Promise<void> {
  const { totalCount, activeCount } = await countChallenges(tx, userId, later(now, -DAY));
  if (activeCount >= DAILY_CHALLENGES) throw new Refusal('too_many_challenges');
  if (totalCount >= DAILY_DRAFTS) throw new Refusal('too_many_drafts');
}

async function priceDraft(tx: Db, userId: string, request: Challenge, now: Date): Promise<Draft> {
  const { opponentId, sport, courtBooker } = request;
  const { me, other } = await readPricingProfiles(tx, { userId, otherId: opponentId, sport }, now);
  const { myRole, priceCents, commissionCents } = quoteBetween(me, other);
  if (myRole !== request.expectedRole || priceCents !== request.expectedPriceCents)
    throw new Refusal('quote_changed');
  if (myRole === 'challenger' && priceCents > 0) await assertMayPay(tx, userId);

  return {
    ...request,
    proposerId: userId,
    challengerId: myRole === 'slicer' ? opponentId : userId,
    slicerId: myRole === 'slicer' ? userId : opponentId,
    challengerLevel: Math.min(me.ladderIndex, other.ladderIndex),
    slicerLevel: Math.max(me.ladderIndex, other.ladderIndex),
    venueNote: request.venueNote || null,
    courtBookerId: courtBooker ? { me: userId, partner: opponentId }[courtBooker] : null,
    priceCents,
    commissionCents,
    moneyGoal: priceCents > 0 ? 'hold' : 'none',
    createdAt: now,
  };
}

export async function sendChallenge(
  ctx: Context,
  { id: userId, locale }: Pick<Caller, 'id' | 'locale'>,
  request: Challenge,
): Promise<MatchView> {
  const match = await ctx.db.transaction(async (tx) => {
    await lockUsers(tx, [userId, request.opponentId]);
    const earlier = await findByClientId(tx, userId, request.clientId);
    if (earlier) {
      const same =
        partnerOf(earlier, userId) === request.opponentId && earlier.sport === request.sport;
      if (!same) throw new Refusal('client_id_reused');
      return earlier;
    }

    const now = ctx.clock.now();
    const problem = findStartProblem(request.startAt, now);
    if (problem) throw new Refusal(problem, undefined, 'startAt');
    await assertUnderLimit(tx, userId, now);

    const draft = await insertDraft(tx, await priceDraft(tx, userId, request, now));
    await assertNoClash(tx, draft, userId);
    return saveAndSendIfReady(ctx, tx, draft);
  });
  return toView(ctx, { userId, locale }, match);
}
