/** Shown when a provider's answer names no browser step of ours, so there is no app to lead to. */
import type { Locale } from '@tamis/shared/constants/locales';
import { html } from './html';
import { renderPage } from './layout';

const WORDS = {
  en: { title: 'This sign-in didn’t finish', help: 'Close this page, and try again from the app.' },
  fr: {
    title: 'La connexion n’a pas abouti',
    help: 'Fermez cette page et réessayez depuis l’application.',
  },
};

export function lostSignInPage(locale: Locale): string {
  const { title, help } = WORDS[locale];
  return renderPage(locale, title, html`<p>${help}</p>`);
}
