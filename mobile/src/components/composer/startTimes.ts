/** The days and times at which a match may start, on the clock of the player's home. */
import { MINUTE } from '@tamis/shared/constants/durations';
import { START_AHEAD } from '@tamis/shared/constants/limits';
import { DateTime } from 'luxon';

const QUARTER = 15 * MINUTE;
const USUAL_TIME = { hour: 18, minute: 0 };

interface StartRange {
  first: DateTime;
  last: DateTime;
}

export function startRange(now: number, zone: string): StartRange {
  const at = (quarters: number): DateTime => DateTime.fromMillis(quarters * QUARTER, { zone });
  return {
    first: at(Math.ceil((now + START_AHEAD.min) / QUARTER)),
    last: at(Math.floor((now + START_AHEAD.max) / QUARTER)),
  };
}

function clamp(start: DateTime, { first, last }: StartRange): DateTime {
  return DateTime.max(first, DateTime.min(start, last));
}

/** One start for each day on offer, as near as it can be to the time already chosen. */
export function startsByDay(range: StartRange, { hour, minute } = USUAL_TIME): DateTime[] {
  const firstDay = range.first.startOf('day');
  const days = Math.round(range.last.startOf('day').diff(firstDay, 'days').days) + 1;
  return Array.from({ length: days }, (_, day) =>
    clamp(firstDay.plus({ day }).set({ hour, minute }), range),
  );
}

/** One start for each hour on offer that day. An hour that the clocks skip has none. */
export function startsByHour(range: StartRange, day: DateTime): DateTime[] {
  return Array.from({ length: 24 }, (_, hour) => clamp(day.set({ hour, minute: 0 }), range)).filter(
    (start, hour) => start.hour === hour && start.day === day.day,
  );
}

export function startsByQuarter({ first, last }: StartRange, hour: DateTime): DateTime[] {
  const minutes = [...new Set([0, 15, 30, 45, hour.minute])].sort((a, b) => a - b);
  return minutes
    .map((minute) => hour.set({ minute }))
    .filter((start) => start >= first && start <= last);
}
