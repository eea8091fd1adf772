import { screen } from '@testing-library/react-native';
import { createAgencyUser, openFromDrawer, pressButton, renderSignedIn } from '../support/app';
import { factories } from '../support/factories';
import { selectOption } from '../support/select-option';

test("check 12: changing a user's role adds a role_change entry to the audit log", async () => {
  const { agency, user: owner } = await createAgencyUser();
  await factories.createUser(agency, { displayName: 'Grace Kim', role: 'staff' });
  await renderSignedIn(owner, { path: '/users' });

  await pressButton(/^Grace Kim/);
  await pressButton('Change role');
  await selectOption('Role', 'admin');
  await pressButton('Save role');
  await screen.findByText('Role saved');
  await pressButton('Back');
  await openFromDrawer('Audit Log');

  expect(await screen.findByText('Dana Whitfield changed the role of Grace Kim')).toBeOnTheScreen();
  expect(screen.getByText(/Role: Staff to Administrator$/)).toBeOnTheScreen();
  expect(await factories.listRows(agency, 'auditEvents')).toContainEqual(
    expect.objectContaining({ action: 'role_change' }),
  );
});
