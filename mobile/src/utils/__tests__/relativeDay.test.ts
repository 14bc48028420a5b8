import { findRelativeDay } from '../relativeDay';

const reader = { locale: 'en', timeZone: 'Europe/Paris' };

test.each([
  ['2027-03-01T00:10+01:00', '2027-03-01T23:50+01:00', 'today'],
  ['2027-02-28T23:50+01:00', '2027-03-01T00:10+01:00', 'yesterday'],
  ['2027-02-27T23:50+01:00', '2027-03-01T00:10+01:00', undefined],
  // 28 March has 23 hours, and 31 October has 25.
  ['2027-03-28T00:10+01:00', '2027-03-29T00:10+02:00', 'yesterday'],
  ['2027-11-01T00:10+01:00', '2027-10-31T00:10+02:00', 'tomorrow'],
])('%s, seen from %s, is %s', (instant, now, expected) => {
  expect(findRelativeDay(instant, Date.parse(now), reader)).toBe(expected);
});
