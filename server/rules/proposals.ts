/** Which of the players found to propose, in what order, and for when. */
import type { Role } from '@tamis/shared/api/fields';
import type { Candidate } from '@tamis/shared/api/search';
import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { FREE_CANCEL_NOTICE } from '@tamis/shared/constants/limits';
import { DateTime } from 'luxon';
import { sharedTimes, type Diary, type Time } from './sharedTimes';

/** How long each of these keeps a player out of the proposals. */
export const SKIPPED_FOR = { decline: 30 * DAY, dismissal: 60 * DAY };
export const INACTIVE_AFTER = 30 * DAY;

/** Whose turn it is at each place. A kind that has run out leaves its places to the others. */
const TURNS: readonly Role[] = ['challenger', 'slicer', 'equal', 'challenger', 'slicer'];
const PLAYING_HOURS = { from: 8, to: 22 };
/** Time for the other to answer before cancelling starts to cost. */
const GOOD_NOTICE = FREE_CANCEL_NOTICE + 4 * HOUR;
const NEAR_FUTURE = 9 * DAY;

export interface Prospect {
  candidate: Candidate;
  score: number;
  diary: Diary;
}

export interface Proposal extends Time {
  player: Candidate;
  score: number;
}

/** By score, behind the best subscriber: in a city, all of them first would leave room for no other. */
function queueFor(kind: Role, prospects: readonly Prospect[]): Prospect[] {
  const queue = prospects
    .filter(({ candidate }) => (candidate.priceCents > 0 ? candidate.myRole : 'equal') === kind)
    .sort((a, b) => b.score - a.score);
  const leader = queue.find(({ candidate }) => candidate.subscriber);
  return leader ? [...new Set([leader, ...queue])] : queue;
}

function clash(a: Time, b: Time): boolean {
  const minutesApart = (b.startAt.getTime() - a.startAt.getTime()) / MINUTE;
  return -b.durationMin < minutesApart && minutesApart < a.durationMin;
}

/** The soonest comfortable time; if it costs only a few days, one that no other proposal has. */
function pickTime(
  times: readonly Time[],
  others: readonly Time[],
  zone: string,
  now: Date,
): Time | undefined {
  const notice = ({ startAt }: Time): number => startAt.getTime() - now.getTime();
  const comfortable = (time: Time): boolean => {
    if (notice(time) < GOOD_NOTICE) return false;
    const { hour } = DateTime.fromJSDate(time.startAt, { zone });
    return PLAYING_HOURS.from <= hour && hour < PLAYING_HOURS.to;
  };
  const unclaimed = times.filter(
    (time) => notice(time) < NEAR_FUTURE && !others.some((other) => clash(time, other)),
  );
  return unclaimed.find(comfortable) ?? times.find(comfortable) ?? times[0];
}

export function chooseProposals(
  prospects: readonly Prospect[],
  mine: Diary,
  now: Date,
): Proposal[] {
  const queues = {
    challenger: queueFor('challenger', prospects),
    slicer: queueFor('slicer', prospects),
    equal: queueFor('equal', prospects),
  };
  const chosen: Proposal[] = [];

  function proposeNext(queue: Prospect[]): void {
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

  for (const kind of TURNS.flatMap(() => TURNS))
    if (chosen.length < TURNS.length) proposeNext(queues[kind]);
  return chosen;
}
