import { DAY } from '@tamis/shared/constants/durations';
import { levelAt } from '@tamis/shared/utils/sports';
import { expect, test } from 'vitest';
import { largestChanges, roughActivity, turnsUpPercent } from '../trust';

test.each([
  [0.9, 'today'],
  [1, 'this_week'],
  [7, 'this_month'],
  [30, 'earlier'],
])('active %d days ago reads as %s', (days, word) => {
  expect(roughActivity(new Date(0), new Date(days * DAY))).toBe(word);
});

test.each([
  [0, 0, null],
  [0, 1, 0],
  [3, 1, 75],
  [999, 1, 99],
])('%i played and %i missed give %s', (played, missed, percent) => {
  expect(turnsUpPercent(played, missed)).toBe(percent);
});

test('a small second change does not hide a large first one', () => {
  const changes = [
    { sport: 'tennis', fromIndex: 2, changedAt: new Date(1) },
    { sport: 'tennis', fromIndex: 13, changedAt: new Date(2) },
    { sport: 'squash', fromIndex: 1, changedAt: new Date(3) },
  ];
  expect(largestChanges([levelAt('tennis', 14), levelAt('padel', 3)], changes)).toEqual([
    { from: levelAt('tennis', 2), changedAt: new Date(1) },
  ]);
});
