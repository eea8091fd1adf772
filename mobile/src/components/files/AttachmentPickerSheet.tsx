import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../context/environment';
import type { PickedFile } from '../../device/file-picker';
import { playResultHaptic } from '../../services/haptics';
import { ActionButton } from '../shared/ActionButton';
import { ActionRow } from '../shared/ActionRow';
import { BottomSheet } from '../shared/BottomSheet';
import { RowGroup } from '../shared/ContentCard';
import { NoticeBanner } from '../shared/NoticeBanner';
import { InvalidFileError, readPickedFile, type LocalFile } from './local-file';

const PICKER_FAILED_MESSAGE = 'Couldn’t open that. Try again, or choose another file.';

interface AttachmentPickerSheetProps {
  /** Called with an accepted file, before `onDismiss`. */
  onPick(file: LocalFile): void;
  onDismiss(): void;
}

/** Offers the camera, the photo library and files. It stays open to explain a refusal. */
export function AttachmentPickerSheet({
  onPick,
  onDismiss,
}: AttachmentPickerSheetProps): ReactNode {
  const { filePicker } = useAdapters();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const isPicking = useRef(false);
  useEffect(() => Keyboard.dismiss(), []);

  async function takePhoto(): Promise<PickedFile | undefined> {
    const isGranted = await filePicker.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? filePicker.takePhoto() : undefined;
  }

  async function pickFile(openPicker: () => Promise<PickedFile | undefined>): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    setErrorMessage(undefined);
    try {
      const pickedFile = await openPicker();
      if (!pickedFile) return;
      onPick(await readPickedFile(pickedFile));
      onDismiss();
    } catch (error) {
      playResultHaptic('error');
      setErrorMessage(error instanceof InvalidFileError ? error.message : PICKER_FAILED_MESSAGE);
    } finally {
      isPicking.current = false;
    }
  }

  return (
    <BottomSheet
      title="Attach"
      subtitle="A photo or a PDF, up to 20 MB"
      onDismiss={onDismiss}
      actions={
        isCameraDenied && (
          <ActionButton
            label="Open Settings"
            variant="tonal"
            icon="cog-outline"
            onPress={() => void filePicker.openPermissionSettings()}
          />
        )
      }
    >
      {errorMessage ? <NoticeBanner message={errorMessage} /> : null}
      {isCameraDenied && (
        <NoticeBanner
          hue="amber"
          icon="camera-off-outline"
          title="Camera access is off"
          message="Turn it on in Settings, or choose a photo or file instead."
        />
      )}
      <RowGroup>
        <ActionRow
          label="Take photo"
          icon="camera-outline"
          onPress={() => void pickFile(takePhoto)}
        />
        <ActionRow
          label="Choose photo"
          icon="image-outline"
          onPress={() => void pickFile(filePicker.pickPhoto)}
        />
        <ActionRow
          label="Choose file"
          icon="file-outline"
          onPress={() => void pickFile(filePicker.pickDocument)}
        />
      </RowGroup>
    </BottomSheet>
  );
}
