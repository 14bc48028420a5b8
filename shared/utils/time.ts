/** Instants as a player reads them: in their language, on the clock of their home. */
import type { Localized, Reader } from '../constants/locales';

type Moment = Date | string | number;
type Formatter = (moment: Moment, reader: Reader) => string;

const REGIONS: Localized = { en: 'en-GB', fr: 'fr-FR' };

/** Building an `Intl.DateTimeFormat` costs far more than using one, so each is kept. */
function formatter(options: Intl.DateTimeFormatOptions): Formatter {
  const formats: Record<string, Intl.DateTimeFormat> = {};
  return (moment, { locale, timeZone }) =>
    (formats[locale + timeZone] ??= new Intl.DateTimeFormat(REGIONS[locale], {
      ...options,
      timeZone,
    })).format(new Date(moment));
}

/** "Mon 14 Jun" */
export const formatDay = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
/** "14 June 2027" */
export const formatDate = formatter({ day: 'numeric', month: 'long', year: 'numeric' });
/** "2027" */
export const formatYear = formatter({ year: 'numeric' });
/** "19:00" */
export const formatTime = formatter({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

/** "Mon 14 Jun, 19:00" */
export function formatDayAndTime(moment: Moment, reader: Reader): string {
  return `${formatDay(moment, reader)}, ${formatTime(moment, reader)}`;
}

export function later(moment: Moment, milliseconds: number): Date {
  return new Date(new Date(moment).getTime() + milliseconds);
}
