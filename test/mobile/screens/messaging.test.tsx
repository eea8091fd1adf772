import { once } from 'node:events';
import { createServer } from 'node:net';
import { MessageBubble } from '@hearthline/mobile/src/screens/messaging/MessageBubble';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createPickedFile } from '../fakes/file-picker';
import { fillField, pressButton, pressControl, renderApp, renderSignedIn } from '../support/app';
import { createConversationFixture } from '../support/conversations';
import { factories } from '../support/factories';

// Records the renders of the real component.
jest.mock('@hearthline/mobile/src/screens/messaging/MessageBubble', () => {
  const actual = jest.requireActual('@hearthline/mobile/src/screens/messaging/MessageBubble');
  return { MessageBubble: jest.fn(actual.MessageBubble) };
});

/** Resolves to the URL of a server that drops every connection. */
async function startUnreachableServer() {
  const server = createServer((connection) => connection.resetAndDestroy()).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

function restartApp(options) {
  screen.unmount();
  renderApp(options);
}

test('a keystroke and a new message re-render no other message', async () => {
  const { agency, admin, staff, conversation, path } = await createConversationFixture('group');
  await factories.createNumberedMessages(agency, conversation, admin, 3);
  await renderSignedIn(staff, { path });
  await screen.findByText('Message 3');
  MessageBubble.mockClear();

  await fillField('Message', 'O');
  await factories.createMessage(agency, conversation, admin, { body: 'Message 4' });

  await screen.findByText('Message 4');
  expect(MessageBubble.mock.calls.map(([{ body }]) => body)).toEqual(['Message 4']);
});

test('opening a conversation marks where the unread messages begin, and reads them', async () => {
  const { agency, admin, staff, conversation } = await createConversationFixture();
  await factories.createNumberedMessages(agency, conversation, admin, 2);
  await renderSignedIn(staff, { path: '/messages' });

  await pressButton(/^Marcus Bell, 2 unread, Message 2/);

  expect(await screen.findByText('New messages')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await factories.listStoredMessages(agency, conversation))[1].readBy).toEqual([
      staff.id,
    ]),
  );
  await pressButton('Back');
  expect(await screen.findByText('Nothing unread')).toBeOnTheScreen();
});

test('a STAT message that arrives is pinned until Mark read', async () => {
  const { agency, admin, staff, conversation, path } = await createConversationFixture();
  await renderSignedIn(staff, { path });
  await screen.findByText('No messages yet');
  await factories.createMessage(agency, conversation, admin, { stat: true });

  await pressButton('Mark read');

  await waitFor(() => expect(screen.queryAllByText('STAT from Marcus Bell').length).toBe(0));
  expect(await factories.listStoredMessages(agency, conversation)).toMatchObject([
    { readBy: [staff.id] },
  ]);
});

test('a message over 10,000 characters is refused, and its draft survives a restart', async () => {
  const { staff, path } = await createConversationFixture();
  const { adapters } = await renderSignedIn(staff, { path });
  const body = 'a'.repeat(10_001);
  await fillField('Message', body);

  await pressButton('Send');

  expect(await screen.findByText('Use 10,000 characters or fewer')).toBeOnTheScreen();
  restartApp({ path, adapters });
  expect(await screen.findByDisplayValue(body)).toBeOnTheScreen();
});

test('a message and its file, queued offline, are stored encrypted and sent after a restart', async () => {
  const { agency, staff, conversation, path } = await createConversationFixture();
  const { adapters } = await renderSignedIn(staff, { path });
  await screen.findByText('No messages yet');
  restartApp({ path, adapters, apiUrl: await startUnreachableServer() });
  adapters.filePicker.pickDocument.mockResolvedValue(
    createPickedFile('%PDF- Vance chart', 'Vance.pdf'),
  );

  await pressButton('Attach a photo or file');
  await pressButton('Choose file');
  await fillField('Message', 'About Mrs. Vance');
  await pressButton('Send');

  expect(await screen.findByText('Queued, sends when reconnected')).toBeOnTheScreen();
  const [storedFile] = adapters.fileStore.files.values();
  const storedRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(`${Buffer.from(storedFile)} ${storedRows}`).not.toContain('Vance');
  restartApp({ path, adapters });
  await waitFor(() => expect(adapters.fileStore.files.size).toBe(0));
  expect(await factories.listStoredMessages(agency, conversation)).toMatchObject([
    { body: 'About Mrs. Vance', attachmentName: 'Vance.pdf' },
  ]);
});

test('a refused message shows the reason, and Retry sends it', async () => {
  const { admin, staff, path } = await createConversationFixture();
  await factories.updateRow('users', staff.id, { active: false });
  await renderSignedIn(admin, { path });
  await pressControl('switch', 'STAT');
  await fillField('Message', 'Call me');
  await pressButton('Send STAT');
  await screen.findByText('Not sent: No one else here has an active account');
  await factories.updateRow('users', staff.id, { active: true });

  await pressButton('Retry');

  expect(await screen.findByText(/Not read by Grace$/)).toBeOnTheScreen();
});

test('a group that was created while the app was closed is listed with its messages', async () => {
  const { agency, admin, staff } = await createConversationFixture();
  const { adapters } = await renderSignedIn(staff, { path: '/messages' });
  await screen.findByText('Marcus Bell');
  screen.unmount();
  const group = await factories.createGroupConversation(agency, [admin, staff]);
  await factories.createNumberedMessages(agency, group, admin, 60);

  renderApp({ path: '/messages', adapters });
  await pressButton(/^Clinical On-Call, 60 unread/);

  expect(await screen.findByText('Message 60')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Load earlier messages' })).toBeOnTheScreen();
});

test('a new group opens with its name and members', async () => {
  const { admin } = await createConversationFixture();
  await renderSignedIn(admin, { path: '/conversations/new' });

  await pressButton('Group');
  await fillField('Group name', 'Weekend On-Call');
  await pressButton(/^Grace Kim/);
  await pressButton('Create group');

  expect(await screen.findByRole('heading', { name: 'Weekend On-Call' })).toBeOnTheScreen();
  expect(screen.getByText(/^2 members/)).toBeOnTheScreen();
});

test('a link with a userId opens the direct conversation', async () => {
  const { agency, admin, staff, conversation } = await createConversationFixture();
  await factories.createMessage(agency, conversation, staff, { body: 'On my way' });

  await renderSignedIn(admin, { path: `/conversations/new?userId=${staff.id}` });

  expect(await screen.findByText('On my way')).toBeOnTheScreen();
});

test('leaving a group returns to a list without it', async () => {
  const { staff } = await createConversationFixture('group');
  await renderSignedIn(staff, { path: '/messages' });
  await pressButton(/^Clinical On-Call/);
  await pressButton('Group details');

  await pressButton('Leave group');
  await pressButton('Leave');

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});
