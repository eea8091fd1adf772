import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import type {
  AlertListQuery,
  AlertSummary,
  ClinicalAlert,
} from '@hearthline/contracts/clinical/schemas';
import { formatCount, formatNumber } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RecordList } from '../../components/shared/RecordList';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import type { SectionHeadingProps } from '../../components/shared/SectionHeading';
import { SegmentedTabs } from '../../components/shared/SegmentedTabs';
import type { StateMessageProps } from '../../components/shared/StateMessage';
import { StatusTag } from '../../components/shared/StatusTag';
import { useAgencyToday } from '../../context/account';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiList, useApiQuery } from '../../hooks/api';
import { AcknowledgeAlertSheet } from './AcknowledgeAlertSheet';
import { ClosedAlertRow, OpenAlertRow, SEVERITY_LABELS } from './AlertRow';
import { AlertSummaryCard } from './AlertSummaryCard';

type AlertStatus = AlertListQuery['status'];

const TABS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Acknowledged' },
] as const;

const EMPTY_STATES: Record<AlertStatus, StateMessageProps> = {
  open: {
    icon: 'shield-check-outline',
    hue: STATUS_HUES.resolved,
    title: 'No open alerts',
    hint: 'Every saved note is checked for falls, abnormal vital signs and other risks.',
    action: {
      label: 'Go to Note Review',
      variant: 'tonal',
      onPress: () => router.navigate('/notes'),
    },
  },
  closed: {
    icon: 'history',
    title: 'Nothing acknowledged yet',
    hint: 'Acknowledged alerts stay here with the action taken.',
  },
};

function describeOpenAlerts({
  alertCounts: { high, medium, low },
  clientCount,
}: AlertSummary): string {
  return clientCount > 0
    ? `${formatNumber(high + medium + low)} open across ${formatCount(clientCount, 'patient')}`
    : 'None open';
}

/** The ids of the alerts that start a client's group within a severity. */
function findFirstAlertIds(alerts: ClinicalAlert[]): Set<string> {
  const firstAlerts = alerts.filter(
    ({ clientId, severity }, index) =>
      clientId !== alerts[index - 1]?.clientId || severity !== alerts[index - 1]?.severity,
  );
  return new Set(firstAlerts.map(({ id }) => id));
}

export function AlertListScreen(): ReactNode {
  const today = useAgencyToday();
  const [status, setStatus] = useState<AlertStatus>('open');
  const [selectedAlert, setSelectedAlert] = useState<ClinicalAlert>();
  const summaryQuery = useApiQuery(clinicalRoutes.getAlertSummary, {});
  const listQuery = useApiList(clinicalRoutes.listAlerts, { query: { status } });
  const summary = summaryQuery.data;
  const firstAlertIds = findFirstAlertIds(listQuery.data ?? []);

  function getSeveritySection({ severity }: ClinicalAlert): SectionHeadingProps {
    return {
      title: SEVERITY_LABELS[severity],
      accessory: summary && (
        <StatusTag
          label={formatCount(summary.alertCounts[severity], 'alert')}
          hue={STATUS_HUES[severity]}
        />
      ),
    };
  }

  return (
    <ScreenLayout
      permission="clinical.manage"
      title="Clinical Alerts"
      subtitle={summary && describeOpenAlerts(summary)}
      headerActions={
        <RoundButton
          icon="tune-variant"
          label="Vital sign limits"
          onPress={() => router.push('/vital-limits')}
        />
      }
    >
      <RecordList
        query={listQuery}
        onRefresh={summaryQuery.refetch}
        emptyState={EMPTY_STATES[status]}
        getSection={status === 'open' ? getSeveritySection : undefined}
        renderRow={(alert) =>
          alert.closedAt ? (
            <ClosedAlertRow alert={alert} closedAt={alert.closedAt} />
          ) : (
            <OpenAlertRow
              alert={alert}
              isFirstOfClient={firstAlertIds.has(alert.id)}
              today={today}
              onAcknowledge={setSelectedAlert}
            />
          )
        }
        header={
          <>
            <SegmentedTabs<AlertStatus> options={TABS} value={status} onChange={setStatus} />
            {status === 'open' && summary && summary.clientCount > 0 && (
              <AlertSummaryCard summary={summary} />
            )}
          </>
        }
      />
      {selectedAlert && (
        <AcknowledgeAlertSheet
          alert={selectedAlert}
          onDismiss={() => setSelectedAlert(undefined)}
        />
      )}
    </ScreenLayout>
  );
}
