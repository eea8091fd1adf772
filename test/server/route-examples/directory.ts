import { createClient, createEmployee } from '../../factories/directory';

async function createListInput({ agency }) {
  await createEmployee(agency);
  await createClient(agency);
  return {};
}

async function createEmployeeInput({ agency }) {
  return { params: { id: (await createEmployee(agency)).id } };
}

async function createClientInput({ agency }) {
  return { params: { id: (await createClient(agency)).id } };
}

export const examples = {
  'GET /employees': createListInput,
  'GET /employees/:id': createEmployeeInput,
  'POST /employees': () => ({ body: { name: 'Linh Tran', discipline: 'LPN' } }),
  'PATCH /employees/:id': async (testAgency) => ({
    ...(await createEmployeeInput(testAgency)),
    body: { active: false },
  }),
  'GET /clients': createListInput,
  'GET /clients/:id': createClientInput,
  'POST /clients': () => ({ body: { name: 'Opal Greer' } }),
  'PATCH /clients/:id': async (testAgency) => ({
    ...(await createClientInput(testAgency)),
    body: { status: 'discharged' },
  }),
};
