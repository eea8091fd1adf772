import type { CreateNoteBody, NoteDetail } from '@hearthline/contracts/clinical/schemas';
import { parseTimeOfDay } from '@hearthline/contracts/scheduling/time-of-day';
import { addHours } from 'date-fns';
import type { AgencyContext } from '../../../infrastructure/context';
import { ValidationError } from '../../../infrastructure/errors';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { getZonedInstant } from '../../../infrastructure/time-zones';
import { recordAuditEvent } from '../../audit/service';
import { requirePerson } from '../people';
import { enqueueScoring } from '../scoring/jobs';
import { getNoteDetail } from './note-detail';
import { screenNotes } from './screening';

/** Allows for a source system whose clock or time zone is off. */
const MAX_FUTURE_HOURS = 24;

export const FUTURE_NOTE_MESSAGE = 'A note’s date can’t be in the future';

export function isInFuture({ now }: AgencyContext, writtenAt: Date): boolean {
  return writtenAt > addHours(now, MAX_FUTURE_HOURS);
}

function resolveWrittenAt({ agency }: AgencyContext, writtenAt: CreateNoteBody['writtenAt']): Date {
  if (typeof writtenAt === 'string') return new Date(writtenAt);
  return getZonedInstant(writtenAt.date, parseTimeOfDay(writtenAt.time), agency.timezone);
}

export async function createNote(
  context: AgencyContext,
  body: CreateNoteBody,
): Promise<NoteDetail> {
  const { clientId, employeeId, text } = body;
  const writtenAt = resolveWrittenAt(context, body.writtenAt);
  if (isInFuture(context, writtenAt))
    throw new ValidationError(
      FUTURE_NOTE_MESSAGE,
      typeof body.writtenAt === 'string' ? 'writtenAt' : 'writtenAt.date',
    );
  await requirePerson(context, 'clients', clientId);
  await requirePerson(context, 'employees', employeeId);

  const { id } = await context.database
    .insertInto('notes')
    .values({
      clientId,
      employeeId,
      text: context.cipher.encryptText(text),
      writtenAt,
      nextAttemptAt: context.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await screenNotes(context, [id]);
  await enqueueScoring(context, [id]);
  recordAuditEvent(context, {
    action: 'create',
    entity: 'note',
    entityId: id,
    details: { clientId },
  });
  publishChange(context, 'notes');
  return getNoteDetail(context, id);
}
