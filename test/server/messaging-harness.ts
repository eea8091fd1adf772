import { startLocalServer } from '../../dev/local-server';
import {
  buildSendRequest,
  createDirectConversation,
  createGroupConversation,
} from '../factories/messaging';
import { getTestServer } from '../support/test-server';
import { connectSocket, createTestAgency } from './harness';

/**
 * A test agency in which the admin and the staff member have a conversation; a group also has the
 * director of nursing. `sendAsAdmin` resolves to the acknowledgement of `message:send`.
 */
export async function createTestConversation(type = 'direct') {
  const testAgency = await createTestAgency();
  const { agency, adminClient, staffClient, donClient } = testAgency;
  const conversation = await (type === 'direct'
    ? createDirectConversation(agency, adminClient.user, staffClient.user)
    : createGroupConversation(agency, [adminClient.user, staffClient.user, donClient.user]));
  const adminConnection = await connectSocket(adminClient);
  const sendAsAdmin = (overrides = {}) =>
    adminConnection.socket.emitWithAck('message:send', buildSendRequest(conversation, overrides));
  return { ...testAgency, conversation, adminConnection, sendAsAdmin };
}

export function listPayloads({ received }, eventName) {
  return received.filter(({ name }) => name === eventName).map(({ payload }) => payload);
}

/** Another server on the test server's database, with its own pool, listener and sockets. */
export function startAdditionalServer(port = 0) {
  return startLocalServer({ databaseName: getTestServer().databaseName, runsJobs: false, port });
}
