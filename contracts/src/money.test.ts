import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCents } from './format';
import { parseCents } from './money';

test.each([
  ['($30.00)', -3000],
  ['$(12.34)', -1234],
  ['50.00-', -5000],
  ['1,234.56', 123_456],
  ['1.234,56', 123_456],
  ['36,5', 3650],
  ['-110.7', -11_070],
  ['19.99', 1999],
  ['34.0050', 3401],
  [' $ 34 ', 3400],
])('reads %s as %i cents', (text, expected) => {
  expect(parseCents(text)).toBe(expected);
});

test.each(['12abc', '(30', '3.000', '', '$', '1,23,456', '--5', '€34', '9'.repeat(30)])(
  'rejects "%s"',
  (text) => {
    expect(parseCents(text)).toBeUndefined();
  },
);

test('reads back any formatted amount', () => {
  fc.assert(
    fc.property(fc.integer(), (cents) => parseCents(formatCents(cents)) === cents),
    { seed: 1 },
  );
});
