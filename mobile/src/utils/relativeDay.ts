/** Whether an instant falls yesterday, today or tomorrow in the reader's time zone. */
import { DAY, HOUR } from '@tamis/shared/constants/durations';
import type { Reader } from '@tamis/shared/constants/locales';
import { formatDate, formatTime } from '@tamis/shared/utils/time';

const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function findRelativeDay(
  instant: string,
  now: number,
  reader: Reader,
): (typeof RELATIVE_DAYS)[number] | undefined {
  const date = formatDate(instant, reader);
  // A 24-hour step from noon reaches the adjacent day across a daylight saving change too.
  const noon = now + (12 - parseInt(formatTime(now, reader), 10)) * HOUR;
  return RELATIVE_DAYS.find((_, index) => formatDate(noon + (index - 1) * DAY, reader) === date);
}
