import { normalizeText } from '@hearthline/contracts/search';
import type { RowReader } from '../../../infrastructure/spreadsheet/row-reader';
import type { ColumnDefinition } from '../../../infrastructure/spreadsheet/table';
import type { PersonReference } from '../../directory/person-index';

type PersonType = 'client' | 'employee';

const PERSON_LABELS = { client: 'Client', employee: 'Employee' };
const PERSON_NOUNS = {
  client: ['client', 'patient', 'member', 'consumer', 'participant', 'customer', 'recipient'],
  employee: [
    'employee',
    'caregiver',
    'staff',
    'aide',
    'worker',
    'attendant',
    'clinician',
    'nurse',
    'emp',
  ],
};
const ID_WORDS = ['id', 'code', 'number', 'no', 'external id'];
const EXTRA_ID_HEADERS = {
  client: ['mrn', 'medical record number', 'admission id'],
  employee: ['payroll id'],
};

/** What follows a comma without being a first name. */
const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|rn|lpn|lvn|cna|hha|pca|md|np|pt|ot|bsn|msw)\.?$/i;
const UNASSIGNED_MARKERS = new Set([
  'open',
  'open shift',
  'unassigned',
  'unfilled',
  'unstaffed',
  'vacant',
  'none',
  'tbd',
  'tba',
]);

/** Headers such as "caregiver code": every noun for the person with every suffix. */
export function combineHeaders(personType: PersonType, suffixes: string[]): string[] {
  return suffixes.flatMap((suffix) => PERSON_NOUNS[personType].map((noun) => `${noun} ${suffix}`));
}

export type RosterKey = 'externalId' | 'name' | 'firstName' | 'lastName';

/** The id and name columns of a file that lists people. */
export function createRosterColumns(personType: PersonType): ColumnDefinition<RosterKey>[] {
  return [
    {
      key: 'externalId',
      label: 'ID',
      headers: [
        ...combineHeaders(personType, ID_WORDS),
        ...EXTRA_ID_HEADERS[personType],
        'id',
        'code',
      ],
    },
    {
      key: 'name',
      label: 'Name',
      headers: [
        ...combineHeaders(personType, ['name', 'full name']),
        'full name',
        'name',
        ...PERSON_NOUNS[personType],
      ],
    },
    {
      key: 'firstName',
      label: 'First name',
      headers: [...combineHeaders(personType, ['first name']), 'first', 'given name'],
    },
    {
      key: 'lastName',
      label: 'Last name',
      headers: [...combineHeaders(personType, ['last name']), 'last', 'surname', 'family name'],
    },
  ];
}

export type ReferenceKey<Type extends PersonType> =
  `${Type}${'ExternalId' | 'Name' | 'FirstName' | 'LastName'}`;

/** The columns by which another kind of record refers to a person. */
export function createReferenceColumns<Type extends PersonType>(
  personType: Type,
): ColumnDefinition<ReferenceKey<Type>>[] {
  const label = PERSON_LABELS[personType];
  return [
    {
      key: `${personType}ExternalId`,
      label: `${label} ID`,
      headers: [...combineHeaders(personType, ID_WORDS), ...EXTRA_ID_HEADERS[personType]],
    },
    {
      key: `${personType}Name`,
      label: `${label} name`,
      headers: combineHeaders(personType, ['name', 'full name', '']),
    },
    {
      key: `${personType}FirstName`,
      label: `${label} first name`,
      headers: combineHeaders(personType, ['first name', 'first']),
    },
    {
      key: `${personType}LastName`,
      label: `${label} last name`,
      headers: combineHeaders(personType, ['last name', 'last']),
    },
  ];
}

/** Turns "Peña, Ignacio" into "Ignacio Peña", and "Reyes, Jr., José" into "José Reyes Jr.". */
function toNaturalOrder(name: string): string {
  const [firstPart = '', ...otherParts] = name
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const suffixes = otherParts.filter((part) => NAME_SUFFIX_PATTERN.test(part));
  const givenNames = otherParts.filter((part) => !NAME_SUFFIX_PATTERN.test(part));
  return [...givenNames, firstPart, ...suffixes].join(' ');
}

type TextReader<Key extends string> = Pick<
  RowReader<Key>,
  'getText' | 'getHeader' | 'requireValue'
>;

function readName<Key extends string>(
  row: TextReader<NoInfer<Key>>,
  nameKey: Key,
  firstNameKey: Key,
  lastNameKey: Key,
): string | null {
  const name = toNaturalOrder(row.getText(nameKey) ?? '');
  const lastName = row.getText(lastNameKey);
  // Beside a last-name column, a column headed "Name" can hold just the first name.
  if (name && (!lastName || normalizeText(name).includes(normalizeText(lastName)))) return name;
  return [row.getText(firstNameKey) ?? name, lastName].filter(Boolean).join(' ') || null;
}

export function readRosterName(row: TextReader<RosterKey>): string {
  return row.requireValue('name', readName(row, 'name', 'firstName', 'lastName'));
}

/** Undefined when the file has no column for the person, and null when the row names nobody. */
export function readPersonReference<Type extends PersonType>(
  row: TextReader<ReferenceKey<NoInfer<Type>>>,
  personType: Type,
): PersonReference | null | undefined {
  const idKey = `${personType}ExternalId` as const;
  const nameKeys = [
    `${personType}Name`,
    `${personType}FirstName`,
    `${personType}LastName`,
  ] as const;
  if (![idKey, ...nameKeys].some((key) => row.getHeader(key))) return undefined;

  const externalId = row.getText(idKey);
  const name = readName(row, ...nameKeys);
  const text = externalId ?? name;
  return text && !UNASSIGNED_MARKERS.has(normalizeText(text))
    ? { externalId, name, isFromSpreadsheet: true }
    : null;
}

export function readRequiredReference<Type extends PersonType>(
  row: TextReader<ReferenceKey<NoInfer<Type>>>,
  personType: Type,
): PersonReference {
  const idKey = `${personType}ExternalId` as const;
  return row.requireValue(
    row.getHeader(idKey) ? idKey : `${personType}Name`,
    readPersonReference(row, personType),
  );
}
