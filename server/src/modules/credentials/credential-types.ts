import { normalizeText } from '@hearthline/contracts/search';
import type { AgencyContext } from '../../infrastructure/context';

const COMMON_TYPES = [
  'Auto insurance',
  'Background check',
  'CNA certification',
  'Competency evaluation',
  'CPR certification',
  'Driver’s license',
  'First aid',
  'Flu vaccine',
  'HHA certification',
  'LPN/LVN license',
  'Physical exam',
  'RN license',
  'TB test',
  'Therapy license',
];

/** The types of the agency's credentials and requirements. */
export async function listAgencyTypes({ database }: AgencyContext): Promise<string[]> {
  const rows = await database
    .selectFrom('credentials')
    .select('type')
    .union(database.selectFrom('credentialRequirements').select('type'))
    .execute();
  return rows.map(({ type }) => type);
}

/**
 * The returned function gives a type the spelling that it has in `knownTypes`, or had in an earlier
 * call, ignoring case, accents and punctuation.
 */
export function createTypeResolver(knownTypes: string[]): (type: string) => string {
  const spellings = new Map(knownTypes.map((type) => [normalizeText(type), type]));
  return (type) => {
    const key = normalizeText(type);
    const spelling = spellings.get(key) ?? type;
    spellings.set(key, spelling);
    return spelling;
  };
}

export async function resolveType(context: AgencyContext, type: string): Promise<string> {
  return createTypeResolver(await listAgencyTypes(context))(type);
}

export async function listTypeOptions(context: AgencyContext): Promise<string[]> {
  const agencyTypes = await listAgencyTypes(context);
  const types = new Set([...agencyTypes, ...COMMON_TYPES.map(createTypeResolver(agencyTypes))]);
  return [...types].toSorted((a, b) => a.localeCompare(b, 'en-US'));
}
