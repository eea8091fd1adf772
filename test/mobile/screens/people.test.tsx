import { fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '../fakes/file-picker';
import { createAgencyUser, fillField, pressButton, renderSignedIn } from '../support/app';
import { factories } from '../support/factories';

async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}`));
  await fillField('Picker value', date);
}

async function attachFile(adapters, pickedFile = createPickedFile('%PDF-1.7', 'Résumé “1”.pdf')) {
  adapters.filePicker.pickDocument.mockResolvedValue(pickedFile);
  await pressButton('Add photo or PDF');
  await pressButton('Choose file');
}

async function openOwnCredential(role, overrides = {}) {
  const { agency, user } = await createAgencyUser({ role });
  const employee = await factories.createLinkedEmployee(agency, user);
  await factories.createCredential(agency, employee, { expiresInDays: -3, ...overrides });
  const { adapters } = await renderSignedIn(user, { path: '/credentials' });
  await pressButton(/CPR certification/);
  return adapters;
}

async function openRenewalForm(role = 'admin') {
  const adapters = await openOwnCredential(role);
  await pressButton('Renew');
  await pickDate('Expiry date', '2090-03-04');
  return adapters;
}

describe('credentials', () => {
  test("a staff member's renewal waits for approval, with its document", async () => {
    await attachFile(await openRenewalForm('staff'));
    await screen.findByRole('button', { name: 'Replace file' });

    await pressButton('Submit');

    expect(await screen.findByText(/until an administrator approves it/)).toBeOnTheScreen();
    expect(screen.getByText('Résumé “1”.pdf')).toBeOnTheScreen();
  });

  test('an issue date can be cleared after it is picked', async () => {
    await openRenewalForm();
    await pickDate('Issue date', '2020-05-01');

    await pressButton('Clear Issue date (optional)');

    expect(await screen.findByLabelText('Issue date (optional): Choose date')).toBeOnTheScreen();
  });

  test('an expiry before the issue date shows its error and keeps the form', async () => {
    await openRenewalForm();
    await pickDate('Issue date', '2020-05-01');
    await pickDate('Expiry date', '2020-04-30');

    await pressButton('Save');

    expect(
      await screen.findByText('The expiry date can’t be before the issue date'),
    ).toBeOnTheScreen();
  });

  test('a deleted credential leaves the list', async () => {
    await openOwnCredential('admin');

    await pressButton('Delete credential');
    await pressButton('Delete');

    expect(await screen.findByText('No credentials yet')).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  test('a failed upload blocks saving until it is retried', async () => {
    const adapters = await openRenewalForm();
    adapters.fileUploader.postBytes.mockRejectedValueOnce(new Error('Upload ended with error'));
    await attachFile(adapters);
    await screen.findByRole('button', { name: 'Retry upload' });

    await pressButton('Save');
    await pressButton('Retry upload');
    await screen.findByRole('button', { name: 'Replace file' });
    await pressButton('Save');

    await screen.findByText('Renewal history');
    expect(screen.getByText('Résumé “1”.pdf')).toBeOnTheScreen();
  });

  test("a refused file's copy on disk is deleted", async () => {
    const pickedFile = createPickedFile('Plain text', 'photo.jpg');

    await attachFile(await openRenewalForm(), pickedFile);

    await screen.findByText('Only JPEG, PNG, HEIC and PDF files can be attached');
    expect(pickedFile.discard).toHaveBeenCalled();
  });

  test('a denied camera permission links to Settings, and choosing a file still works', async () => {
    const { filePicker } = await openRenewalForm();
    filePicker.requestCameraPermission.mockResolvedValue(false);
    filePicker.pickDocument.mockResolvedValue(createPickedFile('%PDF-1.7', 'card.pdf'));
    await pressButton('Add photo or PDF');

    await pressButton('Take photo');
    await pressButton('Open Settings');
    await pressButton('Choose file');

    expect(filePicker.openPermissionSettings).toHaveBeenCalled();
    expect(await screen.findByRole('button', { name: 'Open card.pdf' })).toBeOnTheScreen();
  });
});

describe('directory', () => {
  test('an employee is added with a discipline that is not in the list', async () => {
    const { user } = await createAgencyUser({ role: 'admin' });
    await renderSignedIn(user, { path: '/employees/new' });

    await fillField('Full name', 'Linh Tran');
    await pressButton(/^Discipline/);
    fireEvent(await screen.findByLabelText('Discipline'), 'valueChange', 'Other…');
    await pressButton('Done');
    await fillField('Other discipline', 'Dietitian');
    await pressButton('Save');

    await screen.findByText('Added in Hearthline');
    expect(screen.getAllByText('Dietitian')).toHaveLength(2);
  });

  test("a synced employee's email can be added while the synced fields stay read-only", async () => {
    const { agency, user } = await createAgencyUser({ role: 'admin' });
    const { id } = await factories.createEmployee(agency, { syncedAt: new Date() });
    await renderSignedIn(user, { path: `/employees/${id}` });

    await pressButton('Edit employee');
    await fillField('Email (optional)', 'tanya@agency.example');
    await pressButton('Save');

    expect(await screen.findByText('tanya@agency.example')).toBeOnTheScreen();
    expect(screen.getAllByText('Read-only')).toHaveLength(3);
  });
});
