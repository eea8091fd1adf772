import { formatDateTime } from '@hearthline/contracts/format';
import {
  createImportRunRoute,
  IMPORT_RUN_KINDS,
  type ImportRunDetail,
  type ImportRunKind,
} from '@hearthline/contracts/sync/history';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ContentCard, RowGroup } from '../../components/shared/ContentCard';
import { DetailRow } from '../../components/shared/DetailRow';
import { DetailSkeleton } from '../../components/shared/DetailSkeleton';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { StatusTag } from '../../components/shared/StatusTag';
import { useApiQuery } from '../../hooks/api';
import { getRunTag, getRunTitle, IMPORT_SOURCE_APPEARANCES } from './import-run-labels';
import { RecordCountTiles } from './RecordCountTiles';
import { RowErrorsCard } from './RowErrorsCard';

function ImportRunCards({ run }: { run: ImportRunDetail }): ReactNode {
  return (
    <>
      {run.failureMessage ? (
        <NoticeBanner
          title="This sync failed"
          message={`${run.failureMessage} Nothing was changed.`}
        />
      ) : (
        <ContentCard title="Result" accessory={<StatusTag {...getRunTag(run)} />}>
          <RecordCountTiles counts={run} />
        </ContentCard>
      )}
      <RowErrorsCard errors={run.errors} errorCount={run.errorCount} source={run.source} />
      <RowGroup>
        <DetailRow label="When" value={formatDateTime(run.finishedAt)} />
        <DetailRow label="How" value={IMPORT_SOURCE_APPEARANCES[run.source].label} />
        {run.actorName ? <DetailRow label="By" value={run.actorName} /> : null}
      </RowGroup>
    </>
  );
}

function ImportRunView({ kind, id }: { kind: ImportRunKind; id: string }): ReactNode {
  const query = useApiQuery(createImportRunRoute(kind), { params: { id } });
  return (
    <ScreenLayout title={query.data ? getRunTitle(query.data) : 'Import'} permission="imports.use">
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
          {(run) => <ImportRunCards run={run} />}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}

export function ImportRunScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind: string; id: string }>();
  const kind = IMPORT_RUN_KINDS.find((candidate) => candidate === params.kind);
  return kind ? <ImportRunView kind={kind} id={params.id} /> : <Redirect href="/imports" />;
}
