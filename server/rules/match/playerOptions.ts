/** The actions available to a player, found by trying each command against the transition table. */
import type { MatchAction, MatchState } from '@tamis/shared/api/matches';
import type { Command } from './commands';
import {
  getFreeCancellationEnd,
  getLatenessLimit,
  getNextReminderTime,
  getRatingDeadline,
} from './deadlines';
import { listStatIncrements } from './playerStats';
import { pays, type MatchRecord } from './record';
import { applyCommand, getNextDeadlineStep, tryCommand, type Step } from './stateMachine';

const FINAL_STATES: MatchState[] = ['declined', 'cancelled', 'expired', 'completed', 'refunded'];

/** One command per action. Its arguments affect which row applies, but not whether one does. */
const SAMPLE_COMMANDS: [MatchAction, Command][] = [
  ['accept', { event: 'accept', commissionCents: 0 }],
  ['decline', { event: 'decline' }],
  ['cancel', { event: 'cancel' }],
  ['remind', { event: 'remind' }],
  ['book_court', { event: 'book_court' }],
  ['change', { event: 'ask_call_off' }],
  ['answer_change', { event: 'agree' }],
  ['result', { event: 'result', result: 'played' }],
  ['no_show', { event: 'no_show' }],
  ['statement', { event: 'statement', statement: '' }],
  ['concede', { event: 'concede' }],
  ['rate_level', { event: 'rate_level', answer: 'as_stated' }],
];

export interface PlayerOptions {
  actions: MatchAction[];
  changesAt: Date | null;
  expiresAt: Date | null;
  freeCancelUntil: Date | null;
  cancelFeeCents: number;
  cancelIsLate: boolean;
  nextReminderAt: Date | null;
}

/** True if the match lacks a valid hold, or its capture was refused. */
function needsCard({ moneyGoal, funding }: MatchRecord): boolean {
  return moneyGoal === 'hold'
    ? funding !== 'held'
    : moneyGoal === 'pay' && funding === 'capture_refused';
}

export function getCancellationFee(cancellation: Step): number {
  return cancellation.row.money === 'pay' ? cancellation.match.priceCents : 0;
}

/** Returns the time of the first deadline, from `step` on, that changes the state. */
function getStateExpiry(step: Step | undefined): Date | null {
  if (!step) return null;
  return step.row.to ? step.at : getStateExpiry(getNextDeadlineStep(step.match));
}

function listActions(match: MatchRecord, userId: string, now: Date): MatchAction[] {
  const withHold: MatchRecord = { ...match, funding: 'held' };
  const allowed = SAMPLE_COMMANDS.filter(([, command]) =>
    tryCommand(withHold, command, userId, now),
  );
  const actions = allowed.map(([action]) => action);

  if (pays(match, userId) && needsCard(match)) actions.unshift('authorize');
  if (match.sentAt && !match.cutOff) {
    if (match.changeBy === userId) actions.push('withdraw_change');
    if (FINAL_STATES.includes(match.state)) actions.push('play_again');
    actions.push('chat');
  }
  return actions;
}

export function getPlayerOptions(match: MatchRecord, userId: string, now: Date): PlayerOptions {
  const deadline = getNextDeadlineStep(match);
  const cancellation = tryCommand(match, { event: 'cancel' }, userId, now);
  const freeCancelUntil =
    cancellation && pays(match, userId) ? getFreeCancellationEnd(match) : null;
  const isReminderTooSoon =
    applyCommand(match, { event: 'remind' }, userId, now) === 'reminder_too_soon';
  const nextReminderAt = isReminderTooSoon ? getNextReminderTime(match) : null;

  const accepted = match.state === 'accepted';
  const futureTimes = [
    deadline?.at,
    freeCancelUntil,
    nextReminderAt,
    accepted && getLatenessLimit(match),
    match.state === 'completed' && getRatingDeadline(match),
  ].flatMap((at) => (at && at > now ? [at.getTime()] : []));

  return {
    actions: listActions(match, userId, now),
    changesAt: futureTimes.length > 0 ? new Date(Math.min(...futureTimes)) : null,
    expiresAt: accepted ? null : getStateExpiry(deadline),
    freeCancelUntil,
    cancelFeeCents: cancellation ? getCancellationFee(cancellation) : 0,
    cancelIsLate: cancellation !== undefined && listStatIncrements(cancellation).length > 0,
    nextReminderAt,
  };
}
