import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.7,
  // iOS converts HEIC to JPEG, which older Android phones can display.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export interface PickedFile {
  name: string;
  size: number;
  /** Can be appended to a `FormData`. */
  blob: Blob;
  /** Deletes the app's copy of the file. */
  discard(): void;
}

/** A picker resolves to undefined when the user cancels. */
export interface FilePicker {
  pickDocument(): Promise<PickedFile | undefined>;
  /** The system's photo picker, which needs no permission. */
  pickPhoto(): Promise<PickedFile | undefined>;
  /** Resolves to whether the permission is granted. Call it before `takePhoto`. */
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedFile | undefined>;
  openPermissionSettings(): Promise<void>;
}

function toPickedFile(uri: string, name: string): PickedFile {
  // Pickers do not always report a size, and Expo's fetch takes a File but not a `{ uri }` part.
  const file = new File(uri);
  return {
    name,
    size: file.size,
    blob: file,
    discard() {
      if (file.exists) file.delete();
    },
  };
}

function toPickedPhoto({ assets }: ImagePickerResult): PickedFile | undefined {
  const uri = assets?.[0]?.uri;
  return uri === undefined ? undefined : toPickedFile(uri, `Photo${new File(uri).extension}`);
}

export const filePicker: FilePicker = {
  pickPhoto: async () => toPickedPhoto(await launchImageLibraryAsync(PHOTO_OPTIONS)),
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  takePhoto: async () => toPickedPhoto(await launchCameraAsync(PHOTO_OPTIONS)),
  openPermissionSettings: () => Linking.openSettings(),
  async pickDocument() {
    // Providers label a CSV with many types or none, so any file can be picked; the server checks its bytes.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    return asset && toPickedFile(asset.uri, asset.name);
  },
};
