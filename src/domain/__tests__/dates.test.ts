import { setTimeZone } from '@dev/testing/timeZone';

import {
  formatRelativeDate,
  getDefaultEntryTime,
  getMillisecondsUntilMidnight,
  getWeekRange,
  listDates,
  shiftDate,
  toLocalDate,
} from '../dates';
import { getDefaultMeal } from '../meals';

const HOUR_MS = 3_600_000;

test.each([
  ['America/New_York', '2026-11-01', 1, '2026-11-02'],
  ['America/New_York', '2026-03-09', -1, '2026-03-08'],
  ['America/Santiago', '2026-09-05', 1, '2026-09-06'],
  ['Pacific/Kiritimati', '2026-12-31', 1, '2027-01-01'],
])('in %s, %s shifted by %d is %s', (timeZone, date, dayCount, expected) => {
  setTimeZone(timeZone);
  expect(shiftDate(date, dayCount)).toBe(expected);
});

test('takes the date from the local clock, not from UTC', () => {
  setTimeZone('America/Los_Angeles');
  expect(toLocalDate(Date.parse('2027-01-14T04:00Z'))).toBe('2027-01-13');
});

test('counts 25 hours to midnight on the day that the clocks go back', () => {
  setTimeZone('America/New_York');
  expect(getMillisecondsUntilMidnight(new Date('2026-11-01T00:00').getTime())).toBe(25 * HOUR_MS);
});

test('lists a week from Monday to Sunday', () => {
  const dates = listDates(getWeekRange('2027-01-10'));
  expect([dates.length, dates[0], dates[6]]).toEqual([7, '2027-01-04', '2027-01-10']);
});

test.each([
  ['2027-01-12', 'Yesterday'],
  ['2027-01-08', 'Friday, Jan 8'],
  ['2026-12-25', 'Friday, Dec 25, 2026'],
])('names %s "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-13')).toBe(expected);
});

test.each([
  ['2027-01-13', '08:30'],
  ['2027-01-12', null],
])('gives an entry on %s the default time %s', (date, expected) => {
  expect(getDefaultEntryTime(date, new Date('2027-01-13T08:30').getTime())).toBe(expected);
});

test.each([
  ['07:00', 'breakfast'],
  ['12:30', 'lunch'],
  ['16:00', 'snacks'],
  ['19:00', 'dinner'],
  ['01:00', 'snacks'],
])('defaults the meal at %s to %s', (time, expected) => {
  expect(getDefaultMeal(time)).toBe(expected);
});
