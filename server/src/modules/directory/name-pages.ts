import type { PersonListQuery } from '@hearthline/contracts/directory/schemas';
import { idSchema, type Page } from '@hearthline/contracts/fields';
import { createSearchMatcher } from '@hearthline/contracts/search';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';

interface NamedPerson {
  id: string;
  name: string;
}

const nameCollator = new Intl.Collator('en-US', { sensitivity: 'base' });

function comparePeople(a: NamedPerson, b: NamedPerson): number {
  return nameCollator.compare(a.name, b.name) || a.id.localeCompare(b.id);
}

/**
 * Filters, sorts and pages all of an agency's `people` in memory, since client names are encrypted.
 * The cursor holds only an id, which keeps names out of URLs.
 */
export function buildNamePage<Person extends NamedPerson>(
  people: Person[],
  query: PersonListQuery & { status?: string },
  describePerson: (person: Person) => { status: string; searchTexts: (string | null)[] },
): Page<Person> {
  const knownIdSchema = idSchema.refine((id) => people.some((person) => person.id === id));
  const lastId = decodeCursor(query.cursor, knownIdSchema);
  const lastPerson = people.find((person) => person.id === lastId);
  const matchesSearch = createSearchMatcher(query.search ?? '');

  const matchingPeople = people.filter((person) => {
    const { status, searchTexts } = describePerson(person);
    return (
      (!query.id || person.id === query.id) &&
      (!query.status || status === query.status) &&
      (!lastPerson || comparePeople(person, lastPerson) > 0) &&
      (!query.search || matchesSearch(searchTexts.join(' ')))
    );
  });
  return buildPage(matchingPeople.toSorted(comparePeople), query.limit, (person) => person.id);
}
