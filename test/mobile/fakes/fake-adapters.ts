import { createFakeBiometricStorage } from './biometric-storage';
import { createFakeCipher } from './cipher';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeEditorSurface } from './FakeEditorSurface';
import { createFakeFilePicker } from './file-picker';
import { createFakeFileSharing } from './file-sharing';
import { createFakeFileStore } from './file-store';
import { createFakeFileUploader } from './file-uploader';
import { createFakePushNotifications } from './push-notifications';
import { createFakeSecureStorage } from './secure-storage';

/** One phone's native capabilities. Render again with the same object to restart the app. */
export function createFakeAdapters() {
  return {
    deviceName: 'Test phone',
    secureStorage: createFakeSecureStorage(),
    biometricStorage: createFakeBiometricStorage(),
    cipher: createFakeCipher(),
    pushNotifications: createFakePushNotifications(),
    protectAppSwitcher: jest.fn(async () => undefined),
    filePicker: createFakeFilePicker(),
    fileSharing: createFakeFileSharing(),
    fileStore: createFakeFileStore(),
    fileUploader: createFakeFileUploader(),
    EditorSurface: FakeEditorSurface,
    DateTimePicker: FakeDateTimePicker,
  };
}
