/** The day of a message: "Today", "Yesterday" or the date, with the year if it differs. */
import { formatDate, formatDay, formatYear } from '@tamis/shared/utils/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useReader } from '../../hooks/useReader';
import { findRelativeDay } from '../../utils/relativeDay';

export function useMessageDay(sentAt: string): { name: string; isToday: boolean } {
  const { t } = useTranslation();
  const reader = useReader();
  const now = useNow();

  // `now` updates once a minute, so a new message can be more recent.
  const relativeDay = findRelativeDay(sentAt, Math.max(now, Date.parse(sentAt)), reader);
  if (relativeDay) return { name: t(`days.${relativeDay}`), isToday: relativeDay === 'today' };
  const format = formatYear(sentAt, reader) === formatYear(now, reader) ? formatDay : formatDate;
  return { name: format(sentAt, reader), isToday: false };
}
