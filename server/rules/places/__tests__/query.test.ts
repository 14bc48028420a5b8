import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeKey } from '../keys';
import { readPlaceQuery } from '../query';

const SEEDED = { seed: 75015, numRuns: 500 };

const NAMES = [
  'Saint-Étienne',
  "L'Haÿ-les-Roses",
  'Marcq-en-Barœul',
  'Sainte-Foy-lès-Lyon',
  'Paris 15e',
  'Châlons-en-Champagne',
  'Y',
];
const HABITS = [
  (name) => name.replace(/Saint(e?)/, 'St$1'),
  (name) => name.replace('œ', 'oe'),
  (name) => name.replace("'", '’'),
  (name) => name.replaceAll('-', ' '),
  (name) => name.replaceAll('-', ' – '),
  (name) => name.replaceAll(' ', '\u00a0'),
  (name) => name.normalize('NFD'),
  (name) => name.normalize('NFD').replace(/\p{M}/gu, ''),
  (name) => name.toUpperCase(),
  (name) => `\u200e ${name}. `,
];

const anyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...NAMES, '75015', '974', 'XV', 'cedex', 'de', ',', '(', ' ', 's/'),
      fc.string({ unit: 'binary', maxLength: 5 }),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((pieces) => pieces.join(' '));

test('no habit of typing changes how a name is read', () => {
  fc.assert(
    fc.property(fc.constantFrom(...NAMES), fc.subarray(HABITS), (name, habits) => {
      const typed = habits.reduce((text, habit) => habit(text), name);
      expect(readPlaceQuery(typed)[0]).toEqual({ key: placeKey(name), within: [] });
    }),
    SEEDED,
  );
});

test('any text gives a bounded number of readings, in plain words', () => {
  fc.assert(
    fc.property(anyText, (typed) => {
      const readings = readPlaceQuery(typed);
      expect(readings.length).toBeLessThanOrEqual(61);
      for (const { key, within } of readings)
        expect([key, ...within].join(' ')).toMatch(/^[a-z0-9]+( [a-z0-9]+)*$/);
    }),
    SEEDED,
  );
});

test.each(['Paris-l’Hôpital', 'Lyons-la-Forêt', 'Marseille-en-Beauvaisis'])(
  '%s is no arrondissement',
  (name) => {
    expect(placeKey(name)).not.toMatch(/\d/);
  },
);
