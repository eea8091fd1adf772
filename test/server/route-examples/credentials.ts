import { createCredential, createLinkedEmployee } from '../../factories/credentials';
import { createEmployee } from '../../factories/directory';
import { createFileForm } from '../../support/api-client';

async function createPendingInput({ agency, ownerClient }, body?) {
  const employee = await createLinkedEmployee(agency, ownerClient.user);
  const credential = await createCredential(agency, employee, { approval: 'pending' });
  return { params: { id: credential.id }, body };
}

async function createImportInput({ agency }) {
  await createEmployee(agency, { name: 'Tanya Brooks' });
  return {
    formData: createFileForm(
      'Employee,Type,Expires\nTanya Brooks,TB test,3/4/2030',
      'credentials.csv',
    ),
  };
}

export const examples = {
  'GET /credentials': async (testAgency) => {
    await createPendingInput(testAgency);
    return {};
  },
  'GET /credentials/:id': createPendingInput,
  'POST /credentials': async ({ agency, ownerClient }) => {
    const employee = await createLinkedEmployee(agency, ownerClient.user);
    return { body: { employeeId: employee.id, type: 'TB test', expiresOn: '2030-03-04' } };
  },
  'PATCH /credentials/:id': (testAgency) => createPendingInput(testAgency, { number: '4471' }),
  'DELETE /credentials/:id': createPendingInput,
  'POST /credentials/:id/approve': createPendingInput,
  'POST /credentials/:id/reject': (testAgency) =>
    createPendingInput(testAgency, { reason: 'The photo is blurry' }),
  'PUT /credential-requirements': () => ({ body: { discipline: 'RN', types: ['RN license'] } }),
  'POST /imports/credentials': createImportInput,
  'POST /imports/credentials/preview': createImportInput,
};

export const unauditedRoutes = { 'POST /imports/credentials/preview': 'A preview stores nothing' };
