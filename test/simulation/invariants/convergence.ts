/** What must hold once faults have stopped and all pending work has run. */
import assert from 'node:assert/strict';
import { computeBalances, filterByStatus, sumCents } from './money';

export const FINAL_STATES = ['declined', 'cancelled', 'expired', 'completed', 'refunded'];
const FINAL_HOLD_STATUSES = ['released', 'lapsed', 'refused', 'captured'];
const FINAL_PAYMENT_STATUSES = ['succeeded', 'failed', 'cancelled', 'expired'];

const sumPaidCents = (match) => sumCents(filterByStatus(match.switchPayouts, 'success'));
const sumChargedCents = (match) =>
  sumCents(filterByStatus(match.switchPayments, 'succeeded')) -
  sumCents(filterByStatus(match.switchRefunds, 'succeeded'));

export function checkNothingDue(match) {
  assert.ok(FINAL_STATES.includes(match.state), `still in state ${match.state}`);
  assert.deepEqual([match.dueAt, match.moneyDueAt], [null, null], 'work is still due');
  assert.ok(!match.operationStatuses.includes('pending'), 'an operation is still pending');
}

export function checkNoOpenHold(match) {
  assert.ok(
    match.switchPayments.every(({ status }) => FINAL_PAYMENT_STATUSES.includes(status)),
    'open hold at the switch',
  );
  assert.ok(
    match.holdStatuses.every((status) => FINAL_HOLD_STATUSES.includes(status)),
    'open hold in the database',
  );
}

export function checkLedgerEqualsSwitch(match) {
  const balances = computeBalances(match.ledger);
  assert.equal(balances.card + sumChargedCents(match), 0, 'ledger and switch differ on charges');
  assert.equal(balances.paid_out, sumPaidCents(match), 'ledger and switch differ on payouts');
  assert.ok(balances.escrow === 0 || match.attention === 'refund_failed', 'money left in escrow');
}

/** A reward that is not paid waits for the bank, for payout set-up or for the operator. */
export function checkUnpaidReason(match) {
  if (match.moneyGoal !== 'pay') return;
  const isSent = filterByStatus(match.switchPayouts, 'initiated', 'success').length > 0;
  const awaitsAccount = sumChargedCents(match) > 0 && !match.hasPayoutAccount;
  assert.ok(isSent || awaitsAccount || match.attention !== null, 'reward unpaid without a reason');
}

/** Only a deleted player can leave money unpaid, and then the operator must see it. */
export function checkOutcome(match, deletedPlayerIds) {
  if (match.moneyGoal !== 'pay') {
    assert.equal(sumChargedCents(match), 0, 'the Challenger was not refunded');
    assert.equal(match.attention, null, 'a settled match needs attention');
  } else if (sumChargedCents(match) === 0) {
    assert.ok(deletedPlayerIds.has(match.challengerId), 'the Challenger was not charged');
    assert.equal(match.attention, 'capture_refused', 'the operator does not see the debt');
  } else if (sumPaidCents(match) === 0) {
    assert.ok(deletedPlayerIds.has(match.slicerId), 'the Slicer was not paid');
    assert.equal(match.attention, 'payee_deleted', 'the operator does not see the unpaid reward');
  } else {
    assert.equal(match.attention, null, 'a settled match needs attention');
  }
}

/** `matches` are those in which the owner of `wallet` is the Slicer. */
export function checkWallet(wallet, matches) {
  const paidCents = matches.reduce((sum, match) => sum + sumPaidCents(match), 0);
  const pendingCents = matches
    .filter((match) => match.moneyGoal === 'pay' && sumPaidCents(match) === 0)
    .reduce((sum, match) => sum + match.priceCents - match.commissionCents, 0);
  assert.equal(wallet.paidCents, paidCents, 'wallet and switch differ on the paid balance');
  assert.equal(wallet.pendingCents, pendingCents, 'wrong pending balance in the wallet');
}
