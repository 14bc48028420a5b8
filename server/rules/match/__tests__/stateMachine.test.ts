/** The transition table: its rules one by one, then what holds over any history. */
import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getPlayerOptions } from '../playerOptions';
import { getStateCause } from '../stateCause';
import {
  applyCommand,
  getMatchAt,
  getNextDeadlineStep,
  listOverdueSteps,
  tryCommand,
} from '../stateMachine';
import { TRANSITIONS } from '../table';

const START = new Date('2027-03-28T17:00:00Z');
const SENT = later(START, -5 * DAY);
const END = later(START, HOUR);
const [ALICE, BRUNO] = ['challenger', 'slicer'];

const FREE = { priceCents: 0, commissionCents: 0, moneyGoal: 'none', funding: 'none' };
const EQUAL = { ...FREE, slicerLevel: 8 };
const ACCEPT = { event: 'accept', commissionCents: 0 };
const says = (result) => ({ event: 'result', result });

function draft(facts) {
  const unset = [
    ...['Result', 'Statement', 'LevelAnswer'].flatMap((fact) => [
      `challenger${fact}`,
      `slicer${fact}`,
    ]),
    ...['changeBy', 'changeStartAt', 'lastReminderAt', 'sentAt', 'reason'],
  ];
  return {
    ...Object.fromEntries(unset.map((fact) => [fact, null])),
    challengerId: ALICE,
    slicerId: BRUNO,
    proposerId: ALICE,
    challengerLevel: 8,
    slicerLevel: 10,
    startAt: START,
    durationMin: 60,
    priceCents: 1000,
    commissionCents: 150,
    state: 'draft',
    moneyGoal: 'hold',
    funding: 'held',
    challengerChanges: 0,
    slicerChanges: 0,
    createdAt: SENT,
    stateSince: SENT,
    updatedAt: SENT,
    cutOff: false,
    ...facts,
  };
}

function act(match, actor, command, at = match.updatedAt) {
  const step = applyCommand(getMatchAt(match, at), command, actor, at);
  if (typeof step === 'string') throw new Error(step);
  return step.match;
}

const sent = (facts) => act(draft(facts), facts?.proposerId ?? ALICE, { event: 'send' });
const accepted = (facts) => act(sent(facts), BRUNO, ACCEPT);
const actions = (match, actor, at = match.updatedAt) =>
  getPlayerOptions(getMatchAt(match, at), actor, at).actions;

function answered(facts, alice, bruno) {
  let match = getMatchAt(accepted(facts), END);
  if (alice) match = act(match, ALICE, says(alice));
  if (bruno) match = act(match, BRUNO, bruno === 'no_show' ? { event: bruno } : says(bruno));
  return match;
}

describe('a challenge', () => {
  test('expires after 48 h, or at its start if that comes first', () => {
    expect(getNextDeadlineStep(sent()).at).toEqual(later(SENT, 48 * HOUR));
    const startAt = later(SENT, 3 * HOUR);
    expect(getMatchAt(sent({ startAt }), later(startAt, -1)).state).toBe('proposed');
    expect(getMatchAt(sent({ startAt }), startAt)).toMatchObject({
      state: 'expired',
      moneyGoal: 'return',
    });
  });

  test('between equals waits as equal_level, with no reminder', () => {
    expect(sent(EQUAL).state).toBe('equal_level');
    expect(actions(sent(EQUAL), ALICE)).toEqual(['cancel', 'chat']);
    expect(actions(sent(EQUAL), BRUNO)).toEqual(['accept', 'decline', 'cancel', 'chat']);
  });

  test('from the Slicer is accepted only with a hold', () => {
    const match = sent({ proposerId: BRUNO, funding: 'none' });
    expect(applyCommand(match, ACCEPT, ALICE, SENT)).toBe('hold_required');
    expect(actions(match, ALICE).slice(0, 2)).toEqual(['authorize', 'accept']);
  });
});

describe('cancelling', () => {
  test.each([
    [ALICE, -DAY - 1, 0, false],
    [ALICE, -DAY, 1000, true],
    [ALICE, HOUR - 1, 1000, true],
    [BRUNO, -DAY - 1, 0, false],
    [BRUNO, -DAY, 0, true],
  ])('by the %s at start %i ms costs %i', (actor, offset, cancelFeeCents, cancelIsLate) => {
    const at = later(START, offset);
    expect(getPlayerOptions(getMatchAt(accepted(), at), actor, at)).toMatchObject({
      cancelFeeCents,
      cancelIsLate,
    });
    expect(act(accepted(), actor, { event: 'cancel' }, at).moneyGoal).toBe(
      cancelFeeCents ? 'pay' : 'return',
    );
  });

  test('counts elapsed hours across a change of the clocks', () => {
    const { freeCancelUntil } = getPlayerOptions(accepted(), ALICE, SENT);
    expect(freeCancelUntil).toEqual(new Date('2027-03-27T18:00:00+01:00'));
  });

  test('is free before acceptance, however near the start', () => {
    expect(
      act(sent({ startAt: later(SENT, 2 * HOUR) }), ALICE, { event: 'cancel' }).moneyGoal,
    ).toBe('return');
  });
});

describe('a lapsed hold', () => {
  test.each([
    [-DAY, -2 * HOUR],
    [-HOUR, -HOUR],
  ])('at start %i ms cancels the match at start %i ms', (lapse, cancellation) => {
    const match = { ...accepted(), funding: 'lapsed', updatedAt: later(START, lapse) };
    expect(getMatchAt(match, END)).toMatchObject({
      reason: 'hold_lapsed',
      moneyGoal: 'return',
      stateSince: later(START, cancellation),
    });
  });

  test('leaves alone a match that has begun', () => {
    expect(getMatchAt({ ...accepted(), funding: 'lapsed', updatedAt: START }, END).state).toBe(
      'awaiting_result',
    );
  });
});

describe('results', () => {
  test.each([
    ['paid', null, null, 'completed', 'pay'],
    ['paid', 'played', null, 'completed', 'pay'],
    ['paid', null, 'played', 'completed', 'pay'],
    ['paid', 'played', 'played', 'completed', 'pay'],
    ['paid', null, 'not_played', 'refunded', 'return'],
    ['paid', 'not_played', 'not_played', 'refunded', 'return'],
    ['paid', 'not_played', null, 'disputed', 'hold'],
    ['paid', 'not_played', 'played', 'disputed', 'hold'],
    ['paid', 'played', 'not_played', 'disputed', 'hold'],
    ['free', 'not_played', null, 'refunded', 'none'],
    ['free', 'played', 'not_played', 'disputed', 'none'],
  ])('%s, %s and %s: %s by 72 h', (kind, alice, bruno, state, moneyGoal) => {
    const match = answered(kind === 'free' && FREE, alice, bruno);
    expect(getMatchAt(match, later(END, 72 * HOUR))).toMatchObject({ state, moneyGoal });
    expect(getMatchAt(match, later(END, 72 * HOUR - 1)).state).toBe(
      alice && bruno ? state : 'awaiting_result',
    );
  });

  test('a free dispute closes after 7 days, and a paid one waits for the operator', () => {
    const closing = getNextDeadlineStep(answered(EQUAL, 'played', 'not_played'));
    expect([closing.at, getStateCause(closing.match)]).toEqual([later(END, 7 * DAY), 'not_played']);
    expect(getNextDeadlineStep(answered({}, 'played', 'not_played'))).toBeUndefined();
  });

  test.each([
    ['not_played', 'played', 'played', 'not_played'],
    ['played', 'not_played', 'not_played', 'played'],
    ['not_played', null, 'played', 'not_played'],
    [null, 'no_show', 'no_show', 'not_played'],
    ['not_played', 'no_show', 'no_show', 'not_played'],
    ['played', 'no_show', 'no_show', 'played'],
  ])('%s against %s: the Challenger concedes %s, the Slicer %s', (alice, bruno, ...causes) => {
    const dispute = getMatchAt(answered({}, alice, bruno), later(END, 72 * HOUR));
    expect(
      [ALICE, BRUNO].map((actor) => getStateCause(act(dispute, actor, { event: 'concede' }))),
    ).toEqual(causes);
  });
});

test('"level as stated?" is asked for 14 days', () => {
  const match = answered({}, 'played', 'played');
  expect(actions(match, ALICE, later(END, 14 * DAY - 1))).toContain('rate_level');
  expect(actions(match, ALICE, later(END, 14 * DAY))).toEqual(['play_again', 'chat']);
});

test('after a block, only Cancel, results and disputes are left', () => {
  const match = { ...act(accepted(), ALICE, { event: 'ask_call_off' }), cutOff: true };
  expect(actions(match, BRUNO)).toEqual(['cancel']);
  expect(actions(match, BRUNO, END)).toEqual(['result', 'no_show']);
  expect(actions(act(match, BRUNO, { event: 'no_show' }, END), ALICE)).toEqual([
    'statement',
    'concede',
  ]);
  expect(actions(match, BRUNO, later(END, 3 * DAY))).toEqual([]);
});

describe('any history', () => {
  const BY_PLAYERS = [
    ...['send', 'decline', 'cancel', 'remind', 'book_court'].map((event) => ({ event })),
    ...['ask_call_off', 'agree', 'disagree', 'no_show', 'concede'].map((event) => ({ event })),
    ACCEPT,
    says('played'),
    says('not_played'),
    { event: 'ask_move', startAt: later(START, -DAY) },
    { event: 'statement', statement: 'I was there.' },
    { event: 'rate_level', answer: 'weaker' },
  ].flatMap((command) => [ALICE, BRUNO].map((actor) => [command, actor]));
  const BY_TAMIS = ['close', 'stop', 'rule_pay', 'rule_refund', 'refund'].map((event) => [
    { event },
    null,
  ]);

  const GOALS = {
    declined: ['return'],
    expired: ['return'],
    refunded: ['return'],
    completed: ['pay'],
    cancelled: ['pay', 'return'],
  };

  function check(before, { at, match }) {
    const ended = match.state in GOALS;
    expect(at >= before.updatedAt).toBe(true);
    expect(match.priceCents ? (GOALS[match.state] ?? ['hold']) : ['none']).toContain(
      match.moneyGoal,
    );
    expect(before.moneyGoal).not.toBe('return');
    expect(getStateCause(match) !== null).toBe(ended || match.state === 'disputed');
    expect(match.changeBy === null || match.state === 'accepted').toBe(true);

    const leftAlone = getMatchAt(match, later(at, 60 * DAY));
    expect(
      leftAlone.state in GOALS || (leftAlone.state === 'disputed' && match.priceCents > 0),
    ).toBe(true);
    expect(getMatchAt(getMatchAt(match, later(at, 4 * DAY)), later(at, 60 * DAY))).toEqual(
      leftAlone,
    );
  }

  /** A move waits for the next deadline, or picks one of the allowed commands. */
  function stepsOf(match, [kind, pick]) {
    const now = later(match.updatedAt, kind === 'wait' ? 0 : MINUTE);
    if (kind === 'wait' || getNextDeadlineStep(match)?.at <= now)
      return listOverdueSteps(match, getNextDeadlineStep(match)?.at ?? now);
    const allowed = [...BY_PLAYERS, ...BY_TAMIS]
      .flatMap(([command, actor]) => tryCommand(match, command, actor, now) ?? [])
      .filter(({ row }) => kind === 'any' || !(row.to in GOALS));
    return allowed.length > 0 ? [allowed[pick % allowed.length]] : [];
  }

  test('keeps money and state in step, always ends, and fires every row of the table', () => {
    const fired = new Set();
    const origin = fc.constantFrom(
      ...[{}, FREE, EQUAL].flatMap((facts) => [draft(facts), accepted(facts), answered(facts)]),
      sent({ proposerId: BRUNO }),
      { ...accepted(), funding: 'lapsed' },
      act(accepted(), ALICE, { event: 'ask_call_off' }),
      answered({}, 'not_played'),
    );
    const move = fc.tuple(fc.constantFrom('wait', 'go on', 'any'), fc.nat(999));

    fc.assert(
      fc.property(origin, fc.array(move, { minLength: 8, maxLength: 8 }), (match, moves) => {
        for (const each of moves) {
          for (const step of stepsOf(match, each)) {
            check(match, step);
            fired.add(step.row.name);
            match = step.match;
          }
        }
      }),
      { seed: 2027, numRuns: 400, unbiased: true },
    );
    expect(TRANSITIONS.map(({ name }) => name).filter((name) => !fired.has(name))).toEqual([]);
  });
});
