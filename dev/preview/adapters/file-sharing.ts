import type { FileSharing } from '@hearthline/mobile/src/device/file-sharing';

/** A download stands in for the share sheet. */
export const fileSharing: FileSharing = {
  deleteSharedFiles: () => undefined,
  async shareFile({ bytes, fileName, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
