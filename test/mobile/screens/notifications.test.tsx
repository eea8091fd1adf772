import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes/fake-adapters';
import { createAgencyUser, fillField, pressButton, renderSignedIn } from '../support/app';
import { factories } from '../support/factories';
import { CLIENT_NAME, createUserWithShift, waitForPushTokenCount } from '../support/sessions';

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
