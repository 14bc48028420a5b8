/** The way back to the app from the provider's card page. It claims nothing about the payment. */
import type { Locale, Localized } from '@tamis/shared/constants/locales';
import type { Document } from '../routes/handler';
import { html } from './html';
import { renderPage } from './layout';

const WORDS: Localized<{ title: string; body: string }> = {
  en: { title: 'Go back to Tamis', body: 'You can close this page. The app shows how it went.' },
  fr: {
    title: 'Revenez à Tamis',
    body: 'Vous pouvez fermer cette page. L’application vous indique le résultat.',
  },
};

export function cardReturnPage(appUrl: string | null, locale: Locale): Document {
  const { title, body } = WORDS[locale];
  return appUrl
    ? { redirect: appUrl }
    : { content: renderPage(locale, title, html`<p>${body}</p>`) };
}
