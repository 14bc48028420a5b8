import { startRange, startsByDay, startsByHour, startsByQuarter } from '../startTimes';

const iso = (start) => start.toJSDate().toISOString();
const paris = (now) => startRange(Date.parse(now), 'Europe/Paris');

test('the offer runs from 2 hours to 30 days ahead, both included', () => {
  const { first, last } = paris('2027-03-01T08:00:00Z');
  expect([first, last].map(iso)).toEqual(['2027-03-01T10:00:00.000Z', '2027-03-31T08:00:00.000Z']);
});

test('19:00 stays 19:00 across the change to summer time', () => {
  const days = startsByDay(paris('2027-03-15T08:00:00Z'), { hour: 19, minute: 0 }).map(iso);
  expect(days).toEqual(
    expect.arrayContaining(['2027-03-21T18:00:00.000Z', '2027-03-28T17:00:00.000Z']),
  );
});

test('the hour that the clocks skip is not offered', () => {
  const range = paris('2027-03-27T08:00:00Z');
  const hours = startsByHour(range, startsByDay(range)[1]).map(({ hour }) => hour);
  expect(hours.slice(0, 4)).toEqual([0, 1, 3, 4]);
});

test('today offers nothing earlier than two hours from now', () => {
  const range = paris('2027-03-01T17:20:00Z');
  expect(startsByHour(range, range.first).map((start) => start.toFormat('HH:mm'))).toEqual([
    '20:30',
    '21:00',
    '22:00',
    '23:00',
  ]);
  expect(startsByQuarter(range, range.first).map(({ minute }) => minute)).toEqual([30, 45]);
});

test('the 14th picked in Martinique is the 14th there', () => {
  const range = startRange(Date.parse('2027-06-13T12:00:00Z'), 'America/Martinique');
  const monday = startsByDay(range, { hour: 21, minute: 0 })[1];
  expect([monday.day, iso(monday)]).toEqual([14, '2027-06-15T01:00:00.000Z']);
});
