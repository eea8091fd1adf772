import { buildNewUser, createInvitedUser } from '../../factories/users';

function selectStaffUser({ staffClient }) {
  return { params: { id: staffClient.user.id } };
}

async function selectInvitedUser({ agency }) {
  return { params: { id: (await createInvitedUser(agency)).id } };
}

export const examples = {
  'GET /users/:id': selectStaffUser,
  'POST /users': () => ({ body: buildNewUser() }),
  'PATCH /users/:id': (testAgency) => ({ ...selectStaffUser(testAgency), body: { role: 'don' } }),
  'POST /users/:id/invitation': selectInvitedUser,
  'DELETE /users/:id/invitation': selectInvitedUser,
  'POST /auth/forgot-password': ({ staffClient }) => ({ body: { email: staffClient.user.email } }),
  'POST /users/:id/password-reset': selectStaffUser,
  'DELETE /users/:id/password-reset': selectStaffUser,
};
