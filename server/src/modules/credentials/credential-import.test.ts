import { beforeEach, expect, test } from 'vitest';
import { createCredential } from '../../../../test/factories/credentials';
import { createEmployee } from '../../../../test/factories/directory';
import { uploadImport } from '../../../../test/factories/imports';
import { createTestAgency, setUpTestServer } from '../../../../test/server/harness';

setUpTestServer();

const HEADER = 'Caregiver,Credential,License #,Issued,Expiration Date';
const VALID_ROW = '"Muñoz, Araceli",TB test,00471,3/4/2020,3/4/2090';

let agency, adminClient, employee;

beforeEach(async () => {
  ({ agency, adminClient } = await createTestAgency());
  employee = await createEmployee(agency, { name: 'Araceli Muñoz', externalId: '7' });
});

async function importLines(...lines) {
  return (await uploadImport(adminClient, 'credentials', lines)).body;
}

async function listItems() {
  return (await adminClient.get('/credentials')).body.items;
}

test('imports a row by employee name', async () => {
  await importLines(HEADER, VALID_ROW);

  expect(await listItems()).toMatchObject([
    {
      employeeId: employee.id,
      type: 'TB test',
      number: '00471',
      issuedOn: '2020-03-04',
      expiresOn: '2090-03-04',
    },
  ]);
});

test('a repeated import changes nothing', async () => {
  await importLines(HEADER, VALID_ROW);

  expect(await importLines(HEADER, VALID_ROW)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
});

test('keeps an expiry date that was corrected in the app', async () => {
  await importLines(HEADER, VALID_ROW);
  const [{ id }] = await listItems();
  await adminClient.patch(`/credentials/${id}`, { expiresOn: '2080-03-04' });

  await importLines(HEADER, VALID_ROW);

  expect(await listItems()).toMatchObject([{ id, expiresOn: '2080-03-04' }]);
});

test('an absent column changes nothing', async () => {
  await importLines(HEADER, VALID_ROW);

  await importLines('Employee ID,Type,Expires', '7,tb test,2090-03-04');

  expect(await listItems()).toMatchObject([{ number: '00471', issuedOn: '2020-03-04' }]);
});

test('the row with the latest expiry is current, in any row order', async () => {
  await importLines(HEADER, VALID_ROW, 'Araceli Munoz,TB Test,,,3/4/2020');

  expect(await listItems()).toMatchObject([{ expiresOn: '2090-03-04' }]);
});

test('a column headed ID is not taken for the employee id', async () => {
  const other = await createEmployee(agency, { name: 'Chidi Eze' });

  await importLines('ID,Employee,Type,Expires', '7,Chidi Eze,TB test,3/4/2090');

  expect(await listItems()).toMatchObject([{ employeeId: other.id }]);
});

test('the preview says when a later credential stays current', async () => {
  await createCredential(agency, employee, { type: 'TB test', expiresOn: '2095-01-01' });

  const { body } = await uploadImport(adminClient, 'credentials/preview', [HEADER, VALID_ROW]);

  expect(body.notices).toEqual([expect.stringContaining('For 1 row')]);
});

test.each([
  ['Nobody Known,CPR,,,3/4/2090', 'No employee is named “Nobody Known”'],
  ['Araceli Muñoz,CPR,,,', 'Expiration Date is empty'],
  ['Araceli Muñoz,CPR,,,soon', 'is not a date'],
  ['Araceli Muñoz,CPR,,3/4/2021,3/4/2020', 'can’t be before the issue date'],
  ['Araceli Muñoz,CPR,1.23457E+11,,3/4/2090', 'was shortened by the spreadsheet'],
  [VALID_ROW, 'is listed more than once'],
])('reports the row %s and imports the others', async (row, message) => {
  const result = await importLines(HEADER, VALID_ROW, row);

  expect(result).toMatchObject({
    createdCount: 1,
    errors: [{ rowNumber: 3, message: expect.stringContaining(message) }],
  });
});
