import { formatCount, formatNumber } from '@hearthline/contracts/format';
import {
  IMPORT_RUN_DEFINITIONS,
  type ImportRun,
  type ImportSource,
} from '@hearthline/contracts/sync/history';
import type { StatusTagProps } from '../../components/shared/StatusTag';
import type { IconName } from '../../design-system/Icon';
import { STATUS_HUES } from '../../design-system/status-hues';

export const IMPORT_SOURCE_APPEARANCES: Record<ImportSource, { label: string; icon: IconName }> = {
  file: { label: 'File import', icon: 'file-table-outline' },
  api: { label: 'Sent by your system', icon: 'cloud-sync-outline' },
  fhir: { label: 'Hourly sync', icon: 'sync' },
};

export function getRunTitle({ kind, source }: ImportRun): string {
  return `${IMPORT_RUN_DEFINITIONS[kind].label} ${source === 'file' ? 'import' : 'sync'}`;
}

export function getRunTag({ failureMessage, errorCount }: ImportRun): StatusTagProps {
  if (failureMessage) return { label: 'Failed', hue: STATUS_HUES.failed };
  if (errorCount > 0) return { label: formatCount(errorCount, 'error'), hue: STATUS_HUES.medium };
  return { label: 'Done', hue: STATUS_HUES.done };
}

export function describeRunChanges({ createdCount, updatedCount }: ImportRun): string {
  const changes = [
    createdCount > 0 && `${formatNumber(createdCount)} new`,
    updatedCount > 0 && `${formatNumber(updatedCount)} updated`,
  ];
  return changes.filter(Boolean).join(', ') || 'Nothing new';
}
