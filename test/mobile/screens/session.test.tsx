import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { TEST_PASSWORD } from '../../support/test-password';
import { createFakeAdapters } from '../fakes/fake-adapters';
import {
  createAgencyUser,
  fillField,
  openFromDrawer,
  pressButton,
  renderApp,
  renderSignedIn,
  submitEmailedCode,
  submitPassword,
} from '../support/app';
import { createConversationFixture } from '../support/conversations';
import {
  disconnectNetwork,
  restoreNetwork,
  setAppState,
  setClockOffset,
} from '../support/device-state';
import { factories } from '../support/factories';

const CLIENT_NAME = 'Eleanor Vance';
const BANNER_PATTERN = /^Offline — last updated \d{1,2}:\d\d/;

async function createUserWithShift() {
  const { agency, user } = await createAgencyUser();
  const shift = await factories.createShift(agency, {
    status: 'completed',
    clientName: CLIENT_NAME,
  });
  return { agency, user, shiftPath: `/shifts/${shift.id}` };
}

function restartApp(adapters, path = '/') {
  screen.unmount();
  renderApp({ adapters, path });
}

async function signIn({ email }) {
  await submitPassword(email);
  await submitEmailedCode(email);
}

async function enableQuickSignIn() {
  fireEvent(await screen.findByLabelText('Quick sign-in'), 'valueChange', true);
  await screen.findByText('Quick sign-in is on');
}

function waitForPushTokenCount(agency, expectedCount) {
  return waitFor(async () =>
    expect(await factories.listRows(agency, 'pushTokens')).toHaveLength(expectedCount),
  );
}

describe('offline', () => {
  test('a restart in airplane mode shows Home and Shifts from the encrypted cache', async () => {
    const { user } = await createUserWithShift();
    const { adapters } = await renderSignedIn(user);
    await screen.findByRole('button', { name: 'Open shifts: 0' });
    await openFromDrawer('Shifts Today');
    await screen.findByText(CLIENT_NAME);

    disconnectNetwork();
    restartApp(adapters);

    expect(await screen.findByRole('button', { name: 'Open shifts: 0' })).toBeOnTheScreen();
    expect(await screen.findByText(BANNER_PATTERN)).toBeOnTheScreen();
    await openFromDrawer('Shifts Today');
    expect(await screen.findByText(CLIENT_NAME)).toBeOnTheScreen();
    expect(await screen.findByText(BANNER_PATTERN)).toBeOnTheScreen();
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const rawText = rows.map(([key, value]) => key + value + Buffer.from(value, 'base64')).join();
    expect(rawText).not.toContain(CLIENT_NAME);
  });

  test('edits are disabled until the server answers again', async () => {
    const { user, shiftPath } = await createUserWithShift();
    const { adapters } = await renderSignedIn(user, { path: shiftPath });
    await screen.findByText('Mark processed');

    disconnectNetwork();
    restartApp(adapters, shiftPath);
    await screen.findByRole('button', { name: 'Mark processed', disabled: true });
    restoreNetwork();

    await waitFor(() => expect(screen.queryByText(BANNER_PATTERN)).not.toBeOnTheScreen());
    expect(screen.getByRole('button', { name: 'Mark processed' })).toBeEnabled();
  });

  test('a second user on the phone sees nothing of the first', async () => {
    const { user } = await createUserWithShift();
    const { user: secondUser } = await createAgencyUser({ displayName: 'Alex Moreno' });
    const { adapters } = await renderSignedIn(user, { path: '/shifts' });
    await screen.findByText(CLIENT_NAME);
    setClockOffset(16);
    restartApp(adapters);

    await signIn(secondUser);
    await screen.findByText(/^Good \w+, Alex/);
    disconnectNetwork();
    await openFromDrawer('Shifts Today');

    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
    expect(screen.queryByText(CLIENT_NAME)).not.toBeOnTheScreen();
  });

  test('an offline sign-out removes the push token at the next start', async () => {
    const { agency, user } = await createAgencyUser();
    const { adapters } = await renderSignedIn(user);
    await waitForPushTokenCount(agency, 1);
    disconnectNetwork();
    await openFromDrawer('Sign out');
    await waitFor(() => expect(adapters.pushNotifications.unregister).toHaveBeenCalled());

    restoreNetwork();
    restartApp(adapters);

    await waitForPushTokenCount(agency, 0);
  });
});

describe('a message written after an offline quick sign-in', () => {
  async function queueMessage() {
    const { agency, staff, conversation, path } = await createConversationFixture();
    const { adapters } = await renderSignedIn(staff, { path: '/account' });
    await enableQuickSignIn();
    act(() => adapters.pushNotifications.tapNotification(path));
    await screen.findByText('No messages yet');
    setClockOffset(15);
    disconnectNetwork();
    act(() => adapters.pushNotifications.tapNotification(path));
    await pressButton('Quick sign-in');
    await fillField('Message', 'On my way');
    await pressButton('Send');
    await screen.findByText(/^Queued/);
    return { agency, conversation };
  }

  test('is sent on reconnect', async () => {
    const { agency, conversation } = await queueMessage();

    restoreNetwork();

    await waitFor(async () =>
      expect(await factories.listStoredMessages(agency, conversation)).toMatchObject([
        { body: 'On my way' },
      ]),
    );
  });

  test('makes sign-out ask first', async () => {
    await queueMessage();
    await pressButton('Back');

    await openFromDrawer('Sign out');

    expect(await screen.findByText('1 message not sent')).toBeOnTheScreen();
  });
});

describe('background', () => {
  test('the privacy cover hides a form for 14 minutes without losing its text', async () => {
    const { user } = await createAgencyUser();
    await renderSignedIn(user, { path: '/change-password' });
    await fillField('New password', 'copper meadow');

    setAppState('background');
    await screen.findByLabelText('Hearthline is hidden');
    setClockOffset(14);
    setAppState('active');

    await waitFor(() => expect(screen.queryByLabelText('Hearthline is hidden')).toBeNull());
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('copper meadow');
  });

  test('a notification tapped after 15 minutes opens its screen after sign-in', async () => {
    const { user, shiftPath } = await createUserWithShift();
    const { adapters } = await renderSignedIn(user);
    await screen.findByText(/^Good \w+, Dana/);
    setAppState('background');
    setClockOffset(15);

    act(() => adapters.pushNotifications.tapNotification(shiftPath));
    setAppState('active');
    await screen.findByText('Your session ended after 15 minutes away.');
    await signIn(user);

    expect(await screen.findByText('Mark processed')).toBeOnTheScreen();
  });
});

test('a link opened while signed out opens its screen after sign-in', async () => {
  const { user, shiftPath } = await createUserWithShift();
  Linking.getInitialURL.mockResolvedValueOnce(`hearthline:/${shiftPath}`);
  renderApp({ path: shiftPath });

  await signIn(user);

  expect(await screen.findByText('Mark processed')).toBeOnTheScreen();
});

describe('notifications', () => {
  test('a tap that starts the app opens a drawer screen', async () => {
    const { user } = await createUserWithShift();
    const adapters = createFakeAdapters();
    adapters.pushNotifications.tapNotification('/shifts');

    await renderSignedIn(user, { adapters });

    expect(await screen.findByText(CLIENT_NAME)).toBeOnTheScreen();
  });

  async function tapNotificationOverSheet() {
    const { user, shiftPath } = await createUserWithShift();
    const { adapters } = await renderSignedIn(user, { path: '/settings' });
    await pressButton('New key');
    await fillField('Key name', 'Payroll');
    await pressButton('Close');
    await screen.findByText('Discard changes?');
    act(() => adapters.pushNotifications.tapNotification(shiftPath));
    await screen.findByText('Mark processed');
  }

  test('no sheet or dialog covers the screen that a tap opens', async () => {
    await tapNotificationOverSheet();

    expect(screen.queryAllByText(/New API key|Discard changes/)).toEqual([]);
  });

  test('a sheet that a tap interrupted returns with its text', async () => {
    await tapNotificationOverSheet();

    await pressButton('Back');

    expect(await screen.findByLabelText('Key name')).toHaveDisplayValue('Payroll');
  });

  test("the system's permission prompt follows an explanation", async () => {
    const { agency, user } = await createAgencyUser();
    const adapters = createFakeAdapters();
    adapters.pushNotifications.permission = 'undetermined';
    await renderSignedIn(user, { adapters });
    await screen.findByText('Stay reachable');
    expect(adapters.pushNotifications.requestPermission).not.toHaveBeenCalled();

    await pressButton('Turn on notifications');

    await waitForPushTokenCount(agency, 1);
  });

  test("an unread notification behind Home's bell opens its screen and becomes read", async () => {
    const { agency, user, shiftPath } = await createUserWithShift();
    await factories.createNotification(agency, user, { path: shiftPath });
    await renderSignedIn(user);

    await pressButton('Notifications, 1 unread');
    await pressButton(/^Missed visit/);

    expect(await screen.findByText('Mark processed')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await factories.listRows(agency, 'notifications')).toMatchObject([
        { readAt: expect.any(String) },
      ]),
    );
  });
});

describe('My Account', () => {
  test('quick sign-in starts a session without a code after a timeout', async () => {
    const { user } = await createAgencyUser();
    await renderSignedIn(user, { path: '/account' });
    await enableQuickSignIn();
    setAppState('background');
    setClockOffset(15);
    setAppState('active');

    await pressButton('Quick sign-in');

    expect(await screen.findByText(/^Good \w+, Dana/)).toBeOnTheScreen();
  });

  test('signing out another phone removes its push token', async () => {
    const { agency, user } = await createAgencyUser();
    const { pushToken } = await factories.createDeviceClient(agency, user, { name: 'Pixel 9' });
    await renderSignedIn(user, { path: '/account' });

    await pressButton('Sign out Pixel 9');
    await screen.findByText('Sign out Pixel 9?');
    await pressButton('Sign out');

    await screen.findByText('Pixel 9 signed out');
    const pushTokens = await factories.listRows(agency, 'pushTokens');
    expect(pushTokens.map(({ token }) => token)).not.toContain(pushToken);
  });

  test('a wrong current password can be corrected without retyping the new one', async () => {
    const { user } = await createAgencyUser();
    await renderSignedIn(user, { path: '/change-password' });
    await fillField('Current password', 'not my password');
    await fillField('New password', 'copper meadow violin');
    await pressButton('Save');
    await screen.findByText('That isn’t your current password');

    await fillField('Current password', TEST_PASSWORD);
    await pressButton('Save');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });
});
