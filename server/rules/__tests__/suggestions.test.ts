import { expect, test } from 'vitest';
import { chooseSuggestions } from '../suggestions';

const MONDAY_MORNING = new Date('2027-03-01T08:00Z');
const slot = (weekday, from, to) => ({ weekday, startMinute: from * 60, endMinute: to * 60 });
const diary = (slots) => ({ slots, timeZone: 'Europe/Paris', taken: [] });
const EVENINGS = [1, 2, 3, 4, 5].map((weekday) => slot(weekday, 18, 21));

function prospect(id, myRole, score, { slots = EVENINGS, sport = 'tennis', ...more } = {}) {
  const priceCents = myRole === 'equal' ? 0 : 1000;
  return {
    candidate: { id, myRole, priceCents, level: { sport }, ...more },
    score,
    diary: diary(slots),
  };
}
const choose = (prospects, slots = EVENINGS) =>
  chooseSuggestions(prospects, diary(slots), MONDAY_MORNING);
const ids = (prospects) => choose(prospects).map(({ player }) => player.id);
const several = (name, myRole, count, more) =>
  Array.from({ length: count }, (_, rank) => prospect(`${name}${rank}`, myRole, 90 - rank, more));

test('five proposals mix playing up, earning and an even match', () => {
  expect(
    ids([
      ...several('even', 'equal', 3),
      ...several('earn', 'slicer', 4),
      ...several('up', 'challenger', 4),
    ]),
  ).toEqual(['up0', 'earn0', 'even0', 'up1', 'earn1']);
});

test('a kind that has nobody leaves its places to the others', () => {
  expect(ids(several('even', 'equal', 8))).toEqual(['even0', 'even1', 'even2', 'even3', 'even4']);
});

test('one subscriber leads, and the others take their rank', () => {
  expect(
    ids([
      prospect('second subscriber', 'challenger', 40, { subscriber: true }),
      prospect('best', 'challenger', 95),
      prospect('subscriber', 'challenger', 50, { subscriber: true }),
    ]),
  ).toEqual(['subscriber', 'best', 'second subscriber']);
});

test('a player who shares less than an hour gives way to the next', () => {
  const brief = prospect('brief', 'challenger', 99, { slots: [slot(2, 20.5, 23)] });
  expect(ids([brief, prospect('next', 'challenger', 10)])).toEqual(['next']);
});

test('times leave over a day of notice, and differ from one proposal to the next', () => {
  expect(choose(several('up', 'challenger', 2))).toMatchObject([
    { startAt: new Date('2027-03-02T17:00Z'), durationMin: 60 },
    { startAt: new Date('2027-03-03T17:00Z'), durationMin: 60 },
  ]);
});

test('players who are always free are not sent out at night, and padel takes 90 minutes', () => {
  const always = [0, 1, 2, 3, 4, 5, 6].map((weekday) => slot(weekday, 0, 24));
  const proposals = choose(
    several('up', 'challenger', 5, { slots: always, sport: 'padel' }),
    always,
  );
  expect(proposals.map(({ startAt }) => startAt.getUTCHours() + 1)).toEqual([15, 19, 11, 15, 19]);
  expect(proposals[0].durationMin).toBe(90);
});
