/** The app's words, one namespace a subject, each in both languages. */
import { LOCALES, type Locale } from '@tamis/shared/constants/locales';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './texts/account';
import { chat } from './texts/chat';
import { common } from './texts/common';
import { composer } from './texts/composer';
import { discover } from './texts/discover';
import { matches } from './texts/matches';
import { notifications } from './texts/notifications';
import { payment } from './texts/payment';
import { players } from './texts/players';
import { profile } from './texts/profile';
import { safety } from './texts/safety';
import { settings } from './texts/settings';
import { signIn } from './texts/signIn';
import { subscription } from './texts/subscription';
import { wallet } from './texts/wallet';

const texts = {
  account,
  chat,
  common,
  composer,
  discover,
  matches,
  notifications,
  payment,
  players,
  profile,
  safety,
  settings,
  signIn,
  subscription,
  wallet,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Subject in keyof typeof texts]: (typeof texts)[Subject]['en'] };
  }
}

function textsIn(locale: Locale): Record<string, object> {
  return Object.fromEntries(
    Object.entries(texts).map(([subject, words]) => [subject, words[locale]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, textsIn(locale)])),
  initAsync: false,
  // React Native shows strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

export function currentLocale(): Locale {
  return i18n.language as Locale;
}
