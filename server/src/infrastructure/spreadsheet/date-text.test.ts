import { format } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDateTime } from './date-text';

const DATE_FORMATS = [
  'yyyy-MM-dd',
  'yyyy/M/d',
  'M/d/yyyy',
  'MM-dd-yy',
  'MMM d, yyyy',
  'EEEE, MMMM do, yyyy',
  'd-MMM-yy',
  'EEE M/d/yy',
];
const TIME_FORMATS = ['HH:mm', 'H:mm:00', 'h:mm a', 'hh:mm:00 aaaa', 'h:mmaaaaa'];

test('reads any date and time in each supported spelling', () => {
  const dates = fc.date({ min: new Date(1990, 0), max: new Date(2060, 0), noInvalidDate: true });

  fc.assert(
    fc.property(
      dates,
      fc.constantFrom(...DATE_FORMATS),
      fc.constantFrom(...TIME_FORMATS),
      (date, dateFormat, timeFormat) => {
        expect(parseDateTime(format(date, `${dateFormat} ${timeFormat}`))).toEqual({
          date: format(date, 'yyyy-MM-dd'),
          minuteOfDay: date.getHours() * 60 + date.getMinutes(),
        });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['2027-01-04T08:00:00.000Z', 0],
  ['2027-01-04 08:00 -06:00', -360],
  ['2027-01-04 08:00:00+0530', 330],
])('reads the offset of %s', (text, offsetMinutes) => {
  expect(parseDateTime(text)).toEqual({ date: '2027-01-04', minuteOfDay: 480, offsetMinutes });
});

test.each([
  'TBD',
  '9',
  '13 PM',
  '25:00',
  '8:60',
  '2/29/2027',
  '13/1/2027',
  '04.01.2027',
  '1/4',
  '2027-01-04 08:00 CST',
])('rejects %s', (text) => {
  expect(parseDateTime(text)).toBeUndefined();
});

test.each([
  ['46391', { date: '2027-01-04' }],
  ['46391.33', { date: '2027-01-04' }],
  ['46391.5', { date: '2027-01-04', minuteOfDay: 720 }],
  ['46391.33333', { date: '2027-01-04', minuteOfDay: 480 }],
  ['0.375', { minuteOfDay: 540 }],
])('reads the Excel serial %s as %j', (text, expected) => {
  expect(parseDateTime(text)).toEqual(expected);
});
