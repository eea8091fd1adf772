import type {
  DisciplineRequirements,
  RequiredTypesBody,
} from '@hearthline/contracts/credentials/schemas';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { listDisciplines } from '../directory/summary';
import { createTypeResolver, listAgencyTypes } from './credential-types';
import { lockAgencyCredentials } from './current-credentials';

/** One entry for each discipline that has active employees. */
export async function listRequirements(context: AgencyContext): Promise<DisciplineRequirements[]> {
  const requirements = await context.database
    .selectFrom('credentialRequirements')
    .selectAll()
    .orderBy('type')
    .execute();
  return (await listDisciplines(context)).map(({ key, discipline, employeeCount }) => ({
    discipline,
    employeeCount,
    types: requirements
      .filter(({ disciplineKey }) => disciplineKey === key)
      .map(({ type }) => type),
  }));
}

export async function setRequirements(
  context: AgencyContext,
  body: RequiredTypesBody,
): Promise<RequiredTypesBody> {
  await lockAgencyCredentials(context);
  const types = [...new Set(body.types.map(createTypeResolver(await listAgencyTypes(context))))];
  const disciplineKey = sql<string>`lower(${body.discipline})`;

  await context.database
    .deleteFrom('credentialRequirements')
    .where('disciplineKey', '=', disciplineKey)
    .execute();
  if (types.length > 0) {
    await context.database
      .insertInto('credentialRequirements')
      .values(types.map((type) => ({ disciplineKey, type })))
      .execute();
  }
  recordAuditEvent(context, {
    action: 'update',
    entity: 'credential_requirement',
    // The discipline and the types are free text, so they go in the encrypted column.
    reason: `${body.discipline}: ${types.join(', ') || 'none'}`,
  });
  publishChange(context, 'credentials');
  return { discipline: body.discipline, types };
}
