/** The app's language: the device's, unless the player has chosen one. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LOCALES, type Locale } from '@tamis/shared/constants/locales';
import { getLocales } from 'expo-localization';
import { createStore } from '../utils/store';
import { i18n } from './index';

export const LANGUAGE_KEY = 'tamis.language';

type LanguageChoice = Locale | 'device';
export const languageChoice = createStore<LanguageChoice>('device');

function isSpoken(code: string | null): code is Locale {
  return LOCALES.some((locale) => locale === code);
}

function resolveLocale(choice: LanguageChoice): Locale {
  if (choice !== 'device') return choice;
  const deviceLanguages = getLocales().map(({ languageCode }) => languageCode);
  return deviceLanguages.find(isSpoken) ?? 'en';
}

async function applyLanguage(choice: LanguageChoice): Promise<void> {
  languageChoice.set(choice);
  await i18n.changeLanguage(resolveLocale(choice));
}

/** Android does not restart the app when the device's language changes. */
export async function syncDeviceLanguage(): Promise<void> {
  const locale = resolveLocale(languageChoice.get());
  if (locale !== i18n.language) await i18n.changeLanguage(locale);
}

export async function restoreLanguage(): Promise<void> {
  const stored = await AsyncStorage.getItem(LANGUAGE_KEY);
  await applyLanguage(isSpoken(stored) ? stored : 'device');
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  await applyLanguage(choice);
  await AsyncStorage.setItem(LANGUAGE_KEY, choice);
}
