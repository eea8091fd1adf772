import { randomUUID } from 'node:crypto';
import { normalizeText } from '@hearthline/contracts/search';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { acquireAgencyLock } from '../../infrastructure/database/locks';
import {
  countOutcomes,
  getChangedFields,
  type ImportPlan,
  type PlanOptions,
  type RowOutcome,
} from '../../infrastructure/imports/plans';
import {
  convertRows,
  InvalidRowError,
  quoteValue,
  type SourceRow,
} from '../../infrastructure/imports/rows';
import { matchReferencedPeople } from './external-ids';
import { matchPerson } from './match-person';
import { PersonIndex, type IndexedPerson } from './person-index';

interface PersonFields {
  name: string;
  active: boolean;
}

export type IncomingPerson<Fields> = Partial<Fields> & {
  externalId?: string | null;
  /** From a FHIR resource: its identifiers, such as an MRN. They are compared and never stored. */
  otherIds?: string[];
  name: string;
};

export type StoredPerson<Fields> = Fields &
  IndexedPerson & {
    /** False for a person who was added in the app. */
    isSynced: boolean;
    lastImported: Partial<Fields> & {
      /** Marks a person who was deactivated for missing from a file. */
      wasAbsent?: boolean;
      /** The id of the person's FHIR resource. */
      resourceId?: string | null;
    };
  };

/** What differs between the employee and the client import. */
interface PersonStore<Fields> {
  personType: 'employee' | 'client';
  defaultFields: Fields;
  loadPeople(condition: Expression<SqlBool>): Promise<StoredPerson<Fields>[]>;
  savePeople(people: StoredPerson<Fields>[]): Promise<void>;
}

function mergePerson<Fields extends PersonFields>(
  stored: StoredPerson<Fields>,
  { externalId, otherIds, ...incomingFields }: IncomingPerson<Fields>,
): { person: StoredPerson<Fields>; outcome: RowOutcome } {
  const { wasAbsent, ...lastImported } = stored.lastImported;
  const active = incomingFields.active ?? (wasAbsent ? true : undefined);
  const changedFields = getChangedFields(
    lastImported as Partial<Fields>,
    { ...incomingFields, active } as Partial<Fields>,
  );
  const person = {
    ...stored,
    ...changedFields,
    externalId: stored.externalId ?? externalId ?? null,
    lastImported: {
      ...lastImported,
      ...changedFields,
      ...(otherIds && { resourceId: externalId }),
    },
  };
  const isChanged =
    Object.keys(changedFields).length > 0 || person.externalId !== stored.externalId;
  return { person, outcome: isChanged ? 'updated' : 'unchanged' };
}

function markAbsent<Fields extends PersonFields>(
  person: StoredPerson<Fields>,
): StoredPerson<Fields> {
  return {
    ...person,
    active: false,
    lastImported: { ...person.lastImported, active: false, wasAbsent: true },
  };
}

export async function planPersonImport<Fields extends PersonFields>(
  context: AgencyContext,
  store: PersonStore<Fields>,
  rows: SourceRow<IncomingPerson<Fields>>[],
  options: PlanOptions,
): Promise<ImportPlan> {
  await acquireAgencyLock(context, 'directory');
  const references = rows.flatMap(({ values: { externalId, otherIds = [] } }) =>
    [externalId, ...otherIds].map((id) => ({ externalId: id })),
  );
  const people = await store.loadPeople(
    options.isPartial ? await matchReferencedPeople(context, references) : sql`true`,
  );
  const index = new PersonIndex(store.personType, people);
  const seenKeys = new Set<string>();
  const errors: RowError[] = [];

  const changeRows = await convertRows(rows, errors, (incoming) => {
    const stored = matchPerson(index, incoming);
    const key = stored?.id ?? incoming.externalId ?? normalizeText(incoming.name);
    if (seenKeys.has(key)) {
      throw new InvalidRowError(
        `${quoteValue(incoming.externalId ?? incoming.name)} is listed more than once. The first entry is used.`,
      );
    }
    seenKeys.add(key);
    if (stored) return mergePerson(stored, incoming);

    const emptyPerson = {
      ...store.defaultFields,
      id: randomUUID(),
      externalId: null,
      isSynced: true,
      lastImported: store.defaultFields,
    };
    return { ...mergePerson<Fields>(emptyPerson, incoming), outcome: 'created' as const };
  });

  const changes = changeRows.map((row) => row.values);
  const absentPeople = people.filter(
    (person) => person.isSynced && person.active && !seenKeys.has(person.id),
  );
  return {
    counts: countOutcomes(changes),
    errors,
    absentCount: absentPeople.length,
    // Unchanged people are saved too, for their sync time.
    apply: () =>
      store.savePeople([
        ...changes.map(({ person }) => person),
        ...(options.removeAbsent ? absentPeople.map(markAbsent) : []),
      ]),
  };
}
