import { formatCount } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { isTransientError } from '../../services/api-client';
import type { FileImport } from './use-file-import';

interface ImportButtonProps {
  fileImport: FileImport<{ validRowCount: number }, unknown>;
  /** What one valid row is called, such as "shift". */
  recordName: string;
  onPickFile(): void;
  onRetryPreview(): void;
  onImport(): void;
}

/** The next step of an import: choose a file, retry its preview, or import it. */
export function ImportButton({
  fileImport,
  recordName,
  onPickFile,
  onRetryPreview,
  onImport,
}: ImportButtonProps): ReactNode {
  const { file, preview, previewError, isPreviewing, isImporting } = fileImport;
  if (isTransientError(previewError))
    return <ActionButton label="Try again" onPress={onRetryPreview} />;
  if (!file || previewError) {
    return (
      <ActionButton
        label={file ? 'Choose file again' : 'Choose file'}
        icon="file-upload-outline"
        requiresConnection
        onPress={onPickFile}
      />
    );
  }

  const rowCount = preview?.validRowCount ?? 0;
  return (
    <ActionButton
      label={rowCount > 0 ? `Import ${formatCount(rowCount, recordName)}` : 'Import'}
      requiresConnection
      disabled={rowCount === 0 || isPreviewing}
      isPending={isImporting}
      onPress={onImport}
    />
  );
}
