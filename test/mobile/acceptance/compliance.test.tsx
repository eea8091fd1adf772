import { screen } from '@testing-library/react-native';
import { addMonths, format, parseISO } from 'date-fns';
import { createAgencyUser, pressButton, renderSignedIn } from '../support/app';
import { factories } from '../support/factories';

test('check 9: marking a monthly obligation done creates an open one for next month', async () => {
  const { agency, user } = await createAgencyUser({ role: 'admin' });
  const { dueDate } = await factories.createObligation(agency, user, {
    title: 'Registry checks',
    recurrence: 'monthly',
    dueInDays: 0,
  });
  await renderSignedIn(user, { path: '/obligations' });

  await pressButton(/^Registry checks.*Due today/);
  await pressButton('Mark done');
  await pressButton('Save as done');
  await screen.findByText('Marked done');
  await pressButton('Back');

  const nextDueText = format(addMonths(parseISO(dueDate), 1), 'MMM d');
  expect(
    await screen.findByRole('button', {
      name: new RegExp(`^Registry checks.*Due ${nextDueText},.* Open$`),
    }),
  ).toBeOnTheScreen();
});
