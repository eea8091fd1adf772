import { isClientRisk, type AlertSeverity } from '@hearthline/contracts/clinical/rules';
import type { ClinicalAlert } from '@hearthline/contracts/clinical/schemas';
import { formatCount, formatDateTime } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { RecordRow } from '../../components/shared/RecordRow';
import { RoundButton } from '../../components/shared/RoundButton';
import { RowButton } from '../../components/shared/RowButton';
import type { StatusTagProps } from '../../components/shared/StatusTag';
import { AppText } from '../../design-system/AppText';
import { useHasLargeText, useIsNarrow } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';
import { formatWrittenAt } from './note-labels';

export const SEVERITY_LABELS: Record<AlertSeverity, string> = {
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

const CLIENT_NAME_STYLE = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.lg,
  marginBottom: -spacing.sm,
};

interface AlertProps {
  alert: ClinicalAlert;
  onAcknowledge(alert: ClinicalAlert): void;
}

function openAlertNotes({ id, noteId, noteCount }: ClinicalAlert): void {
  router.push(noteCount > 1 ? `/clinical-alerts/${id}` : `/notes/${noteId}`);
}

function getClosedTag({ falseAlarm, acknowledgedBy }: ClinicalAlert): StatusTagProps {
  if (falseAlarm) return { label: 'False alarm', hue: STATUS_HUES.cancelled };
  return { label: acknowledgedBy ? 'Acknowledged' : 'Rescored', hue: STATUS_HUES.resolved };
}

function AcknowledgeButton({ alert, onAcknowledge }: AlertProps): ReactNode {
  const label = `Acknowledge ${alert.title} for ${alert.clientName}`;
  const buttonProps = { requiresConnection: true, onPress: () => onAcknowledge(alert) };
  const isNarrow = useIsNarrow();
  // With large text the button has a line of its own, where its label fits.
  const hasLargeText = useHasLargeText();
  return isNarrow && !hasLargeText ? (
    <RoundButton {...buttonProps} icon="check" variant="tonal" label={label} />
  ) : (
    <RowButton {...buttonProps} label="Acknowledge" accessibilityLabel={label} />
  );
}

interface OpenAlertRowProps extends AlertProps {
  /** The first of a client's alerts is headed by the client's name. */
  isFirstOfClient: boolean;
  today: string;
}

export const OpenAlertRow = memo(function OpenAlertRow({
  alert,
  onAcknowledge,
  isFirstOfClient,
  today,
}: OpenAlertRowProps): ReactNode {
  const writtenAt = formatWrittenAt(alert.noteWrittenAt, today);
  const source =
    alert.noteCount > 1 ? `${writtenAt} · ${formatCount(alert.noteCount, 'note')}` : writtenAt;
  return (
    <>
      {isFirstOfClient && (
        <AppText variant="heading" role="heading" style={CLIENT_NAME_STYLE}>
          {alert.clientName}
        </AppText>
      )}
      <RecordRow
        title={alert.title}
        accessibilityDetail={`${alert.detail}, ${source}`}
        edgeHue={STATUS_HUES[alert.severity]}
        onPress={() => openAlertNotes(alert)}
        action={<AcknowledgeButton alert={alert} onAcknowledge={onAcknowledge} />}
      >
        <AppText variant="label" color="secondary">
          {isClientRisk(alert.kind) ? `“${alert.detail}”` : alert.detail}
        </AppText>
        <AppText variant="caption" color="secondary">
          {source}
        </AppText>
      </RecordRow>
    </>
  );
});

export const ClosedAlertRow = memo(function ClosedAlertRow({
  alert,
  closedAt,
}: {
  alert: ClinicalAlert;
  closedAt: string;
}): ReactNode {
  const closure = [alert.acknowledgedByName, formatDateTime(closedAt)].filter(Boolean).join(' · ');
  return (
    <RecordRow
      title={alert.clientName}
      subtitle={`${alert.title} · ${getClosedTag(alert).label}`}
      subtitleColor={getClosedTag(alert).hue}
      accessibilityDetail={[alert.actionTaken, closure].filter(Boolean).join(', ')}
      onPress={() => openAlertNotes(alert)}
    >
      {alert.actionTaken ? <AppText>{alert.actionTaken}</AppText> : null}
      <AppText variant="caption" color="secondary">
        {closure}
      </AppText>
    </RecordRow>
  );
});

/** An alert on the screen of one of its notes. */
export function NoteAlertRow({ alert, onAcknowledge }: AlertProps): ReactNode {
  if (alert.closedAt)
    return (
      <RecordRow
        title={alert.title}
        subtitle={alert.actionTaken ?? undefined}
        tag={getClosedTag(alert)}
      />
    );
  const hue = STATUS_HUES[alert.severity];
  const code = alert.medicationRxcui ? ` · RxNorm ${alert.medicationRxcui}` : '';
  return (
    <RecordRow
      title={alert.title}
      subtitle={`${SEVERITY_LABELS[alert.severity]} alert${code}`}
      subtitleColor={hue}
      edgeHue={hue}
      action={<AcknowledgeButton alert={alert} onAcknowledge={onAcknowledge} />}
    />
  );
}
