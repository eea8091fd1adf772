import { summarizeAuditDetails } from '@hearthline/contracts/audit/details';
import type { AuditEvent } from '@hearthline/contracts/audit/schemas';
import { describeActor, describeAuditEvent } from '@hearthline/contracts/audit/sentences';
import type { AuditAction, AuditEntity } from '@hearthline/contracts/audit/vocabulary';
import { formatTime } from '@hearthline/contracts/format';
import { memo, type ReactNode } from 'react';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import type { IconName } from '../../design-system/Icon';
import { Column, Row } from '../../design-system/layout';
import type { Hue } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';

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
  device: 'cellphone-key',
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
  const sentence = describeAuditEvent(event);
  const actor = describeActor(event);
  const boldText = sentence.startsWith(actor) ? actor : '';
  const caption = [formatTime(event.at), summarizeAuditDetails(event)].filter(Boolean).join(' · ');
  // Not a RecordRow, whose title has one weight and a line limit.
  return (
    <Touchable label={`${sentence}, ${caption}`} onPress={() => onSelect(event)}>
      <Row
        gap="md"
        align="flex-start"
        style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}
      >
        <AuditEventIcon event={event} />
        <Column grow gap="xxs">
          <AppText>
            <AppText variant="bodyStrong">{boldText}</AppText>
            {sentence.slice(boldText.length)}
          </AppText>
          <AppText variant="label" color="secondary" numberOfLines={3}>
            {caption}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
});
