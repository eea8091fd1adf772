import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import { createProductionEnvironment, startServerProcess } from '../../../dev/production-process';
import { startPushGatewayMock } from '../../../dev/push-gateway-mock';
import { createApiClient } from '../../support/api-client';
import { startModelServerMock } from '../../support/model-server-mock';
import { startTcpProxy } from '../../support/tcp-proxy';
import { getTestServer } from '../../support/test-server';
import { setUpTestServer } from '../harness';

/** Starts seconds sooner than the development worker, which compiles TypeScript. */
export const BUILT_WORKER_URL = new URL('../../../server/dist/worker.js', import.meta.url);

/**
 * Call once at the top of a test file. The factories write through the in-process test server, which
 * runs no jobs; each `startProcess` adds a built server with a 512 MB heap on the same database.
 */
export function setUpDeployment() {
  const processes = [];
  const deployment = {
    async startProcess(settings = {}) {
      const { smtp, pushGateway, modelServer } = deployment.proxies;
      const environment = createProductionEnvironment(getTestServer().databaseName, {
        smtpUrl: smtp.url,
        pushGatewayUrl: pushGateway.url,
      });
      const server = await startServerProcess(
        { ...environment, NOTE_MODEL_URL: modelServer.url, ...settings },
        ['--max-old-space-size=512', 'dist/main.js'],
      );
      processes.push(server);
      return { ...server, createClient: ({ token } = {}) => createApiClient(server.url, token) };
    },
  };

  setUpTestServer({ overrides: { workerScriptUrl: BUILT_WORKER_URL } });
  beforeAll(async () => {
    deployment.pushGateway = await startPushGatewayMock();
    deployment.modelServer = await startModelServerMock();
    deployment.proxies = {
      smtp: await startTcpProxy(getTestServer().inbox.url),
      pushGateway: await startTcpProxy(deployment.pushGateway.url),
      modelServer: await startTcpProxy(deployment.modelServer.url),
    };
  });
  afterAll(async () => {
    await Promise.all(processes.map((server) => server.stop('SIGKILL')));
    for (const proxy of Object.values(deployment.proxies)) proxy.close();
    await Promise.all([deployment.pushGateway.close(), deployment.modelServer.close()]);
  });
  return deployment;
}

/** Retries `callback` until it stops throwing, and returns its result. */
export function waitUntilPassing(callback) {
  return vi.waitFor(callback, { timeout: 45_000, interval: 100 });
}

export async function queryDatabase(text, values = []) {
  return (await getTestServer().dependencies.pool.query(text, values)).rows;
}

/** Holds the locks that `statement` takes until the returned function is called. */
export async function holdDatabaseLock(statement, values = []) {
  const connection = await getTestServer().dependencies.pool.connect();
  await connection.query('begin');
  await connection.query(statement, values);
  return () => connection.release(true);
}

export function waitForBlockedQueries(minQueryCount) {
  return waitUntilPassing(async () => {
    const rows = await queryDatabase(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    expect(rows.length).toBeGreaterThanOrEqual(minQueryCount);
  });
}

/** Gives the client's user a phone. Returns a function that lists what the gateway got for it. */
export async function registerPhone({ pushGateway }, client) {
  const token = randomUUID();
  await client.post('/push-tokens', { token, platform: 'ios' });
  return () => pushGateway.notifications.filter(({ tokens }) => tokens.includes(token));
}

export function buildClientFile(rowCount) {
  return ['ID,Name', ...Array.from({ length: rowCount }, (_value, id) => `${id},Client ${id}`)];
}
