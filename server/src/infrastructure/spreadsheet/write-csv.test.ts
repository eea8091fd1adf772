import { expect, test } from 'vitest';
import { writeCsv } from './write-csv';

test('a formula stays text and a negative amount stays a number', () => {
  expect(writeCsv(['Category', 'Amount'], [['=1+1', -42]]).toString()).toBe(
    '\uFEFFCategory,Amount\r\n"\'=1+1",-42',
  );
});
