/** Shown when an OAuth callback has an invalid `state`, so the app's return URL is unknown. */
import type { Locale } from '@tamis/shared/constants/locales';
import { html } from './html';
import { renderPage } from './layout';

const TEXTS = {
  en: { title: 'This sign-in didn’t finish', help: 'Close this page, and try again from the app.' },
  fr: {
    title: 'La connexion n’a pas abouti',
    help: 'Fermez cette page et réessayez depuis l’application.',
  },
};

export function renderSignInFailedPage(locale: Locale): string {
  const { title, help } = TEXTS[locale];
  return renderPage(locale, title, html`<p>${help}</p>`);
}
