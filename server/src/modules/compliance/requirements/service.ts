import { DEFAULT_REMINDER_DAYS } from '@hearthline/contracts/compliance/obligation-schemas';
import type {
  AdoptionBody,
  Requirement,
  RequirementBody,
  RequirementSummary,
} from '@hearthline/contracts/compliance/requirement-schemas';
import type { LicenseType } from '@hearthline/contracts/compliance/vocabulary';
import type { AgencyContext } from '../../../infrastructure/context';
import { ConflictError } from '../../../infrastructure/errors';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../../audit/service';
import { createObligation } from '../obligations/editing';
import { lockObligations } from '../obligations/lock';
import { getRequirement, getRequirementSummary } from './queries';

async function lockAgencyRequirement(context: AgencyContext, id: string): Promise<Requirement> {
  await lockObligations(context);
  const requirement = await getRequirement(context, id);
  if (requirement.origin !== 'agency') {
    throw new ConflictError(
      'catalog_requirement',
      'Only a requirement that your agency added can be changed',
    );
  }
  return requirement;
}

function encryptBody(
  { cipher }: AgencyContext,
  body: RequirementBody,
): Omit<RequirementBody, 'code' | 'title'> & { code: Buffer; title: Buffer } {
  return { ...body, code: cipher.encryptText(body.code), title: cipher.encryptText(body.title) };
}

export async function createRequirement(
  context: AgencyContext,
  body: RequirementBody,
): Promise<Requirement> {
  const { id } = await context.database
    .insertInto('agencyRequirements')
    .values(encryptBody(context, body))
    .returning('id')
    .executeTakeFirstOrThrow();
  recordAuditEvent(context, { action: 'create', entity: 'requirement', entityId: id });
  publishChange(context, 'requirements');
  return getRequirement(context, id);
}

export async function updateRequirement(
  context: AgencyContext,
  id: string,
  body: RequirementBody,
): Promise<Requirement> {
  await lockAgencyRequirement(context, id);
  await context.database
    .updateTable('agencyRequirements')
    .set(encryptBody(context, body))
    .where('id', '=', id)
    .execute();
  await context.database
    .updateTable('obligations')
    .set({ category: body.category })
    .where('agencyRequirementId', '=', id)
    .execute();
  recordAuditEvent(context, { action: 'update', entity: 'requirement', entityId: id });
  publishChange(context, 'requirements');
  publishChange(context, 'obligations');
  return getRequirement(context, id);
}

export async function deleteRequirement(context: AgencyContext, id: string): Promise<void> {
  const { obligationCount } = await lockAgencyRequirement(context, id);
  if (obligationCount > 0) {
    throw new ConflictError(
      'requirement_in_use',
      'Obligations cite this requirement, so it can’t be deleted',
    );
  }
  await context.database.deleteFrom('agencyRequirements').where('id', '=', id).execute();
  recordAuditEvent(context, { action: 'delete', entity: 'requirement', entityId: id });
  publishChange(context, 'requirements');
}

/** Skips a requirement that already has an obligation, so a repeated request creates nothing. */
export async function adoptRequirements(
  context: AgencyContext,
  { ownerId, items }: AdoptionBody,
): Promise<{ createdCount: number }> {
  await lockObligations(context);
  let createdCount = 0;
  for (const item of items) {
    const { title, category, recurrence, obligationCount } = await getRequirement(
      context,
      item.requirementId,
    );
    if (obligationCount > 0) continue;
    await createObligation(context, {
      ...item,
      title,
      category,
      recurrence,
      ownerId,
      reminderDays: DEFAULT_REMINDER_DAYS,
    });
    createdCount += 1;
  }
  return { createdCount };
}

export async function setLicenseTypes(
  context: AgencyContext,
  licenseTypes: LicenseType[],
): Promise<RequirementSummary> {
  await lockObligations(context);
  await context.database.deleteFrom('agencyLicenses').execute();
  await context.database
    .insertInto('agencyLicenses')
    .values([...new Set(licenseTypes)].map((licenseType) => ({ licenseType })))
    .execute();
  recordAuditEvent(context, {
    action: 'update',
    entity: 'agency',
    entityId: context.agency.id,
    details: { licenseTypes: licenseTypes.join(', ') },
  });
  publishChange(context, 'requirements');
  return getRequirementSummary(context);
}
