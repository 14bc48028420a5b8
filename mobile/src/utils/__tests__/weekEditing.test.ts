import { slotsProblem } from '@tamis/shared/utils/profile';
import fc from 'fast-check';
import {
  covers,
  parseClockTime,
  readHours,
  toSlots,
  withoutSlots,
  withSlots,
} from '../weekEditing';

test.each([
  [1110, ['18:30', '18h30', '18 H 30', '1830', '18.30', '18,30', '6:30 pm', '6.30p.m.']],
  [540, ['9', '09', '9h', '900', '09:00', '9am']],
  [0, ['0', '12 am']],
  [1440, ['24:00']],
  [undefined, ['', 'soon', '24:01', '18:60', '18:3', '15pm', '-1']],
])('minute %s is typed as %j', (minute, spellings) => {
  expect(spellings.map(parseClockTime)).toEqual(spellings.map(() => minute));
});

test.each([
  [
    '23:30',
    '00:30',
    [
      [6, 1410, 1440],
      [0, 0, 30],
    ],
  ],
  ['22:00', '00:00', [[6, 1320, 1440]]],
])('Saturday from %s to %s is %j', (from, to, slots) => {
  expect(toSlots(readHours([6], from, to).hours).map(Object.values)).toEqual(slots);
});

test.each([
  ['endsFirst', [1], '18:00', '17:00'],
  ['endsFirst', [1], '18:00', '18:00'],
  ['badTime', [1], '18:00', 'late'],
  ['noDay', [], '18:00', '20:00'],
])('%s is the fault of days %j from %s to %s', (fault, ...typed) => {
  expect(readHours(...typed)).toEqual({ fault });
});

test('whatever is added and taken out, the week stays valid and holds what was last added', () => {
  const minute = fc.integer({ min: 0, max: 1440 });
  const hours = fc.record({
    weekdays: fc.subarray([0, 5, 6]),
    startMinute: minute,
    endMinute: minute,
  });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.boolean(), hours.map(toSlots))), (edits) => {
      let week = [];
      for (const [add, slots] of edits) {
        week = (add ? withSlots : withoutSlots)(week, slots);
        expect(slotsProblem(week)).toBeUndefined();
        expect(covers(week, slots)).toBe(add || slots.length === 0);
      }
    }),
    { seed: 7, numRuns: 100 },
  );
});
