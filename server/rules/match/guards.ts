/** The conditions of the transition table. */
import type { MatchResult } from '@tamis/shared/api/matches';
import { START_AHEAD } from '@tamis/shared/constants/limits';
import type { ProblemCode } from '@tamis/shared/problems';
import type { Attempt } from './commands';
import {
  getFreeCancellationEnd,
  getLatenessLimit,
  getNextReminderTime,
  getRatingDeadline,
} from './deadlines';
import { PARTIES } from './parties';
import { sidesOf } from './record';

/** True applies the row, false tries the next row, and a problem code rejects the command. */
export type Guard = (attempt: Attempt) => boolean | ProblemCode;

const MAX_CHANGES_PER_PLAYER = 5;

export function findStartProblem(startAt: Date, now: Date): ProblemCode | undefined {
  const ahead = startAt.getTime() - now.getTime();
  if (ahead < START_AHEAD.min) return 'start_too_soon';
  return ahead > START_AHEAD.max ? 'start_too_far' : undefined;
}

export const always: Guard = () => true;
export const hasEqualLevels: Guard = ({ match }) => match.challengerLevel === match.slicerLevel;
export const isFreeMatch: Guard = ({ match }) => match.priceCents === 0;
export const isCharged: Guard = ({ match }) => match.moneyGoal === 'pay';
export const isPastFreeCancellation: Guard = ({ match, at }) => at >= getFreeCancellationEnd(match);
export const isBeforeStart: Guard = ({ match, at }) => at < match.startAt;
const isPartnerReachable: Guard = ({ match }) => !match.cutOff || 'partner_out_of_reach';

/** Stops a deadline that changes no state from firing twice, or after a later step. */
export const isAfterLastUpdate: Guard = ({ match, at }) => at > match.updatedAt;

/** The payer can send or accept a challenge only with a hold on their card. */
export const isHeldIfPayer: Guard = (attempt) =>
  !PARTIES.payer(attempt) || attempt.match.funding === 'held' || 'hold_required';

/** A match that has started is not cancelled: the Challenger pays afterwards. */
export const hasLapsedHoldBeforeStart: Guard = (attempt) =>
  attempt.match.funding === 'lapsed' && isBeforeStart(attempt);

export const canRemind: Guard = (attempt) => {
  if (attempt.match.cutOff) return isPartnerReachable(attempt);
  return attempt.at >= getNextReminderTime(attempt.match) || 'reminder_too_soon';
};

export const canBookCourt: Guard = (attempt) =>
  attempt.match.courtBookerId === attempt.actorId ? 'already_booking' : isPartnerReachable(attempt);

export const canRequestChange: Guard = (attempt) => {
  const { match, command, actorId, at } = attempt;
  if (match.cutOff) return isPartnerReachable(attempt);
  if (match.changeBy) return 'change_pending';
  const requestCount = match[`${sidesOf(match, actorId).mine}Changes`];
  if (requestCount >= MAX_CHANGES_PER_PLAYER) return 'too_many_changes';
  if (command.event !== 'ask_move') return true;
  if (command.startAt.getTime() === match.startAt.getTime()) return 'start_unchanged';
  return findStartProblem(command.startAt, at) ?? true;
};

export const hasPendingChange: Guard = (attempt) =>
  attempt.match.changeBy ? isPartnerReachable(attempt) : 'change_gone';
export const hasPendingReschedule: Guard = ({ match }) => match.changeStartAt !== null;
export const canAcceptReschedule: Guard = (attempt) =>
  hasPendingReschedule(attempt) && isPartnerReachable(attempt);

/** The actor reports `result`, and neither player has reported one yet. */
export function isFirstResult(result: MatchResult): Guard {
  return ({ match, command }) =>
    command.event === 'result' &&
    command.result === result &&
    (match.challengerResult ?? match.slicerResult) === null;
}

/** The actor reports `result`, as their partner already has. */
export function isAgreedResult(result: MatchResult): Guard {
  return ({ match, command, actorId }) =>
    command.event === 'result' &&
    command.result === result &&
    match[`${sidesOf(match, actorId).theirs}Result`] === result;
}

export const repeatsOwnResult: Guard = ({ match, command, actorId }) =>
  command.event === 'result' && command.result === match[`${sidesOf(match, actorId).mine}Result`];

export const hasNoPartnerResult: Guard = ({ match, actorId }) =>
  match[`${sidesOf(match, actorId).theirs}Result`] === null;

export const hasPayerReportedNotPlayed: Guard = ({ match }) =>
  match.priceCents > 0 && match.challengerResult === 'not_played';

export const isReportedNotPlayed: Guard = ({ match }) =>
  (match.challengerResult ?? match.slicerResult) === 'not_played';

export const isPastLatenessLimit: Guard = ({ match, at }) =>
  at >= getLatenessLimit(match) || 'no_show_too_soon';
export const isNoShowDispute: Guard = ({ match }) => match.reason === 'no_show_reported';

export const isFirstStatement: Guard = ({ match, actorId }) =>
  match[`${sidesOf(match, actorId).mine}Statement`] === null;

/** Without a reported result, a Slicer claims "played" and a Challenger claims "not played". */
export const partnerClaimsPlayed: Guard = ({ match, actorId }) => {
  const { theirs } = sidesOf(match, actorId);
  const theirResult = match[`${theirs}Result`];
  return theirResult ? theirResult === 'played' : theirs === 'slicer';
};

export const canRateLevel: Guard = (attempt) => {
  const { match, actorId, at } = attempt;
  if (at >= getRatingDeadline(match)) return false;
  if (match.reason === 'no_show_upheld' || match.reason === 'no_show_admitted') return false;
  return match[`${sidesOf(match, actorId).mine}LevelAnswer`]
    ? 'level_answered'
    : isPartnerReachable(attempt);
};
