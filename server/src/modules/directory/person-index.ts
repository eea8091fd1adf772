import { normalizeText } from '@hearthline/contracts/search';
import { groupBy } from '../../infrastructure/collections';
import type { AgencyContext } from '../../infrastructure/context';
import { InvalidRowError, quoteValue } from '../../infrastructure/imports/rows';
import { matchReferencedPeople, normalizeExternalId } from './external-ids';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** How an imported record names a person. The id is used when both are given. */
export interface PersonReference {
  externalId?: string | null;
  name?: string | null;
  /** A spreadsheet may have changed the id's letter case or dropped its leading zeros. */
  isFromSpreadsheet?: boolean;
}

export interface IndexedPerson {
  id: string;
  externalId: string | null;
  name: string;
}

/** Undefined when the source has no coordinates; null when they are empty, or the 0, 0 of a missing GPS fix. */
export function toCoordinates(
  latitude: number | null | undefined,
  longitude: number | null | undefined,
): Coordinates | null | undefined {
  if (latitude === undefined && longitude === undefined) return undefined;
  if (!latitude && !longitude) return null;
  if (typeof latitude !== 'number' || typeof longitude !== 'number') {
    throw new InvalidRowError('Latitude and longitude must be given together');
  }
  return { latitude, longitude };
}

/** One agency's employees or clients, for matching the rows of an import. */
export class PersonIndex<Person extends IndexedPerson> {
  readonly #byExternalId: Map<string | null, Person>;
  readonly #byNormalizedId: Map<string, Person[]>;
  readonly #byName: Map<string, Person[]>;

  constructor(
    private readonly personType: 'employee' | 'client',
    people: Person[],
  ) {
    this.#byExternalId = new Map(people.map((person) => [person.externalId, person]));
    this.#byNormalizedId = groupBy(people, (person) =>
      normalizeExternalId(person.externalId ?? ''),
    );
    this.#byName = groupBy(people, (person) => normalizeText(person.name));
  }

  findByExternalId(externalId: string): Person | undefined {
    return this.#byExternalId.get(externalId);
  }

  listByNormalizedId(externalId: string): Person[] {
    return this.#byNormalizedId.get(normalizeExternalId(externalId)) ?? [];
  }

  listByName(name: string): Person[] {
    return this.#byName.get(normalizeText(name)) ?? [];
  }

  findByName(name: string): Person | undefined {
    const people = this.listByName(name);
    if (people.length > 1) {
      throw new InvalidRowError(
        `${people.length} ${this.personType}s are named ${quoteValue(name)}. Add an ID column to tell them apart.`,
      );
    }
    return people[0];
  }

  resolveReference({ externalId, name, isFromSpreadsheet }: PersonReference): Person {
    // A column headed "Client" or "Caregiver" can hold ids as well as names.
    const text = externalId ?? name ?? '';
    const person =
      (externalId ? undefined : this.findByName(text)) ??
      this.findByExternalId(text) ??
      (isFromSpreadsheet ? this.#findByNormalizedId(text) : undefined);
    if (person) return person;

    const description = externalId
      ? `has the ID ${quoteValue(text)}`
      : `is named ${quoteValue(text)}`;
    throw new InvalidRowError(
      `No ${this.personType} ${description}. Import this ${this.personType} first.`,
    );
  }

  #findByNormalizedId(externalId: string): Person | undefined {
    const people = this.listByNormalizedId(externalId);
    return people.length === 1 ? people[0] : undefined;
  }
}

/** The index can resolve `references`, and may lack everyone else. */
export async function loadEmployeeIndex(
  context: AgencyContext,
  references: PersonReference[],
): Promise<PersonIndex<IndexedPerson>> {
  const employees = await context.database
    .selectFrom('employees')
    .select(['id', 'externalId', 'name'])
    .where(await matchReferencedPeople(context, references))
    .execute();
  return new PersonIndex('employee', employees);
}

/** The index can resolve `references`, and may lack everyone else. */
export async function loadClientIndex(
  context: AgencyContext,
  references: PersonReference[],
): Promise<PersonIndex<IndexedPerson & { location: Coordinates | null }>> {
  const { database, cipher } = context;
  const rows = await database
    .selectFrom('clients')
    .select(['id', 'externalId', 'name', 'location'])
    .where(await matchReferencedPeople(context, references))
    .execute();
  const clients = rows.map((row) => ({
    ...row,
    externalId: cipher.decryptText(row.externalId),
    name: cipher.decryptText(row.name),
    location: row.location && cipher.decryptJson<Coordinates>(row.location),
  }));
  return new PersonIndex('client', clients);
}
