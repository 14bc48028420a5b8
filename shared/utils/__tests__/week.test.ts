import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMinute, sharedWindows } from '../week';

const slot = (weekday, startMinute, endMinute) => ({ weekday, startMinute, endMinute });

test('Saturday night and Sunday morning make one shared window', () => {
  const slots = [slot(6, 1410, 1440), slot(0, 0, 30)];
  expect(sharedWindows(slots, slots)).toEqual([slot(6, 1410, 1470)]);
});

test('shared windows hold exactly the minutes that both have free', () => {
  const week = fc
    .uniqueArray(fc.nat(7 * 8 - 1))
    .map((blocks) => blocks.map((n) => slot(n >> 3, (n % 8) * 180, (n % 8) * 180 + 180)));
  const minutes = (slots) =>
    slots
      .flatMap((s) =>
        Array.from(
          { length: s.endMinute - s.startMinute },
          (_, i) => (s.weekday * 1440 + s.startMinute + i) % 10080,
        ),
      )
      .sort((a, b) => a - b);

  fc.assert(
    fc.property(week, week, (mine, theirs) => {
      const free = new Set(minutes(theirs));
      expect(minutes(sharedWindows(mine, theirs))).toEqual(
        minutes(mine).filter((m) => free.has(m)),
      );
    }),
    { seed: 1 },
  );
});

test('minutes read as a clock does', () => {
  expect([0, 1090, 1440, 1470].map(formatMinute)).toEqual(['00:00', '18:10', '24:00', '00:30']);
});
