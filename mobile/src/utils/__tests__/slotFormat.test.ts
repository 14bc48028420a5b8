import { summarizeWindows } from '../slotFormat';

const DAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const on = (days, from, to) =>
  days.map((weekday) => ({ weekday, startMinute: from * 60, endMinute: to * 60 }));
const summary = (windows, day) => summarizeWindows(windows, (weekday) => DAYS[weekday], day);

test.each([
  [undefined, []],
  ['Mon–Fri 18:00–21:00', on([1, 2, 3, 4, 5], 18, 21)],
  ['Sat, Sun 09:00–12:00', on([0, 6], 9, 12)],
  ['Fri–Sun 09:00–12:00', on([0, 5, 6], 9, 12)],
  ['Mon, Wed, Fri 18:00–20:00 +1', [...on([0], 9, 12), ...on([1, 3, 5], 18, 20)]],
  ['Sat 23:30–00:30', on([6], 23.5, 24.5)],
  ['Mon–Sun 00:00–24:00', on([0], 0, 7 * 24)],
])('reads as %s', (expected, windows) => {
  expect(summary(windows)).toBe(expected);
});

test('the day that is filtered on comes first', () => {
  expect(summary([...on([0], 9, 10), ...on([1, 2], 18, 21)], 0)).toBe('Sun 09:00–10:00 +2');
});
