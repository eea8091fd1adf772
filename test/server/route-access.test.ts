import { randomUUID } from 'node:crypto';
import { hasPermission } from '@hearthline/contracts/permissions';
import { describe, expect, test } from 'vitest';
import { listRows, updateRow } from '../factories/agencies';
import { createTestAgency, createTestClient, setUpTestServer } from './harness';
import { ROUTE_TABLE, sendRouteRequest } from './route-table';

setUpTestServer();

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const SUBJECTS = [
  { role: 'owner', financeAccess: false },
  { role: 'admin', financeAccess: true },
  { role: 'admin', financeAccess: false },
  { role: 'don', financeAccess: true },
  { role: 'staff', financeAccess: true },
];

function listIds(value) {
  return JSON.stringify(value).match(UUID_PATTERN) ?? [];
}

function replaceIdsWithUnknown({ formData, ...input }) {
  return {
    formData,
    ...JSON.parse(JSON.stringify(input).replace(UUID_PATTERN, () => randomUUID())),
  };
}

test('the route table holds every route of the OpenAPI document', async () => {
  const { body } = await createTestClient().get('/openapi.json');

  const documentedNames = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );

  expect(documentedNames.toSorted()).toEqual(
    ['GET /health', ...ROUTE_TABLE.map(({ name }) => name)].toSorted(),
  );
});

describe.each(ROUTE_TABLE)('$name', ({ route, createInput, isAudited }) => {
  test('accepts its example', async () => {
    const testAgency = await createTestAgency();

    const response = await sendRouteRequest(
      testAgency.ownerClient,
      route,
      await createInput(testAgency),
    );

    expect(response.status, response.body.message).toBe(200);
  });

  if (isAudited) {
    test('writes an audit event', async () => {
      const testAgency = await createTestAgency();
      const input = await createInput(testAgency);
      const eventsBefore = await listRows(testAgency.agency, 'auditEvents');

      await sendRouteRequest(testAgency.ownerClient, route, input);

      const eventsAfter = await listRows(testAgency.agency, 'auditEvents');
      expect(eventsAfter.length).toBeGreaterThan(eventsBefore.length);
    });
  }

  if (route.permission === 'public') return;

  test('rejects a request without a token', async () => {
    const input = await createInput(await createTestAgency());

    const response = await sendRouteRequest(createTestClient(), route, input);

    expect(response.status).toBe(401);
  });

  for (const subject of SUBJECTS) {
    const isPermitted = hasPermission(subject, route.permission);

    test(`${isPermitted ? 'admits' : 'rejects'} ${JSON.stringify(subject)}`, async () => {
      const testAgency = await createTestAgency();
      const input = await createInput(testAgency);
      // The example's records belong to this user, so only the role differs between cases.
      await updateRow('users', testAgency.ownerClient.user.id, subject);

      const response = await sendRouteRequest(testAgency.ownerClient, route, input);

      expect(response).toMatchObject(
        isPermitted ? { status: 200 } : { status: 403, body: { message: 'not permitted' } },
      );
    });
  }

  test("treats another agency's records as nonexistent", async () => {
    const testAgency = await createTestAgency();
    const input = await createInput(testAgency);
    const { ownerClient: outsiderClient } = await createTestAgency();

    const response = await sendRouteRequest(outsiderClient, route, input);

    if (listIds(input).length > 0) {
      const { status, body } = await sendRouteRequest(
        outsiderClient,
        route,
        replaceIdsWithUnknown(input),
      );
      expect(status).toBeLessThan(500);
      expect({ status: response.status, body: response.body }).toEqual({ status, body });
    } else {
      const ownResponse = await sendRouteRequest(testAgency.ownerClient, route, input);
      const ownIds = listIds(ownResponse.body);
      expect(listIds(response.body).filter((id) => ownIds.includes(id))).toEqual([]);
    }
  });
});
