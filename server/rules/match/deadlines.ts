/** The deadlines of a match. A deadline has passed when `now >= deadline`. */
import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { FREE_CANCEL_NOTICE } from '@tamis/shared/constants/limits';
import { later } from '@tamis/shared/utils/time';
import { getEndTime, type MatchRecord } from './record';

export type Deadline = (match: MatchRecord) => Date;

export const getDraftExpiry: Deadline = (match) => later(match.createdAt, 30 * MINUTE);

export const getAnswerDeadline: Deadline = (match) => {
  const limit = later(match.stateSince, 48 * HOUR);
  return limit < match.startAt ? limit : match.startAt;
};

export const getFreeCancellationEnd: Deadline = (match) =>
  later(match.startAt, -FREE_CANCEL_NOTICE);

export const getStartingSoonTime: Deadline = (match) => later(match.startAt, -2 * HOUR);

export const getRequestedStart: Deadline = (match) => match.changeStartAt ?? match.startAt;

export const getLatenessLimit: Deadline = (match) => later(match.startAt, 15 * MINUTE);

export const getResultDeadline: Deadline = (match) => later(getEndTime(match), 72 * HOUR);

export const getResultReminderTime: Deadline = (match) => later(getResultDeadline(match), -DAY);

export const getDisputeDeadline: Deadline = (match) => later(match.stateSince, 7 * DAY);

export const getRatingDeadline: Deadline = (match) => later(match.stateSince, 14 * DAY);

export const getNextReminderTime: Deadline = (match) =>
  match.lastReminderAt ? later(match.lastReminderAt, 12 * HOUR) : match.createdAt;
