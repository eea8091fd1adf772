import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  /** Can be appended to a `FormData`. */
  blob: Blob;
  /** Deletes the app's copy of the file. */
  discard(): void;
}

export interface FilePicker {
  /** Resolves to undefined when the user cancels. */
  pickDocument(): Promise<PickedFile | undefined>;
}

function toPickedFile(uri: string, name: string): PickedFile {
  // Pickers do not always report a size, and Expo's fetch takes a File but not a `{ uri }` part.
  const file = new File(uri);
  return {
    name,
    size: file.size,
    blob: file,
    discard() {
      if (file.exists) file.delete();
    },
  };
}

export const filePicker: FilePicker = {
  async pickDocument() {
    // Providers label a CSV with many types or none, so any file can be picked; the server checks its bytes.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    return asset && toPickedFile(asset.uri, asset.name);
  },
};
