import { modelName } from 'expo-device';
import type { ComponentType } from 'react';
import { protectAppSwitcher } from './app-switcher';
import { biometricStorage, type BiometricStorage } from './biometric-storage';
import { cipher, type Cipher } from './cipher';
import { DateTimePicker, type DateTimePickerProps } from './DateTimePicker';
import { EditorSurface, type EditorSurfaceProps } from './EditorSurface';
import { filePicker, type FilePicker } from './file-picker';
import { fileSharing, type FileSharing } from './file-sharing';
import { fileStore, type FileStore } from './file-store';
import { fileUploader, type FileUploader } from './file-uploader';
import { pushNotifications, type PushNotifications } from './push-notifications';
import { secureStorage, type SecureStorage } from './secure-storage';

/** The native capabilities that screens use through `useAdapters`. Import only types from device/. */
export interface Adapters {
  deviceName: string;
  secureStorage: SecureStorage;
  biometricStorage: BiometricStorage;
  cipher: Cipher;
  pushNotifications: PushNotifications;
  protectAppSwitcher(): Promise<void>;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStore: FileStore;
  fileUploader: FileUploader;
  EditorSurface: ComponentType<EditorSurfaceProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const deviceAdapters: Adapters = {
  deviceName: modelName ?? 'Phone',
  secureStorage,
  biometricStorage,
  cipher,
  pushNotifications,
  protectAppSwitcher,
  filePicker,
  fileSharing,
  fileStore,
  fileUploader,
  EditorSurface,
  DateTimePicker,
};
