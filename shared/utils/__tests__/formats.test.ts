import { expect, test } from 'vitest';
import { formatAmount, formatPrice } from '../money';
import { formatDayAndTime } from '../time';

const plain = (text) => text.replaceAll('\u00a0', ' ');

test('the euro sign follows the number in both languages', () => {
  expect(plain(formatPrice(1000, 'en'))).toBe('10 €');
  expect(plain(formatPrice(850, 'en'))).toBe('8.50 €');
  expect(plain(formatAmount(2500, 'en'))).toBe('25.00 €');
  expect(plain(formatAmount(850, 'fr'))).toBe('8,50 €');
});

test.each([
  ['2027-06-13T22:30:00Z', 'Europe/Paris', 'Mon 14 Jun, 00:30'],
  ['2027-06-15T01:00:00Z', 'America/Martinique', 'Mon 14 Jun, 21:00'],
])('%s falls on Monday 14 in %s', (instant, timeZone, shown) => {
  expect(formatDayAndTime(instant, { locale: 'en', timeZone })).toBe(shown);
});
