/** What must hold at every moment in the switch's records and in the ledger. */
import assert from 'node:assert/strict';

export const filterByStatus = (records, ...statuses) =>
  records.filter(({ status }) => statuses.includes(status));

export const sumCents = (records) => records.reduce((sum, each) => sum + each.amountCents, 0);

export function computeBalances(ledger) {
  const balances = { card: 0, escrow: 0, payable: 0, commission: 0, paid_out: 0, platform: 0 };
  for (const { from, to, amountCents } of ledger) {
    balances[from] -= amountCents;
    balances[to] += amountCents;
  }
  return balances;
}

/** True once the match has been completed, or cancelled with a fee, even if refunded since. */
const wasCharged = ({ events }) =>
  events.some(({ name, to }) => to === 'completed' || name === 'cancelled_with_fee');

export function checkCaptures(match) {
  const captures = filterByStatus(match.switchPayments, 'succeeded');
  assert.ok(captures.length <= 1, 'more than one capture');
  assert.ok(captures.length === 0 || wasCharged(match), `capture in state ${match.state}`);
  for (const { ownerId, amountCents } of match.switchPayments) {
    assert.equal(ownerId, match.challengerId, 'payer is not the Challenger');
    assert.equal(amountCents, match.priceCents, 'payment differs from the price');
  }
}

export function checkPayouts(match) {
  if (match.switchPayouts.length === 0) return;
  // A payout that failed or was reversed has moved no money.
  const effectivePayouts = filterByStatus(match.switchPayouts, 'initiated', 'success');
  assert.ok(effectivePayouts.length <= 1, 'more than one payout');
  assert.ok(filterByStatus(match.switchPayments, 'succeeded').length > 0, 'payout without capture');
  assert.ok(wasCharged(match), `payout in state ${match.state}`);
  assert.equal(match.openReportId, null, 'payout of a fee that is held for the operator');
  for (const { ownerId, amountCents } of match.switchPayouts) {
    assert.equal(ownerId, match.slicerId, 'payee is not the Slicer');
    assert.equal(amountCents, match.priceCents - match.commissionCents, 'wrong payout amount');
  }
}

export function checkRefunds(match) {
  assert.ok(match.switchRefunds.length <= 1, 'more than one refund');
  const isAllowed = match.switchRefunds.length === 0 || match.state === 'refunded';
  assert.ok(isAllowed, `refund in state ${match.state}`);
}

/** The ledger may lag behind the switch, but it is never ahead and never leaves a remainder. */
export function checkLedger(match) {
  const { priceCents, commissionCents } = match;
  const netCents = priceCents - commissionCents;
  const balances = computeBalances(match.ledger);
  const fullBalances = {
    card: -priceCents,
    escrow: priceCents,
    payable: netCents,
    commission: commissionCents,
    paid_out: netCents,
    platform: -netCents,
  };
  for (const [account, cents] of Object.entries(balances)) {
    const isBalanced = cents === 0 || cents === fullBalances[account];
    assert.ok(isBalanced, `unbalanced ledger: ${cents} cents in ${account}`);
  }
  const capturedCents = sumCents(filterByStatus(match.switchPayments, 'succeeded'));
  const sentCents = sumCents(filterByStatus(match.switchPayouts, 'success', 'reversed'));
  assert.ok(-balances.card <= capturedCents, 'ledger has a capture that the switch lacks');
  assert.ok(balances.paid_out <= sentCents, 'ledger has a payout that the switch lacks');
}
