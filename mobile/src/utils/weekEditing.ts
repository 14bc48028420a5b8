/** Adding times to a week and taking them out, so that it always stays valid. */
import { DAY_MINUTES, type Slot } from '@tamis/shared/utils/week';

/** The same hours on several days. An end before the start falls on the next day. */
interface Hours {
  weekdays: readonly number[];
  startMinute: number;
  endMinute: number;
}

export function toSlots({ weekdays, startMinute, endMinute }: Hours): Slot[] {
  return weekdays
    .flatMap((weekday) =>
      endMinute >= startMinute
        ? { weekday, startMinute, endMinute }
        : [
            { weekday, startMinute, endMinute: DAY_MINUTES },
            { weekday: (weekday + 1) % 7, startMinute: 0, endMinute },
          ],
    )
    .filter(lasts);
}

function lasts({ startMinute, endMinute }: Slot): boolean {
  return startMinute < endMinute;
}

/** Slots that overlap or touch become one. */
export function withSlots(week: readonly Slot[], added: readonly Slot[]): Slot[] {
  const joined: Slot[] = [];
  const all = [...week, ...added].sort(
    (a, b) => a.weekday - b.weekday || a.startMinute - b.startMinute,
  );
  for (const slot of all) {
    const last = joined.at(-1);
    if (last?.weekday === slot.weekday && slot.startMinute <= last.endMinute)
      last.endMinute = Math.max(last.endMinute, slot.endMinute);
    else joined.push({ ...slot });
  }
  return joined;
}

export function withoutSlots(week: readonly Slot[], removed: readonly Slot[]): Slot[] {
  const around = (slot: Slot, cut: Slot): Slot[] =>
    slot.weekday === cut.weekday
      ? [
          { ...slot, endMinute: Math.min(slot.endMinute, cut.startMinute) },
          { ...slot, startMinute: Math.max(slot.startMinute, cut.endMinute) },
        ].filter(lasts)
      : [slot];
  return removed.reduce((left, cut) => left.flatMap((slot) => around(slot, cut)), [...week]);
}

export function covers(week: readonly Slot[], slots: readonly Slot[]): boolean {
  return withoutSlots(slots, week).length === 0;
}

/** Reads "18:30", "18h30", "1830", "18" or "6.30 pm" as minutes since midnight. */
export function parseClockTime(typed: string): number | undefined {
  const [, hours, minutes = '0', half] =
    /^(\d{1,2})[:h.,]?(\d\d)?(?:([ap])\.?m\.?)?$/.exec(typed.toLowerCase().replace(/\s/g, '')) ??
    [];
  if (hours === undefined || Number(minutes) > 59) return undefined;
  if (half && Number(hours) > 12) return undefined;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const minute = hour * 60 + Number(minutes);
  return minute <= DAY_MINUTES ? minute : undefined;
}

/** An end before the start means the next day, up to this time. Any later, it is a slip. */
const LATEST_NIGHT_END = 6 * 60;

export function readHours(
  weekdays: readonly number[],
  from: string,
  to: string,
): { hours?: Hours; fault?: 'noDay' | 'badTime' | 'endsFirst' } {
  const [startMinute, endMinute] = [from, to].map(parseClockTime);
  if (startMinute === undefined || endMinute === undefined) return { fault: 'badTime' };
  if (weekdays.length === 0) return { fault: 'noDay' };
  const hours = { weekdays, startMinute, endMinute };
  const backwards = endMinute < startMinute && endMinute > LATEST_NIGHT_END;
  return backwards || toSlots(hours).length === 0 ? { fault: 'endsFirst' } : { hours };
}
