import { createObligation, createPolicy } from '../../factories/compliance';

const REQUIREMENT_BODY = {
  title: 'Send the franchise report',
  code: 'Manual 4.2',
  category: 'governance',
};
const POLICY_BODY = { title: 'Hand Hygiene', html: '<p>Use soap.</p>' };

function buildObligationBody({ adminClient }) {
  return {
    title: 'Fire drill',
    dueDate: '2030-01-31',
    recurrence: 'monthly',
    ownerId: adminClient.user.id,
  };
}

async function createObligationInput({ agency, adminClient }) {
  return { params: { id: (await createObligation(agency, adminClient.user)).id } };
}

async function createRequirementInput({ adminClient }) {
  return { params: { id: (await adminClient.post('/requirements', REQUIREMENT_BODY)).body.id } };
}

async function createPolicyInput({ agency, adminClient }, overrides = {}) {
  return {
    params: { id: (await createPolicy(agency, adminClient.user, overrides)).id, version: 1 },
  };
}

/** An example that creates a record and sends `input` without the record's id. */
function withRecord(createInput, input = {}) {
  return (testAgency) => createInput(testAgency).then(() => input);
}

function withBody(createInput, body) {
  return async (testAgency) => ({ ...(await createInput(testAgency)), body });
}

export const examples = {
  'GET /compliance': withRecord(createObligationInput),
  'POST /survey-binder': () => ({ body: { from: '2026-01-01', to: '2026-12-31' } }),
  'GET /obligations': withRecord(createObligationInput),
  'GET /obligations/:id': createObligationInput,
  'POST /obligations': (testAgency) => ({ body: buildObligationBody(testAgency) }),
  'PUT /obligations/:id': async (testAgency) => ({
    ...(await createObligationInput(testAgency)),
    body: buildObligationBody(testAgency),
  }),
  'POST /obligations/:id/complete': createObligationInput,
  'PUT /obligations/:id/evidence': async (testAgency) => {
    const { params } = await createObligationInput(testAgency);
    await testAgency.adminClient.post(`/obligations/${params.id}/complete`);
    return { params, body: { evidenceNote: 'Sign-in sheet filed' } };
  },
  'POST /obligations/:id/void': withBody(createObligationInput, { reason: 'Entered twice' }),
  // The search leaves out the catalog, whose ids all agencies share.
  'GET /requirements': withRecord(createRequirementInput, { query: { search: 'franchise' } }),
  'GET /requirements/:id': createRequirementInput,
  'POST /requirements': () => ({ body: REQUIREMENT_BODY }),
  'PUT /requirements/:id': withBody(createRequirementInput, REQUIREMENT_BODY),
  'DELETE /requirements/:id': createRequirementInput,
  'POST /requirement-adoptions': async (testAgency) => {
    const { params } = await createRequirementInput(testAgency);
    return {
      body: {
        ownerId: testAgency.adminClient.user.id,
        items: [{ requirementId: params.id, dueDate: '2030-01-31' }],
      },
    };
  },
  'PUT /license-types': () => ({ body: { licenseTypes: ['home_care'] } }),
  'GET /policies': withRecord(createPolicyInput),
  'GET /policies/:id': createPolicyInput,
  'POST /policies': () => ({ body: POLICY_BODY }),
  'PUT /policies/:id': withBody(createPolicyInput, { ...POLICY_BODY, baseVersion: 1 }),
  'GET /policies/:id/versions': createPolicyInput,
  'GET /policies/:id/versions/:version': createPolicyInput,
  'POST /policies/:id/versions/:version/restore': createPolicyInput,
  'POST /policies/:id/publish': createPolicyInput,
  'POST /policies/:id/archive': createPolicyInput,
  'POST /policies/:id/export': (testAgency) => createPolicyInput(testAgency, { isPublished: true }),
  'POST /policies/:id/send': async (testAgency) => {
    const conversation = await testAgency.ownerClient.post('/conversations', {
      type: 'direct',
      memberIds: [testAgency.staffClient.user.id],
    });
    return {
      ...(await createPolicyInput(testAgency, { isPublished: true })),
      body: { conversationId: conversation.body.id, clientMessageId: 'first' },
    };
  },
};
