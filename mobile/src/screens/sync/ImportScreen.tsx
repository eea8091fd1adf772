import {
  IMPORT_KIND_DEFINITIONS,
  IMPORT_KINDS,
  type ImportKind,
} from '@hearthline/contracts/sync/kinds';
import { createImportPreviewRoute, createImportRoute } from '@hearthline/contracts/sync/routes';
import type { ColumnMapping, ImportOptions } from '@hearthline/contracts/sync/schemas';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonCard, SkeletonFrame } from '../../components/shared/Skeleton';
import { ColumnMappingCard } from './ColumnMappingCard';
import { FileCard } from './FileCard';
import { IMPORT_KIND_GUIDES, listImportTips } from './import-kind-guides';
import { ImportButton } from './ImportButton';
import { ImportIntro } from './ImportIntro';
import { ImportOptionsCard } from './ImportOptionsCard';
import { ImportResultView } from './ImportResultView';
import { RecordCountTiles } from './RecordCountTiles';
import { RowErrorsCard } from './RowErrorsCard';
import { useFileImport } from './use-file-import';

type Choices = ImportOptions & { columnMapping?: ColumnMapping };

function toUploadFields({
  columnMapping,
  removeAbsent,
  processedBefore,
}: Choices): Record<string, string | undefined> {
  return {
    columnMapping: JSON.stringify(columnMapping),
    removeAbsent: removeAbsent ? 'true' : undefined,
    processedBefore,
  };
}

function ImportFlow({ kind }: { kind: ImportKind }): ReactNode {
  const { label, recordName, permission } = IMPORT_KIND_DEFINITIONS[kind];
  const fileImport = useFileImport(createImportPreviewRoute(kind), createImportRoute(kind));
  const { file, preview, previewError, result } = fileImport;
  const [choices, setChoices] = useState<Choices>({});

  async function pickFile(): Promise<void> {
    if (await fileImport.pickFile()) setChoices({});
  }

  function changeChoices(changes: Choices): void {
    const newChoices = { ...choices, ...changes };
    setChoices(newChoices);
    fileImport.previewFile(toUploadFields(newChoices));
  }

  function importFile(): void {
    const removeAbsent = choices.removeAbsent && preview?.absentCount !== 0;
    fileImport.importFile(toUploadFields({ ...choices, removeAbsent }));
  }

  if (result) return <ImportResultView kind={kind} result={result} onPickFile={pickFile} />;

  const hasMissingField = preview?.fields.some((field) => field.isMissing);
  return (
    <ScreenLayout
      title={`Import ${label}`}
      permission={permission}
      actionBar={
        <ImportButton
          fileImport={fileImport}
          recordName={recordName}
          onPickFile={pickFile}
          onRetryPreview={() => changeChoices({})}
          onImport={importFile}
        />
      }
    >
      <ScreenScroll>
        {file ? (
          <FileCard fileImport={fileImport} onChangeFile={pickFile} />
        ) : (
          <ImportIntro icon={IMPORT_KIND_GUIDES[kind].icon} tips={listImportTips(kind)} />
        )}
        {previewError && (
          <NoticeBanner title="Couldn’t read this file" message={previewError.message} />
        )}
        {!preview && fileImport.isPreviewing && (
          <SkeletonFrame>
            <SkeletonCard />
            <SkeletonCard />
          </SkeletonFrame>
        )}
        {hasMissingField && (
          <NoticeBanner
            hue="amber"
            icon="table-question"
            title="Match the remaining columns"
            message="We’ll remember your choices for files like this one."
          />
        )}
        {preview && !hasMissingField && (
          <>
            <ContentCard title="Preview" accessory="Nothing saved yet">
              <RecordCountTiles counts={preview} />
            </ContentCard>
            {preview.notices.map((notice) => (
              <NoticeBanner key={notice} hue="amber" icon="information-outline" message={notice} />
            ))}
            <RowErrorsCard errors={preview.errors} errorCount={preview.errorCount} />
            <ImportOptionsCard
              kind={kind}
              preview={preview}
              options={choices}
              onChange={changeChoices}
            />
          </>
        )}
        {preview && (
          <ColumnMappingCard
            preview={preview}
            onChange={(changes) =>
              changeChoices({ columnMapping: { ...choices.columnMapping, ...changes } })
            }
          />
        )}
      </ScreenScroll>
    </ScreenLayout>
  );
}

export function ImportScreen(): ReactNode {
  const params = useLocalSearchParams();
  const kind = IMPORT_KINDS.find((candidate) => candidate === params.kind);
  return kind ? <ImportFlow key={kind} kind={kind} /> : <Redirect href="/imports" />;
}
