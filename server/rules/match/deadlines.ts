/** The instants that matter to a match. Each is passed when now is at it, or after it. */
import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { FREE_CANCEL_NOTICE } from '@tamis/shared/constants/limits';
import { later } from '@tamis/shared/utils/time';
import { endOf, type MatchRecord } from './record';

export type Deadline = (match: MatchRecord) => Date;

export const draftLimit: Deadline = (match) => later(match.createdAt, 30 * MINUTE);

export const answerLimit: Deadline = (match) => {
  const limit = later(match.stateSince, 48 * HOUR);
  return limit < match.startAt ? limit : match.startAt;
};

export const freeCancelLimit: Deadline = (match) => later(match.startAt, -FREE_CANCEL_NOTICE);

export const nearStart: Deadline = (match) => later(match.startAt, -2 * HOUR);

export const newStart: Deadline = (match) => match.changeStartAt ?? match.startAt;

export const latenessLimit: Deadline = (match) => later(match.startAt, 15 * MINUTE);

export const resultLimit: Deadline = (match) => later(endOf(match), 72 * HOUR);

export const lastDay: Deadline = (match) => later(resultLimit(match), -DAY);

export const disputeLimit: Deadline = (match) => later(match.stateSince, 7 * DAY);

export const ratingLimit: Deadline = (match) => later(match.stateSince, 14 * DAY);

export const nextReminder: Deadline = (match) =>
  match.lastReminderAt ? later(match.lastReminderAt, 12 * HOUR) : match.createdAt;
