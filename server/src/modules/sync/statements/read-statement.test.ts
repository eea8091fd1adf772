import { describe, expect, test } from 'vitest';
import {
  createWorkbook,
  LIST_HEADER,
  listAmounts,
  readBytes,
  readLines,
} from '../../../../../test/server/statement-files';

describe('list layout', () => {
  test.each([
    '2026-09',
    '2026/9',
    '09/2026',
    'Sep 2026',
    'Sept 2026',
    'SEPTEMBER 2026',
    'Sep-26',
    "Sep '26",
    '9/1/2026',
    '2026-09-30',
  ])('reads the month %s', async (month) => {
    const { amounts } = await readLines([LIST_HEADER, `${month},Rent,1`]);

    expect(amounts).toMatchObject([{ month: '2026-09' }]);
  });

  test.each(['2026-13', '10/26', 'October', '2026', 'Q3 2026'])(
    'rejects the month %s with its row number and value',
    async (month) => {
      const { errors } = await readLines([LIST_HEADER, '2026-10,Wages,1', `${month},Rent,1`]);

      expect(errors).toEqual([{ rowNumber: 3, message: expect.stringContaining(`“${month}”`) }]);
    },
  );

  test.each([
    ['($30.00)', -3000],
    ['$(12.34)', -1234],
    ['50.00-', -5000],
    ['"1,234.56"', 123_456],
    ['-110.7', -11_070],
    ['19.99', 1999],
  ])('reads the amount %s', async (amount, cents) => {
    const { amounts } = await readLines([LIST_HEADER, `2026-10,Rent,${amount}`]);

    expect(amounts).toMatchObject([{ cents }]);
  });

  test.each(['12abc', '(30', '3.000', '', '1,234.56'])(
    'rejects only the row with the amount "%s"',
    async (amount) => {
      const statement = await readLines([LIST_HEADER, `2026-10,Rent,${amount}`, '2026-10,Wages,5']);

      expect(statement).toMatchObject({ validRowCount: 1, errors: [{ rowNumber: 2 }] });
    },
  );

  test('reads semicolons, a title and reordered columns', async () => {
    const statement = await readLines([
      'October P&L',
      '',
      'Amount;Category;Month',
      '1.234,56;Rent;Oct 2026',
    ]);

    expect(listAmounts(statement)).toEqual([['2026-10', 'Rent', undefined, 123_456]]);
  });

  test('skips subtotal and derived rows, but not an account named Total', async () => {
    const rows = [
      'Sales,90',
      'Total Income,90',
      'Wages,30',
      'Taxes,3',
      'Total Payroll,33',
      'Total Care Software,5',
      'Net Income,52',
    ];

    const { amounts } = await readLines([LIST_HEADER, ...rows.map((row) => `2026-10,${row}`)]);

    expect(amounts.map(({ name }) => name)).toEqual([
      'Sales',
      'Wages',
      'Taxes',
      'Total Care Software',
    ]);
  });

  test('reads date cells and floating-point residue from the sheet that holds the table', async () => {
    const workbook = await createWorkbook(
      [['Export tips']],
      [LIST_HEADER.split(','), [new Date('2026-10-01'), 'Sales', 119169.86000000002]],
    );

    expect(listAmounts(await readBytes(workbook))).toEqual([
      ['2026-10', 'Sales', undefined, 11_916_986],
    ]);
  });
});

test.each([
  ['a titled balance sheet', ['Balance Sheet', ',Oct 2026', 'Checking,5'], '“Balance Sheet”'],
  [
    'an untitled balance sheet',
    [',"Oct 31, 2026"', 'Checking,5', 'TOTAL ASSETS,5', 'Net Income,5'],
    '“Balance Sheet”',
  ],
  ['a sales report', ['Sales by Customer Summary', ',Oct 2026', 'Ruth,5'], 'Sales by Customer'],
  ['a budget', ['Budget Overview', ',Oct 2026', 'Rent,5'], 'Import it as a budget'],
  [
    'a yearly P&L',
    ['January - December 2026', ',Total', 'Care,46300', 'Net Income,46300'],
    'no column for a single month',
  ],
  [
    'a weekly P&L',
    [',"Oct 4-10, 2026","Oct 11-17, 2026"', 'Rent,1,2'],
    'more than one column for Oct 2026',
  ],
  [
    'a year headed by its last month',
    ['For the year ended 30 June 2026', ',30 Jun 2026,30 Jun 2025', 'Rent,1,2'],
    'more than a month',
  ],
  [
    'a date range headed by its last month',
    ['1 July 2025 to 30 June 2026', ',30 Jun 26', 'Rent,1'],
    'more than a month',
  ],
  ['amounts in thousands', ['($ in Thousands)', ',Oct 2026', 'Rent,1'], 'in dollars'],
  ['account names after the months', ['Total,Oct 2026,Account', '5,5,Rent'], 'to the left'],
  ['months without a year', [',Jan,Feb', 'Rent,1,2'], 'have no year'],
  [
    'years that Excel turned into days',
    [',10/26/2027,11/26/2027', 'Rent,1,2'],
    'is a day, not a month',
  ],
  [
    'months that may be day first',
    [LIST_HEADER, '1/10/2026,Rent,1', '1/11/2026,Rent,1'],
    'day first',
  ],
  ['a list without amounts', ['category,month', 'Rent,2026-10'], 'no amount column'],
  ['a list without a header', ['Rent,2026-10,5', 'Wages,2026-10,6'], 'needs a header row'],
  ['an empty file', [''], 'empty'],
])('refuses %s and names the cause', async (_file, lines, expectedText) => {
  await expect(readLines(lines)).rejects.toThrow(expectedText);
});
