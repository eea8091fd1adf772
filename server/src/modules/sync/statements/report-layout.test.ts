import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import {
  createWorkbook,
  listAmounts,
  readBytes,
  readLines,
} from '../../../../../test/server/statement-files';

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
      errors: [{ rowNumber: 2, message: 'Nov 2026 “abc” is not a number like 1,234.56' }],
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
