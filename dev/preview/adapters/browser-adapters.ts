import type { Adapters } from '@hearthline/mobile/src/device/device-adapters';
import { DateTimePicker } from './DateTimePicker';
import { EditorSurface } from './EditorSurface';
import { filePicker } from './file-picker';
import { fileSharing } from './file-sharing';
import { fileStore } from './file-store';
import { secureStorage } from './secure-storage';

export const browserAdapters: Adapters = {
  secureStorage,
  filePicker,
  fileSharing,
  fileStore,
  EditorSurface,
  DateTimePicker,
};
