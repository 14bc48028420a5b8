/** Weekly availability, in wall-clock minutes. Weekday 0 is Sunday. */

export const DAY_MINUTES = 1440;
const WEEK_MINUTES = 7 * DAY_MINUTES;
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

export interface Slot {
  weekday: number;
  startMinute: number;
  endMinute: number;
}

interface Span {
  from: number;
  to: number;
}

/** The slots as minutes since Sunday 00:00, in order, with those that touch joined. */
function toSpans(slots: readonly Slot[]): Span[] {
  const joined: Span[] = [];
  const sorted = [...slots].sort((a, b) => a.weekday - b.weekday || a.startMinute - b.startMinute);
  for (const { weekday, startMinute, endMinute } of sorted) {
    const midnight = weekday * DAY_MINUTES;
    const last = joined.at(-1);
    if (last?.to === midnight + startMinute) last.to = midnight + endMinute;
    else joined.push({ from: midnight + startMinute, to: midnight + endMinute });
  }
  return joined;
}

/** The times that both have free. A window that runs past midnight ends after minute 1440. */
export function sharedWindows(mine: readonly Slot[], theirs: readonly Slot[]): Slot[] {
  const theirSpans = toSpans(theirs);
  const shared: Span[] = [];
  for (const a of toSpans(mine)) {
    for (const b of theirSpans) {
      const span = { from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) };
      if (span.from < span.to) shared.push(span);
    }
  }

  const [first, last] = [shared[0], shared.at(-1)];
  if (first !== last && first?.from === 0 && last?.to === WEEK_MINUTES) {
    last.to += first.to;
    shared.shift();
  }

  return shared.map(({ from, to }) => {
    const startMinute = from % DAY_MINUTES;
    const weekday = (from - startMinute) / DAY_MINUTES;
    return { weekday, startMinute, endMinute: startMinute + to - from };
  });
}

/** "18:30". The end of a day reads "24:00", and later minutes start again from "00:00". */
export function formatMinute(minute: number): string {
  const ofDay = minute === DAY_MINUTES ? minute : minute % DAY_MINUTES;
  return [Math.floor(ofDay / 60), ofDay % 60].map((n) => String(n).padStart(2, '0')).join(':');
}
