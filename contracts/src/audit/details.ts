import { z } from 'zod';
import { formatThreshold, THRESHOLD_LABELS } from '../agencies/labels';
import { exceptionThresholdsSchema } from '../agencies/schemas';
import { formatCents, formatDate, formatDateTime, formatFileSize, formatNumber } from '../format';
import { ROLE_LABELS } from '../permissions';
import type { AuditEvent } from './schemas';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;
const INSTANT_PATTERN = z.regexes.datetime({ offset: true });
const IDENTIFIER_LABELS = new Map(
  Object.entries({
    ...ROLE_LABELS,
    gps_mismatch: 'GPS mismatch',
    pnl: 'P&L',
    stat: 'STAT',
    pull_fhir_directory: 'FHIR sync',
    ios: 'iOS',
    quickSignIn: 'Turned on',
    mimeType: 'File type',
    userIds: 'People',
    recordType: 'Attached to',
    'api-keys': 'API keys',
    'audit-events': 'Audit log',
    'fhir-source': 'FHIR sync',
    'vital-thresholds': 'Vital sign limits',
  }),
);

const thresholdChangeSchema = z.object({
  setting: exceptionThresholdsSchema.keyof(),
  oldValue: z.number(),
  newValue: z.number(),
});

interface AuditDetail {
  label: string;
  value: string;
}

/** Converts `clockInAt`, `missed_visit` or `clinical-alerts` to words. */
function humanizeIdentifier(identifier: string): string {
  const words = identifier
    .replace(/[_-]/g, ' ')
    .replace(
      /([a-z])([A-Z])/g,
      (_match, last: string, first: string) => `${last} ${first.toLowerCase()}`,
    );
  return IDENTIFIER_LABELS.get(identifier) ?? words.charAt(0).toUpperCase() + words.slice(1);
}

function formatLabel(key: string): string {
  return humanizeIdentifier(key.replace(/(Id|Cents|At)$/, '').replace(/edCount$/, 'ed'));
}

/** Undefined for an id that has no name. */
function formatValue({ details, detailNames }: AuditEvent, key: string): string | undefined {
  const value = details[key];
  if (value === null || value === '') return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (/Ids?$/.test(key)) return detailNames[key];
  if (key === 'size') return formatFileSize(Number(value));
  if (key === 'mimeType') return String(value).replace(/^.*\//, '').toUpperCase();
  if (typeof value === 'number')
    return key.endsWith('Cents') ? formatCents(value) : formatNumber(value);

  const text = String(value);
  if (MONTH_PATTERN.test(text)) return formatDate(`${text}-01`, 'monthYear');
  if (z.regexes.date.test(text)) return formatDate(text);
  if (INSTANT_PATTERN.test(text)) return formatDateTime(text);
  return humanizeIdentifier(text);
}

/** The keys `oldX` and `newX` form one detail. */
function describeDetail(event: AuditEvent, key: string): AuditDetail | undefined {
  const [, prefix, name = ''] = /^(old|new)([A-Z]\w*)$/.exec(key) ?? [];
  if (`old${name}` in event.details && `new${name}` in event.details) {
    if (prefix === 'new') return undefined;
    const values = [`old${name}`, `new${name}`].map(
      (pairKey) => formatValue(event, pairKey) ?? 'Unknown',
    );
    return { label: formatLabel(name), value: values.join(' to ') };
  }
  const value = formatValue(event, key);
  if (value === undefined) return undefined;
  const isNamedInSentence = key in event.detailNames && event.recordName?.startsWith(value);
  if (isNamedInSentence) return undefined;
  return { label: formatLabel(key), value };
}

/** The event's `details` in the user's words, without ids and counts of zero. */
export function listAuditDetails(event: AuditEvent): AuditDetail[] {
  if (event.entity === 'route') {
    const [, area = 'other'] = /^(?:[A-Z]+ \/)?([\w-]+)/.exec(event.entityId ?? '') ?? [];
    return [{ label: 'Area', value: humanizeIdentifier(area) }];
  }
  const thresholdChange =
    event.entity === 'agency' && thresholdChangeSchema.safeParse(event.details).data;
  if (thresholdChange) {
    const { setting, oldValue, newValue } = thresholdChange;
    const value = `${formatThreshold(setting, oldValue)} to ${formatThreshold(setting, newValue)}`;
    return [{ label: THRESHOLD_LABELS[setting].label, value }];
  }

  const details = Object.keys(event.details)
    .sort()
    .filter((key) => !(key.endsWith('Count') && event.details[key] === 0))
    .flatMap((key) => describeDetail(event, key) ?? []);
  if (event.actorType === 'job')
    details.push({ label: 'Automatic task', value: humanizeIdentifier(event.actorName ?? '') });
  return details;
}

export function summarizeAuditDetails(event: AuditEvent): string {
  return listAuditDetails(event)
    .map(({ label, value }) => `${label}: ${value}`)
    .join(' · ');
}
