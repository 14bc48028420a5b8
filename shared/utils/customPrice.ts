/** A subscriber's own price: how it is typed, and what it may be. */
import { MAX_CUSTOM_PRICE_CENTS } from '../constants/limits';

const CURRENCY = /€|euros?|eur/g;
const AMOUNT = /^€?(-?\d+)(?:[.,€](\d{0,2}))?€?$/;

/** Reads `25`, `25,00`, `25 €` and `12€50` as cents. Gives null for what is no amount. */
export function parseEuros(typed: string): number | null {
  const compact = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(CURRENCY, '€')
    .replace(/\s*([.,€])\s*/g, '$1');
  const [, euros, fraction] = AMOUNT.exec(compact.trim()) ?? [];
  return euros === undefined ? null : Math.round(Number(`${euros}.${fraction || 0}`) * 100);
}

export function isPriceInRange(cents: number): boolean {
  return cents >= 0 && cents <= MAX_CUSTOM_PRICE_CENTS;
}

export function isWholeEuros(cents: number): boolean {
  return cents % 100 === 0;
}
