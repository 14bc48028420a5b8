/** Euro amounts for people to read. The sign follows the number in both languages. */
import type { Locale, Localized } from '../constants/locales';

const withDecimals = (digits: number): Localized<Intl.NumberFormat> => ({
  en: new Intl.NumberFormat('en', { minimumFractionDigits: digits }),
  fr: new Intl.NumberFormat('fr', { minimumFractionDigits: digits }),
});
const WHOLE = withDecimals(0);
const EXACT = withDecimals(2);

/** "25.00 €": always with cents, for accounts. */
export function formatAmount(cents: number, locale: Locale): string {
  return `${EXACT[locale].format(cents / 100)}\u00a0€`;
}

/** "10 €" or "8.50 €": cents only when there are some, for prices. */
export function formatPrice(cents: number, locale: Locale): string {
  return cents % 100 ? formatAmount(cents, locale) : `${WHOLE[locale].format(cents / 100)}\u00a0€`;
}
