import { createShift, createShiftException } from '../../factories/scheduling';

async function createCompletedShiftInput({ agency }) {
  return { params: { id: (await createShift(agency, { status: 'completed' })).id } };
}

async function createListInput({ agency }) {
  await createShiftException(agency, await createShift(agency));
  return {};
}

export const examples = {
  'GET /home': createListInput,
  'GET /shifts': createListInput,
  'GET /shifts/:id': createCompletedShiftInput,
  'POST /shifts/:id/process': createCompletedShiftInput,
  'POST /exceptions/:id/resolve': async ({ agency }) => {
    const exception = await createShiftException(agency, await createShift(agency));
    return { params: { id: exception.id }, body: { note: 'Traffic on I-35' } };
  },
};
