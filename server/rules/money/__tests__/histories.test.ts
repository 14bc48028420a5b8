import { DAY, HOUR } from '@tamis/shared/constants/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findPendingOperation,
  isOpen,
  isTransfer,
  listCapturedHolds,
  listSucceeded,
} from '../facts';
import { listMissingTransfers } from '../ledger';
import { getAuthorizationProgress, getFunding } from '../paymentStatus';
import { getNextPollTime, planNextOperation } from '../planner';
import { getNextHoldStatus, getNextTransferStatus, getOperationStatus } from '../statusTransitions';
import { createFacts, hold, operation } from './fixtures';

const GOOD_ANSWERS = { hold: 'held', release: 'ended', capture: 'captured' };

/** A match's money under the rules alone, with a provider that answers as it is told to. */
function startMatch(stepsSeen) {
  const facts = createFacts({ payee: 'no_account' });
  let now = 0;

  function addHold(source) {
    facts.holds.push(hold(facts.holds.length, 'requested', { source, createdAt: now }));
    return facts.holds.at(-1);
  }

  function hear(subject, seen) {
    if (!subject) return;
    subject.status = getNextHoldStatus(subject.status, seen);
    if (subject.status === 'held') subject.term ??= { from: now, to: now + 4 * DAY };
    const open = findPendingOperation(facts);
    if (open?.holdId === subject.id && !isTransfer(open))
      open.status = getOperationStatus(open.kind, subject.status);
  }

  function answer(forHold, forTransfer) {
    const open = findPendingOperation(facts);
    if (open && isTransfer(open)) open.status = getNextTransferStatus(open.status, forTransfer);
    else if (open) hear(facts.holds[open.holdId], forHold ?? GOOD_ANSWERS[open.kind]);
  }

  function plan() {
    facts.funding = getFunding(facts, now);
    facts.ledger.push(...listMissingTransfers(facts));
    const step = planNextOperation(facts, now);
    if ((getNextPollTime(facts, now, step !== null) ?? Infinity) <= now)
      throw new Error('The sweep would spin');
    if (!step) return;
    if (findPendingOperation(facts)) throw new Error('Two operations at once');
    if (step.kind === 'capture' && (facts.goal !== 'pay' || listCapturedHolds(facts).length > 0))
      throw new Error('A needless capture');
    if (
      step.kind === 'payout' &&
      (facts.goal !== 'pay' || facts.payoutHeld || listCapturedHolds(facts).length === 0)
    )
      throw new Error('An unearned payout');

    stepsSeen.add(step.kind);
    if (step.kind === 'release') step.hold.status = 'unwanted';
    const [kind, { id }] =
      step.kind === 'renew' ? ['hold', addHold('renewal')] : [step.kind, step.hold];
    facts.operations.push(operation(kind, 'pending', { holdId: id, createdAt: now }));
  }

  const withStatus = (status) => facts.holds.find((each) => each.status === status);
  const events = {
    offerCard: () =>
      facts.goal !== 'return' &&
      getAuthorizationProgress(facts).status === 'none' &&
      addHold('new'),
    succeed: () => answer(undefined, 'succeeded'),
    refuse: () => answer('refused', 'failed'),
    dither: () => answer('waiting', 'pending'),
    finishPage: () => hear(withStatus('waiting'), 'held'),
    lapse: () => hear(withStatus('held'), 'ended'),
    holdLate: () => hear(withStatus('released'), 'held'),
    captureLate: () => hear(withStatus('refused'), 'captured'),
    reverse: () => listSucceeded(facts, 'payout').forEach((each) => (each.status = 'reversed')),
    retry: () =>
      facts.operations.forEach(
        (each) => (each.dismissed = ['failed', 'reversed'].includes(each.status)),
      ),
    complete: () => facts.goal === 'hold' && (facts.goal = 'pay'),
    giveBack: () => (facts.goal = 'return'),
    setUp: () => (facts.payee = 'ready'),
    holdPayout: () => (facts.payoutHeld = true),
    releasePayout: () => (facts.payoutHeld = false),
    anHour: () => (now += HOUR),
    threeDays: () => (now += 3 * DAY),
  };

  function live(...names) {
    for (const name of names) {
      events[name]();
      plan();
    }
  }
  return { facts, live, eventNames: Object.keys(events) };
}

function balances(ledger) {
  const totals = { card: 0, escrow: 0, payable: 0, commission: 0, paid_out: 0, platform: 0 };
  for (const { from, to, amountCents } of ledger) {
    totals[from] -= amountCents;
    totals[to] += amountCents;
  }
  return totals;
}

test('whatever happens, once faults stop the money has moved exactly once or not at all', () => {
  const stepsSeen = new Set();
  const event = fc.oneof(
    fc.constantFrom(...startMatch().eventNames),
    fc.constantFrom('offerCard', 'succeed'),
  );

  const property = fc.property(fc.array(event, { maxLength: 60, size: 'max' }), (history) => {
    const { facts, live } = startMatch(stepsSeen);
    live(...history, 'complete', 'setUp', 'releasePayout', 'anHour');
    for (let round = 0; round < 20; round++) live('retry', 'succeed', 'offerCard');

    expect(findPendingOperation(facts)).toBeUndefined();
    expect(facts.holds.filter(isOpen)).toEqual([]);
    const totals = balances(facts.ledger);
    const paid = { card: -1000, commission: 150, paid_out: 850 };
    const returned = totals.paid_out ? { paid_out: 850, platform: -850 } : {};
    expect(totals).toEqual({ ...balances([]), ...(facts.goal === 'pay' ? paid : returned) });
  });

  fc.assert(property, { seed: 1850, numRuns: 1000 });
  expect([...stepsSeen].sort()).toEqual([
    'capture',
    'hold',
    'payout',
    'refund',
    'release',
    'renew',
  ]);
});
