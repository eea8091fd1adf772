import { randomUUID } from 'node:crypto';
import { formatCount } from '@hearthline/contracts/format';
import { normalizeText } from '@hearthline/contracts/search';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import { iterateBatches } from '../../infrastructure/batches';
import type { AgencyContext } from '../../infrastructure/context';
import { upsertRows } from '../../infrastructure/database/bulk-upsert';
import {
  countOutcomes,
  getChangedFields,
  type ImportPlan,
  type RowOutcome,
} from '../../infrastructure/imports/plans';
import {
  convertRows,
  InvalidRowError,
  quoteValue,
  type SourceRow,
} from '../../infrastructure/imports/rows';
import { loadEmployeeIndex, type PersonReference } from '../directory/person-index';
import type { StoredCredential } from './credential-detail';
import { createTypeResolver, listAgencyTypes } from './credential-types';
import { findDateError } from './credential-writes';
import { lockAgencyCredentials, markCurrentCredentials } from './current-credentials';

interface ImportedValues {
  type: string;
  expiresOn: string;
  number?: string | null;
  issuedOn?: string | null;
}

export interface IncomingCredential extends ImportedValues {
  employee: PersonReference;
}

interface DecryptedCredential
  extends ImportedValues, Pick<StoredCredential, 'id' | 'employeeId' | 'isCurrent' | 'createdAt'> {
  lastImported: ImportedValues | null;
}

interface Change {
  credential: DecryptedCredential;
  outcome: RowOutcome;
}

function buildMatchKey(employeeId: string, { type, expiresOn }: ImportedValues): string {
  return `${employeeId} ${expiresOn} ${normalizeText(type)}`;
}

async function loadCredentials({
  database,
  cipher,
}: AgencyContext): Promise<DecryptedCredential[]> {
  const rows = await database.selectFrom('credentials').selectAll().execute();
  const credentials: DecryptedCredential[] = [];
  for await (const batch of iterateBatches(rows)) {
    for (const row of batch) {
      credentials.push({
        ...row,
        number: cipher.decryptText(row.number),
        lastImported: row.lastImported && cipher.decryptJson<ImportedValues>(row.lastImported),
      });
    }
  }
  return credentials;
}

/** A credential also matches by its last imported values, so a corrected one is not added again. */
function indexCredentials(credentials: DecryptedCredential[]): Map<string, DecryptedCredential> {
  const index = new Map<string, DecryptedCredential>();
  for (const credential of credentials) {
    if (credential.lastImported)
      index.set(buildMatchKey(credential.employeeId, credential.lastImported), credential);
  }
  for (const credential of credentials)
    index.set(buildMatchKey(credential.employeeId, credential), credential);
  return index;
}

function mergeCredential(stored: DecryptedCredential, values: ImportedValues): Change {
  const changedFields = getChangedFields<ImportedValues>(stored.lastImported ?? {}, values);
  return {
    credential: {
      ...stored,
      ...changedFields,
      lastImported: { ...(stored.lastImported ?? values), ...changedFields },
    },
    outcome: Object.keys(changedFields).length > 0 ? 'updated' : 'unchanged',
  };
}

function listNotices(stored: DecryptedCredential[], changes: Change[]): string[] {
  const buildTypeKey = ({ employeeId, type }: DecryptedCredential): string =>
    `${employeeId} ${type}`;
  const currentExpiries = new Map(
    stored
      .filter(({ isCurrent }) => isCurrent)
      .map((current) => [buildTypeKey(current), current.expiresOn]),
  );
  const olderCount = changes.filter(
    ({ credential, outcome }) =>
      outcome === 'created' &&
      credential.expiresOn < (currentExpiries.get(buildTypeKey(credential)) ?? ''),
  ).length;
  if (olderCount === 0) return [];
  return [
    `For ${formatCount(olderCount, 'row')}, a credential that expires later is already on file and stays current. If its date is wrong, edit it in Credentials.`,
  ];
}

/** Only a manager can import, so a submitted credential that the file lists becomes approved. */
async function saveCredentials(
  context: AgencyContext,
  credentials: DecryptedCredential[],
): Promise<void> {
  await upsertRows(context, 'credentials', credentials, (credential) => ({
    id: credential.id,
    employeeId: credential.employeeId,
    type: credential.type,
    number: context.cipher.encryptText(credential.number),
    issuedOn: credential.issuedOn ?? null,
    expiresOn: credential.expiresOn,
    approval: 'approved' as const,
    rejectionReason: null,
    isCurrent: credential.isCurrent,
    lastImported: context.cipher.encryptJson(credential.lastImported),
    createdAt: credential.createdAt,
  }));
  await markCurrentCredentials(context, [
    ...new Set(credentials.map(({ employeeId }) => employeeId)),
  ]);
}

export async function planCredentialImport(
  context: AgencyContext,
  rows: SourceRow<IncomingCredential>[],
): Promise<ImportPlan> {
  await lockAgencyCredentials(context);
  const employeeIndex = await loadEmployeeIndex(
    context,
    rows.map(({ values }) => values.employee),
  );
  const resolveType = createTypeResolver(await listAgencyTypes(context));
  const storedCredentials = await loadCredentials(context);
  const credentialIndex = indexCredentials(storedCredentials);
  const createdAt = context.now.toISOString();
  const seenKeys = new Set<string>();
  const errors: RowError[] = [];

  const changeRows = await convertRows(rows, errors, ({ employee, ...incoming }): Change => {
    const { id: employeeId, name } = employeeIndex.resolveReference(employee);
    const values = { ...incoming, type: resolveType(incoming.type) };
    const matchKey = buildMatchKey(employeeId, values);
    const stored = credentialIndex.get(matchKey);
    if (seenKeys.has(stored?.id ?? matchKey)) {
      throw new InvalidRowError(
        `${quoteValue(values.type)} of ${name} is listed more than once. The first entry is used.`,
      );
    }

    const change: Change = stored
      ? mergeCredential(stored, values)
      : {
          credential: {
            ...values,
            id: randomUUID(),
            employeeId,
            isCurrent: true,
            createdAt,
            lastImported: values,
          },
          outcome: 'created',
        };
    const dateError = findDateError(change.credential, context.today);
    if (dateError) throw new InvalidRowError(dateError.message);
    seenKeys.add(stored?.id ?? matchKey);
    return change;
  });

  const changes = changeRows.map((row) => row.values);
  const changedCredentials = changes
    .filter(({ outcome }) => outcome !== 'unchanged')
    .map(({ credential }) => credential);
  return {
    counts: countOutcomes(changes),
    errors,
    notices: listNotices(storedCredentials, changes),
    apply: () => saveCredentials(context, changedCredentials),
  };
}
