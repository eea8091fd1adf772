import { summarizeAuditDetails } from '@hearthline/contracts/audit/details';
import type { AuditEvent } from '@hearthline/contracts/audit/schemas';
import { describeAuditEvent } from '@hearthline/contracts/audit/sentences';
import type { AuditAction, AuditEntity } from '@hearthline/contracts/audit/vocabulary';
import { formatTime } from '@hearthline/contracts/format';
import { memo, type ReactNode } from 'react';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedIcon } from '../../components/shared/TintedIcon';
import type { IconName } from '../../design-system/Icon';
import type { Hue } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';

const ACTION_ICONS: Partial<Record<AuditAction, { name: IconName; hue: Hue }>> = {
  sign_in: { name: 'login', hue: 'slate' },
  sign_out: { name: 'logout', hue: 'slate' },
  view: { name: 'eye-outline', hue: 'slate' },
  sign_in_failed: { name: 'lock-alert-outline', hue: STATUS_HUES.failed },
  access_denied: { name: 'cancel', hue: STATUS_HUES.failed },
  password_reset_request: { name: 'lock-reset', hue: STATUS_HUES.pending },
  import: { name: 'tray-arrow-up', hue: 'indigo' },
  export: { name: 'export-variant', hue: 'indigo' },
};

const ENTITY_ICONS: Record<AuditEntity, IconName> = {
  agency: 'cog-outline',
  user: 'account-key-outline',
  session: 'cellphone',
  device: 'fingerprint',
  api_key: 'key-outline',
  route: 'cancel',
  audit_log: 'history',
  notification: 'bell-outline',
  push_token: 'bell-outline',
  file: 'paperclip',
  employee: 'account-outline',
  client: 'account-heart-outline',
  credential: 'card-account-details-outline',
  credential_requirement: 'card-account-details-outline',
  availability: 'calendar-account-outline',
  shift: 'calendar-clock-outline',
  exception: 'clock-alert-outline',
  conversation: 'message-text-outline',
  message: 'message-text-outline',
  note: 'file-document-outline',
  clinical_alert: 'alert-outline',
  care_metric: 'heart-pulse',
  vital_threshold: 'heart-pulse',
  revenue: 'chart-bar',
  pnl: 'scale-balance',
  budget: 'scale-balance',
  policy: 'book-open-outline',
  obligation: 'clipboard-check-outline',
  requirement: 'bank-outline',
  survey_binder: 'folder-outline',
  fhir_source: 'sync',
};

export function AuditEventIcon({ event }: { event: AuditEvent }): ReactNode {
  return <TintedIcon name={ENTITY_ICONS[event.entity]} {...ACTION_ICONS[event.action]} />;
}

interface AuditEventRowProps {
  event: AuditEvent;
  onSelect(event: AuditEvent): void;
}

export const AuditEventRow = memo(function AuditEventRow({
  event,
  onSelect,
}: AuditEventRowProps): ReactNode {
  return (
    <RecordRow
      leading={<AuditEventIcon event={event} />}
      title={describeAuditEvent(event)}
      subtitle={[formatTime(event.at), summarizeAuditDetails(event)].filter(Boolean).join(' · ')}
      onPress={() => onSelect(event)}
    />
  );
});
