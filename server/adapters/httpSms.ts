/** Sends texts through any gateway that takes one HTTP POST for each. */
import { SECOND } from '@tamis/shared/constants/durations';
import type { SmsCountries, SmsDelivery, TextMessage } from '../ports/signIn';

const FORMATS = {
  json: {
    mediaType: 'application/json',
    escape: (value: string) => JSON.stringify(value).slice(1, -1),
  },
  form: { mediaType: 'application/x-www-form-urlencoded', escape: encodeURIComponent },
};

export interface SmsOptions {
  url: string;
  /** Such as the gateway's `Authorization`. */
  headers?: Record<string, string>;
  format: keyof typeof FORMATS;
  /** The request's body, with `{to}` and `{text}` where the number and the words go. */
  template: string;
  countries: SmsCountries;
  /** In milliseconds. */
  timeOut?: number;
}

export function createHttpSms(options: SmsOptions): SmsDelivery {
  const { url, format, template, countries, timeOut = 10 * SECOND } = options;
  const { mediaType, escape } = FORMATS[format];
  const headers = new Headers(options.headers);
  headers.set('Content-Type', mediaType);

  return {
    countries,
    async send(message) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: template.replace(/\{(to|text)\}/g, (_, gap: keyof TextMessage) =>
          escape(message[gap]),
        ),
        redirect: 'error',
        signal: AbortSignal.timeout(timeOut),
      });
      await response.body?.cancel();
      // Gateways share no way to blame the number, so every refusal counts as the service's.
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
      return 'sent';
    },
  };
}
