/** The app's current language. The calling component re-renders when it changes. */
import type { Locale } from '@tamis/shared/constants/locales';
import { useTranslation } from 'react-i18next';

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}
