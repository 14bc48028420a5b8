import { expect, test } from 'vitest';
import { parseEuros } from '../customPrice';

test.each([
  '25',
  '25,00',
  '25.0',
  '25 €',
  '25\u202f€',
  ' €25 ',
  '25€00',
  '25 Euros',
  '25,00 EUR',
  '25,',
  '２５',
  '025',
])('"%s" is 25 €', (typed) => expect(parseEuros(typed)).toBe(2500));

test.each([
  ['12,50', 1250],
  ['12.5', 1250],
  ['12 € 50', 1250],
  ['0', 0],
  ['-5', -500],
])('"%s" is %i cents', (typed, cents) => expect(parseEuros(typed)).toBe(cents));

test.each(['', '€', 'vingt', '2 5', '1,000', '1e1', '25 $', '2,5,0'])(
  '"%s" is no amount',
  (typed) => expect(parseEuros(typed)).toBeNull(),
);
