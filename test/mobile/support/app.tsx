import { AppRoot } from '@hearthline/mobile/src/AppRoot';
import { loadLocalUser } from '@hearthline/mobile/src/services/session/local-user';
import { SessionManager } from '@hearthline/mobile/src/services/session/session-manager';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { TEST_PASSWORD } from '../../support/test-password';
import { createFakeAdapters } from '../fakes/fake-adapters';
import { factories } from './factories';

const routeContext = getMockContext('./mobile/app');

/** Renders the real routes against the real server. */
export function renderApp({
  path = '/',
  adapters = createFakeAdapters(),
  apiUrl = process.env.TEST_API_URL,
} = {}) {
  render(
    <AppRoot adapters={adapters} apiUrl={apiUrl} routeContext={routeContext} initialPath={path} />,
  );
  return { adapters };
}

export async function renderSignedIn(user, { path = '/', adapters = createFakeAdapters() } = {}) {
  const sessionManager = new SessionManager(
    adapters,
    process.env.TEST_API_URL,
    await loadLocalUser(adapters),
  );
  await sessionManager.startSession(await factories.createSession(user));
  return renderApp({ path, adapters });
}

export async function createAgencyUser(userOverrides = {}) {
  const agency = await factories.createAgency();
  return { agency, user: await factories.createUser(agency, userOverrides) };
}

/** Waits for an enabled control. The last match is the one in front. */
export async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the drawer. Only a native animation unhides its items, so the query includes hidden ones. */
async function findDrawerItems() {
  await pressButton('Open menu');
  const options = { includeHiddenElements: true };
  const menu = await screen.findByTestId('drawer-menu', options);
  return within(menu).getAllByRole(/^(button|menuitem)$/, options);
}

export async function listDrawerLabels() {
  return (await findDrawerItems()).map((item) => item.props.accessibilityLabel);
}

export async function openFromDrawer(label) {
  const items = await findDrawerItems();
  fireEvent.press(items.find((item) => item.props.accessibilityLabel.startsWith(label)));
}

export async function submitPassword(email, password = TEST_PASSWORD) {
  await fillField('Work email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function submitEmailedCode(email) {
  await screen.findByLabelText('Six-digit code');
  await fillField('Six-digit code', (await factories.findLatestMail(email)).signInCode);
}
