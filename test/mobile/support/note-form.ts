import { createAgencyUser, fillField, pressButton, renderSignedIn } from './app';
import { factories } from './factories';

/** Opens New Note as a DON and fills it in. */
export async function fillNewNote(text) {
  const { agency, user } = await createAgencyUser({ role: 'don' });
  await factories.createClient(agency);
  await factories.createEmployee(agency);
  const app = await renderSignedIn(user, { path: '/notes' });

  await pressButton('New note');
  await pressButton(/^Client: /);
  await pressButton(/^Harold Jennings/);
  await pressButton(/^Written by: /);
  await pressButton(/^Tanya Brooks/);
  await fillField('Note', text);
  return app;
}
