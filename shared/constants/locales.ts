/** The languages that Tamis speaks. */

export const LOCALES = ['en', 'fr'] as const;
export type Locale = (typeof LOCALES)[number];
export type Localized<T = string> = Record<Locale, T>;

/** Whom a text is written for. */
export interface Reader {
  locale: Locale;
  timeZone: string;
}
