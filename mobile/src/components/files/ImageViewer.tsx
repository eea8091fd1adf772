import type { StoredFile } from '@hearthline/contracts/files/schemas';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { spacing } from '../../design-system/tokens';
import { ModalPortal } from '../shared/ModalPortal';
import { RoundButton } from '../shared/RoundButton';
import { StoredImage } from './StoredImage';
import { ZoomView } from './ZoomView';

interface ImageViewerProps {
  file: StoredFile;
  onDismiss(): void;
}

/** Covers the screen while mounted. */
export function ImageViewer({ file, onDismiss }: ImageViewerProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalPortal>
      <Modal
        visible
        onDismiss={onDismiss}
        style={{ marginTop: 0, marginBottom: 0 }}
        contentContainerStyle={{
          // On iOS, Paper stretches its inner view for `height` but not for `flex`.
          height: '100%',
          backgroundColor: palette.page,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        }}
      >
        <Row gap="md" style={{ paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }}>
          <RoundButton icon="close" label="Close photo" onPress={onDismiss} />
          <AppText variant="heading" role="heading" numberOfLines={1} ellipsizeMode="middle" grow>
            {file.name}
          </AppText>
        </Row>
        <ZoomView>
          <StoredImage file={file} contentFit="contain" hasRetryButton />
        </ZoomView>
      </Modal>
    </ModalPortal>
  );
}
