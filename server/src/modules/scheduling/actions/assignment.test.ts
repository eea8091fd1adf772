import { describe, expect, test } from 'vitest';
import { listRows } from '../../../../../test/factories/agencies';
import {
  createCredential,
  createCredentialRequirement,
} from '../../../../../test/factories/credentials';
import { createEmployee } from '../../../../../test/factories/directory';
import { createAvailabilityBlock, createShift } from '../../../../../test/factories/scheduling';
import {
  createTestAgency,
  setCurrentTime,
  setUpTestServer,
} from '../../../../../test/server/harness';

setUpTestServer();

/** An open shift today, Monday, from 8 to 12, and two employees who differ only in name. */
async function createFixture(shiftOverrides = {}) {
  setCurrentTime('2027-01-04T06:00:00-06:00');
  const { agency, adminClient, ownerClient } = await createTestAgency();
  const shift = await createShift(agency, { status: 'open', ...shiftOverrides });
  const ann = await createEmployee(agency, { name: 'Ann' });
  return {
    agency,
    adminClient,
    ownerClient,
    shift,
    ann,
    zoe: await createEmployee(agency, { name: 'Zoe' }),
    listCandidates: async () =>
      (await adminClient.get(`/shifts/${shift.id}/candidates`)).body.items,
    assignAnn: (reason = undefined) =>
      adminClient.post(`/shifts/${shift.id}/assign`, { employeeId: ann.id, reason }),
  };
}

describe('candidates', () => {
  test('omit inactive employees', async () => {
    const { agency, listCandidates } = await createFixture();
    await createEmployee(agency, { active: false });

    expect(await listCandidates()).toHaveLength(2);
  });

  test('omit an overlapping shift from the night before, but not an adjacent one', async () => {
    const { agency, ann, zoe, listCandidates } = await createFixture();
    await createShift(agency, {
      employeeId: ann.id,
      date: '2027-01-03',
      startHour: 22,
      endHour: 33,
    });
    await createShift(agency, { employeeId: zoe.id, startHour: 12, endHour: 16 });

    expect(await listCandidates()).toMatchObject([{ name: 'Zoe' }]);
  });

  test('rank availability across midnight first', async () => {
    const { agency, ann, zoe, listCandidates } = await createFixture({
      startHour: 22,
      endHour: 30,
    });
    await createAvailabilityBlock(agency, ann, { weekday: 1, endHour: 24 });
    await createAvailabilityBlock(agency, zoe, { weekday: 1, endHour: 24 });
    await createAvailabilityBlock(agency, zoe, { weekday: 2, startHour: 0 });

    expect(await listCandidates()).toMatchObject([
      { name: 'Zoe', availability: 'available' },
      { availability: 'partial' },
    ]);
  });

  test('rank an expired credential lower', async () => {
    const { agency, ann, listCandidates } = await createFixture();
    await createCredential(agency, ann, { type: 'CPR', expiresInDays: -1 });

    expect(await listCandidates()).toMatchObject([
      { name: 'Zoe' },
      { credentialProblems: ['CPR expired'] },
    ]);
  });

  test('rank overtime lower', async () => {
    const { agency, ann, listCandidates } = await createFixture();
    await createShift(agency, {
      employeeId: ann.id,
      date: '2027-01-06',
      startHour: 0,
      endHour: 38,
    });

    expect(await listCandidates()).toMatchObject([
      { name: 'Zoe' },
      { minutesBeforeOvertime: -120 },
    ]);
  });

  test('rank past visits with the client higher', async () => {
    const { agency, shift, zoe, listCandidates } = await createFixture();
    await createShift(agency, {
      employeeId: zoe.id,
      clientId: shift.clientId,
      date: '2026-12-01',
      status: 'processed',
    });

    expect(await listCandidates()).toMatchObject([
      { name: 'Zoe', pastVisitCount: 1 },
      { name: 'Ann' },
    ]);
  });

  test('continue from their cursor', async () => {
    const { adminClient, shift } = await createFixture();
    const path = `/shifts/${shift.id}/candidates?limit=1`;
    const { nextCursor } = (await adminClient.get(path)).body;

    expect((await adminClient.get(`${path}&cursor=${nextCursor}`)).body).toMatchObject({
      items: [{ name: 'Zoe' }],
      nextCursor: null,
    });
  });
});

describe('assignment', () => {
  test('fills the shift', async () => {
    const { assignAnn } = await createFixture();

    expect((await assignAnn()).body).toMatchObject({ status: 'filled', employeeName: 'Ann' });
  });

  test('succeeds once when two admins book one employee for overlapping shifts', async () => {
    const { agency, ownerClient, ann, assignAnn } = await createFixture();
    const otherShift = await createShift(agency, { status: 'open', startHour: 11, endHour: 15 });

    const responses = await Promise.all([
      assignAnn(),
      ownerClient.post(`/shifts/${otherShift.id}/assign`, { employeeId: ann.id }),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });

  test("does not replace another admin's choice", async () => {
    const { ownerClient, shift, zoe, assignAnn } = await createFixture();
    await ownerClient.post(`/shifts/${shift.id}/assign`, { employeeId: zoe.id });

    expect((await assignAnn()).body.message).toBe('Zoe is already assigned to this shift');
  });

  test('needs a reason when a credential expires before the shift', async () => {
    const { agency, ann, assignAnn } = await createFixture({ date: '2027-01-08' });
    await createCredential(agency, ann, { type: 'CPR', expiresInDays: 2 });

    expect((await assignAnn(' ')).body).toMatchObject({
      field: 'reason',
      message: 'CPR expires Jan 6. Add a reason to assign anyway.',
    });
  });

  test('audits the reason for a missing credential', async () => {
    const { agency, assignAnn } = await createFixture();
    await createCredentialRequirement(agency, 'CNA', 'TB test');

    await assignAnn('The result is on paper');

    expect(await listRows(agency, 'auditEvents')).toMatchObject([
      { action: 'assign', details: { credentialGapCount: 1 }, reason: expect.any(Buffer) },
    ]);
  });

  test('raises the overtime that it causes', async () => {
    const { assignAnn } = await createFixture({ startHour: 8, endHour: 49 });

    expect((await assignAnn()).body.openExceptions).toEqual([{ type: 'overtime', magnitude: 60 }]);
  });

  test.each([
    ['filled', { status: 'open' }],
    ['in_progress', { code: 'shift_not_filled' }],
  ])('removal from a %s shift gives %j', async (status, expected) => {
    const { adminClient, shift } = await createFixture({ status });

    expect((await adminClient.post(`/shifts/${shift.id}/unassign`)).body).toMatchObject(expected);
  });
});
