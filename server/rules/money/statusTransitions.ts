/**
 * How a status reported by the provider changes the stored one. Reports can be late, repeated or
 * reordered, so no status moves backward.
 */
import type { HoldState, TransferState } from '../../ports/money';
import { isOpen, type HoldStatus, type Operation } from './facts';

type NextStatusByReport = Partial<Record<HoldState['status'], HoldStatus>>;

const WHILE_PLACING: NextStatusByReport = {
  waiting: 'waiting',
  held: 'held',
  refused: 'refused',
  ended: 'released',
};
/** A hold that succeeds after it was abandoned must be released. */
const AFTER_CLOSING: NextStatusByReport = { held: 'unwanted' };

const HOLD_TRANSITIONS: Record<HoldStatus, NextStatusByReport> = {
  requested: { ...WHILE_PLACING, rejected: 'refused' },
  waiting: WHILE_PLACING,
  held: { refused: 'refused', ended: 'lapsed' },
  unwanted: { refused: 'released', ended: 'released' },
  released: AFTER_CLOSING,
  lapsed: AFTER_CLOSING,
  refused: AFTER_CLOSING,
  captured: {},
};

export function getNextHoldStatus(status: HoldStatus, reported: HoldState['status']): HoldStatus {
  return reported === 'captured' ? 'captured' : (HOLD_TRANSITIONS[status][reported] ?? status);
}

/** Derives the status of an operation from the `status` of its hold. */
export function getOperationStatus(kind: Operation['kind'], status: HoldStatus): TransferState {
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

export function getNextTransferStatus(
  status: TransferState,
  reported: TransferState,
): TransferState {
  return TRANSFER_ORDER.indexOf(reported) > TRANSFER_ORDER.indexOf(status) ? reported : status;
}
