import { createNotification } from '../../factories/notifications';

export const examples = {
  'POST /notifications/:id/read': async ({ agency, ownerClient }) => {
    await createNotification(agency, ownerClient.user, { kind: 'own_credential_expiry' });
    const { body } = await ownerClient.get('/notifications');
    return { params: { id: body.items[0].id } };
  },
  'POST /push-tokens': () => ({ body: { token: 'a1b2c3', platform: 'ios' } }),
};
