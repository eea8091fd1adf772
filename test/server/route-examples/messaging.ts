import { createGroupConversation, createMessage } from '../../factories/messaging';

async function createStatMessage({ agency, ownerClient, staffClient }) {
  const group = await createGroupConversation(agency, [ownerClient.user, staffClient.user]);
  return createMessage(agency, group, ownerClient.user, { stat: true });
}

async function createMessageInput(testAgency) {
  return { params: { id: (await createStatMessage(testAgency)).id } };
}

async function createGroupInput(testAgency) {
  return { params: { id: (await createStatMessage(testAgency)).conversationId } };
}

export const examples = {
  'GET /conversations': async (testAgency) => {
    await createStatMessage(testAgency);
    return {};
  },
  'POST /conversations': ({ staffClient }) => ({
    body: { type: 'direct', memberIds: [staffClient.user.id] },
  }),
  'GET /conversations/:id': createGroupInput,
  'PATCH /conversations/:id': async (testAgency) => ({
    ...(await createGroupInput(testAgency)),
    body: { name: 'Weekend On-Call' },
  }),
  'POST /conversations/:id/members': async (testAgency) => ({
    ...(await createGroupInput(testAgency)),
    body: { memberIds: [testAgency.donClient.user.id] },
  }),
  'DELETE /conversations/:id/members/:userId': async (testAgency) => {
    const { params } = await createGroupInput(testAgency);
    return { params: { ...params, userId: testAgency.staffClient.user.id } };
  },
  'GET /conversations/:id/messages': createGroupInput,
  'GET /messages/:id/receipts': createMessageInput,
  'POST /messages/:id/stop-repeats': createMessageInput,
};
