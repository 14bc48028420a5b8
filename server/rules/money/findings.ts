/** What the provider's word changes. It may come late, twice or out of order, so nothing moves back. */
import type { HoldState, TransferState } from '../../ports/money';
import { isOpen, type HoldStatus, type Operation } from './facts';

type Moves = Partial<Record<HoldState['status'], HoldStatus>>;

const PLACING: Moves = { waiting: 'waiting', held: 'held', refused: 'refused', ended: 'released' };
/** A hold that comes through after we gave it up is released. */
const OVER: Moves = { held: 'unwanted' };

const HOLD_MOVES: Record<HoldStatus, Moves> = {
  requested: { ...PLACING, rejected: 'refused' },
  waiting: PLACING,
  held: { refused: 'refused', ended: 'lapsed' },
  unwanted: { refused: 'released', ended: 'released' },
  released: OVER,
  lapsed: OVER,
  refused: OVER,
  captured: {},
};

export function holdStatusAfter(status: HoldStatus, seen: HoldState['status']): HoldStatus {
  return seen === 'captured' ? 'captured' : (HOLD_MOVES[status][seen] ?? status);
}

/** How an operation on a hold stands, given how the hold does. */
export function outcomeOf(kind: Operation['kind'], status: HoldStatus): TransferState {
  if (kind === 'capture') {
    if (status === 'held') return 'pending';
    return status === 'captured' ? 'succeeded' : 'failed';
  }
  if (kind === 'release') {
    if (isOpen({ status })) return 'pending';
    return status === 'captured' ? 'failed' : 'succeeded';
  }
  if (status === 'requested') return 'pending';
  return status === 'refused' ? 'failed' : 'succeeded';
}

const TRANSFER_ORDER: TransferState[] = ['pending', 'rejected', 'succeeded', 'failed', 'reversed'];

export function transferStatusAfter(status: TransferState, seen: TransferState): TransferState {
  return TRANSFER_ORDER.indexOf(seen) > TRANSFER_ORDER.indexOf(status) ? seen : status;
}
