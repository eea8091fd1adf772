import { ALERT_KINDS, isClientRisk, type AlertKind } from '@hearthline/contracts/clinical/rules';
import type { AlertSummary } from '@hearthline/contracts/clinical/schemas';
import { formatCount } from '@hearthline/contracts/format';
import { groupBy } from '../../../infrastructure/collections';
import type { AgencyContext } from '../../../infrastructure/context';
import type { Finding } from '../risks/finding';

interface OpenAlert extends Finding {
  clientId: string;
  encryptedName: Buffer;
}

const KIND_NOUNS: Record<AlertKind, string> = {
  suicidal_ideation: 'suicidal thoughts',
  chest_pain: 'chest pain',
  respiratory_distress: 'trouble breathing',
  mental_status_change: 'a change in mental status',
  abuse_neglect: 'possible abuse or neglect',
  fall: 'a fall',
  abnormal_vital: 'abnormal vital signs',
  hospitalization: 'a hospital or ER visit',
  medication_issue: 'a medication issue',
  wound_infection: 'signs of wound infection',
  low_note_score: 'a low-scoring note',
  copied_note: 'a copied note',
};

const listFormat = new Intl.ListFormat('en-US');

/** Lower is more urgent: high alerts first, each group in the order of `ALERT_KINDS`. */
function getUrgencyRank({ kind, severity }: Finding): number {
  return ALERT_KINDS.indexOf(kind) + (severity === 'high' ? 0 : ALERT_KINDS.length);
}

function describeAlert({ kind, title, medication }: Finding): string {
  if (medication) return `a medication issue (${medication.name})`;
  return kind === 'abnormal_vital' ? title.toLowerCase() : KIND_NOUNS[kind];
}

function countClients(alerts: OpenAlert[]): number {
  return new Set(alerts.map(({ clientId }) => clientId)).size;
}

/** "2 with a fall and 1 with chest pain". */
function describeKinds(alerts: OpenAlert[]): string {
  const groups = [...groupBy(alerts, ({ kind }) => kind)];
  return listFormat.format(
    groups.map(([kind, group]) => `${countClients(group)} with ${KIND_NOUNS[kind]}`),
  );
}

/** `alerts` are most urgent first. */
function composeText(alerts: OpenAlert[], firstClientName: string | null): string {
  const risks = alerts.filter(({ kind }) => isClientRisk(kind));
  const firstClientRisks = risks.filter(({ clientId }) => clientId === risks[0]?.clientId);
  const otherRisks = risks.filter(({ clientId }) => clientId !== risks[0]?.clientId);
  const noteAlerts = alerts.filter(({ kind }) => !isClientRisk(kind));

  const sentences = [
    firstClientName
      ? `Start with ${firstClientName}: ${listFormat.format(firstClientRisks.map(describeAlert))}.`
      : 'No open alert describes a patient at risk.',
  ];
  if (otherRisks.length > 0) {
    const subject = formatCount(
      countClients(otherRisks),
      'other patient needs',
      'other patients need',
    );
    sentences.push(`${subject} follow-up: ${describeKinds(otherRisks)}.`);
  }
  if (noteAlerts.length > 0) {
    sentences.push(
      `Notes for ${formatCount(countClients(noteAlerts), 'patient')} are weak or copied.`,
    );
  }
  return sentences.join(' ');
}

export async function getAlertSummary({ database, cipher }: AgencyContext): Promise<AlertSummary> {
  const rows = await database
    .selectFrom('clinicalAlerts')
    .innerJoin('clients', 'clients.id', 'clinicalAlerts.clientId')
    .select(['clientId', 'clients.name as encryptedName', 'finding'])
    .where('closedAt', 'is', null)
    .orderBy('noteWrittenAt', 'desc')
    .execute();
  const alerts = rows
    .map(({ finding, ...row }) => ({ ...row, ...cipher.decryptJson<Finding>(finding) }))
    .sort((a, b) => getUrgencyRank(a) - getUrgencyRank(b));
  const firstClientName = cipher.decryptText(
    alerts.find(({ kind }) => isClientRisk(kind))?.encryptedName ?? null,
  );
  const alertCounts = { high: 0, medium: 0, low: 0 };
  for (const { severity } of alerts) alertCounts[severity] += 1;
  return {
    text: composeText(alerts, firstClientName),
    firstClientName,
    clientCount: countClients(alerts),
    alertCounts,
  };
}
