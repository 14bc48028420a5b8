import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { sharedTimes } from '../sharedTimes';

const slot = (weekday, from, to) => ({
  weekday,
  startMinute: Math.round(from * 60),
  endMinute: Math.round(to * 60),
});
const diary = (slots, more) => ({ slots, timeZone: 'Europe/Paris', taken: [], ...more });
const match = (startAt, endAt) => ({ startAt: new Date(startAt), endAt: new Date(endAt) });
const times = (now, mine, theirs = mine) =>
  sharedTimes(mine, theirs, new Date(now)).map(
    ({ startAt, durationMin }) => `${startAt.toISOString().slice(5, 16)} ${durationMin}`,
  );

test('a Sunday 19:00 slot keeps its wall-clock time when summer time starts', () => {
  expect(times('2027-03-20T12:00Z', diary([slot(0, 19, 20)])).slice(0, 2)).toEqual([
    '03-21T18:00 60',
    '03-28T17:00 60',
  ]);
});

test.each([
  ['loses', '2027-03-27T12:00Z', slot(0, 1.5, 3.5), '03-28T00:30 60'],
  ['gains', '2027-10-30T12:00Z', slot(0, 1.75, 3), '10-30T23:45 120'],
])('a slot across the change of the clocks %s an hour', (_, now, night, first) => {
  expect(times(now, diary([night]))[0]).toBe(first);
});

test('a slot in the hour that is skipped is not offered that day', () => {
  expect(times('2027-03-27T12:00Z', diary([slot(0, 2, 3)]))[0]).toBe('04-04T00:00 60');
});

test.each([
  ['2027-03-01T08:00Z', [slot(6, 23.5, 24), slot(0, 0, 0.5)], '03-06T22:30 60'],
  ['2027-03-27T08:00Z', [slot(0, 23.5, 24), slot(1, 0, 0.5)], '03-28T21:30 60'],
])('slots that meet at midnight make one window (%s)', (now, slots, first) => {
  expect(times(now, diary(slots))[0]).toBe(first);
});

test('each player’s slots are read in their own zone', () => {
  const lisbon = diary([slot(2, 18, 20)], { timeZone: 'Europe/Lisbon' });
  expect(times('2027-03-01T08:00Z', diary([slot(2, 18, 20)]), lisbon)[0]).toBe('03-02T18:00 60');
});

test('an accepted match of either player is cut out, and back to back is fine', () => {
  const evening = [slot(1, 17, 22)];
  const mine = diary(evening, { taken: [match('2027-03-01T17:00Z', '2027-03-01T18:00Z')] });
  const theirs = diary(evening, { taken: [match('2027-03-01T18:30Z', '2027-03-01T19:30Z')] });
  expect(times('2027-03-01T08:00Z', mine, theirs).slice(0, 3)).toEqual([
    '03-01T16:00 60',
    '03-01T19:30 90',
    '03-08T16:00 120',
  ]);
});

test('a window that starts too soon is offered from a quarter-hour that leaves time to send', () => {
  expect(times('2027-03-01T16:00Z', diary([slot(1, 18, 21)]))[0]).toBe('03-01T18:15 90');
});

test.each([
  [slot(2, 18 + 1 / 6, 21), ['03-02T17:15 120']],
  [slot(2, 18 + 1 / 6, 19 + 1 / 6), ['03-02T17:10 60']],
  [slot(2, 18, 18.99), []],
  [slot(2, 9, 18), ['03-02T08:00 120', '03-02T12:00 120', '03-02T16:00 60']],
])('%o offers %j', (tuesday, expected) => {
  const all = times('2027-03-01T08:00Z', diary([tuesday]));
  expect(all.filter((time) => time.startsWith('03-02'))).toEqual(expected);
});

test('every time offered can be sent, and lies within both players’ slots', () => {
  const minute = fc.integer({ min: 4 * 60, max: 1440 });
  const day = fc.uniqueArray(minute, { minLength: 2, maxLength: 2 });
  const week = fc
    .array(day, { minLength: 7, maxLength: 7 })
    .map((days) =>
      days.map((ends, weekday) => slot(weekday, Math.min(...ends) / 60, Math.max(...ends) / 60)),
    );
  const now = fc.date({
    min: new Date('2027-03-01'),
    max: new Date('2027-11-01'),
    noInvalidDate: true,
  });
  const covers = (slots, instant) => {
    const { weekday, hour, minute } = DateTime.fromMillis(instant, { zone: 'Europe/Paris' });
    const { startMinute, endMinute } = slots[weekday % 7];
    return startMinute <= hour * 60 + minute && hour * 60 + minute < endMinute;
  };

  fc.assert(
    fc.property(week, week, now, (mine, theirs, at) => {
      for (const { startAt, durationMin } of sharedTimes(diary(mine), diary(theirs), at)) {
        expect(startAt - at).toBeGreaterThanOrEqual(2 * HOUR);
        expect(startAt - at).toBeLessThanOrEqual(30 * DAY);
        for (const instant of [+startAt, +startAt + durationMin * MINUTE - 1])
          expect(covers(mine, instant) && covers(theirs, instant)).toBe(true);
      }
    }),
    { seed: 7, numRuns: 60 },
  );
});
