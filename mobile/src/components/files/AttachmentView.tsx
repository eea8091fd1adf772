import { fileRoutes, getFileId } from '@hearthline/contracts/files/routes';
import type { StoredFile } from '@hearthline/contracts/files/schemas';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAdapters } from '../../context/environment';
import { Icon } from '../../design-system/Icon';
import { usePalette } from '../../design-system/palette';
import { radii } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { useFileExport } from '../../hooks/file-export';
import { FileSummary } from './FileSummary';
import { ImageViewer } from './ImageViewer';
import { StoredImage } from './StoredImage';

const THUMBNAIL_ASPECT_RATIO = 3 / 2;

function ImageAttachment({ file }: { file: StoredFile }): ReactNode {
  const palette = usePalette();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`Open ${file.name}`}
        onPress={() => setIsViewerOpen(true)}
        style={{
          width: '100%',
          aspectRatio: THUMBNAIL_ASPECT_RATIO,
          borderRadius: radii.input,
          backgroundColor: palette.recessed,
          overflow: 'hidden',
        }}
      >
        <StoredImage file={file} contentFit="cover" />
      </Touchable>
      {isViewerOpen && <ImageViewer file={file} onDismiss={() => setIsViewerOpen(false)} />}
    </>
  );
}

function PdfAttachment({ file }: { file: StoredFile }): ReactNode {
  const palette = usePalette();
  const { fileSharing } = useAdapters();
  const [wasOpened, setWasOpened] = useState(false);
  // iOS chooses the viewer by the file name's extension.
  const fileName = `${file.name.replace(/\.pdf$/i, '')}.pdf`;
  const download = useFileExport(fileRoutes.downloadFile, { fileName, mimeType: file.mimeType });
  // The system's viewer needs an unencrypted copy, which is deleted when the user leaves the screen.
  useEffect(
    () => (wasOpened ? fileSharing.deleteSharedFiles : undefined),
    [wasOpened, fileSharing],
  );

  return (
    <Touchable
      label={`Open ${file.name}`}
      onPress={() => {
        setWasOpened(true);
        download.submit({ params: { id: getFileId(file.url) } });
      }}
    >
      <FileSummary
        file={file}
        trailing={
          download.isPending ? (
            <ActivityIndicator color={palette.primary} />
          ) : (
            <Icon name="open-in-new" color="secondary" />
          )
        }
      />
    </Touchable>
  );
}

/** A photo's thumbnail or a PDF's summary, as wide as its parent. A tap opens the file. */
export function AttachmentView({ file }: { file: StoredFile }): ReactNode {
  // The key resets the state when a list recycles this view for another file.
  return file.mimeType === 'application/pdf' ? (
    <PdfAttachment key={file.url} file={file} />
  ) : (
    <ImageAttachment key={file.url} file={file} />
  );
}
