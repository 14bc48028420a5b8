/** Compares a match's money goal with the recorded facts, and plans at most one operation. */
import { HOUR, MINUTE, SECOND } from '@tamis/shared/constants/durations';
import {
  findCurrentHold,
  findHoldToRefund,
  findPendingOperation,
  hasActiveFailure,
  isOpen,
  listCapturedHolds,
  listSucceeded,
  type Hold,
  type MoneyFacts,
  type Operation,
} from './facts';

/** Covers the card page and the bank's 3-D Secure check. */
export const CARD_PAGE_TIMEOUT = 30 * MINUTE;
const RENEW_AFTER_SHARE = 0.75;
const POLL_DELAY = { min: 15 * SECOND, max: HOUR };

export interface PlannedOperation {
  /** `renew` places a new hold on the card of `hold`. */
  kind: Operation['kind'] | 'renew';
  hold: Hold;
}

function getRenewalTime({ from, to }: NonNullable<Hold['term']>): number {
  return from + Math.max(HOUR, Math.round((to - from) * RENEW_AFTER_SHARE));
}

/** The current hold is renewed at most once. If that is refused, the payer is asked for a card. */
export function findAttemptedRenewal(facts: MoneyFacts): Hold | undefined {
  const latest = facts.holds.findLast((hold) => hold.term ?? hold.source === 'renewal');
  return latest?.term ? undefined : latest;
}

export function needsRenewal(facts: MoneyFacts, now: number): boolean {
  const hold = findCurrentHold(facts);
  if (!hold?.term || findAttemptedRenewal(facts)) return false;
  return hold.status === 'lapsed' || (hold.status === 'held' && now >= getRenewalTime(hold.term));
}

function canPayOut(facts: MoneyFacts): boolean {
  const sent = listSucceeded(facts, 'payout').length > 0 || hasActiveFailure(facts, 'payout');
  return facts.goal === 'pay' && facts.payee === 'ready' && !facts.payoutHeld && !sent;
}

export function planNextOperation(facts: MoneyFacts, now: number): PlannedOperation | null {
  if (findPendingOperation(facts)) return null;
  const current = findCurrentHold(facts);
  const [captured] = listCapturedHolds(facts);
  const needsHold = facts.goal !== 'return' && !captured;

  const surplus = facts.holds.find(
    (hold) =>
      (isOpen(hold) && !needsHold) ||
      hold.status === 'unwanted' ||
      (hold.status === 'held' && hold !== current) ||
      (hold.status === 'waiting' && now >= hold.createdAt + CARD_PAGE_TIMEOUT),
  );
  if (surplus) return { kind: 'release', hold: surplus };

  const excess = findHoldToRefund(facts);
  if (excess && !hasActiveFailure(facts, 'refund')) return { kind: 'refund', hold: excess };
  if (captured && canPayOut(facts)) return { kind: 'payout', hold: captured };
  if (!needsHold) return null;

  if (facts.goal === 'pay' && current?.status === 'held') return { kind: 'capture', hold: current };
  const requested = facts.holds.find(({ status }) => status === 'requested');
  if (requested) return { kind: 'hold', hold: requested };
  return current && needsRenewal(facts, now) ? { kind: 'renew', hold: current } : null;
}

/**
 * Returns the id that the operation must reuse, if any. A rejected transfer leaves no record at the
 * provider, so an earlier request for it can still succeed. Only a retry with the same id excludes
 * that.
 */
export function findOperationId(
  facts: MoneyFacts,
  { kind, hold }: PlannedOperation,
): string | undefined {
  if (kind === 'hold') return hold.id;
  return facts.operations.find(
    (operation) =>
      operation.kind === kind &&
      operation.status === 'rejected' &&
      (kind === 'payout' || operation.holdId === hold.id),
  )?.id;
}

/** The delay equals the time elapsed `since`, so it doubles with each poll. */
function getBackoffTime(since: number, now: number): number {
  return now + Math.min(Math.max(now - since, POLL_DELAY.min), POLL_DELAY.max);
}

/** Returns when the sweep must next process this payment, which is always after `now`. */
export function getNextPollTime(facts: MoneyFacts, now: number, hasWork: boolean): number | null {
  const busySince = hasWork ? now : findPendingOperation(facts)?.createdAt;
  const times = facts.holds
    .flatMap(({ status, createdAt, term }) => {
      if (status === 'waiting')
        return [getBackoffTime(createdAt, now), createdAt + CARD_PAGE_TIMEOUT];
      return status === 'held' && term ? [getRenewalTime(term), term.to] : [];
    })
    .concat(busySince === undefined ? [] : getBackoffTime(busySince, now))
    .filter((time) => time > now);
  return times.length > 0 ? Math.min(...times) : null;
}
