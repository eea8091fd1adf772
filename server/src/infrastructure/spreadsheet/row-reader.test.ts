import { expect, test } from 'vitest';
import { parseAmountCell } from './row-reader';

test.each([
  [119_169.860_000_000_02, 11_916_986],
  [1.005, 101],
  [-110.7, -11_070],
  [3.125, 313],
])('reads the workbook number %d as %i cents', (cell, expected) => {
  expect(parseAmountCell(cell)).toBe(expected);
});

test.each([1e30, '99,999,999,999'])('rejects the oversized amount %s', (cell) => {
  expect(parseAmountCell(cell)).toBeUndefined();
});
