import { createApiClient } from '../support/api-client';
import { getTestServer } from '../support/test-server';
import { createSessionToken } from './agencies';
import { uploadImport } from './imports';

/** `rows` are CSV lines of month, category, amount and budget. */
export async function importPnlRows(agency, owner, rows) {
  const client = createApiClient(getTestServer().url, await createSessionToken(agency, owner));
  await uploadImport(client, 'pnl', ['month,category,amount,budget', ...rows]);
}
