import type { FhirStatus } from '@hearthline/contracts/sync/history';
import { subMinutes } from 'date-fns';
import type { AgencyContext } from '../../../infrastructure/context';
import { ConflictError } from '../../../infrastructure/errors';
import { enqueueJob } from '../../../infrastructure/jobs/jobs';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../../audit/service';
import { MAX_PULL_MINUTES, type FhirSource } from './client';
import { pullFhirDirectoryJob } from './pull';

/** A pull that was enqueued longer ago than this ended with its process. */
const PULL_LEASE_MINUTES = MAX_PULL_MINUTES + 10;

export async function getFhirStatus({
  database,
  cipher,
  now,
}: AgencyContext): Promise<FhirStatus | null> {
  const row = await database.selectFrom('fhirSources').selectAll().executeTakeFirst();
  if (!row) return null;
  return {
    host: new URL(row.baseUrl).host,
    isSyncing:
      row.enqueuedAt !== null && new Date(row.enqueuedAt) > subMinutes(now, PULL_LEASE_MINUTES),
    lastSuccessAt: row.lastSuccessAt,
    nextAttemptAt: row.nextAttemptAt,
    failureMessage: cipher.decryptText(row.failureMessage),
  };
}

async function enqueuePull(context: AgencyContext): Promise<void> {
  await context.database.updateTable('fhirSources').set({ enqueuedAt: context.now }).execute();
  await enqueueJob(context, pullFhirDirectoryJob, null, { jobKey: 'directory' });
  publishChange(context, 'imports');
}

export async function enqueueDuePull(context: AgencyContext): Promise<void> {
  const status = await getFhirStatus(context);
  if (status && !status.isSyncing && new Date(status.nextAttemptAt) <= context.now)
    await enqueuePull(context);
}

export async function requestFhirPull(context: AgencyContext): Promise<FhirStatus> {
  const status = await getFhirStatus(context);
  if (!status) {
    throw new ConflictError(
      'no_fhir_source',
      'No system is connected. Ask your provider to set one up.',
    );
  }
  if (status.isSyncing) return status;

  await enqueuePull(context);
  recordAuditEvent(context, { action: 'retry', entity: 'fhir_source' });
  return { ...status, isSyncing: true };
}

/** Replaces the agency's source, which is then due. Null removes it; synced people stay. */
export async function setFhirSource(
  context: AgencyContext,
  source: FhirSource | null,
): Promise<void> {
  const { database, cipher, now } = context;
  await database.deleteFrom('fhirSources').execute();
  if (source) {
    await database
      .insertInto('fhirSources')
      .values({
        baseUrl: source.baseUrl.replace(/\/+$/, ''),
        authorizationSettings: cipher.encryptJson(source.authorization),
        nextAttemptAt: now,
      })
      .execute();
  }
  recordAuditEvent(context, { action: source ? 'update' : 'delete', entity: 'fhir_source' });
  publishChange(context, 'imports');
}
