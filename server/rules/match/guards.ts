/** The conditions of the transition table. */
import type { MatchResult } from '@tamis/shared/api/matches';
import { START_AHEAD } from '@tamis/shared/constants/limits';
import type { ProblemCode } from '@tamis/shared/problems';
import type { Attempt } from './command';
import { freeCancelLimit, latenessLimit, nextReminder, ratingLimit } from './deadlines';
import { pays, roleOf, sidesOf } from './record';

/** True lets the row fire, and false tries the next one. A problem refuses the command. */
export type Guard = (attempt: Attempt) => boolean | ProblemCode;

const MAX_CHANGES_EACH = 5;

export const PARTIES = {
  player: ({ actorId }) => actorId !== null,
  sender: ({ match, actorId }) => actorId === match.proposerId,
  receiver: ({ match, actorId }) => actorId !== null && actorId !== match.proposerId,
  payer: ({ match, actorId }) => pays(match, actorId),
  challenger: ({ match, actorId }) => actorId === match.challengerId,
  slicer: ({ match, actorId }) => actorId !== null && roleOf(match, actorId) === 'slicer',
  asker: ({ match, actorId }) => actorId !== null && actorId === match.changeBy,
  asked: ({ match, actorId }) => actorId !== null && actorId !== match.changeBy,
  tamis: ({ actorId }) => actorId === null,
} satisfies Record<string, (attempt: Attempt) => boolean>;
export type Party = keyof typeof PARTIES;

export function startProblem(startAt: Date, now: Date): ProblemCode | undefined {
  const ahead = startAt.getTime() - now.getTime();
  if (ahead < START_AHEAD.min) return 'start_too_soon';
  return ahead > START_AHEAD.max ? 'start_too_far' : undefined;
}

export const always: Guard = () => true;
export const equals: Guard = ({ match }) => match.challengerLevel === match.slicerLevel;
export const free: Guard = ({ match }) => match.priceCents === 0;
export const charged: Guard = ({ match }) => match.moneyGoal === 'pay';
export const late: Guard = ({ match, at }) => at >= freeCancelLimit(match);
export const unstarted: Guard = ({ match, at }) => at < match.startAt;
const inTouch: Guard = ({ match }) => !match.cutOff || 'partner_out_of_reach';

/** A deadline that changes no state fires once, and only if it lay ahead of the last step. */
export const once: Guard = ({ match, at }) => at > match.updatedAt;

export const funded: Guard = (attempt) =>
  !PARTIES.payer(attempt) || attempt.match.funding === 'held' || 'hold_required';

/** Players already on court finish their match, and the Challenger settles afterwards. */
export const lapsed: Guard = (attempt) => attempt.match.funding === 'lapsed' && unstarted(attempt);

export const mayRemind: Guard = (attempt) => {
  if (attempt.match.cutOff) return inTouch(attempt);
  return attempt.at >= nextReminder(attempt.match) || 'reminder_too_soon';
};

export const mayBook: Guard = (attempt) =>
  attempt.match.courtBookerId === attempt.actorId ? 'already_booking' : inTouch(attempt);

export const mayAsk: Guard = (attempt) => {
  const { match, command, actorId, at } = attempt;
  if (match.cutOff) return inTouch(attempt);
  if (match.changeBy) return 'change_pending';
  const asked = match[`${sidesOf(match, actorId).mine}Changes`];
  if (asked >= MAX_CHANGES_EACH) return 'too_many_changes';
  if (command.event !== 'ask_move') return true;
  if (command.startAt.getTime() === match.startAt.getTime()) return 'start_unchanged';
  return startProblem(command.startAt, at) ?? true;
};

export const pending: Guard = (attempt) =>
  attempt.match.changeBy ? inTouch(attempt) : 'change_gone';
export const moving: Guard = ({ match }) => match.changeStartAt !== null;
export const aMove: Guard = (attempt) => moving(attempt) && inTouch(attempt);

export function first(result: MatchResult): Guard {
  return ({ match, command }) =>
    command.event === 'result' &&
    command.result === result &&
    (match.challengerResult ?? match.slicerResult) === null;
}

export function both(result: MatchResult): Guard {
  return ({ match, command, actorId }) =>
    command.event === 'result' &&
    command.result === result &&
    match[`${sidesOf(match, actorId).theirs}Result`] === result;
}

export const again: Guard = ({ match, command, actorId }) =>
  command.event === 'result' && command.result === match[`${sidesOf(match, actorId).mine}Result`];

export const alone: Guard = ({ match, actorId }) =>
  match[`${sidesOf(match, actorId).theirs}Result`] === null;

export const payerDenies: Guard = ({ match }) =>
  match.priceCents > 0 && match.challengerResult === 'not_played';

export const denied: Guard = ({ match }) =>
  (match.challengerResult ?? match.slicerResult) === 'not_played';

export const waited: Guard = ({ match, at }) => at >= latenessLimit(match) || 'no_show_too_soon';
export const noShow: Guard = ({ match }) => match.reason === 'no_show_reported';

export const unheard: Guard = ({ match, actorId }) =>
  match[`${sidesOf(match, actorId).mine}Statement`] === null;

/** A Slicer who said nothing stands for "played", and a Challenger who said nothing against it. */
export const toPlayed: Guard = ({ match, actorId }) => {
  const { theirs } = sidesOf(match, actorId);
  const theirResult = match[`${theirs}Result`];
  return theirResult ? theirResult === 'played' : theirs === 'slicer';
};

export const mayRate: Guard = (attempt) => {
  const { match, actorId, at } = attempt;
  if (at >= ratingLimit(match)) return false;
  if (match.reason === 'no_show_upheld' || match.reason === 'no_show_admitted') return false;
  return match[`${sidesOf(match, actorId).mine}LevelAnswer`] ? 'level_answered' : inTouch(attempt);
};
