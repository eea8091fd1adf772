import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '@hearthline/contracts/fields';
import type {
  RouteDefinition,
  RouteInput,
  RouteResponse,
  UntypedRouteInput,
} from '@hearthline/contracts/routes';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/environment';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import type { PickedFile } from '../../device/file-picker';
import { useApiMutation } from '../../hooks/api';
import { playResultHaptic } from '../../services/haptics';

/** The text fields of an upload. An undefined one is left out. */
type UploadFields = Record<string, string | undefined>;

export interface FileImport<Preview, Result> {
  file: PickedFile | undefined;
  /** The last preview that succeeded for this file. It stays while the next one loads. */
  preview: Preview | undefined;
  previewError: Error | null;
  isPreviewing: boolean;
  isImporting: boolean;
  result: Result | undefined;
  /** Opens the picker and previews the chosen file. Resolves to whether there is a new file. */
  pickFile(): Promise<boolean>;
  previewFile(fields: UploadFields): void;
  importFile(fields: UploadFields): void;
}

function createUploadInput<Route extends RouteDefinition>(
  file: PickedFile,
  fields: UploadFields,
): RouteInput<Route> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) formData.append(name, value);
  }
  formData.append('file', file.blob);
  const input: UntypedRouteInput = { formData };
  return input as RouteInput<Route>;
}

/** The steps of an import: pick a file, preview it any number of times, import it. */
export function useFileImport<
  PreviewRoute extends RouteDefinition,
  ImportRoute extends RouteDefinition,
>(
  previewRoute: PreviewRoute,
  importRoute: ImportRoute,
): FileImport<RouteResponse<PreviewRoute>, RouteResponse<ImportRoute>> {
  const { filePicker } = useAdapters();
  const { apiClient } = useSession();
  const { showError } = useFeedback();
  const [file, setFile] = useState<PickedFile>();
  const [preview, setPreview] = useState<RouteResponse<PreviewRoute>>();
  const [result, setResult] = useState<RouteResponse<ImportRoute>>();
  useEffect(() => () => file?.discard(), [file]);

  // Unlike an import, a newer preview supersedes a pending one: `mutate` reports only its last call.
  const previewMutation = useMutation<RouteResponse<PreviewRoute>, Error, RouteInput<PreviewRoute>>(
    {
      mutationFn: (input) => apiClient.sendRequest(previewRoute, input),
    },
  );
  const importMutation = useApiMutation(importRoute, {
    onSuccess(response) {
      playResultHaptic('success');
      setResult(response);
    },
  });

  function requestPreview(pickedFile: PickedFile, fields: UploadFields): void {
    previewMutation.mutate(createUploadInput(pickedFile, fields), {
      onSuccess: (response) => setPreview(response),
    });
  }

  async function pickFile(): Promise<boolean> {
    const pickedFile = await filePicker
      .pickDocument()
      .catch(() => showError('That file couldn’t be opened'));
    if (!pickedFile) return false;
    if (pickedFile.size > MAX_FILE_BYTES) {
      pickedFile.discard();
      showError(FILE_TOO_LARGE_MESSAGE);
      return false;
    }
    setFile(pickedFile);
    setPreview(undefined);
    setResult(undefined);
    requestPreview(pickedFile, {});
    return true;
  }

  return {
    file,
    preview,
    previewError: previewMutation.error,
    isPreviewing: previewMutation.isPending,
    isImporting: importMutation.isPending,
    result,
    pickFile,
    previewFile: (fields) => file && requestPreview(file, fields),
    importFile: (fields) => file && importMutation.submit(createUploadInput(file, fields)),
  };
}
