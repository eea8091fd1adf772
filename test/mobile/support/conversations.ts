import { createAgencyUser } from './app';
import { factories } from './factories';

/** An admin and a staff member with a conversation, whose screen is at `path`. */
export async function createConversationFixture(type = 'direct') {
  const { agency, user: admin } = await createAgencyUser({
    role: 'admin',
    displayName: 'Marcus Bell',
  });
  const staff = await factories.createUser(agency, { role: 'staff', displayName: 'Grace Kim' });
  const conversation = await (type === 'direct'
    ? factories.createDirectConversation(agency, admin, staff)
    : factories.createGroupConversation(agency, [admin, staff]));
  return { agency, admin, staff, conversation, path: `/conversations/${conversation.id}` };
}
