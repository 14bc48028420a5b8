/** Bank details as people type them. */
import type { BankForm } from '@tamis/shared/api/money';
import { characterCount, tidyLine } from '@tamis/shared/utils/text';
import { countrySpecs, isSEPACountry, isValidIBAN } from 'ibantools';
import type { AccountHolder } from '../../ports/money';

export const SEPA_COUNTRIES = Object.keys(countrySpecs).filter(isSEPACountry);
/** What a SEPA transfer and the provider can carry. */
export const MAX_LENGTHS = { holder: 70, iban: 70, line1: 70, postcode: 16, city: 50 };

export type BankFault = 'missing' | 'tooLong' | 'notIban' | 'notSepa' | 'refused';
export type BankFaults = Partial<Record<keyof BankForm, BankFault>>;

export function readBankForm(form: BankForm): {
  iban: string;
  holder: AccountHolder;
  faults: BankFaults;
} {
  const faults: BankFaults = {};
  function line(field: keyof typeof MAX_LENGTHS): string {
    const value = tidyLine(form[field]);
    if (value === '') faults[field] = 'missing';
    else if (characterCount(value) > MAX_LENGTHS[field]) faults[field] = 'tooLong';
    return value;
  }

  const iban = line('iban')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^IBAN/, '');
  if (!isValidIBAN(iban)) faults.iban ??= 'notIban';
  else if (!isSEPACountry(iban.slice(0, 2))) faults.iban = 'notSepa';

  const country = tidyLine(form.country).toUpperCase();
  if (!SEPA_COUNTRIES.includes(country)) faults.country = 'missing';

  const holder = {
    name: line('holder'),
    line1: line('line1'),
    postcode: line('postcode'),
    city: line('city'),
    country,
  };
  return { iban, holder, faults };
}
