import { DAY, HOUR, MINUTE, SECOND } from '@tamis/shared/constants/durations';
import { describe, expect, test } from 'vitest';
import { listMissingTransfers } from '../ledger';
import { getAttentionReason, getFunding } from '../paymentStatus';
import { getNextPollTime, planNextOperation } from '../planner';
import { getNextHoldStatus, getNextTransferStatus } from '../statusTransitions';
import { createFacts, hold, operation } from './fixtures';

const term = { from: 0, to: 4 * DAY };
const held = hold('a', 'held', { term });
const captured = hold('a', 'captured', { term });
const refusedRenewal = hold('b', 'refused', { source: 'renewal' });
const paid = { goal: 'pay', holds: [captured] };

describe('the next step', () => {
  test.each([
    ['waits for the payer to offer a card', {}, 0, null],
    ['places the hold that was asked for', { holds: [hold('a', 'requested')] }, 0, 'hold a'],
    [
      'gives up a card page after 30 minutes',
      { holds: [hold('a', 'waiting')] },
      30 * MINUTE,
      'release a',
    ],
    ['leaves a young hold alone', { holds: [held] }, 3 * DAY - 1, null],
    ['renews well before the expiry', { holds: [held] }, 3 * DAY, 'renew a'],
    [
      'keeps the old hold while the new is not in',
      { holds: [held, hold('b', 'waiting', { source: 'renewal', createdAt: 3 * DAY })] },
      3 * DAY,
      null,
    ],
    ['then releases the old one', { holds: [held, hold('b', 'held', { term })] }, 0, 'release a'],
    ['does not insist after a refused renewal', { holds: [held, refusedRenewal] }, 5 * DAY, null],
    ['captures', { goal: 'pay', holds: [held] }, 0, 'capture a'],
    [
      'tries a hold past its estimated expiry',
      { goal: 'pay', holds: [held, refusedRenewal] },
      5 * DAY,
      'capture a',
    ],
    [
      'replaces a hold that lapsed during downtime',
      { goal: 'pay', holds: [hold('a', 'lapsed', { term })] },
      9 * DAY,
      'renew a',
    ],
    [
      'pays nothing out after a refused capture',
      { goal: 'pay', holds: [hold('a', 'refused', { term })] },
      0,
      null,
    ],
    ['pays out what was captured', paid, 0, 'payout a'],
    ['holds a payout until set-up', { ...paid, payee: 'no_account' }, 0, null],
    ['holds a payout for the operator', { ...paid, payoutHeld: true }, 0, null],
    [
      'does not repeat a failed payout',
      { ...paid, operations: [operation('payout', 'failed')] },
      0,
      null,
    ],
    [
      'unless asked to',
      { ...paid, operations: [operation('payout', 'failed', { dismissed: true })] },
      0,
      'payout a',
    ],
    ['releases what was never captured', { goal: 'return', holds: [held] }, 0, 'release a'],
    ['refunds what was', { goal: 'return', holds: [captured] }, 0, 'refund a'],
    [
      'refunds a second capture',
      { ...paid, holds: [captured, hold('b', 'captured', { term })] },
      0,
      'refund b',
    ],
    [
      'starts nothing beside an unresolved operation',
      { goal: 'return', holds: [held], operations: [operation('capture', 'pending')] },
      0,
      null,
    ],
  ])('%s', (_, sketch, now, expected) => {
    const step = planNextOperation(createFacts(sketch), now);
    expect(step && `${step.kind} ${step.hold.id}`).toBe(expected);
  });
});

test('a refused renewal becomes a lapse when the hold expires', () => {
  const facts = createFacts({ holds: [held, refusedRenewal] });
  expect(getFunding(facts, 4 * DAY - 1)).toBe('renewal_refused');
  expect(getNextPollTime(facts, 3 * DAY, false)).toBe(4 * DAY);
  expect(getFunding(facts, 4 * DAY)).toBe('lapsed');
});

test('an unresolved operation is asked about less and less often, and then shown to the operator', () => {
  const facts = createFacts({
    ...paid,
    operations: [operation('payout', 'pending', { error: 'down' })],
  });
  const pauses = [0, MINUTE, DAY].map((now) => getNextPollTime(facts, now, false) - now);
  expect(pauses).toEqual([15 * SECOND, MINUTE, HOUR]);
  expect([HOUR - 1, HOUR].map((now) => getAttentionReason(facts, now))).toEqual([null, 'stalled']);
});

test('older word from the provider undoes nothing', () => {
  const transferAfter = (...words) => words.reduce(getNextTransferStatus, 'pending');
  expect(transferAfter('succeeded', 'reversed', 'pending', 'succeeded')).toBe('reversed');
  expect(transferAfter('succeeded', 'rejected')).toBe('succeeded');

  const holdAfter = (...words) => words.reduce(getNextHoldStatus, 'requested');
  expect(holdAfter('held', 'waiting', 'rejected')).toBe('held');
  expect(holdAfter('held', 'captured', 'held')).toBe('captured');
});

test('the platform bears a refund made after the payout', () => {
  const operations = [operation('payout', 'succeeded')];
  const ledger = listMissingTransfers(createFacts({ ...paid, operations }));
  operations.push(operation('refund', 'succeeded'));
  expect(
    listMissingTransfers(createFacts({ ...paid, goal: 'return', operations, ledger })),
  ).toEqual([
    { from: 'card', to: 'escrow', amountCents: -1000 },
    { from: 'escrow', to: 'payable', amountCents: -850 },
    { from: 'escrow', to: 'commission', amountCents: -150 },
    { from: 'platform', to: 'payable', amountCents: 850 },
  ]);
});
