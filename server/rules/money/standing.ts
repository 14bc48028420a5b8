/** Where a match's money stands, as the match, the two Wallets and the operator see it. */
import type { Funding } from '@tamis/shared/api/matches';
import type { AttentionReason, Authorization } from '@tamis/shared/api/money';
import { DAY, HOUR } from '@tamis/shared/constants/durations';
import {
  currentHold,
  isBeingPlaced,
  isOpen,
  isTransfer,
  owedBack,
  standsFailed,
  succeeded,
  takings,
  unresolved,
  type MoneyFacts,
  type Stages,
} from './facts';
import { needsRenewal, triedRenewal } from './nextStep';

const USUAL_WAIT = { forAnswer: HOUR, forBank: 5 * DAY };

/** While an outcome is awaited, the funding stays what it was. */
export function fundingOf(facts: MoneyFacts, now: number): Funding {
  if (takings(facts).length > 0) return 'captured';
  if (succeeded(facts, 'refund').length > 0) return 'refunded';
  const hold = currentHold(facts);
  if (facts.goal === 'return') {
    if (!hold) return 'none';
    return isOpen(hold) ? facts.funding : 'released';
  }

  const renewal = triedRenewal(facts);
  if (renewal ? isBeingPlaced(renewal) : needsRenewal(facts, now)) return facts.funding;
  if (facts.goal === 'pay') return hold?.status === 'held' ? facts.funding : 'capture_refused';
  if (!hold?.term) return 'none';
  if (hold.status !== 'held' || now >= hold.term.to) return 'lapsed';
  return renewal ? 'renewal_refused' : 'held';
}

function chargeStageOf(facts: MoneyFacts, funding: Funding): Stages['chargeStage'] {
  if (funding === 'captured' || funding === 'refunded') return 'charged';
  if (funding === 'none' && !facts.chargeStage) return null;
  if (facts.goal === 'return')
    return unresolved(facts)?.kind === 'capture' ? 'charging' : 'released';
  if (facts.goal === 'pay') return funding === 'capture_refused' ? 'card_refused' : 'charging';
  return funding === 'held' ? 'held' : 'card_needed';
}

function payoutStageOf(facts: MoneyFacts): Stages['payoutStage'] {
  if (succeeded(facts, 'payout').length > 0) return 'paid';
  if (unresolved(facts)?.kind === 'payout') return 'sending';
  if (facts.goal !== 'pay') return facts.payoutStage && 'withdrawn';
  if (takings(facts).length === 0) return 'awaiting_charge';
  if (facts.payoutHeld) return 'under_review';
  if (facts.payee !== 'ready') return 'awaiting_account';
  return standsFailed(facts, 'payout') ? 'bank_refused' : 'sending';
}

function refundStageOf(facts: MoneyFacts): Stages['refundStage'] {
  if (owedBack(facts)) return standsFailed(facts, 'refund') ? 'refund_delayed' : 'refunding';
  return succeeded(facts, 'refund').length > 0 ? 'refunded' : null;
}

export function stagesOf(facts: MoneyFacts, now: number): Stages {
  return {
    chargeStage: chargeStageOf(facts, fundingOf(facts, now)),
    payoutStage: payoutStageOf(facts),
    refundStage: refundStageOf(facts),
  };
}

export function attentionOf(facts: MoneyFacts, now: number): AttentionReason | null {
  const operation = unresolved(facts);
  if (operation) {
    const atBank = isTransfer(operation) && !operation.error;
    if (now - operation.createdAt >= USUAL_WAIT[atBank ? 'forBank' : 'forAnswer']) return 'stalled';
  }
  const { chargeStage, payoutStage, refundStage } = stagesOf(facts, now);
  if (refundStage === 'refund_delayed') return 'refund_failed';
  if (chargeStage === 'card_refused') return 'capture_refused';
  if (payoutStage === 'under_review') return 'payout_held';
  if (payoutStage === 'bank_refused') return 'payout_refused';
  return payoutStage === 'awaiting_account' && facts.payee === 'deleted' ? 'payee_deleted' : null;
}

export type Progress = Authorization | { status: 'none' } | { status: 'declined' };

/** How far the payer has come with their card. */
export function progressOf(facts: MoneyFacts): Progress {
  if (facts.funding === 'held' || facts.funding === 'captured') return { status: 'authorized' };
  const placing = facts.holds.find(isBeingPlaced);
  if (placing?.actionUrl) return { status: 'requires_action', url: placing.actionUrl };
  const capturing = facts.goal === 'pay' && currentHold(facts)?.status === 'held';
  if (placing || capturing) return { status: 'pending' };
  return { status: facts.declined ? 'declined' : 'none' };
}
