import { useState, type ReactNode } from 'react';
import { Column, Row } from '../../design-system/layout';
import { FieldFrame } from '../form/FieldFrame';
import { ActionButton } from '../shared/ActionButton';
import { RowButton } from '../shared/RowButton';
import { AttachmentPickerSheet } from './AttachmentPickerSheet';
import { AttachmentView } from './AttachmentView';
import { FileSummary } from './FileSummary';
import type { AttachmentState } from './use-attachment';

interface AttachmentFieldProps {
  label: string;
  hint?: string;
  attachment: AttachmentState;
}

export function AttachmentField({ label, hint, attachment }: AttachmentFieldProps): ReactNode {
  const { storedFile, upload, errorMessage, startUpload, removeFile } = attachment;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={errorMessage}>
      {(upload ?? storedFile) ? (
        <Column gap="xs">
          {upload && <FileSummary file={upload.file} uploadProgress={upload.progress} />}
          {storedFile && <AttachmentView file={storedFile} />}
          <Row gap="sm" wrap>
            {upload?.errorMessage ? (
              <RowButton
                label="Retry"
                accessibilityLabel="Retry upload"
                onPress={() => startUpload(upload.file)}
              />
            ) : null}
            {storedFile && (
              <RowButton
                label="Replace"
                accessibilityLabel="Replace file"
                requiresConnection
                onPress={() => setIsPickerOpen(true)}
              />
            )}
            <RowButton
              label="Remove"
              accessibilityLabel="Remove file"
              hue="slate"
              onPress={removeFile}
            />
          </Row>
        </Column>
      ) : (
        <ActionButton
          label="Add photo or PDF"
          variant="tonal"
          icon="camera-plus-outline"
          requiresConnection
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <AttachmentPickerSheet onPick={startUpload} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </FieldFrame>
  );
}
