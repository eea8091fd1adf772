import type { StatementKind, StatementOptions } from '@hearthline/contracts/finance/pnl-schemas';
import { statementRoutes } from '@hearthline/contracts/finance/routes';
import { useState, type ReactNode } from 'react';
import { goBack } from '../../components/navigation/actions';
import { ActionButton } from '../../components/shared/ActionButton';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonFrame } from '../../components/shared/Skeleton';
import { useFeedback } from '../../context/feedback';
import { FileCard } from '../sync/FileCard';
import { ImportButton } from '../sync/ImportButton';
import { ImportIntro } from '../sync/ImportIntro';
import { useFileImport } from '../sync/use-file-import';
import { STATEMENT_TIPS } from './statement-tips';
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

  return (
    <ScreenLayout
      title={TITLES[kind]}
      permission="pnl.manage"
      actionBar={
        result ? (
          <ActionButton label="Done" onPress={goBack} />
        ) : (
          <ImportButton
            fileImport={fileImport}
            recordName="row"
            onPickFile={pickFile}
            onRetryPreview={() => changeOptions(options)}
            onImport={importFile}
          />
        )
      }
    >
      {result ? (
        <StatementResult summary={result} />
      ) : (
        <ScreenScroll>
          {file ? (
            <FileCard fileImport={fileImport} onChangeFile={pickFile} />
          ) : (
            <ImportIntro icon="scale-balance" tips={STATEMENT_TIPS[kind]} />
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
