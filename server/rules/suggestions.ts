/** Chooses the partners to suggest among the search results, and a time for each. */
import type { Role } from '@tamis/shared/api/fields';
import type { Candidate } from '@tamis/shared/api/search';
import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { FREE_CANCEL_NOTICE } from '@tamis/shared/constants/limits';
import { DateTime } from 'luxon';
import { sharedTimes, type Diary, type Time } from './sharedTimes';

/** How long a decline or a dismissal excludes a player from the suggestions. */
export const SKIPPED_FOR = { decline: 30 * DAY, dismissal: 60 * DAY };
export const INACTIVE_AFTER = 30 * DAY;

/** The user's role in each suggestion. A role with no candidate left is skipped. */
const ROLE_ORDER: readonly Role[] = ['challenger', 'slicer', 'equal', 'challenger', 'slicer'];
const PLAYING_HOURS = { from: 8, to: 22 };
/** Leaves the partner time to answer before free cancellation ends. */
const PREFERRED_NOTICE = FREE_CANCEL_NOTICE + 4 * HOUR;
const NEAR_FUTURE = 9 * DAY;

export interface Prospect {
  candidate: Candidate;
  score: number;
  diary: Diary;
}

export interface Suggestion extends Time {
  player: Candidate;
  score: number;
}

/**
 * Sorts by score, with only the best subscriber first, so that subscribers cannot fill the list.
 */
function rankProspects(kind: Role, prospects: readonly Prospect[]): Prospect[] {
  const queue = prospects
    .filter(({ candidate }) => (candidate.priceCents > 0 ? candidate.myRole : 'equal') === kind)
    .sort((a, b) => b.score - a.score);
  const leader = queue.find(({ candidate }) => candidate.subscriber);
  return leader ? [...new Set([leader, ...queue])] : queue;
}

function isOverlapping(a: Time, b: Time): boolean {
  const minutesApart = (b.startAt.getTime() - a.startAt.getTime()) / MINUTE;
  return -b.durationMin < minutesApart && minutesApart < a.durationMin;
}

/**
 * Returns the earliest convenient time, preferring one within `NEAR_FUTURE` that `others` leave
 * free.
 */
function pickTime(
  times: readonly Time[],
  others: readonly Time[],
  zone: string,
  now: Date,
): Time | undefined {
  const notice = ({ startAt }: Time): number => startAt.getTime() - now.getTime();
  const isConvenient = (time: Time): boolean => {
    if (notice(time) < PREFERRED_NOTICE) return false;
    const { hour } = DateTime.fromJSDate(time.startAt, { zone });
    return PLAYING_HOURS.from <= hour && hour < PLAYING_HOURS.to;
  };
  const unclaimed = times.filter(
    (time) => notice(time) < NEAR_FUTURE && !others.some((other) => isOverlapping(time, other)),
  );
  return unclaimed.find(isConvenient) ?? times.find(isConvenient) ?? times[0];
}

export function chooseSuggestions(
  prospects: readonly Prospect[],
  mine: Diary,
  now: Date,
): Suggestion[] {
  const queues = {
    challenger: rankProspects('challenger', prospects),
    slicer: rankProspects('slicer', prospects),
    equal: rankProspects('equal', prospects),
  };
  const chosen: Suggestion[] = [];

  function suggestNext(queue: Prospect[]): void {
    for (let next = queue.shift(); next; next = queue.shift()) {
      const time = pickTime(sharedTimes(mine, next.diary, now), chosen, mine.timeZone, now);
      if (!time) continue;
      // Padel courts are let for 90 minutes, and the others by the hour.
      const durationMin = next.candidate.level.sport === 'padel' && time.durationMin > 60 ? 90 : 60;
      chosen.push({
        player: next.candidate,
        score: next.score,
        startAt: time.startAt,
        durationMin,
      });
      return;
    }
  }

  for (const kind of ROLE_ORDER.flatMap(() => ROLE_ORDER))
    if (chosen.length < ROLE_ORDER.length) suggestNext(queues[kind]);
  return chosen;
}
