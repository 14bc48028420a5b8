/** The language and the home time zone in which amounts and dates are shown. */
import type { Reader } from '@tamis/shared/constants/locales';
import { useMemo } from 'react';
import { useMe } from '../contexts/MeContext';
import { useLocale } from './useLocale';

export function useReader(): Reader {
  const locale = useLocale();
  const { timeZone } = useMe();
  return useMemo(() => ({ locale, timeZone }), [locale, timeZone]);
}
