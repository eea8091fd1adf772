import { hasPermission } from '@hearthline/contracts/permissions';
import {
  IMPORT_RUN_DEFINITIONS,
  syncHistoryRoutes,
  type ImportRunKind,
} from '@hearthline/contracts/sync/history';
import { IMPORT_KINDS } from '@hearthline/contracts/sync/kinds';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RecordRow } from '../../components/shared/RecordRow';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAccount } from '../../context/account';
import type { IconName } from '../../design-system/Icon';
import { useApiQuery } from '../../hooks/api';
import { FhirSourceCard } from './FhirSourceCard';
import { IMPORT_KIND_GUIDES } from './import-kind-guides';

const FILE_IMPORTS: { kind: ImportRunKind; icon: IconName; summary: string }[] = [
  ...IMPORT_KINDS.map((kind) => ({ kind, ...IMPORT_KIND_GUIDES[kind] })),
  { kind: 'pnl', icon: 'file-chart-outline', summary: 'Profit and loss from your books' },
  { kind: 'budget', icon: 'bullseye-arrow', summary: 'Planned amounts by month' },
];

export function ImportSourceList(): ReactNode {
  const { user } = useAccount();
  const canSync = hasPermission(user, 'directory.edit');
  const fhirQuery = useApiQuery(syncHistoryRoutes.getFhirSource, {}, { enabled: canSync });
  const fileImports = FILE_IMPORTS.filter(({ kind }) =>
    hasPermission(user, IMPORT_RUN_DEFINITIONS[kind].permission),
  );
  return (
    <ScreenScroll onRefresh={canSync ? fhirQuery.refetch : undefined}>
      {canSync && (
        <QueryBoundary isCompact query={fhirQuery} skeleton={<SkeletonRows rowCount={1} />}>
          {({ source }) => <FhirSourceCard source={source} />}
        </QueryBoundary>
      )}
      <SectionHeading title="From a file" accessory="CSV or Excel" />
      <RowGroup>
        {fileImports.map(({ kind, icon, summary }) => (
          <RecordRow
            key={kind}
            leading={<TintedIcon name={icon} />}
            title={IMPORT_RUN_DEFINITIONS[kind].label}
            subtitle={summary}
            onPress={() => router.push(`/imports/${kind}`)}
          />
        ))}
      </RowGroup>
      <NoticeBanner
        hue="indigo"
        icon="information-outline"
        message="You’ll see a preview before anything is saved. Importing the same file twice changes nothing."
      />
    </ScreenScroll>
  );
}
