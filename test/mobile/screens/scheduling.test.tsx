import { screen } from '@testing-library/react-native';
import { createAgencyUser, fillField, pressButton, renderSignedIn } from '../support/app';
import { factories } from '../support/factories';

async function openResolveSheet() {
  const { agency, user } = await createAgencyUser({ role: 'admin' });
  const shift = await factories.createShift(agency, { status: 'completed' });
  await factories.createShiftException(agency, shift);
  await renderSignedIn(user, { path: `/shifts/${shift.id}` });
  await pressButton(/^Resolve/);
}

test("Home's open shifts card opens the list of open shifts", async () => {
  const { agency, user } = await createAgencyUser();
  await factories.createShift(agency, { status: 'open', clientName: 'Dorothy Nguyen' });
  await factories.createShift(agency, { status: 'filled', clientName: 'Frank Delgado' });
  await renderSignedIn(user);

  await pressButton('Open shifts: 1');

  expect(await screen.findByText('Dorothy Nguyen')).toBeOnTheScreen();
  expect(screen.queryByText('Frank Delgado')).not.toBeOnTheScreen();
});

test('the week strip opens another day', async () => {
  const { agency, user } = await createAgencyUser();
  await factories.createShift(agency, { date: '2027-01-06', clientName: 'Frank Delgado' });
  await renderSignedIn(user, { path: '/shifts?date=2027-01-04' });

  await pressButton(/^Wednesday, January 6/);

  expect(await screen.findByText('Frank Delgado')).toBeOnTheScreen();
});

test('a resolved exception shows its note', async () => {
  await openResolveSheet();

  await fillField('Note', 'Traffic on I-35');
  await pressButton('Mark resolved');

  expect(await screen.findByText('Traffic on I-35')).toBeOnTheScreen();
});

test('closing the sheet with a typed note asks first', async () => {
  await openResolveSheet();
  await fillField('Note', 'Traffic on I-35');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a link to shifts shows "Not permitted" to the director of nursing', async () => {
  const { user } = await createAgencyUser({ role: 'don' });

  await renderSignedIn(user, { path: '/shifts' });

  expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
});

test('an open shift is filled from Home in three taps and a confirmation', async () => {
  const { agency, user } = await createAgencyUser({ role: 'admin' });
  await factories.createShift(agency, { status: 'open', clientName: 'Dorothy Nguyen' });
  await factories.createEmployee(agency, { name: 'Keisha Grant' });
  await renderSignedIn(user);

  await pressButton('Open shifts: 1');
  await pressButton(/^Dorothy Nguyen/);
  await pressButton('Assign Keisha Grant');
  await pressButton('Confirm');

  expect(await screen.findByText('Keisha Grant is assigned')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
});

test('assigning despite an expired credential asks for a reason', async () => {
  const { agency, user } = await createAgencyUser({ role: 'admin' });
  const shift = await factories.createShift(agency, { status: 'open' });
  await factories.createCredential(agency, await factories.createEmployee(agency), {
    expiresInDays: -3,
  });
  await renderSignedIn(user, { path: `/shifts/${shift.id}` });

  await pressButton('Assign Tanya Brooks');
  await pressButton('Assign anyway');

  expect(await screen.findByText('Add a reason to assign anyway')).toBeOnTheScreen();
});

test('a shift added with an hourly rate opens with its amount', async () => {
  const { agency, user } = await createAgencyUser();
  const client = await factories.createClient(agency);
  await renderSignedIn(user, { path: `/shifts/new?clientId=${client.id}` });

  await fillField('Hourly rate', '34.50');
  await pressButton('Add shift');

  expect(await screen.findByText('$138.00')).toBeOnTheScreen();
});

test('a clock-out before the clock-in shows its error in the sheet', async () => {
  const { agency, user } = await createAgencyUser();
  const shift = await factories.createShift(agency, { status: 'completed', date: '2025-01-06' });
  await renderSignedIn(user, { path: `/shifts/${shift.id}` });
  await pressButton('Correct clock times');

  await pressButton(/^Clock-out time/);
  await fillField('Picker value', '07:00');
  await fillField('Reason', 'Paper timesheet');
  await pressButton('Save');

  expect(await screen.findByText('The clock-out is before the clock-in')).toBeOnTheScreen();
});

test.each([
  ['unclocked', 'filled', ['Select all', 'Complete 1 shift', 'Complete'], '1 shift completed'],
  ['ready', 'completed', ['Process all', 'Process'], '1 shift processed'],
])("the queue's %s view acts on its shifts", async (view, status, buttonNames, expected) => {
  const { agency, user } = await createAgencyUser();
  await factories.createShift(agency, { status, date: '2025-01-06' });
  await renderSignedIn(user, { path: `/shift-queue?view=${view}` });

  for (const name of buttonNames) await pressButton(name);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

async function openAvailabilityEditor() {
  const { agency, user } = await createAgencyUser();
  await factories.createAvailabilityBlock(agency, await factories.createEmployee(agency));
  await renderSignedIn(user, { path: '/availability' });
  await pressButton(/^Tanya Brooks/);
}

test('the availability list shows saved hours', async () => {
  await openAvailabilityEditor();

  await pressButton('Add hours on Monday');
  await pressButton('Save');

  expect(await screen.findByText('CNA · 12 hr a week')).toBeOnTheScreen();
});

test('an overlapping availability block shows an error', async () => {
  await openAvailabilityEditor();
  await pressButton('Add hours on Monday');

  await pressButton('Monday start: 6:00 PM');
  await fillField('Picker value', '16:00');

  expect(await screen.findByText('Overlaps Monday 8 AM – 5 PM')).toBeOnTheScreen();
});
