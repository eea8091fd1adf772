import type { ComponentType } from 'react';
import { DateTimePicker, type DateTimePickerProps } from './DateTimePicker';
import { filePicker, type FilePicker } from './file-picker';
import { secureStorage, type SecureStorage } from './secure-storage';

/** The native capabilities that screens use through `useAdapters`. Import only types from device/. */
export interface Adapters {
  secureStorage: SecureStorage;
  filePicker: FilePicker;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const deviceAdapters: Adapters = { secureStorage, filePicker, DateTimePicker };
