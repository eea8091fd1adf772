import { normalizeText } from '@hearthline/contracts/search';
import { InvalidRowError, quoteValue } from '../../infrastructure/imports/rows';
import { normalizeExternalId } from './external-ids';
import type { IndexedPerson, PersonIndex } from './person-index';

interface Candidate extends IndexedPerson {
  isSynced: boolean;
  lastImported: { resourceId?: string | null };
}

interface Identity {
  externalId?: string | null;
  otherIds?: string[];
  name: string;
}

function getFirstAndLastName(name: string): string {
  const words = normalizeText(name).split(' ');
  return `${words[0]} ${words.at(-1)}`;
}

/** A resource's id can equal another person's MRN, so an id alone does not identify a new resource. */
function matchResource<Person extends Candidate>(
  index: PersonIndex<Person>,
  resourceId: string,
  { otherIds = [], name }: Identity,
): Person | undefined {
  const candidates = [resourceId, ...otherIds].flatMap((id) => index.listByNormalizedId(id));
  const person =
    candidates.find(({ lastImported }) => lastImported.resourceId === resourceId) ??
    candidates.find(
      (candidate) => getFirstAndLastName(candidate.name) === getFirstAndLastName(name),
    );
  const idOwner = index.findByExternalId(resourceId);
  if (!person && idOwner) {
    throw new InvalidRowError(
      `${quoteValue(name)} has the ID under which ${quoteValue(idOwner.name)} was imported. If they are one person, import that record again with this name.`,
    );
  }
  return person;
}

/** The stored person whom an imported row describes, if any. */
export function matchPerson<Person extends Candidate>(
  index: PersonIndex<Person>,
  identity: Identity,
): Person | undefined {
  const { externalId, otherIds, name } = identity;
  if (!externalId) return index.findByName(name);
  const person = otherIds
    ? matchResource(index, externalId, identity)
    : index.findByExternalId(externalId);
  if (person) return person;

  // An unknown id still belongs to a namesake who was imported without one, or with another spelling of it.
  const namesakes = index
    .listByName(name)
    .filter((namesake) =>
      namesake.externalId
        ? normalizeExternalId(namesake.externalId) === normalizeExternalId(externalId)
        : namesake.isSynced,
    );
  return namesakes.length === 1 ? namesakes[0] : undefined;
}
