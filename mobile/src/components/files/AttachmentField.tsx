import type { StoredFile } from '@hearthline/contracts/files/schemas';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Column, Row } from '../../design-system/layout';
import { playResultHaptic } from '../../services/haptics';
import { FieldFrame } from '../form/FieldFrame';
import type { FieldBinding } from '../form/use-app-form';
import { ActionButton } from '../shared/ActionButton';
import { RowButton } from '../shared/RowButton';
import { AttachmentPickerSheet } from './AttachmentPickerSheet';
import { AttachmentView } from './AttachmentView';
import { FileSummary } from './FileSummary';
import type { LocalFile } from './local-file';
import { useFileUpload } from './use-file-upload';

/** `fileUrlSchema` rejects it, so the form cannot be saved without the file that was picked. */
const UNFINISHED_UPLOAD_URL = '';

interface Upload {
  file: LocalFile;
  progress?: number;
  errorMessage?: string;
}

interface AttachmentFieldProps {
  label: string;
  hint?: string;
  /** The file of the field's default value. */
  initialFile?: StoredFile | null;
}

/** Uploads a file as soon as it is picked. The value is `fileUrlSchema.nullish()`. */
export function AttachmentField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  initialFile = null,
}: AttachmentFieldProps & FieldBinding<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const uploadFile = useFileUpload();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [storedFile, setStoredFile] = useState(initialFile);
  const [upload, setUpload] = useState<Upload>();
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function setFile(file: StoredFile | null): void {
    abortController.current?.abort();
    setUpload(undefined);
    setStoredFile(file);
    field.onChange(file?.url ?? null);
  }

  function startUpload(file: LocalFile): void {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setStoredFile(null);
    setUpload({ file, progress: 0 });
    field.onChange(UNFINISHED_UPLOAD_URL);
    uploadFile(file, { signal, onProgress: (progress) => setUpload({ file, progress }) }).then(
      setFile,
      (error: Error) => {
        if (signal.aborted) return;
        playResultHaptic('error');
        setUpload({ file, errorMessage: error.message });
      },
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={upload?.errorMessage ?? fieldState.error?.message}>
      {(upload ?? storedFile) ? (
        <Column gap="xs">
          {upload && <FileSummary file={upload.file} uploadProgress={upload.progress} />}
          {storedFile && <AttachmentView file={storedFile} />}
          <Row gap="sm" wrap>
            {upload?.errorMessage ? (
              <RowButton
                label="Retry"
                accessibilityLabel="Retry upload"
                onPress={() => startUpload(upload.file)}
              />
            ) : null}
            {storedFile && (
              <RowButton
                label="Replace"
                accessibilityLabel="Replace file"
                requiresConnection
                onPress={() => setIsPickerOpen(true)}
              />
            )}
            <RowButton
              label="Remove"
              accessibilityLabel="Remove file"
              hue="slate"
              onPress={() => setFile(null)}
            />
          </Row>
        </Column>
      ) : (
        <ActionButton
          label="Add photo or PDF"
          variant="tonal"
          icon="camera-plus-outline"
          requiresConnection
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <AttachmentPickerSheet onPick={startUpload} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </FieldFrame>
  );
}
