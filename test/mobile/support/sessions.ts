import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAgencyUser, submitEmailedCode, submitPassword } from './app';
import { factories } from './factories';

export const CLIENT_NAME = 'Eleanor Vance';

export async function createUserWithShift() {
  const { agency, user } = await createAgencyUser();
  const shift = await factories.createShift(agency, {
    status: 'completed',
    clientName: CLIENT_NAME,
  });
  return { agency, user, shiftPath: `/shifts/${shift.id}` };
}

export async function signIn({ email }) {
  await submitPassword(email);
  await submitEmailedCode(email);
}

export async function enableQuickSignIn() {
  fireEvent(await screen.findByLabelText('Quick sign-in'), 'valueChange', true);
  await screen.findByText('Quick sign-in is on');
}

export function waitForPushTokenCount(agency, expectedCount) {
  return waitFor(async () =>
    expect(await factories.listRows(agency, 'pushTokens')).toHaveLength(expectedCount),
  );
}
