/** The page that asks a player for their bank details. */
import type { BankForm } from '@tamis/shared/api/money';
import type { Locale } from '@tamis/shared/constants/locales';
import type { Document } from '../routes/handler';
import { MAX_LENGTHS, SEPA_COUNTRIES } from '../rules/money/bankForm';
import type { SetUp } from '../services/money/payoutSetUp';
import { PAYOUT_PAGE } from '../texts/payoutPage';
import { html, type Html } from './html';
import { renderPage } from './layout';

type Open = Extract<SetUp, { status: 'open' }>;

const INPUT_HINTS: Record<keyof typeof MAX_LENGTHS, Html> = {
  holder: html`autocomplete="name" autocapitalize="words"`,
  iban: html`autocomplete="off" autocapitalize="characters" autocorrect="off" spellcheck="false"`,
  line1: html`autocomplete="address-line1"`,
  postcode: html`autocomplete="postal-code"`,
  city: html`autocomplete="address-level2"`,
};

function countryOptions(locale: Locale, chosen: string): Html[] {
  const names = new Intl.DisplayNames(locale, { type: 'region' });
  return SEPA_COUNTRIES.map((code) => ({ code, name: names.of(code) ?? code }))
    .sort((a, b) => a.name.localeCompare(b.name, locale))
    .map(
      ({ code, name }) =>
        html`<option value="${code}" ${code === chosen && 'selected'}>${name}</option>`,
    );
}

function field(name: keyof BankForm, { link, form, faults }: Open): Html {
  const words = PAYOUT_PAGE[link.locale];
  const fault = faults?.[name];
  const common = html`id="${name}" name="${name}" required
  ${fault && html`aria-invalid="true" aria-describedby="${name}-fault" autofocus`}`;
  const control =
    name === 'country'
      ? html`<select ${common} autocomplete="country">
          ${countryOptions(link.locale, form?.country || 'FR')}
        </select>`
      : html`<input
          ${common}
          ${INPUT_HINTS[name]}
          maxlength="${MAX_LENGTHS[name]}"
          value="${form?.[name]}"
        />`;
  return html`<label for="${name}">${words.labels[name]}</label> ${control}
    ${fault && html`<small id="${name}-fault" style="color: var(--danger)">${words.faults[fault]}</small>`}`;
}

/** A browser holds the redirect that follows a form to `form-action` too, so the app is named there. */
function policyFor(returnUrl: string | null): string {
  const app = returnUrl ? new URL(returnUrl).protocol : '';
  return `default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'; form-action 'self' ${app}`;
}

function formPage(setUp: Open): Document {
  const { link, faults, unreachable } = setUp;
  const words = PAYOUT_PAGE[link.locale];
  const names = Object.keys(words.labels) as (keyof BankForm)[];
  const form = html`<p>${words.lead}</p>
    ${unreachable && html`<p class="error" role="alert">${words.unreachable}</p>`}
    <form method="post">
      ${names.map((name) => field(name, setUp))}
      <button>${words.save}</button>
    </form>
    <p><small>${words.privacy}</small></p>`;
  return {
    status: (unreachable && 503) ?? (faults && 400),
    headers: { 'Content-Security-Policy': policyFor(link.returnUrl) },
    content: renderPage(link.locale, words.title, form),
  };
}

/** `locale` is the browser's, for a link that no longer says whose it was. */
export function payoutPage(setUp: SetUp, locale: Locale): Document {
  if (setUp.status === 'open') return formPage(setUp);
  if (setUp.status === 'gone') {
    const { goneTitle, gone } = PAYOUT_PAGE[locale];
    return { status: 410, content: renderPage(locale, goneTitle, html`<p>${gone}</p>`) };
  }
  const { link, last4 } = setUp;
  if (link.returnUrl) return { redirect: link.returnUrl };
  const { doneTitle, done } = PAYOUT_PAGE[link.locale];
  return { content: renderPage(link.locale, doneTitle, html`<p>${done(last4)}</p>`) };
}
