import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readStatement } from './read-statement';

const LIST_HEADER = 'month,category,amount';

function readBytes(bytes, kind = 'pnl') {
  return readStatement({ bytes, kind, timezone: 'America/Chicago' });
}

function readLines(lines, kind?) {
  return readBytes(Buffer.from(lines.join('\n')), kind);
}

function createWorkbook(...sheets) {
  return writeWorkbook(sheets.map((data) => ({ data, dateFormat: 'mmm-yy' }))).toBuffer();
}

function listAmounts({ amounts }) {
  return amounts.map(({ month, name, sectionKind, cents }) => [month, name, sectionKind, cents]);
}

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

describe('report layout', () => {
  test('reads QuickBooks Desktop accounts spread over several columns', async () => {
    const statement = await readLines([
      ',,,,Oct 26,,TOTAL',
      'Ordinary Income/Expense',
      ',Income',
      ',,Care',
      ',,,Live-in,70,,70',
      ',,,Care - Other,30,,30',
      ',,Total Care,,100,,100',
      ',Total Income,,,100,,100',
      ',Cost of Goods Sold',
      ',,Cost of Goods Sold,,10,,10',
      ',,Gloves,,5,,5',
      ',Total COGS,,,15,,15',
      'Net Ordinary Income,,,,85,,85',
      'Net Income,,,,85,,85',
    ]);

    expect(listAmounts(statement)).toEqual([
      ['2026-10', 'Care:Live-in', 'income', 7000],
      ['2026-10', 'Care', 'income', 3000],
      ['2026-10', 'Cost of Goods Sold', 'expense', 1000],
      ['2026-10', 'Gloves', 'expense', 500],
    ]);
  });

  test('reads a QuickBooks Online workbook whose formulas were never calculated', async () => {
    const entries = unzipSync(
      await createWorkbook([
        [null, 'Oct 2026'],
        ['Income', null],
        ['   Care', 1250.5],
        ['Total Income', 0],
        ['Net Income', 0],
      ]),
    );
    const path = 'xl/worksheets/sheet1.xml';
    entries[path] = strToU8(
      strFromU8(entries[path]).replace('<v>1250.5</v>', '<f>980.25</f><v>0.0</v>'),
    );

    expect(listAmounts(await readBytes(zipSync(entries)))).toEqual([
      ['2026-10', 'Care', 'income', 98_025],
    ]);
  });

  test.each([
    'October 2026',
    '"October 1-31, 2026"',
    'For the month ended 31 October 2026',
    '1 October 2026 to 31 October 2026',
  ])('takes the month of a one-column report from the title %s', async (title) => {
    const { amounts } = await readLines([
      'Profit and Loss',
      title,
      ',Total',
      'Care,5',
      'Net Income,5',
    ]);

    expect(amounts).toMatchObject([{ month: '2026-10', cents: 500 }]);
  });

  test.each([
    [
      'two header rows',
      [',Oct 2026,,,,Total,', ',Actual,Budget,over Budget,% of Budget,Actual,Budget'],
    ],
    ['one header row', [',Oct 26,Budget,$ Over Budget,% of Budget,Jan - Oct 26,YTD Budget']],
  ])('reads Budget vs. Actuals with %s', async (_layout, headerLines) => {
    const statement = await readLines([...headerLines, 'Rent,30,20,10,150%,300,200']);

    expect(statement).toMatchObject({
      errors: [],
      amounts: [
        { field: 'actualCents', cents: 3000 },
        { field: 'budgetCents', cents: 2000 },
      ],
    });
  });

  test('ignores comparison and percentage columns', async () => {
    const statement = await readLines([
      ',Oct 2026,Oct 2025 (PY),$ Change,% of Income',
      'Rent,30,20,10,5%',
    ]);

    expect(statement).toMatchObject({ errors: [], amounts: [{ month: '2026-10', cents: 3000 }] });
  });

  test('leaves out a month whose amounts are all zero', async () => {
    const { amounts } = await readLines([',Oct 2026,Nov 2026', 'Rent,30,0.00']);

    expect(amounts).toMatchObject([{ month: '2026-10' }]);
  });

  test('names a partial month', async () => {
    const { notices } = await readLines([',Dec 2026,"Jan 1-8, 2027"', 'Rent,30,5']);

    expect(notices).toEqual(['The report covers only part of Jan 2027.']);
  });

  test('reports a column of amounts whose header is not a month', async () => {
    const { errors } = await readLines([',Octobr 2026,Nov 2026', 'Rent,30,5']);

    expect(errors).toEqual([{ rowNumber: 1, message: expect.stringContaining('“Octobr 2026”') }]);
  });

  test('rejects only the account with a bad amount', async () => {
    const statement = await readLines([',Oct 2026,Nov 2026', 'Rent,30,abc', 'Wages,1,2']);

    expect(statement).toMatchObject({
      validRowCount: 1,
      errors: [{ rowNumber: 2, message: 'Nov 2026 “abc” is not an amount like 1,234.56' }],
    });
  });

  test("reads Xero's section of other income and expense as signed income", async () => {
    const statement = await readLines([
      'Account,Oct 2026',
      'Other Income / (Expense)',
      'Interest Expense,-7',
      'Total Other Income / (Expense),-7',
    ]);

    expect(listAmounts(statement)).toEqual([['2026-10', 'Interest Expense', 'income', -700]]);
  });

  test('reads only the total of a report by class', async () => {
    const statement = await readLines(['October 2026', ',North,South,TOTAL', 'Care,1,2,3']);

    expect(statement).toMatchObject({ errors: [], amounts: [{ name: 'Care', cents: 300 }] });
  });

  test('skips a Net Revenue row that sums the rows above it', async () => {
    const { amounts } = await readLines([
      ',Oct 2026',
      'Billings,10',
      'Allowances,-1',
      'Net Revenue,9',
      'Rent,4',
    ]);

    expect(amounts.map(({ name }) => name)).toEqual(['Billings', 'Allowances', 'Rent']);
  });

  test('takes sections from totals when there are no headings', async () => {
    const { amounts } = await readLines([
      ',Oct 2026',
      'North,9',
      'Total Revenue,9',
      'South,4',
      'Total Expenses,4',
    ]);

    expect(amounts.map(({ sectionKind }) => sectionKind)).toEqual(['income', 'expense']);
  });

  test('takes the year of a budget from its title', async () => {
    const { amounts } = await readLines(
      ['2027 Budget', 'Category,Jan,Feb', 'Rent,30,31'],
      'budget',
    );

    expect(amounts.map(({ month }) => month)).toEqual(['2027-01', '2027-02']);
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
