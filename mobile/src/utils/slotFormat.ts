/** Weekly windows in few words. */
import {
  DAY_MINUTES,
  formatMinute,
  WEEKDAYS_FROM_MONDAY,
  type Slot,
} from '@tamis/shared/utils/week';

const fromMonday = ({ weekday }: Slot): number =>
  WEEKDAYS_FROM_MONDAY.findIndex((day) => day === weekday);

export function formatHours({ startMinute, endMinute }: Slot): string {
  return `${formatMinute(startMinute)}–${formatMinute(endMinute)}`;
}

/** "22:00–01:00" reads well, but the hours of a window of a day or more would mislead. */
function cutIfLong(window: Slot): Slot[] {
  const { weekday, startMinute, endMinute } = window;
  if (endMinute - startMinute < DAY_MINUTES || endMinute === DAY_MINUTES) return [window];
  const rest = { weekday: (weekday + 1) % 7, startMinute: 0, endMinute: endMinute - DAY_MINUTES };
  return [{ ...window, endMinute: DAY_MINUTES }, ...cutIfLong(rest)];
}

/**
 * "Mon–Fri 18:00–21:00 +2": the hours that add up to the most time, and how many windows are
 * left out. Hours on `preferredDay` come first.
 */
export function summarizeWindows(
  shared: readonly Slot[],
  dayName: (weekday: number) => string,
  preferredDay?: number,
): string | undefined {
  const windows = shared.flatMap(cutIfLong);
  const alike = (window: Slot): Slot[] =>
    windows.filter((other) => formatHours(other) === formatHours(window));
  const minutes = (window: Slot): number =>
    alike(window).length * (window.endMinute - window.startMinute);
  const ranked = [...windows].sort((a, b) => minutes(b) - minutes(a));
  const best = ranked.find(({ weekday }) => weekday === preferredDay) ?? ranked[0];
  if (!best) return undefined;

  const shown = alike(best).sort((a, b) => fromMonday(a) - fromMonday(b));
  const [places, names] = [shown.map(fromMonday), shown.map(({ weekday }) => dayName(weekday))];
  const isRun = shown.length > 2 && Math.max(...places) - Math.min(...places) < shown.length;
  const days = isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
  const others = windows.length - shown.length;
  return `${days} ${formatHours(best)}${others > 0 ? ` +${others}` : ''}`;
}
