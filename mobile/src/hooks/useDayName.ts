/** The day of a past moment, in as few words as tell it apart. */
import { formatDate, formatDay } from '@tamis/shared/utils/time';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useNow } from './useNow';
import { useReader } from './useReader';

export function useDayName(moment: string): { name: string; isToday: boolean } {
  const { t } = useTranslation('chat');
  const reader = useReader();
  const today = DateTime.fromMillis(useNow(), { zone: reader.timeZone }).startOf('day');
  const then = DateTime.fromISO(moment, { zone: reader.timeZone });

  if (then >= today) return { name: t('today'), isToday: true };
  if (then >= today.minus({ days: 1 })) return { name: t('yesterday'), isToday: false };
  const format = then.year === today.year ? formatDay : formatDate;
  return { name: format(moment, reader), isToday: false };
}
