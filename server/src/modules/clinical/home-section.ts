import { formatRelativeDate } from '@hearthline/contracts/format';
import {
  MAX_ATTENTION_ITEMS_PER_KIND,
  type AttentionItem,
  type HomeSection,
} from '@hearthline/contracts/home/schemas';
import { sql } from 'kysely';
import { isPermitted, type UserContext } from '../../infrastructure/context';
import { getNoteCounts, listNotes } from './notes/note-list';
import type { Finding } from './risks/finding';

/** The latest open high alerts, and how many there are in all. */
async function listHighAlertItems({
  database,
  cipher,
  today,
}: UserContext): Promise<{ items: AttentionItem[]; totalCount: number }> {
  const alerts = await database
    .selectFrom('clinicalAlerts')
    .innerJoin('clients', 'clients.id', 'clinicalAlerts.clientId')
    .select([
      'clinicalAlerts.id',
      'finding',
      'noteId',
      'noteWrittenAt',
      'clients.name',
      sql<number>`count(*) over ()`.as('totalCount'),
    ])
    .where('closedAt', 'is', null)
    .where('severity', '=', 'high')
    .orderBy('noteWrittenAt', 'desc')
    .limit(MAX_ATTENTION_ITEMS_PER_KIND)
    .execute();
  const items = alerts.map((alert): AttentionItem => ({
    id: alert.id,
    kind: 'high_alert',
    title: cipher.decryptJson<Finding>(alert.finding).title,
    detail: `${cipher.decryptText(alert.name)} · ${formatRelativeDate(alert.noteWrittenAt, today)}`,
    path: `/notes/${alert.noteId}`,
  }));
  return { items, totalCount: alerts[0]?.totalCount ?? 0 };
}

async function listNoteItems(context: UserContext): Promise<AttentionItem[]> {
  const { items } = await listNotes(context, {
    status: 'needs_review',
    limit: MAX_ATTENTION_ITEMS_PER_KIND,
  });
  return items.map((note) => ({
    id: note.id,
    kind: 'low_note_score',
    title: note.score === null ? 'Note couldn’t be scored' : `Note scored ${note.score} of 100`,
    detail: `${note.clientName} · ${formatRelativeDate(note.writtenAt, context.today)}`,
    path: `/notes/${note.id}`,
  }));
}

export async function getClinicalHomeSection(context: UserContext): Promise<HomeSection> {
  if (!isPermitted(context, 'clinical.manage')) return {};

  const highAlerts = await listHighAlertItems(context);
  const { needsReviewCount } = await getNoteCounts(context);
  return {
    highAlertCount: highAlerts.totalCount,
    unreviewedNoteCount: needsReviewCount,
    attentionItems: [
      ...highAlerts.items,
      ...(needsReviewCount > 0 ? await listNoteItems(context) : []),
    ],
  };
}
