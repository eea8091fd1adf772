import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { filePicker } from './file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 25_000_000, extension: '.jpg' })),
}));

test('the size comes from the file when the picker reports none', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/1', name: 'scan.pdf' }] });

  expect(await filePicker.pickDocument()).toMatchObject({ name: 'scan.pdf', size: 25_000_000 });
});

test('a cancelled photo picker gives no file', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickPhoto()).toBeUndefined();
});
