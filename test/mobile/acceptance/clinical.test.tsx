import { screen } from '@testing-library/react-native';
import { openFromDrawer, pressButton } from '../support/app';
import { factories } from '../support/factories';
import { fillNewNote } from '../support/note-form';

test('check 4: a note that scores 55 shows 55 and raises a medium alert', async () => {
  const text = 'Routine visit that the scorer rates low.';
  await factories.setScorerOutcome(text, 55);
  await fillNewNote(text);

  await pressButton('Save note');

  expect(await screen.findByText('55')).toBeOnTheScreen();
  await pressButton('Back');
  await openFromDrawer('Clinical Alerts');
  expect(await screen.findByText('Medium')).toBeOnTheScreen();
  expect(screen.getByText('Note scored 55 of 100')).toBeOnTheScreen();
});

test('check 5: with the scorer unreachable, a note shows as failed with a retry and keeps its text', async () => {
  const text = 'Routine visit during a scorer outage.';
  await factories.setScorerOutcome(text, 'unreachable');
  await fillNewNote(text);

  await pressButton('Save note');

  expect(await screen.findByText('Scoring failed')).toBeOnTheScreen();
  expect(screen.getByText(/^Retry \d of 3 pending/)).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
});
