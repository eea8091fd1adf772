import { cipher } from '@hearthline/mobile/src/device/cipher';
import type { Adapters } from '@hearthline/mobile/src/device/device-adapters';
import { fileUploader } from '@hearthline/mobile/src/device/file-uploader';
import { biometricStorage } from './biometric-storage';
import { DateTimePicker } from './DateTimePicker';
import { EditorSurface } from './EditorSurface';
import { filePicker } from './file-picker';
import { fileSharing } from './file-sharing';
import { fileStore } from './file-store';
import { pushNotifications } from './push-notifications';
import { secureStorage } from './secure-storage';

export const browserAdapters: Adapters = {
  deviceName: 'Browser preview',
  secureStorage,
  biometricStorage,
  cipher,
  pushNotifications,
  protectAppSwitcher: async () => undefined,
  filePicker,
  fileSharing,
  fileStore,
  fileUploader,
  EditorSurface,
  DateTimePicker,
};
