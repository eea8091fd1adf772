import { screen, waitFor } from '@testing-library/react-native';
import { createPickedFile } from '../fakes/file-picker';
import { fillField, pressButton, pressControl, renderSignedIn } from '../support/app';
import { createConversationFixture } from '../support/conversations';
import { factories } from '../support/factories';

test('check 6: staff see no STAT toggle', async () => {
  const { staff, path } = await createConversationFixture();

  await renderSignedIn(staff, { path });

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'STAT' })).not.toBeOnTheScreen();
});

test('check 6: an admin’s STAT gives the recipient a push and a pinned message', async () => {
  const { agency, admin, staff, path } = await createConversationFixture();
  await renderSignedIn(admin, { path });

  await pressControl('switch', 'STAT');
  await fillField('Message', 'Mrs. Vance fell at home.');
  await pressButton('Send STAT');

  expect(await screen.findByText(/Not read by Grace$/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await factories.listPushes(agency, staff)).toMatchObject([{ priority: 'high' }]),
  );
  screen.unmount();
  await renderSignedIn(staff, { path });
  expect(
    await screen.findByLabelText('Pinned STAT from Marcus Bell: Mrs. Vance fell at home.'),
  ).toBeOnTheScreen();
});

test('check 7: attaching a 25 MB file shows "File too large (max 20 MB)"', async () => {
  const { staff, path } = await createConversationFixture();
  const { adapters } = await renderSignedIn(staff, { path });
  adapters.filePicker.pickDocument.mockResolvedValue(
    createPickedFile('%PDF-'.padEnd(25 * 1024 * 1024), 'Chart.pdf'),
  );

  await pressButton('Attach a photo or file');
  await pressButton('Choose file');

  expect(await screen.findByText('File too large (max 20 MB)')).toBeOnTheScreen();
  expect(screen.queryByText('Chart.pdf', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
