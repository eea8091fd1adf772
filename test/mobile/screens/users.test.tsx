import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  createAgencyUser,
  fillField,
  pressButton,
  renderApp,
  renderSignedIn,
} from '../support/app';
import { factories } from '../support/factories';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('an owner invites a user who is linked to an employee', async () => {
  const { agency, user: owner } = await createAgencyUser();
  const employee = await factories.createEmployee(agency, { name: 'Tanya Brooks' });
  const { email } = await factories.buildNewUser();
  await renderSignedIn(owner, { path: '/users' });

  await pressButton('Invite user');
  await fillField('Full name', 'Tanya B');
  await fillField('Work email', email);
  await pressButton(/^Employee record/);
  await pressButton(/^Tanya Brooks/);
  await pressButton('Send invitation');

  expect(await screen.findByRole('button', { name: 'Tanya B, Staff, Invited' })).toBeOnTheScreen();
  expect(await factories.listRows(agency, 'users')).toContainEqual(
    expect.objectContaining({ email, employeeId: employee.id }),
  );
});

test('the invitation form offers the employee with the same email address', async () => {
  const { agency, user: owner } = await createAgencyUser();
  await factories.createEmployee(agency, { name: 'Tanya Brooks', email: 'Tanya@agency.example' });
  await renderSignedIn(owner, { path: '/users/new' });

  await fillField('Work email', 'tanya@agency.example');
  await pressButton('Link Tanya Brooks');

  expect(await screen.findByLabelText('Employee record: Tanya Brooks, CNA')).toBeOnTheScreen();
});

test('an owner approves a reset that was requested from Sign-in', async () => {
  const { agency, user: owner } = await createAgencyUser();
  const { email } = await factories.createUser(agency, { displayName: 'Grace Kim', role: 'staff' });
  renderApp();
  await fillField('Work email', email);
  await pressButton('Forgot password?');
  await pressButton('Ask for a reset');
  await screen.findByText('Request sent');
  screen.unmount();

  await renderSignedIn(owner, { path: '/users' });
  await pressButton('Grace Kim, Staff, Needs reset');
  await pressButton('Approve');
  await pressButton('Send link');

  await screen.findByText(`Reset link sent to ${email}`);
  expect((await factories.findLatestMail(email)).setupToken).toEqual(expect.any(String));
});

test('an owner deactivates a user after confirming', async () => {
  const { agency, user: owner } = await createAgencyUser();
  const user = await factories.createUser(agency, { role: 'staff' });
  await renderSignedIn(owner, { path: `/users/${user.id}` });

  await pressButton('Deactivate account');
  await pressButton('Deactivate');

  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

test('the audit export shares only the entries of the filtered person', async () => {
  const { agency, user: owner } = await createAgencyUser();
  await factories.createSession(await factories.createUser(agency, { displayName: 'Grace Kim' }));
  const { adapters } = await renderSignedIn(owner, { path: '/audit-log' });

  await pressButton('Filter entries');
  await pressButton('Person: Anyone');
  await pressButton(/^Grace Kim, /);
  await pressButton('Show entries');
  await pressButton('Export');
  await pressButton('Export CSV');

  await waitFor(() => expect(adapters.fileSharing.shareFile).toHaveBeenCalled());
  const csv = Buffer.from(adapters.fileSharing.shareFile.mock.calls[0][0].bytes).toString();
  expect(csv.split('\r\n').slice(1)).toEqual([expect.stringContaining('Grace Kim signed in')]);
});

test('a threshold accepts a thousands separator', async () => {
  const { user: owner } = await createAgencyUser();
  await renderSignedIn(owner, { path: '/settings' });

  await pressButton(/^GPS mismatch/);
  await fillField('Feet from the client’s home', '1,200');
  await pressButton('Save');

  expect(await screen.findByText('1,200 ft')).toBeOnTheScreen();
});

test('a new API key can be copied only until its sheet closes', async () => {
  const { user: owner } = await createAgencyUser();
  await renderSignedIn(owner, { path: '/settings' });

  await pressButton('New key');
  await fillField('Key name', 'Payroll');
  await pressButton('Create key');
  await pressButton('Copy key');
  await screen.findByText('Key copied');
  await pressButton('Done');

  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^hearthline_[\w-]{43}$/));
  expect(await screen.findByText('Never used')).toBeOnTheScreen();
  expect(screen.queryByText(/^hearthline_/)).not.toBeOnTheScreen();
});
