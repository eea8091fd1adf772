import type { StatementKind, StatementOptions } from '@hearthline/contracts/finance/pnl-schemas';
import { statementRoutes } from '@hearthline/contracts/finance/routes';
import { formatCount } from '@hearthline/contracts/format';
import { useState, type ReactNode } from 'react';
import { goBack } from '../../components/navigation/actions';
import { ActionButton } from '../../components/shared/ActionButton';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonFrame } from '../../components/shared/Skeleton';
import { useFeedback } from '../../context/feedback';
import { FileCard } from '../sync/FileCard';
import { useFileImport } from '../sync/use-file-import';
import { StatementIntro } from './StatementIntro';
import { StatementPreview } from './StatementPreview';
import { StatementResult } from './StatementResult';
import { VarianceSkeleton } from './VarianceReport';

const TITLES: Record<StatementKind, string> = { pnl: 'P&L Import', budget: 'Budget Import' };

const MISMATCH_PROMPT = {
  title: 'Net income doesn’t match',
  message: 'Hearthline will show a different net income than this report does.',
  confirmLabel: 'Import anyway',
  isDestructive: true,
};

function toUploadFields(options: StatementOptions): Record<string, string> {
  return Object.fromEntries(
    Object.entries(options).map(([name, value]) => [name, JSON.stringify(value)]),
  );
}

function StatementImport({ kind }: { kind: StatementKind }): ReactNode {
  const { confirmAction } = useFeedback();
  const fileImport = useFileImport(
    statementRoutes[kind].previewFile,
    statementRoutes[kind].importFile,
  );
  const { file, preview, previewError, result } = fileImport;
  const [options, setOptions] = useState<StatementOptions>({});

  async function pickFile(): Promise<void> {
    if (await fileImport.pickFile()) setOptions({});
  }

  function changeOptions(newOptions: StatementOptions): void {
    setOptions(newOptions);
    fileImport.previewFile(toUploadFields(newOptions));
  }

  async function importFile(): Promise<void> {
    const acceptMismatch = preview?.netIncomeCheck === 'differs';
    if (acceptMismatch && !(await confirmAction(MISMATCH_PROMPT))) return;
    fileImport.importFile(toUploadFields({ ...options, acceptMismatch }));
  }

  function renderAction(): ReactNode {
    if (result) return <ActionButton label="Done" onPress={goBack} />;
    if (!file || previewError) {
      return (
        <ActionButton
          label={file ? 'Choose file again' : 'Choose file'}
          icon="file-upload-outline"
          requiresConnection
          onPress={pickFile}
        />
      );
    }
    const rowCount = preview?.validRowCount ?? 0;
    return (
      <ActionButton
        label={rowCount > 0 ? `Import ${formatCount(rowCount, 'row')}` : 'Import'}
        requiresConnection
        disabled={rowCount === 0 || fileImport.isPreviewing}
        isPending={fileImport.isImporting}
        onPress={importFile}
      />
    );
  }

  return (
    <ScreenLayout title={TITLES[kind]} permission="pnl.manage" actionBar={renderAction()}>
      {result ? (
        <StatementResult summary={result} />
      ) : (
        <ScreenScroll>
          {file ? (
            <FileCard fileImport={fileImport} onChangeFile={pickFile} />
          ) : (
            <StatementIntro kind={kind} />
          )}
          {previewError && (
            <NoticeBanner title="Couldn’t read this file" message={previewError.message} />
          )}
          {preview && (
            <StatementPreview summary={preview} options={options} onChange={changeOptions} />
          )}
          {!preview && fileImport.isPreviewing && (
            <SkeletonFrame>
              <VarianceSkeleton />
            </SkeletonFrame>
          )}
        </ScreenScroll>
      )}
    </ScreenLayout>
  );
}

export function PnlImportScreen(): ReactNode {
  return <StatementImport kind="pnl" />;
}

export function BudgetImportScreen(): ReactNode {
  return <StatementImport kind="budget" />;
}
