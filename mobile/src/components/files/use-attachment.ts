import type { StoredFile } from '@hearthline/contracts/files/schemas';
import { useEffect, useRef, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { playResultHaptic } from '../../services/haptics';
import type { FieldBinding } from '../form/use-app-form';
import type { LocalFile } from './local-file';
import { useFileUpload } from './use-file-upload';

/** `fileUrlSchema` rejects it, so the form cannot be saved without the file that was picked. */
const UNFINISHED_UPLOAD_URL = '';

interface Upload {
  file: LocalFile;
  progress?: number;
  errorMessage?: string;
}

export interface AttachmentState {
  storedFile: StoredFile | null;
  /** Set until the picked file is stored. */
  upload: Upload | undefined;
  errorMessage: string | undefined;
  startUpload(file: LocalFile): void;
  removeFile(): void;
}

/**
 * Uploads a file as soon as it is picked. The field's value is `fileUrlSchema.nullish()`, and
 * `initialFile` is the file of its default value.
 */
export function useAttachment<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
  initialFile: StoredFile | null = null,
): AttachmentState {
  const { field, fieldState } = useController(binding);
  const uploadFile = useFileUpload();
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

  return {
    storedFile,
    upload,
    errorMessage: upload?.errorMessage ?? fieldState.error?.message,
    startUpload,
    removeFile: () => setFile(null),
  };
}
