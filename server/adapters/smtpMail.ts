/** Sends mail through an SMTP server. */
import { SECOND } from '@tamis/shared/constants/durations';
import { createTransport } from 'nodemailer';
import type { Delivery, Mail } from '../ports/signIn';

export interface SmtpOptions {
  host: string;
  port: number;
  /** With `starttls`, a server that does not encrypt gets nothing. `none` suits a local relay. */
  security: 'tls' | 'starttls' | 'none';
  login?: { user: string; password: string };
  /** Such as `Tamis <hello@example.com>`. */
  from: string;
  /** The wait for each step, in milliseconds. */
  timeOut?: number;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
  response?: string;
}

/** A 5.7.x status is the relay's policy towards us, and no fault of the address. */
function blamesAddress({ command, responseCode = 0, response = '' }: SmtpFailure): boolean {
  return command === 'RCPT TO' && responseCode >= 500 && !/\b5\.7\.\d/.test(response);
}

export function createSmtpMail(options: SmtpOptions): Delivery<Mail> {
  const { host, port, security, login, from, timeOut = 6 * SECOND } = options;
  const transport = createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: login && { user: login.user, pass: login.password },
    dnsTimeout: timeOut,
    connectionTimeout: timeOut,
    greetingTimeout: timeOut,
    socketTimeout: timeOut,
  });

  return {
    send: ({ to, ...content }) =>
      // Given as a string, the address would be read as a list.
      transport.sendMail({ ...content, from, to: { name: '', address: to } }).then(
        () => 'sent',
        (failure: SmtpFailure) => {
          if (blamesAddress(failure)) return 'undeliverable';
          // The server's own words may quote the address, which must stay out of the logs.
          const { code, command, responseCode } = failure;
          throw new Error(`SMTP failed: ${[code, command, responseCode].join(' ').trim()}`);
        },
      ),
  };
}
