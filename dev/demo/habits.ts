/** The weeks that amateur players tend to have. */
import type { Slot } from '@tamis/shared/utils/week';

function on(weekdays: number[], fromHour: number, toHour: number): Slot[] {
  return weekdays.map((weekday) => ({
    weekday,
    startMinute: fromHour * 60,
    endMinute: toHour * 60,
  }));
}

/** No two overlap, so any mix of them is a valid week. */
export const HABITS = {
  mondayAndWednesday: on([1, 3], 18.5, 21.5),
  tuesdayAndThursday: on([2, 4], 18, 21),
  fridayEvening: on([5], 17, 20),
  lunchtimes: on([2, 5], 12, 14),
  saturdayMorning: on([6], 9, 12.5),
  saturdayAfternoon: on([6], 14, 18),
  sundayMorning: on([0], 9.5, 13),
};
