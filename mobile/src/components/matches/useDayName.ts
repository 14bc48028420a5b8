/** "Today", "Tomorrow" or "Yesterday" on the clock of the reader's home, or else the date. */
import { DAY, HOUR } from '@tamis/shared/constants/durations';
import { formatDate, formatDay, formatTime } from '@tamis/shared/utils/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useReader } from '../../hooks/useReader';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
const NEEDS_YEAR_AFTER = 180 * DAY;

export function useDayName(instant: string): string {
  const { t } = useTranslation('matches');
  const reader = useReader();
  const now = useNow();
  const date = formatDate(instant, reader);

  // Stepping from noon lands on the right day even when the clocks change.
  const noon = now + (12 - parseInt(formatTime(now, reader), 10)) * HOUR;
  const near = NEAR_DAYS.find((_, index) => formatDate(noon + (index - 1) * DAY, reader) === date);
  if (near) return t(`days.${near}`);
  return now - Date.parse(instant) > NEEDS_YEAR_AFTER ? date : formatDay(instant, reader);
}
