/** The mail and the text that carry a sign-in code. */
import { HOUR, MINUTE } from '@tamis/shared/constants/durations';
import type { Locale } from '@tamis/shared/constants/locales';
import { PALETTES } from '@tamis/shared/constants/palette';
import { html } from '../pages/html';
import type { Mail } from '../ports/signIn';
import { CODE_LIFE } from '../rules/signInCodes';

const MINUTES = CODE_LIFE / MINUTE;

// `headline` and `life` make the SMS, so they keep to the GSM alphabet: beyond it, one text costs two.
const WORDS = {
  en: {
    headline: (code: string) => `${code} is your Tamis code`,
    life: `It works once, for ${MINUTES} minutes. Never share it.`,
    prompt: 'Enter this code in the app to sign in.',
    notYou: 'If you didn’t ask for it, you can ignore this message.',
  },
  fr: {
    headline: (code: string) => `${code} est votre code Tamis`,
    life: `Il est valable une fois, pendant ${MINUTES} minutes. Ne le partagez jamais.`,
    prompt: 'Saisissez ce code dans l’application pour vous connecter.',
    notYou: 'Si vous ne l’avez pas demandé, ignorez ce message.',
  },
};

export function codeText(code: string, locale: Locale): string {
  const { headline, life } = WORDS[locale];
  return `${headline(code)}. ${life}`;
}

export function codeMail(code: string, locale: Locale): Omit<Mail, 'to'> {
  const { headline, prompt, life, notYou } = WORDS[locale];
  const { brand, soft, card, text, muted } = PALETTES.light;
  return {
    subject: headline(code),
    text: [prompt, code, life, notYou].join('\n\n'),
    html: html`<div
      lang="${locale}"
      style="max-width:420px;margin:auto;padding:20px;font:16px/1.5 Inter,Arial,sans-serif;border-radius:22px;background:${card};color:${text}"
    >
      <h1 style="font-size:24px;color:${brand}">Tamis</h1>
      <p>${prompt}</p>
      <p
        style="padding:16px;border-radius:16px;background:${soft};color:${brand};font-size:32px;font-weight:700;letter-spacing:6px;text-align:center"
      >
        ${code}
      </p>
      <p>${life}</p>
      <p style="font-size:14px;color:${muted}">${notYou}</p>
    </div>`.markup,
  };
}

/** "in 12 minutes", rounded up so that trying then does work. */
export function wordWait(milliseconds: number, locale: Locale): string {
  const words = new Intl.RelativeTimeFormat(locale);
  return milliseconds > HOUR
    ? words.format(Math.ceil(milliseconds / HOUR), 'hour')
    : words.format(Math.ceil(milliseconds / MINUTE), 'minute');
}
