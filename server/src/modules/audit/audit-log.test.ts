import { summarizeAuditDetails } from '@hearthline/contracts/audit/details';
import { describeAuditEvent } from '@hearthline/contracts/audit/sentences';
import { AUDIT_ENTITIES } from '@hearthline/contracts/audit/vocabulary';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { runInAgency } from '../../../../test/factories/agencies';
import { createAuditEvent } from '../../../../test/factories/audit';
import { createEmployee } from '../../../../test/factories/directory';
import { createShift } from '../../../../test/factories/scheduling';
import {
  createTestAgency,
  createUserClient,
  setUpTestServer,
} from '../../../../test/server/harness';

setUpTestServer();

async function listEvents(client, query = '') {
  return (await client.get(`/audit-events?${query}`)).body.items;
}

async function exportRows(client, filter = {}) {
  const { body } = await client.post('/audit-events/export', filter);
  return Papa.parse(body.toString(), { header: true }).data;
}

function insertSimultaneousEvents(agency, eventCount) {
  return runInAgency(agency, ({ database, now }) =>
    sql`
      insert into audit_events (actor_type, action, entity, entity_id, at)
      select 'operator', 'view', 'file', index, ${now} from generate_series(1, ${eventCount}) as index
    `.execute(database),
  );
}

describe('the list', () => {
  test('names a shift by its client and date', async () => {
    const { agency, ownerClient, adminClient } = await createTestAgency();
    const shift = await createShift(agency, {
      status: 'completed',
      date: '2026-03-02',
      clientName: 'Ruth Vance',
    });
    await adminClient.post(`/shifts/${shift.id}/process`);

    const [event] = await listEvents(ownerClient, 'action=process');

    expect(describeAuditEvent(event)).toBe(
      'Marcus Bell processed the shift for Ruth Vance on Mar 2',
    );
  });

  test('includes events of every entity whose record no longer exists', async () => {
    const { agency, ownerClient } = await createTestAgency();
    for (const entity of AUDIT_ENTITIES)
      await createAuditEvent(agency, { entity, entityId: crypto.randomUUID() });

    expect(await listEvents(ownerClient)).toHaveLength(AUDIT_ENTITIES.length);
  });

  test('names a group only for an owner who is its member', async () => {
    const { agency, ownerClient, adminClient, staffClient } = await createTestAgency();
    const nonMemberClient = await createUserClient(agency, { role: 'owner' });

    await adminClient.post('/conversations', {
      type: 'group',
      name: 'Vance care team',
      memberIds: [ownerClient.user.id, staffClient.user.id],
    });

    expect(await listEvents(ownerClient)).toMatchObject([{ recordName: 'Vance care team' }]);
    expect(await listEvents(nonMemberClient)).toMatchObject([{ recordName: null }]);
  });

  test('names the ids in details', async () => {
    const { agency, ownerClient } = await createTestAgency();
    const employee = await createEmployee(agency, { name: 'Luis Ortega' });
    await createAuditEvent(agency, {
      details: { oldEmployeeId: null, newEmployeeId: employee.id },
    });

    const [event] = await listEvents(ownerClient);

    expect(summarizeAuditDetails(event)).toBe('Employee: None to Luis Ortega');
  });

  test("gives an instant in details the agency's offset", async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createAuditEvent(agency, { details: { clockInAt: '2026-07-01T14:00:00.000Z' } });

    expect(await listEvents(ownerClient)).toMatchObject([
      { details: { clockInAt: '2026-07-01T09:00:00-05:00' } },
    ]);
  });

  test('filters by person', async () => {
    const { ownerClient, adminClient, staffClient } = await createTestAgency();
    await Promise.all([adminClient.get('/users'), staffClient.get('/users')]);

    expect(await listEvents(ownerClient, `userId=${staffClient.user.id}`)).toMatchObject([
      { actorName: 'Grace Kim' },
    ]);
  });

  test('filters by action and entity together', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createAuditEvent(agency, { action: 'view', entity: 'note' });
    await createAuditEvent(agency, { action: 'view', entity: 'file' });
    await createAuditEvent(agency, { action: 'create', entity: 'note' });

    expect(await listEvents(ownerClient, 'action=view&entity=note')).toMatchObject([
      { action: 'view', entity: 'note' },
    ]);
  });

  test("filters by whole days in the agency's time zone, across a clock change", async () => {
    const { agency, ownerClient } = await createTestAgency();
    const includedInstants = ['2026-03-08T23:59:59-05:00', '2026-03-08T00:00:00-06:00'];
    for (const at of [
      ...includedInstants,
      '2026-03-07T23:59:59-06:00',
      '2026-03-09T00:00:00-05:00',
    ])
      await createAuditEvent(agency, { at });

    const events = await listEvents(ownerClient, 'from=2026-03-08&to=2026-03-08');

    expect(events.map(({ at }) => at)).toEqual(includedInstants);
  });

  test('a range of instants includes both of its ends', async () => {
    const { agency, ownerClient } = await createTestAgency();
    const instants = [13, 12, 11, 10].map((hour) => `2026-03-02T${hour}:00:00-06:00`);
    for (const at of instants) await createAuditEvent(agency, { at });

    const events = await listEvents(ownerClient, `from=2026-03-02T17:00:00Z&to=${instants[1]}`);

    expect(events.map(({ at }) => at)).toEqual(instants.slice(1, 3));
  });

  test.each(['from=2026-03-09&to=2026-03-08', 'action=unknown', 'cursor=abc'])(
    'rejects %s',
    async (query) => {
      const { ownerClient } = await createTestAgency();

      expect((await ownerClient.get(`/audit-events?${query}`)).status).toBe(400);
    },
  );
});

describe('the export', () => {
  test('has each event once, across pages of events with one timestamp', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await insertSimultaneousEvents(agency, 2100);

    const rows = await exportRows(ownerClient);

    expect(rows.map((row) => Number(row['Record ID']))).toEqual(
      Array.from({ length: 2100 }, (_value, index) => 2100 - index),
    );
  });

  test('is audited with its filter and row count', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createAuditEvent(agency, { action: 'view' });
    await createAuditEvent(agency, { action: 'update' });

    await exportRows(ownerClient, { action: 'view' });

    expect(await listEvents(ownerClient, 'action=export')).toMatchObject([
      { entity: 'audit_log', details: { action: 'view', rowCount: 1 } },
    ]);
  });

  test('keeps a formula as text', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createAuditEvent(agency, { reason: '=1+1' });

    expect(await exportRows(ownerClient)).toMatchObject([{ Reason: "'=1+1" }]);
  });

  test('is rejected above 50,000 events', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await insertSimultaneousEvents(agency, 50_001);

    expect((await ownerClient.post('/audit-events/export')).body.message).toContain(
      'up to 50,000 entries',
    );
  });
});
