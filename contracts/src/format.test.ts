import { expect, test } from 'vitest';
import { formatDate, formatDuration, formatTime, formatTimeRange } from './format';

test.each([
  ['2027-01-04T00:05:00+10:00', '12:05 AM'],
  ['2027-01-04T12:00:00-08:00', '12:00 PM'],
  ['2027-01-04T23:30:00.123-06:00', '11:30 PM'],
])('formats %s in its own offset as %s', (instant, expected) => {
  expect(formatTime(instant)).toBe(expected);
});

test("formats an instant's date in its own offset", () => {
  expect(formatDate('2027-01-04T23:30:00-08:00')).toBe('Jan 4, 2027');
});

test.each([
  ['2027-01-04T08:00:00-06:00', '2027-01-04T09:30:00-06:00', '8:00 – 9:30 AM'],
  ['2027-01-04T08:00:00-06:00', '2027-01-05T08:00:00-06:00', '8:00 AM – 8:00 AM'],
])('formats the range %s to %s as %s', (start, end, expected) => {
  expect(formatTimeRange(start, end)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [90, '1.5 hr'],
  [72, '1 hr 12 min'],
])('formats %i minutes as %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});
