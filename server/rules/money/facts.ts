/** The stored payment data of one match. Times are Unix milliseconds. */
import type { Funding } from '@tamis/shared/api/matches';
import type { ChargeStage, PayoutStage, RefundStage } from '@tamis/shared/api/money';
import type { TransferState } from '../../ports/money';

export type HoldStatus =
  /** The provider may not know of it yet. */
  | 'requested'
  /** For the payer on a page, or for the processor. */
  | 'waiting'
  | 'held'
  /** To be released, whatever becomes of it meanwhile. */
  | 'unwanted'
  | 'released'
  | 'lapsed'
  /** When it was placed or, if it was ever held, when it was captured. */
  | 'refused'
  | 'captured';

export interface Hold {
  id: string;
  /** A new card or the saved one, at the payer's request; or a renewal, at ours. */
  source: 'new' | 'saved' | 'renewal';
  status: HoldStatus;
  cardId: string | null;
  actionUrl: string | null;
  createdAt: number;
  /** Null until it has been held. */
  term: { from: number; to: number } | null;
}

export interface Operation {
  id: string;
  kind: 'hold' | 'release' | 'capture' | 'payout' | 'refund';
  holdId: string;
  status: TransferState;
  dismissed: boolean;
  tries: number;
  error: string | null;
  createdAt: number;
}

export type Account = 'card' | 'escrow' | 'payable' | 'commission' | 'paid_out' | 'platform';

export interface Transfer {
  from: Account;
  to: Account;
  amountCents: number;
}

export interface Stages {
  chargeStage: ChargeStage | null;
  payoutStage: PayoutStage | null;
  refundStage: RefundStage | null;
}

/** `funding` and the stages are as the players last saw them. */
export interface MoneyFacts extends Stages {
  matchId: string;
  payerId: string;
  payeeId: string;
  goal: 'hold' | 'pay' | 'return';
  funding: Funding;
  priceCents: number;
  commissionCents: number;
  payee: 'ready' | 'no_account' | 'deleted';
  payoutHeld: boolean;
  declined: boolean;
  /** When the sweep next polls the provider for this match. */
  dueAt: number | null;
  /** Each list is oldest first. */
  holds: Hold[];
  operations: Operation[];
  ledger: Transfer[];
}

export function getNetCents(facts: MoneyFacts): number {
  return facts.priceCents - facts.commissionCents;
}

export function isBeingPlaced({ status }: Pick<Hold, 'status'>): boolean {
  return status === 'requested' || status === 'waiting';
}

/** True if the hold reserves the payer's money, or still can. */
export function isOpen(hold: Pick<Hold, 'status'>): boolean {
  return isBeingPlaced(hold) || hold.status === 'held' || hold.status === 'unwanted';
}

export function isTransfer({ kind }: Operation): boolean {
  return kind === 'payout' || kind === 'refund';
}

/** Returns the latest hold that was ever held, whatever its status is now. */
export function findCurrentHold(facts: MoneyFacts): Hold | undefined {
  return facts.holds.findLast((hold) => hold.term);
}

export function findPendingOperation(facts: MoneyFacts): Operation | undefined {
  return facts.operations.find(({ status }) => status === 'pending');
}

export function listSucceeded(facts: MoneyFacts, kind: Operation['kind']): Operation[] {
  return facts.operations.filter((each) => each.kind === kind && each.status === 'succeeded');
}

/** A failure is active until a retry dismisses it. */
export function hasActiveFailure(facts: MoneyFacts, kind: 'payout' | 'refund'): boolean {
  return facts.operations.some(
    (each) =>
      each.kind === kind && !['pending', 'succeeded'].includes(each.status) && !each.dismissed,
  );
}

/** Excludes the holds that were refunded. */
export function listCapturedHolds(facts: MoneyFacts): Hold[] {
  const refunded = listSucceeded(facts, 'refund').map(({ holdId }) => holdId);
  return facts.holds.filter(({ id, status }) => status === 'captured' && !refunded.includes(id));
}

/** Returns a capture that the goal does not require, such as one that was confirmed too late. */
export function findHoldToRefund(facts: MoneyFacts): Hold | undefined {
  return listCapturedHolds(facts)[facts.goal === 'return' ? 0 : 1];
}
