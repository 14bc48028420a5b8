/** The app's language: the device's, unless the player has chosen one. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LOCALES, type Locale } from '@tamis/shared/constants/locales';
import { getLocales } from 'expo-localization';
import { createStore } from '../utils/store';
import { i18n } from './index';

export const LANGUAGE_KEY = 'tamis.language';

export type LanguageChoice = Locale | 'device';
export const languageChoice = createStore<LanguageChoice>('device');

function isSpoken(code: string | null): code is Locale {
  return LOCALES.some((locale) => locale === code);
}

async function apply(choice: LanguageChoice): Promise<void> {
  const ofDevice = getLocales()
    .map(({ languageCode }) => languageCode)
    .find(isSpoken);
  languageChoice.set(choice);
  await i18n.changeLanguage(choice === 'device' ? (ofDevice ?? 'en') : choice);
}

export async function restoreLanguage(): Promise<void> {
  const stored = await AsyncStorage.getItem(LANGUAGE_KEY);
  await apply(isSpoken(stored) ? stored : 'device');
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  await apply(choice);
  await AsyncStorage.setItem(LANGUAGE_KEY, choice);
}
