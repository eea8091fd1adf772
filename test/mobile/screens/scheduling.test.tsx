import { screen } from '@testing-library/react-native';
import {
  createAgencyUser,
  fillField,
  pressButton,
  pressControl,
  renderSignedIn,
} from '../support/app';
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

  await pressControl('tab', /^Wednesday, January 6/);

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
