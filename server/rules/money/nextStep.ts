/** Compares what a match wants of its money with the facts, and names at most one thing to do. */
import { HOUR, MINUTE, SECOND } from '@tamis/shared/constants/durations';
import {
  currentHold,
  isOpen,
  owedBack,
  standsFailed,
  succeeded,
  takings,
  unresolved,
  type Hold,
  type MoneyFacts,
  type Operation,
} from './facts';

/** How long a payer has on the card page or in their bank's check. */
export const CARD_PAGE_LIFE = 30 * MINUTE;
const RENEW_AFTER_SHARE = 0.75;
const PAUSE = { min: 15 * SECOND, max: HOUR };

export interface Step {
  /** `renew` places a new hold on the card of the one named. */
  kind: Operation['kind'] | 'renew';
  hold: Hold;
}

function renewalTime({ from, to }: NonNullable<Hold['term']>): number {
  return from + Math.max(HOUR, Math.round((to - from) * RENEW_AFTER_SHARE));
}

/** The renewal that was tried for the current hold. After its refusal, the payer is asked instead. */
export function triedRenewal(facts: MoneyFacts): Hold | undefined {
  const latest = facts.holds.findLast((hold) => hold.term ?? hold.source === 'renewal');
  return latest?.term ? undefined : latest;
}

export function needsRenewal(facts: MoneyFacts, now: number): boolean {
  const hold = currentHold(facts);
  if (!hold?.term || triedRenewal(facts)) return false;
  return hold.status === 'lapsed' || (hold.status === 'held' && now >= renewalTime(hold.term));
}

function mayPayOut(facts: MoneyFacts): boolean {
  const sent = succeeded(facts, 'payout').length > 0 || standsFailed(facts, 'payout');
  return facts.goal === 'pay' && facts.payee === 'ready' && !facts.payoutHeld && !sent;
}

export function nextStep(facts: MoneyFacts, now: number): Step | null {
  if (unresolved(facts)) return null;
  const current = currentHold(facts);
  const [taken] = takings(facts);
  const wantsHold = facts.goal !== 'return' && !taken;

  const surplus = facts.holds.find(
    (hold) =>
      (isOpen(hold) && !wantsHold) ||
      hold.status === 'unwanted' ||
      (hold.status === 'held' && hold !== current) ||
      (hold.status === 'waiting' && now >= hold.createdAt + CARD_PAGE_LIFE),
  );
  if (surplus) return { kind: 'release', hold: surplus };

  const excess = owedBack(facts);
  if (excess && !standsFailed(facts, 'refund')) return { kind: 'refund', hold: excess };
  if (taken && mayPayOut(facts)) return { kind: 'payout', hold: taken };
  if (!wantsHold) return null;

  if (facts.goal === 'pay' && current?.status === 'held') return { kind: 'capture', hold: current };
  const requested = facts.holds.find(({ status }) => status === 'requested');
  if (requested) return { kind: 'hold', hold: requested };
  return current && needsRenewal(facts, now) ? { kind: 'renew', hold: current } : null;
}

/**
 * The id that `step` must reuse, if any. A rejected transfer leaves no record at the provider, so an
 * earlier request for it can still arrive and succeed. Only a retry with the same id excludes that.
 */
export function findOperationId(facts: MoneyFacts, { kind, hold }: Step): string | undefined {
  if (kind === 'hold') return hold.id;
  return facts.operations.find(
    (operation) =>
      operation.kind === kind &&
      operation.status === 'rejected' &&
      (kind === 'payout' || operation.holdId === hold.id),
  )?.id;
}

/** Waiting as long again as has been waited already doubles each pause. */
function afterPause(since: number, now: number): number {
  return now + Math.min(Math.max(now - since, PAUSE.min), PAUSE.max);
}

/** When to look at this money again, in case nothing prompts it sooner. Always after `now`. */
export function nextLook(facts: MoneyFacts, now: number, workStarts: boolean): number | null {
  const busySince = workStarts ? now : unresolved(facts)?.createdAt;
  const times = facts.holds
    .flatMap(({ status, createdAt, term }) => {
      if (status === 'waiting') return [afterPause(createdAt, now), createdAt + CARD_PAGE_LIFE];
      return status === 'held' && term ? [renewalTime(term), term.to] : [];
    })
    .concat(busySince === undefined ? [] : afterPause(busySince, now))
    .filter((time) => time > now);
  return times.length > 0 ? Math.min(...times) : null;
}
