/** The day of a past moment, in as few words as tell it apart. */
import { formatDate, formatDay, formatYear } from '@tamis/shared/utils/time';
import { useTranslation } from 'react-i18next';
import { findRelativeDay } from '../utils/relativeDay';
import { useNow } from './useNow';
import { useReader } from './useReader';

export function useDayName(moment: string): { name: string; isToday: boolean } {
  const { t } = useTranslation('chat');
  const reader = useReader();
  const now = useNow();

  // `now` updates once a minute, so a new message can be more recent.
  const relativeDay = findRelativeDay(moment, Math.max(now, Date.parse(moment)), reader);
  if (relativeDay === 'today') return { name: t('today'), isToday: true };
  if (relativeDay === 'yesterday') return { name: t('yesterday'), isToday: false };
  const format = formatYear(moment, reader) === formatYear(now, reader) ? formatDay : formatDate;
  return { name: format(moment, reader), isToday: false };
}
