import type { StoredFile } from '@hearthline/contracts/files/schemas';
import { formatFileSize } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Column, Row, useHasLargeText } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { radii } from '../../design-system/tokens';
import { ProgressBar } from '../charts/ProgressBar';
import { TintedIcon } from '../shared/TintedIcon';

interface FileSummaryProps {
  file: Omit<StoredFile, 'url'>;
  /** 0 to 1, during an upload. */
  uploadProgress?: number;
  /** Buttons or an icon at the end. */
  trailing?: ReactNode;
}

/** A file's icon, name and size. It takes a `LocalFile` or a `StoredFile`. */
export function FileSummary({ file, uploadProgress, trailing }: FileSummaryProps): ReactNode {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const isPdf = file.mimeType === 'application/pdf';
  return (
    <Row
      gap="md"
      padding="md"
      style={{ backgroundColor: palette.recessed, borderRadius: radii.input }}
    >
      {!hasLargeText && (
        <TintedIcon name={isPdf ? 'file-document-outline' : 'image-outline'} isFilled />
      )}
      <Column gap="xxs" style={{ flexGrow: 1, flexShrink: 1 }}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText variant="label" color="secondary" tabular>
          {uploadProgress === undefined
            ? `${isPdf ? 'PDF' : 'Photo'} · ${formatFileSize(file.size)}`
            : `Uploading… ${Math.round(uploadProgress * 100)}%`}
        </AppText>
        {uploadProgress !== undefined && <ProgressBar fraction={uploadProgress} />}
      </Column>
      {trailing}
    </Row>
  );
}
