import { randomBytes } from 'node:crypto';
import { inviteUser } from '@hearthline/server/modules/users/invitations';
import { createAgencyScope } from './agencies';

export function buildNewUser(overrides = {}) {
  return {
    email: `${randomBytes(8).toString('hex')}@agency.example`,
    displayName: 'Nina Patel',
    role: 'staff',
    ...overrides,
  };
}

export function createInvitedUser(agency, overrides = {}) {
  return inviteUser(createAgencyScope(agency), buildNewUser(overrides));
}
