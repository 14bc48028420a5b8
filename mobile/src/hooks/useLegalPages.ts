/** Opens the terms, privacy, support and deletion pages, in the app's language. */
import type { LegalPage } from '@tamis/shared/constants/legalPages';
import { openBrowserAsync } from 'expo-web-browser';
import { useServices } from '../contexts/RuntimeContext';
import { useLocale } from './useLocale';

export function useLegalPages(): { openLegalPage: (page: LegalPage) => void } {
  const { apiUrl } = useServices();
  const locale = useLocale();
  return {
    openLegalPage: (page) => void openBrowserAsync(`${apiUrl}/legal/${page}?lang=${locale}`),
  };
}
