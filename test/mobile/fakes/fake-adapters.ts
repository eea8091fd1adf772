import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeFilePicker } from './file-picker';
import { createFakeSecureStorage } from './secure-storage';

/** One phone's native capabilities. Render again with the same object to restart the app. */
export function createFakeAdapters() {
  return {
    secureStorage: createFakeSecureStorage(),
    filePicker: createFakeFilePicker(),
    DateTimePicker: FakeDateTimePicker,
  };
}
