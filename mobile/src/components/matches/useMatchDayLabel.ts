/** "Today", "Tomorrow" or "Yesterday" on the clock of the reader's home, or else the date. */
import { DAY } from '@tamis/shared/constants/durations';
import { formatDate, formatDay } from '@tamis/shared/utils/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useReader } from '../../hooks/useReader';
import { findRelativeDay } from '../../utils/relativeDay';

const NEEDS_YEAR_AFTER = 180 * DAY;

export function useMatchDayLabel(instant: string): string {
  const { t } = useTranslation();
  const reader = useReader();
  const now = useNow();

  const relativeDay = findRelativeDay(instant, now, reader);
  if (relativeDay) return t(`days.${relativeDay}`);
  const format = now - Date.parse(instant) > NEEDS_YEAR_AFTER ? formatDate : formatDay;
  return format(instant, reader);
}
