import { act, screen } from '@testing-library/react-native';
import { addEventListener as addRouterLinkListener, getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { createAgencyUser, pressButton, renderApp, renderSignedIn } from '../support/app';
import { createConversationFixture } from '../support/conversations';
import { factories } from '../support/factories';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `hearthline://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(),
}));

// With `path: null`, the router asks the system for the launch URL, as it does on a phone.
const SYSTEM_LAUNCH = { path: null };

function openLink(url) {
  const listenerCalls = [
    addRouterLinkListener.mock.lastCall,
    Linking.addEventListener.mock.lastCall,
  ];
  return act(() => Promise.all(listenerCalls.map(([, listener]) => listener({ url }))));
}

beforeEach(() => {
  getLinkingURL.mockReturnValue(null);
});

test('a link that starts the app opens its screen above Home', async () => {
  const { staff, path } = await createConversationFixture();
  getLinkingURL.mockReturnValue(`hearthline:/${path}`);

  await renderSignedIn(staff, SYSTEM_LAUNCH);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText(/^Good \w+, Grace/)).toBeOnTheScreen();
});

test('a link while signed in opens its screen above the current one', async () => {
  const { staff, path } = await createConversationFixture();
  await renderSignedIn(staff, SYSTEM_LAUNCH);
  await pressButton('Notifications');
  await screen.findByRole('heading', { name: 'Notifications' });

  await openLink(`hearthline:/${path}`);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
});

test("an invitation's link opens the password form above Sign-in", async () => {
  const { agency, user } = await createAgencyUser();
  const token = await factories.createSetupToken(agency, user);
  renderApp(SYSTEM_LAUNCH);
  await screen.findByLabelText('Work email');

  await openLink(`hearthline://setup?token=${token}`);

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

describe('a setup link while signed in', () => {
  beforeEach(async () => {
    const { agency, user } = await createAgencyUser();
    const token = await factories.createSetupToken(agency, user);
    await renderSignedIn(user, SYSTEM_LAUNCH);
    await screen.findByText(/^Good \w+, /);
    await openLink(`hearthline://setup?token=${token}`);
  });

  test('opens the password form after signing out', async () => {
    await pressButton('Sign out and continue');

    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  });

  test('returns to the session when declined', async () => {
    await pressButton('Stay signed in');

    expect(await screen.findByText(/^Good \w+, /)).toBeOnTheScreen();
  });
});
