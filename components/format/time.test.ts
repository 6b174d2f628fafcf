import {
  combineDateAndTime,
  formatAge,
  formatDay,
  formatTime,
  parseTimeOfDay,
  toTimeOfDay,
} from './time';

// Dates without an offset are local, so these tests pass in every time zone.
const TIME = { now: Date.parse('2026-05-28T20:00'), is24Hour: true };

it.each([
  [true, '20:00'],
  [false, '8:00 pm'],
])('formatTime with is24Hour %s writes "%s"', (is24Hour, expected) => {
  expect(formatTime(TIME.now, { ...TIME, is24Hour })).toBe(expected);
});

it.each([
  ['2026-05-28T00:00', 'Today'],
  ['2026-05-27T23:59', 'Yesterday'],
  ['2026-05-26T23:59', 'Tue 26 May'],
  ['2025-12-31T12:00', '31 Dec 2025'],
])('formatDay writes %s as "%s"', (date, expected) => {
  expect(formatDay(date, TIME)).toBe(expected);
});

it.each([
  ['2026-05-28T20:00:30', 'just now'],
  ['2026-05-28T19:59:01', 'just now'],
  ['2026-05-28T19:59', '1 min ago'],
  ['2026-05-28T19:00:01', '59 min ago'],
  ['2026-05-28T19:00', '1 h ago'],
  ['2026-05-27T23:00', 'yesterday'],
  ['2026-05-25T12:00', 'Mon 25 May'],
])('formatAge writes %s as "%s"', (date, expected) => {
  expect(formatAge(date, TIME)).toBe(expected);
});

it.each(['00:00', '02:30', '23:59'])('toTimeOfDay inverts parseTimeOfDay for %s', (timeOfDay) => {
  expect(toTimeOfDay(parseTimeOfDay(timeOfDay))).toBe(timeOfDay);
});

it('combineDateAndTime takes the day of one date and the minute of the other', () => {
  const result = combineDateAndTime(new Date('2026-06-01T08:15:45'), new Date('2001-01-01T17:30'));
  expect(result).toEqual(new Date('2026-06-01T17:30'));
});
