/** Derives a payment's status for the match, the Wallets, the operator and the payment sheet. */
import type { Funding } from '@tamis/shared/api/matches';
import type { AttentionReason, Authorization } from '@tamis/shared/api/money';
import { DAY, HOUR } from '@tamis/shared/constants/durations';
import {
  findCurrentHold,
  findHoldToRefund,
  findPendingOperation,
  hasActiveFailure,
  isBeingPlaced,
  isOpen,
  isTransfer,
  listCapturedHolds,
  listSucceeded,
  type MoneyFacts,
  type Stages,
} from './facts';
import { findAttemptedRenewal, needsRenewal } from './planner';

const STALLED_AFTER = { atProvider: HOUR, atBank: 5 * DAY };

/** The funding is unchanged while an operation's outcome is unknown. */
export function getFunding(facts: MoneyFacts, now: number): Funding {
  if (listCapturedHolds(facts).length > 0) return 'captured';
  if (listSucceeded(facts, 'refund').length > 0) return 'refunded';
  const hold = findCurrentHold(facts);
  if (facts.goal === 'return') {
    if (!hold) return 'none';
    return isOpen(hold) ? facts.funding : 'released';
  }

  const renewal = findAttemptedRenewal(facts);
  if (renewal ? isBeingPlaced(renewal) : needsRenewal(facts, now)) return facts.funding;
  if (facts.goal === 'pay') return hold?.status === 'held' ? facts.funding : 'capture_refused';
  if (!hold?.term) return 'none';
  if (hold.status !== 'held' || now >= hold.term.to) return 'lapsed';
  return renewal ? 'renewal_refused' : 'held';
}

function getChargeStage(facts: MoneyFacts, funding: Funding): Stages['chargeStage'] {
  if (funding === 'captured' || funding === 'refunded') return 'charged';
  if (funding === 'none' && !facts.chargeStage) return null;
  if (facts.goal === 'return')
    return findPendingOperation(facts)?.kind === 'capture' ? 'charging' : 'released';
  if (facts.goal === 'pay') return funding === 'capture_refused' ? 'card_refused' : 'charging';
  return funding === 'held' ? 'held' : 'card_needed';
}

function getPayoutStage(facts: MoneyFacts): Stages['payoutStage'] {
  if (listSucceeded(facts, 'payout').length > 0) return 'paid';
  if (findPendingOperation(facts)?.kind === 'payout') return 'sending';
  if (facts.goal !== 'pay') return facts.payoutStage && 'withdrawn';
  if (listCapturedHolds(facts).length === 0) return 'awaiting_charge';
  if (facts.payoutHeld) return 'under_review';
  if (facts.payee !== 'ready') return 'awaiting_account';
  return hasActiveFailure(facts, 'payout') ? 'bank_refused' : 'sending';
}

function getRefundStage(facts: MoneyFacts): Stages['refundStage'] {
  if (findHoldToRefund(facts))
    return hasActiveFailure(facts, 'refund') ? 'refund_delayed' : 'refunding';
  return listSucceeded(facts, 'refund').length > 0 ? 'refunded' : null;
}

export function getStages(facts: MoneyFacts, now: number): Stages {
  return {
    chargeStage: getChargeStage(facts, getFunding(facts, now)),
    payoutStage: getPayoutStage(facts),
    refundStage: getRefundStage(facts),
  };
}

export function getAttentionReason(facts: MoneyFacts, now: number): AttentionReason | null {
  const operation = findPendingOperation(facts);
  if (operation) {
    const isAtBank = isTransfer(operation) && !operation.error;
    if (now - operation.createdAt >= STALLED_AFTER[isAtBank ? 'atBank' : 'atProvider'])
      return 'stalled';
  }
  const { chargeStage, payoutStage, refundStage } = getStages(facts, now);
  if (refundStage === 'refund_delayed') return 'refund_failed';
  if (chargeStage === 'card_refused') return 'capture_refused';
  if (payoutStage === 'under_review') return 'payout_held';
  if (payoutStage === 'bank_refused') return 'payout_refused';
  return payoutStage === 'awaiting_account' && facts.payee === 'deleted' ? 'payee_deleted' : null;
}

export type AuthorizationProgress = Authorization | { status: 'none' } | { status: 'declined' };

export function getAuthorizationProgress(facts: MoneyFacts): AuthorizationProgress {
  if (facts.funding === 'held' || facts.funding === 'captured') return { status: 'authorized' };
  const placing = facts.holds.find(isBeingPlaced);
  if (placing?.actionUrl) return { status: 'requires_action', url: placing.actionUrl };
  const capturing = facts.goal === 'pay' && findCurrentHold(facts)?.status === 'held';
  if (placing || capturing) return { status: 'pending' };
  return { status: facts.declined ? 'declined' : 'none' };
}
