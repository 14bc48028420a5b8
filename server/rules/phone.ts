/** Reads a typed number as one that may be texted. */
// This build knows mobile numbers only, which rules out landlines and premium rates.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import type { SmsCountries } from '../ports/signIn';
import { Refusal } from './refusal';

/** Gives the international form, such as +33612345678. */
export function readMobileNumber(typed: string, countries: SmsCountries): string {
  const phone = parsePhoneNumberFromString(typed, countries[0]);
  if (!phone?.isValid()) throw new Refusal('invalid_phone', {}, 'phone');
  if (!countries.some((country) => country === phone.country))
    throw new Refusal('sms_country_not_served', {}, 'phone');
  return phone.number;
}
