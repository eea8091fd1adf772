import type { Adapters } from '@hearthline/mobile/src/device/device-adapters';
import { DateTimePicker } from './DateTimePicker';
import { filePicker } from './file-picker';
import { secureStorage } from './secure-storage';

export const browserAdapters: Adapters = { secureStorage, filePicker, DateTimePicker };
