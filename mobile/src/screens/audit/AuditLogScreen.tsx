import { auditRoutes } from '@hearthline/contracts/audit/routes';
import {
  auditFilterSchema,
  type AuditEvent,
  type AuditFilter,
} from '@hearthline/contracts/audit/schemas';
import { formatRelativeDate } from '@hearthline/contracts/format';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RecordList } from '../../components/shared/RecordList';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import type { StateMessageProps } from '../../components/shared/StateMessage';
import { useAgencyToday, usePermission } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { useApiList } from '../../hooks/api';
import { useFileExport } from '../../hooks/file-export';
import { AppliedFilters } from './AppliedFilters';
import { AuditEventRow } from './AuditEventRow';
import { AuditEventSheet } from './AuditEventSheet';
import { AuditFilterSheet } from './AuditFilterSheet';

// Nearly every request writes an audit event, so the log polls instead of receiving change events.
const REFETCH_INTERVAL_MS = 30_000;

export function AuditLogScreen(): ReactNode {
  const { confirmAction } = useFeedback();
  const today = useAgencyToday();
  const isPermitted = usePermission('audit.read');
  const params = useLocalSearchParams();
  const [filter, setFilter] = useState<AuditFilter>(
    () => auditFilterSchema.safeParse(params).data ?? {},
  );
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [selectedEvent, setSelectedEvent] = useState<AuditEvent>();
  const isFiltered = Object.values(filter).some(Boolean);

  const query = useApiList(
    auditRoutes.listAuditEvents,
    { query: filter },
    { enabled: isPermitted, staleTime: 0, refetchInterval: REFETCH_INTERVAL_MS },
  );
  const exportCsv = useFileExport(auditRoutes.exportAuditEvents, {
    fileName: `audit-log-${today}.csv`,
    mimeType: 'text/csv',
  });

  async function confirmExport(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: isFiltered ? 'Export these entries?' : 'Export the whole log?',
      message:
        'The spreadsheet can name clients, so share it only through a secure channel. The export is recorded in this log.',
      confirmLabel: 'Export CSV',
    });
    if (isConfirmed) exportCsv.submit({ body: filter });
  }

  const emptyState: StateMessageProps = isFiltered
    ? {
        icon: 'filter-variant',
        title: 'No matching entries',
        hint: 'Try a longer date range, or remove a filter.',
        action: { label: 'Clear filters', variant: 'tonal', onPress: () => setFilter({}) },
      }
    : {
        icon: 'history',
        title: 'No activity yet',
        hint: 'Every sign-in, change and export will be listed here.',
      };

  return (
    <ScreenLayout
      title="Audit Log"
      subtitle={exportCsv.isPending ? 'Preparing export…' : undefined}
      permission="audit.read"
      headerActions={
        <>
          <RoundButton
            icon="filter-variant"
            label="Filter entries"
            variant={isFiltered ? 'primary' : 'plain'}
            onPress={() => setIsFilterOpen(true)}
          />
          <RoundButton
            icon="export-variant"
            label="Export"
            requiresConnection
            disabled={exportCsv.isPending || !query.data?.length}
            onPress={confirmExport}
          />
        </>
      }
    >
      <RecordList
        query={query}
        renderRow={(event) => <AuditEventRow event={event} onSelect={setSelectedEvent} />}
        getSection={(event) => ({ title: formatRelativeDate(event.at, today) })}
        emptyState={emptyState}
        scrollKey={JSON.stringify(filter)}
        hasFixedHeader
        header={isFiltered && <AppliedFilters filter={filter} onChange={setFilter} />}
      />
      {isFilterOpen && (
        <AuditFilterSheet
          filter={filter}
          onApply={setFilter}
          onDismiss={() => setIsFilterOpen(false)}
        />
      )}
      {selectedEvent && (
        <AuditEventSheet event={selectedEvent} onDismiss={() => setSelectedEvent(undefined)} />
      )}
    </ScreenLayout>
  );
}
