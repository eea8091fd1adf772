import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeEditorSurface } from './FakeEditorSurface';
import { createFakeFilePicker } from './file-picker';
import { createFakeFileSharing } from './file-sharing';
import { createFakeFileStore } from './file-store';
import { createFakeSecureStorage } from './secure-storage';

/** One phone's native capabilities. Render again with the same object to restart the app. */
export function createFakeAdapters() {
  return {
    secureStorage: createFakeSecureStorage(),
    filePicker: createFakeFilePicker(),
    fileSharing: createFakeFileSharing(),
    fileStore: createFakeFileStore(),
    EditorSurface: FakeEditorSurface,
    DateTimePicker: FakeDateTimePicker,
  };
}
