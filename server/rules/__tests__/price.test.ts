import { expect, test } from 'vitest';
import { quoteBetween } from '../price';

const at = (ladderIndex, more = {}) => ({
  ladderIndex,
  subscriber: false,
  customPriceCents: null,
  ...more,
});
const asking = (customPriceCents) => ({ subscriber: true, customPriceCents });

test.each([
  [1, 600, 90],
  [2, 1000, 150],
  [3, 1300, 195],
  [4, 1600, 240],
  [5, 2000, 300],
  [7, 2000, 300],
])('%i steps cost %i cents, of which %i are commission', (steps, priceCents, commissionCents) => {
  const price = { steps, priceCents, commissionCents };
  expect(quoteBetween(at(8), at(8 + steps))).toEqual({ myRole: 'challenger', ...price });
  expect(quoteBetween(at(8 + steps), at(8))).toEqual({ myRole: 'slicer', ...price });
});

test.each([
  ['replaces the table, with no commission', at(8), at(10, asking(2500)), 2500, 0],
  ['can be 0 €', at(8), at(10, asking(0)), 0, 0],
  ['does not apply between equals', at(8), at(8, asking(2500)), 0, 0],
  ['does not apply to the weaker player', at(8, asking(2500)), at(10), 1000, 150],
  ['lies dormant after a lapse', at(8), at(10, { customPriceCents: 2500 }), 1000, 150],
])('a custom price %s', (_, me, other, priceCents, commissionCents) => {
  expect(quoteBetween(me, other)).toMatchObject({ priceCents, commissionCents });
});
