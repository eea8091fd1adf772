import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { startLocalServer, type LocalServer } from '../../dev/local-server';

let testServer: LocalServer;

/** The server that the factories write to. */
export function getTestServer() {
  return testServer;
}

/** Starts the real server on a database of its own. Jobs run only when a test asks. */
export async function startTestServer(templateName, options = {}) {
  const databaseName = await createTemporaryDatabase(templateName);
  testServer = await startLocalServer({ databaseName, runsJobs: false, ...options });
}

export async function stopTestServer() {
  await testServer.close();
  await dropDatabase(testServer.databaseName);
}
