/** Where a code goes. Past this file, signing in by mail and by text are the same. */
import type { Locale } from '@tamis/shared/constants/locales';
import type { Contact } from '../../database/queries/users';
import type { DeliveryOutcome } from '../../ports/signIn';
import { readMobileNumber } from '../../rules/phone';
import { Refusal } from '../../rules/refusal';
import { codeMail, codeText } from '../../texts/signIn';
import type { Context } from '../context';

export interface Recipient {
  address: string;
  contact: Contact;
  deliver(code: string, locale: Locale): Promise<DeliveryOutcome>;
}

export function byMail({ ports: { mail } }: Context, email: string): Recipient {
  return {
    address: email,
    contact: { email },
    deliver: (code, locale) => mail.send({ to: email, ...codeMail(code, locale) }),
  };
}

export function bySms({ ports: { sms } }: Context, typed: string): Recipient {
  if (!sms) throw new Refusal('sign_in_method_not_offered');
  const phone = readMobileNumber(typed, sms.countries);
  return {
    address: phone,
    contact: { phone },
    deliver: (code, locale) => sms.send({ to: phone, text: codeText(code, locale) }),
  };
}
