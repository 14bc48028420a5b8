/** The price is fixed when a match is created, and the commission when it is accepted. */
import assert from 'node:assert/strict';

const REWARD_CENTS_BY_GAP = [0, 600, 1000, 1300, 1600, 2000];

const findAcceptance = (match) => match.events.find(({ name }) => name === 'accepted');
const isSlicerSubscribed = (match, at) => match.slicerSubscribedUntil > at;

function computeExpectedPrice(match) {
  const gap = match.slicerLevel - match.challengerLevel;
  const usesCustomPrice = gap > 0 && isSlicerSubscribed(match, match.createdAt);
  return (usesCustomPrice ? match.customPriceCents : null) ?? REWARD_CENTS_BY_GAP[Math.min(gap, 5)];
}

export function checkPrice(match, previous) {
  const expectedCents = previous?.priceCents ?? computeExpectedPrice(match);
  assert.equal(match.priceCents, expectedCents, `price is not ${expectedCents} cents`);
}

export function checkCommission(match, previous) {
  const acceptance = findAcceptance(match);
  if (previous && Boolean(findAcceptance(previous)) === Boolean(acceptance)) {
    assert.equal(match.commissionCents, previous.commissionCents, 'fixed commission changed');
    return;
  }
  const isWaived = isSlicerSubscribed(match, acceptance?.at ?? match.createdAt);
  const expectedCents = isWaived ? 0 : Math.round(match.priceCents * 0.15);
  assert.equal(match.commissionCents, expectedCents, `commission is not ${expectedCents} cents`);
}
