import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../fakes/file-picker';
import { createAgencyUser, pressButton, renderSignedIn } from '../support/app';
import { factories } from '../support/factories';

async function pickClientFile(contents) {
  const { user } = await createAgencyUser();
  const { adapters } = await renderSignedIn(user, { path: '/imports/clients' });
  const file = createPickedFile(contents, 'clients.csv');
  adapters.filePicker.pickDocument.mockResolvedValue(file);
  await pressButton('Choose file');
  return file;
}

test('the preview names the row and cause of an error', async () => {
  await pickClientFile('ID,Name\n1,Marjorie Hollis\n2,');

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('Name is empty')).toBeOnTheScreen();
});

test('a file over 20 MB is refused', async () => {
  await pickClientFile('a'.repeat(20 * 1024 * 1024 + 1));

  expect(await screen.findByText('File too large (max 20 MB)')).toBeOnTheScreen();
});

test("the app's copy of the file is deleted after the import", async () => {
  const file = await pickClientFile('ID,Name\n1,Marjorie Hollis');
  await pressButton('Import 1 client');

  await pressButton('Done');

  await screen.findByText('Set up your agency');
  expect(file.discard).toHaveBeenCalled();
});

test('Sync now adds its result to the history', async () => {
  const { agency, user } = await createAgencyUser();
  await factories.createFhirSource(agency, [{ resourceType: 'Patient', id: '7' }]);
  await renderSignedIn(user, { path: '/imports' });

  await pressButton('Sync now');
  await screen.findByText('Sync started');
  await factories.runFhirPull(agency);
  await pressButton('History');
  await pressButton(/^Directory sync/);

  expect(await screen.findByText('Patient “7”, name: Must not be empty')).toBeOnTheScreen();
});
