import type { RowError } from '@hearthline/contracts/sync/schemas';
import { addMinutes, roundToNearestMinutes } from 'date-fns';
import type { AgencyContext, AgencyScope } from '../../../infrastructure/context';
import { runAgencyTransaction } from '../../../infrastructure/database/transactions';
import { countOutcomes } from '../../../infrastructure/imports/plans';
import { quoteValue } from '../../../infrastructure/imports/rows';
import type { Job } from '../../../infrastructure/jobs/jobs';
import { notifyUsers } from '../../notifications/notify-users';
import { listRecipientIds } from '../../notifications/recipients';
import { recordImportRun } from '../import-runs';
import { upsertRecords } from '../sync-records';
import {
  fetchDirectory,
  type FhirAuthorization,
  type FhirDirectory,
  type FhirResource,
  type FhirSource,
} from './client';
import { FhirSourceError } from './http';
import { createPractitionerImporter, patientImporter } from './resources';

export const DUE_CHECK_INTERVAL_MINUTES = 5;
const PULL_INTERVAL_MINUTES = 60;

type StoredSource = FhirSource & { failureCount: number };

async function lockSource({ database, cipher }: AgencyContext): Promise<StoredSource | undefined> {
  const row = await database.selectFrom('fhirSources').selectAll().forUpdate().executeTakeFirst();
  return (
    row && {
      ...row,
      authorization: cipher.decryptJson<FhirAuthorization>(row.authorizationSettings),
    }
  );
}

/** Rounded down to a due check, so that an hourly pull does not slip by one check each hour. */
function getNextAttemptAt(now: Date, delayMinutes: number): Date {
  return roundToNearestMinutes(addMinutes(now, delayMinutes), {
    nearestTo: DUE_CHECK_INTERVAL_MINUTES,
    roundingMethod: 'floor',
  });
}

/** An index in the pull means nothing to an admin, so the message names the resource. */
function labelErrors(errors: RowError[], resources: FhirResource[]): RowError[] {
  return errors.map(({ rowNumber, message }) => {
    const { resourceType, id } = resources[rowNumber] ?? {};
    const label = typeof id === 'string' ? quoteValue(id) : 'without an ID';
    return { rowNumber, message: `${resourceType} ${label}, ${message}` };
  });
}

async function saveDirectory(
  context: AgencyContext,
  { patients, practitioners, practitionerRoles }: FhirDirectory,
): Promise<void> {
  const clients = await upsertRecords(context, patientImporter, patients);
  const employees = await upsertRecords(
    context,
    createPractitionerImporter(practitionerRoles),
    practitioners,
  );
  await recordImportRun(context, {
    kind: 'directory',
    source: 'fhir',
    counts: {
      createdCount: clients.counts.createdCount + employees.counts.createdCount,
      updatedCount: clients.counts.updatedCount + employees.counts.updatedCount,
      unchangedCount: clients.counts.unchangedCount + employees.counts.unchangedCount,
    },
    errors: [
      ...labelErrors(clients.errors, patients),
      ...labelErrors(employees.errors, practitioners),
    ],
  });
  await context.database
    .updateTable('fhirSources')
    .set({
      enqueuedAt: null,
      lastSuccessAt: context.now,
      failureCount: 0,
      failureMessage: null,
      nextAttemptAt: getNextAttemptAt(context.now, PULL_INTERVAL_MINUTES),
    })
    .execute();
}

/** The delay doubles with each failure. Only the first failure in a row notifies the admins. */
async function recordFailure(context: AgencyContext, failureMessage: string): Promise<void> {
  const source = await lockSource(context);
  if (!source) return;

  const delayMinutes = Math.min(
    DUE_CHECK_INTERVAL_MINUTES * 2 ** source.failureCount,
    PULL_INTERVAL_MINUTES,
  );
  await context.database
    .updateTable('fhirSources')
    .set({
      enqueuedAt: null,
      failureCount: source.failureCount + 1,
      failureMessage: context.cipher.encryptText(failureMessage),
      nextAttemptAt: getNextAttemptAt(context.now, delayMinutes),
    })
    .execute();
  await recordImportRun(context, {
    kind: 'directory',
    source: 'fhir',
    counts: countOutcomes([]),
    errors: [],
    failureMessage,
  });
  if (source.failureCount > 0) return;

  const userIds = await listRecipientIds(context, { permission: 'directory.edit' });
  await notifyUsers(
    context,
    userIds.map((userId) => ({
      userId,
      kind: 'sync_failed',
      title: 'Directory sync failed',
      body: `${failureMessage} Nothing was changed.`,
      path: '/imports',
    })),
  );
}

/** Reads every page before it writes, and writes in one transaction, so a failure changes nothing. */
async function pullDirectory(scope: AgencyScope): Promise<void> {
  const source = await runAgencyTransaction(scope, lockSource);
  if (!source) return;
  try {
    const directory = await fetchDirectory(source);
    await runAgencyTransaction(scope, async (context) => {
      // The operator may have replaced or removed the source during the pull.
      const currentSource = await lockSource(context);
      if (currentSource?.baseUrl === source.baseUrl) await saveDirectory(context, directory);
    });
  } catch (error) {
    const isSourceError = error instanceof FhirSourceError;
    if (!isSourceError) scope.dependencies.logger.error({ err: error }, 'FHIR pull failed');
    const message = isSourceError ? error.message : 'The records couldn’t be saved.';
    await runAgencyTransaction(scope, (context) => recordFailure(context, message));
  }
}

export const pullFhirDirectoryJob: Job<null> = {
  name: 'pull_fhir_directory',
  runner: 'background',
  maxAttempts: 1,
  run: pullDirectory,
};
