/** When two players could meet: their weekly slots as real instants, less what is already taken. */
import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { MATCH_DURATIONS, START_AHEAD, type MatchDuration } from '@tamis/shared/constants/limits';
import type { Slot } from '@tamis/shared/utils/week';
import { DateTime } from 'luxon';

export interface Time {
  startAt: Date;
  durationMin: MatchDuration;
}

export interface Diary {
  slots: readonly Slot[];
  /** The zone of the home, on whose clock the slots are read. */
  timeZone: string;
  taken: readonly { startAt: Date; endAt: Date }[];
}

interface Span {
  from: number;
  to: number;
}

interface Day extends Span {
  midnight: DateTime;
}

const QUARTER = 15 * MINUTE;
/** An offered start must still be far enough ahead once the player has sent the challenge. */
const TIME_TO_SEND = 10 * MINUTE;
/** A free day offers a morning, an afternoon and an evening, not its first hour alone. */
const BETWEEN_STARTS = 4 * HOUR;

/** Asking a zone for its offset is slow, so each zone's days are kept until its date changes. */
const daysByZone = new Map<string, Day[]>();

function daysAhead(zone: string, now: number): Day[] {
  const kept = daysByZone.get(zone);
  if (kept?.[0] && kept[0].from <= now && now < kept[0].to) return kept;

  const today = DateTime.fromMillis(now, { zone });
  const days = Array.from({ length: START_AHEAD.max / DAY + 2 }, (_, days) => {
    const midnight = today.plus({ days }).startOf('day');
    return { midnight, from: midnight.toMillis(), to: midnight.endOf('day').toMillis() + 1 };
  });
  daysByZone.set(zone, days);
  return days;
}

function instantOn({ midnight, from, to }: Day, minute: number): number {
  if (to - from === DAY) return from + minute * MINUTE;
  return midnight.set({ hour: Math.floor(minute / 60), minute: minute % 60 }).toMillis();
}

function freeSpans({ slots, timeZone, taken }: Diary, now: number): Span[] {
  const inOrder = [...slots].sort((a, b) => a.startMinute - b.startMinute);
  const spans: Span[] = [];
  for (const day of daysAhead(timeZone, now)) {
    for (const slot of inOrder.filter(({ weekday }) => weekday === day.midnight.weekday % 7)) {
      const [from, to] = [instantOn(day, slot.startMinute), instantOn(day, slot.endMinute)];
      const last = spans.at(-1);
      if (last && from <= last.to) last.to = Math.max(last.to, to);
      else if (from < to) spans.push({ from, to });
    }
  }
  return taken.reduce(
    (free, { startAt, endAt }) =>
      overlaps(free, [
        { from: -Infinity, to: startAt.getTime() },
        { from: endAt.getTime(), to: Infinity },
      ]),
    spans,
  );
}

function overlaps(these: readonly Span[], those: readonly Span[]): Span[] {
  return these.flatMap((a) =>
    those
      .filter((b) => a.from < b.to && b.from < a.to)
      .map((b) => ({ from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) })),
  );
}

const nextQuarter = (instant: number): number => Math.ceil(instant / QUARTER) * QUARTER;

function longestBetween(from: number, to: number): MatchDuration | undefined {
  return MATCH_DURATIONS.findLast((minutes) => from + minutes * MINUTE <= to);
}

/** Starts fall on the quarter-hour, unless only the span's very first minute leaves room to play. */
function startsIn({ from, to }: Span): Time[] {
  const times: Time[] = [];
  const first = longestBetween(nextQuarter(from), to) ? nextQuarter(from) : from;
  for (let start = first; ; start += BETWEEN_STARTS) {
    const durationMin = longestBetween(start, to);
    if (!durationMin) return times;
    times.push({ startAt: new Date(start), durationMin });
  }
}

/** The starts that a challenge could name, soonest first, each with the longest match that fits. */
export function sharedTimes(mine: Diary, theirs: Diary, at: Date): Time[] {
  const now = at.getTime();
  const shared = overlaps(freeSpans(mine, now), freeSpans(theirs, now));
  const earliest = nextQuarter(now + START_AHEAD.min + TIME_TO_SEND);
  return overlaps(shared, [{ from: earliest, to: Infinity }])
    .flatMap(startsIn)
    .filter(({ startAt }) => startAt.getTime() <= now + START_AHEAD.max);
}
