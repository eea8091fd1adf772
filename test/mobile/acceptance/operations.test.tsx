import { screen, waitFor } from '@testing-library/react-native';
import {
  createAgencyUser,
  pressButton,
  renderApp,
  renderSignedIn,
  submitEmailedCode,
  submitPassword,
} from '../support/app';
import { factories } from '../support/factories';

test('check 1: a new user must enroll a second factor before Home appears', async () => {
  const { user } = await createAgencyUser({ mfaEnrolled: false });
  renderApp();

  await submitPassword(user.email);

  expect(await screen.findByText('Set up two-step sign-in')).toBeOnTheScreen();
  expect(screen.queryByText(/^Good \w+, Dana/)).not.toBeOnTheScreen();
  await submitEmailedCode(user.email);
  expect(await screen.findByText(/^Good \w+, Dana/)).toBeOnTheScreen();
});

test('check 2: 2 filled, 1 open and 1 cancelled shift show as 67% and 1 open', async () => {
  const { agency, user } = await createAgencyUser();
  for (const status of ['filled', 'filled', 'open', 'cancelled'])
    await factories.createShift(agency, { status });

  await renderSignedIn(user);

  expect(await screen.findByText('67%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open shifts: 1' })).toBeOnTheScreen();
});

test('check 3: Mark processed is refused while an exception is open', async () => {
  const { agency, user } = await createAgencyUser({ role: 'admin' });
  const shift = await factories.createShift(agency, { status: 'completed' });
  await factories.createShiftException(agency, shift);
  await renderSignedIn(user, { path: `/shifts/${shift.id}` });
  expect(await screen.findAllByText('Resolve exceptions first')).toHaveLength(1);

  await pressButton('Mark processed');

  // The server's refusal appears in a snackbar, beside the hint above the button.
  await waitFor(() => expect(screen.getAllByText('Resolve exceptions first')).toHaveLength(2));
  expect(await factories.listRows(agency, 'shifts')).toMatchObject([{ status: 'completed' }]);
});
