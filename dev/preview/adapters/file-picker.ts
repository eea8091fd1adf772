import type { FilePicker, PickedFile } from '@hearthline/mobile/src/device/file-picker';

function chooseFile(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && { name: file.name, size: file.size, blob: file, discard: () => undefined });
    };
    input.click();
  });
}

export const filePicker: FilePicker = {
  pickDocument: chooseFile,
  pickPhoto: chooseFile,
  // The preview has no camera, so it shows the prompt for a denied permission.
  requestCameraPermission: async () => false,
  takePhoto: chooseFile,
  openPermissionSettings: async () => undefined,
};
