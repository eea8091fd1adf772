import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAgencyUser,
  fillField,
  openFromDrawer,
  pressButton,
  renderSignedIn,
  submitEmailedCode,
  submitPassword,
} from '../support/app';
import { setAppState, setClockOffset } from '../support/device-state';
import { factories } from '../support/factories';

async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}: `));
  await fillField('Picker value', date);
}

/** Opens the editor on version 1, types, and saves after someone else has saved version 2. */
async function saveOutdatedEdit() {
  const { agency, user } = await createAgencyUser();
  const policy = await factories.createPolicy(agency, user);
  await renderSignedIn(user, { path: `/policies/${policy.id}/edit` });
  await fillField('Policy text', '<p>My wording</p>');
  await factories.createPolicyVersion(agency, user, policy, '<p>Their wording</p>');
  await pressButton('Save');
}

test('negative reminder days show an error and keep what was typed', async () => {
  const { user } = await createAgencyUser();
  await renderSignedIn(user, { path: '/obligations/new' });
  await fillField('Title', 'Renew the license');
  await fillField('Reminder days', '14, -3');

  await pressButton('Save');

  expect(
    await screen.findByText('Use whole numbers from 0 to 365, such as 14, 3'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renew the license');
});

test('Create obligation is prefilled from its requirement', async () => {
  const { user } = await createAgencyUser();
  await renderSignedIn(user, { path: '/requirements' });
  await pressButton(/^Display the license/);
  await pressButton('Create obligation');

  await pickDate('Due date', '2099-02-21');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {
      name: /^Display the license, Dana Whitfield · Due Feb 21, 2099/,
    }),
  ).toBeOnTheScreen();
});

test('adoption adds only the requirements that are turned on', async () => {
  const { user } = await createAgencyUser();
  await renderSignedIn(user, { path: '/requirements/adopt' });
  fireEvent(await screen.findByLabelText(/^Quality committee/), 'valueChange', true);

  await pickDate('First due date', '2099-02-21');
  await pressButton('Add obligations');

  expect(await screen.findByText('1 obligation added')).toBeOnTheScreen();
});

test('a save from an outdated version is refused, and the editor keeps its text', async () => {
  await saveOutdatedEdit();

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Policy text')).toHaveDisplayValue('<p>My wording</p>');
});

test('a refused edit can be saved as the next version', async () => {
  await saveOutdatedEdit();
  await screen.findByText(/saved version 2 while you were editing. Read it/);

  await pressButton('Save mine next');

  expect(await screen.findByText('Saved as version 3')).toBeOnTheScreen();
});

test('an unsaved policy edit survives a session timeout', async () => {
  const { user } = await createAgencyUser();
  await renderSignedIn(user, { path: '/policies/new' });
  await fillField('Policy text', '<p>Unsaved wording</p>');

  setAppState('background');
  setClockOffset(15);
  setAppState('active');
  await submitPassword(user.email);
  await submitEmailedCode(user.email);
  await screen.findByText('Needs attention');
  await openFromDrawer('Policies');
  await pressButton('Add policy');

  expect(await screen.findByLabelText('Policy text')).toHaveDisplayValue('<p>Unsaved wording</p>');
});

test('the survey binder sheet closes once its PDF is shared', async () => {
  const { user } = await createAgencyUser();
  const { adapters } = await renderSignedIn(user, { path: '/compliance' });

  await pressButton('Survey binder');
  await pressButton('Share PDF');

  await waitFor(() => expect(screen.queryByText('Share PDF')).not.toBeOnTheScreen(), {
    timeout: 90_000,
  });
  const [{ bytes }] = adapters.fileSharing.shareFile.mock.lastCall;
  expect(String.fromCharCode(...bytes.subarray(0, 5))).toBe('%PDF-');
});
