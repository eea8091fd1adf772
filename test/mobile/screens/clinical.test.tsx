import { fireEvent, screen } from '@testing-library/react-native';
import { createAgencyUser, fillField, pressButton, renderSignedIn } from '../support/app';
import { factories } from '../support/factories';
import { fillNewNote } from '../support/note-form';

test('refuses a note over 50,000 characters and keeps its text in the form', async () => {
  const text = 'a'.repeat(50_001);
  await fillNewNote(text);

  await pressButton('Save note');

  expect(await screen.findByText('Use 50,000 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(text);
});

test('restores an unsaved note', async () => {
  await fillNewNote('Half a note');
  await pressButton('Cancel');

  await pressButton('New note');

  expect(await screen.findByText('Your unsaved note was restored.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a note');
});

test('overrides a score and shows the original', async () => {
  const { agency, user } = await createAgencyUser({ role: 'don' });
  const note = await factories.createScoredNote(agency);
  await renderSignedIn(user, { path: `/notes/${note.id}` });

  await pressButton('Override');
  await fillField('New score', '82');
  await fillField('Reason', 'Vitals are on the flowsheet');
  await pressButton('Save score');

  expect(await screen.findByText('82')).toBeOnTheScreen();
  expect(screen.getByText(/^Originally scored 0 /)).toBeOnTheScreen();
});

test('shows a new alert without a refresh', async () => {
  const { agency, user } = await createAgencyUser({ role: 'don' });
  await renderSignedIn(user, { path: '/clinical-alerts' });
  await screen.findByText('No open alerts');

  await factories.createNote(agency, { text: 'Found her on the floor.' });

  expect(await screen.findByText('“Found her on the floor”')).toBeOnTheScreen();
});

test('acknowledges an alert with the action taken', async () => {
  const { agency, user } = await createAgencyUser({ role: 'don' });
  const note = await factories.createNote(agency, { text: 'She fell today.' });
  await renderSignedIn(user, { path: `/notes/${note.id}` });

  await pressButton('Acknowledge Fall for Harold Jennings');
  await fillField('Action taken', 'Sent a nurse');
  await pressButton('Acknowledge');

  expect(await screen.findByText('Acknowledged')).toBeOnTheScreen();
});

test('sets a care metric’s target', async () => {
  const { user } = await createAgencyUser({ role: 'don' });
  await renderSignedIn(user, { path: '/care-metrics' });

  await pressButton(/change for Falls$/);
  await fillField('Target (per 100 clients)', '1.5');
  await pressButton('Save');

  expect(await screen.findByText('Target ≤ 1.5')).toBeOnTheScreen();
});

test('changes a vital sign limit', async () => {
  const { user } = await createAgencyUser({ role: 'don' });
  await renderSignedIn(user, { path: '/vital-limits' });

  await pressButton('Edit limits for all clients');
  fireEvent.changeText(await screen.findByDisplayValue('180'), '170');
  await pressButton('Save');

  expect(await screen.findByText('≤ 90 or ≥ 170')).toBeOnTheScreen();
});
