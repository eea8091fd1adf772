import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ALERT_KINDS } from '@hearthline/contracts/clinical/rules';
import { getClientThresholds } from '@hearthline/contracts/clinical/vitals';
import { sql } from 'kysely';
import { iterateBatches } from '../../../infrastructure/batches';
import type { AgencyContext } from '../../../infrastructure/context';
import { matchAnyId } from '../../../infrastructure/database/expressions';
import { notifyOfHighFindings } from '../alerts/notify';
import { replaceFindings } from '../alerts/record-findings';
import type { NoteFinding } from '../alerts/stored-findings';
import { detectRisks } from '../risks/detect-risks';
import type { Finding } from '../risks/finding';
import { isCopiedFrom } from '../text/repetition';
import { getThresholdSettings } from '../thresholds';

interface EncryptedNote extends Omit<NoteFinding, 'finding'> {
  text: Buffer;
  clientName: Buffer;
  previousText: Buffer | null;
}

const SCREENED_KINDS = ALERT_KINDS.filter((kind) => kind !== 'low_note_score');

const COPIED_NOTE: Finding = {
  kind: 'copied_note',
  severity: 'low',
  title: 'Copied note',
  detail: 'Most of the text repeats the client’s previous note',
  spans: [],
};

const previousText = sql<Buffer | null>`(
  select previous.text from notes previous
  where previous.client_id = notes.client_id
    and previous.written_at <= notes.written_at and previous.id <> notes.id
  order by previous.written_at desc limit 1
)`;

function loadNotes({ database }: AgencyContext, noteIds: string[]): Promise<EncryptedNote[]> {
  return database
    .selectFrom('notes')
    .innerJoin('clients', 'clients.id', 'notes.clientId')
    .select([
      'notes.id as noteId',
      'clientId',
      'writtenAt',
      'text',
      'clients.name as clientName',
      previousText.as('previousText'),
    ])
    .where(matchAnyId('notes.id', noteIds))
    .execute();
}

/** Detects risks and copied text in notes that were just saved, and raises their alerts. */
export async function screenNotes(context: AgencyContext, noteIds: string[]): Promise<void> {
  const { cipher } = context;
  const settings = await getThresholdSettings(context);
  const noteFindings: NoteFinding[] = [];
  for await (const batch of iterateBatches(noteIds)) {
    for (const { noteId, clientId, writtenAt, ...note } of await loadNotes(context, batch)) {
      const text = cipher.decryptText(note.text);
      const findings = detectRisks(
        text,
        cipher.decryptText(note.clientName),
        getClientThresholds(settings, clientId),
      );
      if (isCopiedFrom(text, cipher.decryptText(note.previousText) ?? ''))
        findings.push(COPIED_NOTE);
      noteFindings.push(...findings.map((finding) => ({ noteId, clientId, writtenAt, finding })));
      // Analysis is CPU-bound, so other requests get a turn after every note.
      await yieldToEventLoop();
    }
  }

  const { raisedFindings } = await replaceFindings(context, noteIds, SCREENED_KINDS, noteFindings);
  await notifyOfHighFindings(context, raisedFindings);
}
