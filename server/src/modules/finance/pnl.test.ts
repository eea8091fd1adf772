import { describe, expect, test } from 'vitest';
import { createAgency, listRows } from '../../../../test/factories/agencies';
import { readSampleFile, uploadImport } from '../../../../test/factories/imports';
import { createUserClient, setUpTestServer } from '../../../../test/server/harness';

setUpTestServer();

const MISMATCHED_REPORT = [',Oct 2026', 'Income', 'Care,100', 'Total Income,100', 'Net Income,90'];

async function createOwner() {
  const agency = await createAgency();
  const client = await createUserClient(agency);
  const getPnl = async () => (await client.get('/pnl?from=2026-10&to=2026-12')).body;
  return {
    agency,
    client,
    getPnl,
    importRows: (kind, rows, fields?) =>
      uploadImport(client, kind, ['month,category,amount', ...rows], fields),
    getAmounts: async (field) =>
      Object.fromEntries(
        (await getPnl()).lines.map((line) => [`${line.month} ${line.category}`, line[field]]),
      ),
  };
}

describe('import', () => {
  test('a QuickBooks report previews its accounts and confirms its net income', async () => {
    const { client } = await createOwner();

    const { body } = await uploadImport(
      client,
      'pnl/preview',
      readSampleFile('pnl-quickbooks-layout.csv'),
    );

    expect(body).toMatchObject({
      validRowCount: 16,
      errors: [],
      netIncomeCents: 12_212_089,
      netIncomeCheck: 'matches',
    });
  });

  test('importing a report twice counts it once', async () => {
    const { client, getPnl } = await createOwner();

    await uploadImport(client, 'pnl', readSampleFile('pnl-quickbooks-layout.csv'));
    await uploadImport(client, 'pnl', readSampleFile('pnl-quickbooks-layout.csv'));

    expect((await getPnl()).netIncomeCents).toBe(12_212_089);
  });

  test('rows with the same month and category add up', async () => {
    const { importRows, getAmounts } = await createOwner();

    await importRows('pnl', ['2026-10,Rent,0.10', 'Oct 2026, RENT ,0.20']);

    expect(await getAmounts('actualCents')).toEqual({ '2026-10 Rent': 30 });
  });

  test('an import replaces the actuals of its own months only', async () => {
    const { importRows, getAmounts } = await createOwner();
    await importRows('pnl', ['2026-10,Rent,1', '2026-10,Wages,2', '2026-11,Wages,3']);

    await importRows('pnl', ['2026-10,Rent,9']);

    expect(await getAmounts('actualCents')).toEqual({ '2026-10 Rent': 900, '2026-11 Wages': 300 });
  });

  test('an import keeps the budgets of its months', async () => {
    const { importRows, getAmounts } = await createOwner();
    await importRows('budget', ['2026-10,Rent,5', '2026-10,Wages,6']);

    await importRows('pnl', ['2026-10,Rent,9']);

    expect(await getAmounts('budgetCents')).toEqual({ '2026-10 Rent': 500, '2026-10 Wages': 600 });
  });

  test('the preview says what the import will replace', async () => {
    const { importRows } = await createOwner();
    await importRows('pnl', ['2026-10,Rent,1', '2026-10,Wages,2']);

    const { body } = await importRows('pnl/preview', ['2026-10,Rent,9', '2026-11,Rent,9']);

    expect(body.notices).toEqual([
      'This file replaces the actuals for Oct 2026, and removes 1 amount that it doesn’t list.',
    ]);
  });

  test.each([
    [['2026-10,Rent,abc']],
    [['2026-1O,Rent,5']],
    [['2026-10,Rent,1,234.56']],
    [['2026-10,Rent,abc', '2026-10,Rent,3']],
  ])('a category keeps its old amount when its rows are %j', async (rentRows) => {
    const { importRows, getAmounts } = await createOwner();
    await importRows('pnl', ['2026-10,Rent,7']);

    await importRows('pnl', [...rentRows, '2026-10,Wages,2']);

    expect(await getAmounts('actualCents')).toEqual({ '2026-10 Rent': 700, '2026-10 Wages': 200 });
  });

  test('a report whose net income differs from its accounts is refused', async () => {
    const { client } = await createOwner();

    expect(await uploadImport(client, 'pnl', MISMATCHED_REPORT)).toMatchObject({
      status: 400,
      body: {
        message:
          'The report’s net income for Oct 2026 is $90.00, but its accounts add up to $100.00',
      },
    });
  });

  test('acceptMismatch imports a report whose net income differs', async () => {
    const { client, getPnl } = await createOwner();

    await uploadImport(client, 'pnl', MISMATCHED_REPORT, { acceptMismatch: 'true' });

    expect((await getPnl()).netIncomeCents).toBe(10_000);
  });

  test('costs written with a minus sign lower net income', async () => {
    const { importRows, getPnl } = await createOwner();

    await importRows('pnl', ['2026-10,Private pay,100', '2026-10,Wages,-60', '2026-10,Rent,-10']);

    expect((await getPnl()).netIncomeCents).toBe(3000);
  });

  test("the owner's choice of kind survives the next import", async () => {
    const { importRows, getAmounts } = await createOwner();
    await importRows('pnl', ['2026-10,County contract,5'], {
      categoryKinds: '{"County contract":"income"}',
    });

    await importRows('pnl', ['2026-10,County contract,6']);

    expect(await getAmounts('kind')).toEqual({ '2026-10 County contract': 'income' });
  });

  test('an income and an expense account with one name stay apart', async () => {
    const { client, getPnl } = await createOwner();

    await uploadImport(client, 'pnl', [
      ',Oct 2026',
      'Income',
      'Mileage,10',
      'Expenses',
      'Mileage,4',
    ]);

    expect((await getPnl()).netIncomeCents).toBe(600);
  });

  test('malformed categoryKinds is refused', async () => {
    const { importRows } = await createOwner();

    expect((await importRows('pnl', ['2026-10,Rent,1'], { categoryKinds: '{' })).status).toBe(400);
  });
});

describe('variance', () => {
  test('is actual minus budget, largest first, with no percent for a budget of 0', async () => {
    const { client, getPnl } = await createOwner();

    await uploadImport(client, 'pnl', [
      'month,category,amount,budget',
      '2026-10,Rent,110,100',
      '2026-10,Legal,50,',
    ]);

    expect((await getPnl()).lines).toMatchObject([
      { category: 'Legal', budgetCents: 0, varianceCents: 5000, variancePercent: null },
      { category: 'Rent', budgetCents: 10_000, varianceCents: 1000, variancePercent: 10 },
    ]);
  });

  test('totals cover only the months with actuals, and name the others', async () => {
    const { importRows, getPnl } = await createOwner();
    await importRows('budget', ['2026-10,Rent,5', '2026-11,Rent,5']);
    await importRows('pnl', ['2026-10,Rent,6']);

    expect(await getPnl()).toMatchObject({
      totals: { expense: { budgetCents: 500 } },
      monthsWithoutActuals: ['2026-11', '2026-12'],
    });
  });

  test.each(['from=2026-13', 'from=2026-11&to=2026-10'])('refuses the range %s', async (query) => {
    const { client } = await createOwner();

    expect((await client.get(`/pnl?${query}`)).status).toBe(400);
  });

  test('the export keeps a formula as text and a negative amount as a number', async () => {
    const { client, importRows } = await createOwner();
    await importRows('pnl', ['2026-10,=1+1,-42.00']);

    const { body } = await client.post('/pnl/export');

    expect(body.toString()).toContain(`2026-10,"'=1+1",Expense,-42,0,-42,n/a,Favorable`);
  });

  test('the export is audited', async () => {
    const { agency, client } = await createOwner();

    await client.post('/pnl/export');

    expect(await listRows(agency, 'auditEvents')).toMatchObject([
      { action: 'export', entity: 'pnl' },
    ]);
  });
});

describe('budgets', () => {
  test('a typed budget joins the category of the same name', async () => {
    const { client, importRows, getPnl } = await createOwner();
    await importRows('pnl', ['2026-10,Rent,6']);

    await client.put('/budgets', {
      category: 'rent',
      months: [{ month: '2026-10', budgetCents: 500 }],
    });

    expect((await getPnl()).lines).toMatchObject([
      { category: 'Rent', actualCents: 600, budgetCents: 500 },
    ]);
  });

  test("a copy takes each month's actuals of a year earlier, changed by the percentage", async () => {
    const { client, importRows, getAmounts } = await createOwner();
    await importRows('pnl', ['2025-10,Rent,100.10', '2025-11,Rent,200']);

    await client.post('/budgets/copy', { from: '2026-10', to: '2026-12', changePercent: 5 });

    expect(await getAmounts('budgetCents')).toEqual({
      '2026-10 Rent': 10_511,
      '2026-11 Rent': 21_000,
    });
  });

  test('a copy from a month without actuals is refused', async () => {
    const { client } = await createOwner();

    const { body } = await client.post('/budgets/copy', {
      from: '2026-10',
      to: '2026-10',
      changePercent: 0,
    });

    expect(body.message).toBe('There are no actuals for Oct 2025');
  });
});

describe('columnMapping', () => {
  const columnMapping = JSON.stringify({
    month: 'Mes',
    category: 'Cuenta',
    amountCents: 'Importe',
  });

  test('names the columns of a P&L', async () => {
    const { client, getAmounts } = await createOwner();

    await uploadImport(client, 'pnl', ['Mes,Cuenta,Importe', '2026-10,Rent,200'], {
      columnMapping,
    });

    expect(await getAmounts('actualCents')).toEqual({ '2026-10 Rent': 20_000 });
  });

  test('is refused when the file lacks one of its columns', async () => {
    const { importRows } = await createOwner();

    const { body } = await importRows('pnl', ['2026-10,Rent,200'], { columnMapping });

    expect(body.message).toBe('The column “Mes” is not in the file');
  });
});
