import { formatCount } from '@hearthline/contracts/format';
import { subHours } from 'date-fns';
import type { AgencyContext } from '../../../infrastructure/context';
import { notifyUsers, type NewNotification } from '../../notifications/notify-users';
import { listRecipientIds } from '../../notifications/recipients';
import type { NoteFinding } from './stored-findings';

const MAX_PUSH_AGE_HOURS = 3 * 24;

async function describeFindings(
  { database, cipher }: AgencyContext,
  first: NoteFinding,
  findings: NoteFinding[],
): Promise<Pick<NewNotification, 'title' | 'body' | 'path'>> {
  const noteCount = new Set(findings.map(({ noteId }) => noteId)).size;
  if (noteCount > 1) {
    return {
      title: 'New high alerts',
      body: `${formatCount(noteCount, 'note')} describe a client at risk.`,
      path: '/clinical-alerts',
    };
  }
  const client = await database
    .selectFrom('clients')
    .select('name')
    .where('id', '=', first.clientId)
    .executeTakeFirstOrThrow();
  return {
    title: `High alert for ${cipher.decryptText(client.name)}`,
    body: findings.map(({ finding }) => finding.title).join(' · '),
    path: `/notes/${first.noteId}`,
  };
}

/** One notification for the recent high findings, to each DON, or to the owners if there is none. */
export async function notifyOfHighFindings(
  context: AgencyContext,
  raisedFindings: NoteFinding[],
): Promise<void> {
  const oldestPushTime = subHours(context.now, MAX_PUSH_AGE_HOURS);
  const findings = raisedFindings.filter(
    ({ finding, writtenAt }) =>
      finding.severity === 'high' && new Date(writtenAt) >= oldestPushTime,
  );
  if (!findings[0]) return;

  const donIds = await listRecipientIds(context, { role: 'don' });
  const userIds = donIds.length > 0 ? donIds : await listRecipientIds(context, { role: 'owner' });
  const content = await describeFindings(context, findings[0], findings);
  await notifyUsers(
    context,
    userIds.map((userId) => ({ userId, kind: 'clinical_alert', ...content })),
  );
}
