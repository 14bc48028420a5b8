/** The language and the home time zone in which amounts and dates are shown. */
import type { Locale, Reader } from '@tamis/shared/constants/locales';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../contexts/MeContext';

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

export function useReader(): Reader {
  const locale = useLocale();
  const { timeZone } = useMe();
  return useMemo(() => ({ locale, timeZone }), [locale, timeZone]);
}
