/** The names of the days, by weekday number. */
import { useTranslation } from 'react-i18next';

interface WeekdayNames {
  long: (weekday: number) => string;
  short: (weekday: number) => string;
}

export function useWeekdayNames(): WeekdayNames {
  const names = useTranslation().t('weekdays', { returnObjects: true });
  const long = (weekday: number): string => names[weekday] ?? '';
  return { long, short: (weekday) => long(weekday).slice(0, 3) };
}
