import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createAgencyUser,
  fillField,
  openFromDrawer,
  pressButton,
  renderApp,
  renderSignedIn,
} from '../support/app';
import { createConversationFixture } from '../support/conversations';
import { disconnectNetwork, restoreNetwork, setClockOffset } from '../support/device-state';
import { factories } from '../support/factories';
import {
  CLIENT_NAME,
  createUserWithShift,
  enableQuickSignIn,
  signIn,
  waitForPushTokenCount,
} from '../support/sessions';

const BANNER_PATTERN = /^Offline — last updated \d{1,2}:\d\d/;

function restartApp(adapters, path = '/') {
  screen.unmount();
  renderApp({ adapters, path });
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
