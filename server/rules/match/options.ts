/** What a player may do with a match, found by asking the transition table. */
import type { MatchAction, MatchState } from '@tamis/shared/api/matches';
import type { Command } from './command';
import { freeCancelLimit, latenessLimit, nextReminder, ratingLimit } from './deadlines';
import { decide, nextDeadline, type Step } from './life';
import { marksOf } from './marks';
import { pays, type MatchRecord } from './record';

const FINISHED: MatchState[] = ['declined', 'cancelled', 'expired', 'completed', 'refunded'];

/** A command that stands for each action. What it carries changes where it leads, not whether. */
const SAMPLES: [MatchAction, Command][] = [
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

export interface Options {
  actions: MatchAction[];
  changesAt: Date | null;
  expiresAt: Date | null;
  freeCancelUntil: Date | null;
  cancelFeeCents: number;
  cancelIsLate: boolean;
  nextReminderAt: Date | null;
}

/** The step that the command would take, if it is allowed. */
export function preview(...attempt: Parameters<typeof decide>): Step | undefined {
  const outcome = decide(...attempt);
  return typeof outcome === 'string' ? undefined : outcome;
}

/** The Challenger may give a card: for a first hold, for a new one, or to settle. */
function needsCard({ moneyGoal, funding }: MatchRecord): boolean {
  return moneyGoal === 'hold'
    ? funding !== 'held'
    : moneyGoal === 'pay' && funding === 'capture_refused';
}

export function feeOf(cancellation: Step): number {
  return cancellation.row.money === 'pay' ? cancellation.match.priceCents : 0;
}

/** When time alone ends the present state. */
function stateLimit(step: Step | undefined): Date | null {
  if (!step) return null;
  return step.row.to ? step.at : stateLimit(nextDeadline(step.match));
}

function actionsOf(match: MatchRecord, userId: string, now: Date): MatchAction[] {
  const withHold: MatchRecord = { ...match, funding: 'held' };
  const allowed = SAMPLES.filter(([, command]) => preview(withHold, command, userId, now));
  const actions = allowed.map(([action]) => action);

  if (pays(match, userId) && needsCard(match)) actions.unshift('authorize');
  if (match.sentAt && !match.cutOff) {
    if (match.changeBy === userId) actions.push('withdraw_change');
    if (FINISHED.includes(match.state)) actions.push('play_again');
    actions.push('chat');
  }
  return actions;
}

export function optionsOf(match: MatchRecord, userId: string, now: Date): Options {
  const deadline = nextDeadline(match);
  const cancellation = preview(match, { event: 'cancel' }, userId, now);
  const freeCancelUntil = cancellation && pays(match, userId) ? freeCancelLimit(match) : null;
  const resting = decide(match, { event: 'remind' }, userId, now) === 'reminder_too_soon';
  const nextReminderAt = resting ? nextReminder(match) : null;

  const accepted = match.state === 'accepted';
  const ahead = [
    deadline?.at,
    freeCancelUntil,
    nextReminderAt,
    accepted && latenessLimit(match),
    match.state === 'completed' && ratingLimit(match),
  ].flatMap((at) => (at && at > now ? [at.getTime()] : []));

  return {
    actions: actionsOf(match, userId, now),
    changesAt: ahead.length > 0 ? new Date(Math.min(...ahead)) : null,
    expiresAt: accepted ? null : stateLimit(deadline),
    freeCancelUntil,
    cancelFeeCents: cancellation ? feeOf(cancellation) : 0,
    cancelIsLate: cancellation !== undefined && marksOf(cancellation).length > 0,
    nextReminderAt,
  };
}
