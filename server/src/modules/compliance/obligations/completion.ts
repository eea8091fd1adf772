import type {
  CompletionBody,
  EvidenceBody,
  Obligation,
} from '@hearthline/contracts/compliance/obligation-schemas';
import { getNextDueDate } from '@hearthline/contracts/compliance/rules';
import { getFileId } from '@hearthline/contracts/files/routes';
import type { UserContext } from '../../../infrastructure/context';
import { ConflictError, ValidationError } from '../../../infrastructure/errors';
import { recordAuditEvent } from '../../audit/service';
import { attachFile, detachFile } from '../../files/attachments';
import { recordObligationChange } from './editing';
import { lockObligations } from './lock';
import { listEligibleOwnerIds } from './owners';
import { getObligation } from './queries';

async function storeEvidence(
  context: UserContext,
  { id, evidenceFile: previousFile }: Obligation,
  { evidenceNote, evidenceUrl }: EvidenceBody,
): Promise<void> {
  const file = evidenceUrl
    ? await attachFile(context, evidenceUrl, { type: 'obligation', id })
    : undefined;
  await context.database
    .updateTable('obligations')
    .set({
      evidenceNote: context.cipher.encryptText(evidenceNote || null),
      evidenceFileId: file?.id ?? null,
    })
    .where('id', '=', id)
    .execute();
  if (previousFile && previousFile.url !== evidenceUrl)
    await detachFile(context, getFileId(previousFile.url));
}

/** If the owner has left or changed role, the next occurrence passes to the completing user. */
async function createNextOccurrence(context: UserContext, previousId: string): Promise<void> {
  const previous = await context.database
    .selectFrom('obligations')
    .select(['title', 'category', 'dueDate', 'recurrence', 'seriesDay', 'ownerId', 'reminderDays'])
    .select(['catalogRequirementId', 'agencyRequirementId'])
    .where('id', '=', previousId)
    .executeTakeFirstOrThrow();
  if (previous.recurrence === 'none') return;

  const dueDate = getNextDueDate(previous.dueDate, previous.recurrence, previous.seriesDay);
  const eligibleIds = await listEligibleOwnerIds(context);
  const ownerId = eligibleIds.includes(previous.ownerId) ? previous.ownerId : context.user.id;
  const { id } = await context.database
    .insertInto('obligations')
    .values({ ...previous, previousId, dueDate, ownerId })
    .returning('id')
    .executeTakeFirstOrThrow();
  recordAuditEvent(context, {
    action: 'create',
    entity: 'obligation',
    entityId: id,
    details: { dueDate, previousId },
  });
}

function hasNewEvidence(
  obligation: Obligation,
  { evidenceNote, evidenceUrl }: EvidenceBody,
): boolean {
  return (
    (Boolean(evidenceNote) && evidenceNote !== obligation.evidenceNote) ||
    (Boolean(evidenceUrl) && evidenceUrl !== obligation.evidenceFile?.url)
  );
}

export async function completeObligation(
  context: UserContext,
  id: string,
  { completedOn = context.today, ...evidence }: CompletionBody,
): Promise<Obligation> {
  await lockObligations(context);
  const obligation = await getObligation(context, id);
  if (obligation.status === 'void') {
    throw new ConflictError(
      'obligation_void',
      'This obligation was voided. Add a new one instead.',
    );
  }
  if (obligation.status === 'done') {
    if (!hasNewEvidence(obligation, evidence)) return obligation;
    throw new ConflictError(
      'already_done',
      `${obligation.completedByName} has already marked this done. Add yours to its evidence.`,
    );
  }
  if (completedOn > context.today) {
    throw new ValidationError('Choose today or an earlier date', 'completedOn');
  }

  await context.database
    .updateTable('obligations')
    .set({ status: 'done', completedOn, completedAt: context.now, completedBy: context.user.id })
    .where('id', '=', id)
    .execute();
  await storeEvidence(context, obligation, evidence);
  await createNextOccurrence(context, id);
  return recordObligationChange(context, id, {
    action: 'complete',
    details: { dueDate: obligation.dueDate, completedOn, recordedOn: context.today },
  });
}

export async function updateEvidence(
  context: UserContext,
  id: string,
  evidence: EvidenceBody,
): Promise<Obligation> {
  await lockObligations(context);
  const obligation = await getObligation(context, id);
  if (obligation.status !== 'done') {
    throw new ConflictError('obligation_not_done', 'Only a done obligation has evidence');
  }
  await storeEvidence(context, obligation, evidence);
  return recordObligationChange(context, id, {
    action: 'update',
    details: { changed: 'evidence' },
  });
}
