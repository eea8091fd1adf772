import type { ComponentType } from 'react';
import { DateTimePicker, type DateTimePickerProps } from './DateTimePicker';
import { EditorSurface, type EditorSurfaceProps } from './EditorSurface';
import { filePicker, type FilePicker } from './file-picker';
import { fileSharing, type FileSharing } from './file-sharing';
import { fileStore, type FileStore } from './file-store';
import { secureStorage, type SecureStorage } from './secure-storage';

/** The native capabilities that screens use through `useAdapters`. Import only types from device/. */
export interface Adapters {
  secureStorage: SecureStorage;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStore: FileStore;
  EditorSurface: ComponentType<EditorSurfaceProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const deviceAdapters: Adapters = {
  secureStorage,
  filePicker,
  fileSharing,
  fileStore,
  EditorSurface,
  DateTimePicker,
};
