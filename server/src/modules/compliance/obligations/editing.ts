import type {
  Obligation,
  ObligationBody,
} from '@hearthline/contracts/compliance/obligation-schemas';
import { isPendingObligation } from '@hearthline/contracts/compliance/rules';
import type { Insertable } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';
import type { DB } from '../../../infrastructure/database/schema.generated';
import { ConflictError, ValidationError } from '../../../infrastructure/errors';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent, type AuditEntry } from '../../audit/service';
import { getRequirement } from '../requirements/queries';
import { lockObligations } from './lock';
import { listEligibleOwnerIds } from './owners';
import { getObligation } from './queries';

/** Audits and announces a change, and returns the changed obligation. */
export function recordObligationChange(
  context: AgencyContext,
  id: string,
  entry: Omit<AuditEntry, 'entity' | 'entityId'>,
): Promise<Obligation> {
  recordAuditEvent(context, { ...entry, entity: 'obligation', entityId: id });
  publishChange(context, 'obligations');
  return getObligation(context, id);
}

async function buildColumnValues(
  context: AgencyContext,
  body: ObligationBody,
): Promise<Insertable<DB['obligations']>> {
  const eligibleIds = await listEligibleOwnerIds(context);
  if (!eligibleIds.includes(body.ownerId)) {
    throw new ValidationError('Choose an active owner or administrator', 'ownerId');
  }
  const requirement = body.requirementId
    ? await getRequirement(context, body.requirementId)
    : undefined;
  return {
    title: context.cipher.encryptText(body.title),
    category: requirement?.category ?? body.category,
    dueDate: body.dueDate,
    seriesDay: Number(body.dueDate.slice(8)),
    recurrence: body.recurrence,
    ownerId: body.ownerId,
    reminderDays: body.reminderDays,
    catalogRequirementId: requirement && requirement.origin !== 'agency' ? requirement.id : null,
    agencyRequirementId: requirement?.origin === 'agency' ? requirement.id : null,
  };
}

export async function createObligation(
  context: AgencyContext,
  body: ObligationBody,
): Promise<Obligation> {
  await lockObligations(context);
  const { id } = await context.database
    .insertInto('obligations')
    .values(await buildColumnValues(context, body))
    .returning('id')
    .executeTakeFirstOrThrow();
  return recordObligationChange(context, id, {
    action: 'create',
    details: { dueDate: body.dueDate },
  });
}

export async function updateObligation(
  context: AgencyContext,
  id: string,
  body: ObligationBody,
): Promise<Obligation> {
  await lockObligations(context);
  const previous = await getObligation(context, id);
  if (!isPendingObligation(previous)) {
    throw new ConflictError(
      'obligation_closed',
      'This obligation is done or voided, so it can’t be edited. Add a new one instead.',
    );
  }

  const { seriesDay, ...values } = await buildColumnValues(context, body);
  const missedDueDate =
    previous.missedDueDate ?? (previous.status === 'overdue' ? previous.dueDate : null);
  const isMoved = body.dueDate !== previous.dueDate;
  await context.database
    .updateTable('obligations')
    .set({
      ...values,
      ...(isMoved && { status: 'open', seriesDay, missedDueDate }),
    })
    .where('id', '=', id)
    .execute();
  return recordObligationChange(context, id, {
    action: 'update',
    details: { oldDueDate: previous.dueDate, newDueDate: body.dueDate },
  });
}

export async function voidObligation(
  context: AgencyContext,
  id: string,
  reason: string,
): Promise<Obligation> {
  await lockObligations(context);
  const obligation = await getObligation(context, id);
  if (obligation.status === 'void') return obligation;

  await context.database
    .updateTable('obligations')
    .set({ status: 'void', voidReason: context.cipher.encryptText(reason) })
    .where('id', '=', id)
    .execute();
  return recordObligationChange(context, id, {
    action: 'void',
    details: { dueDate: obligation.dueDate, oldStatus: obligation.status },
    reason,
  });
}
