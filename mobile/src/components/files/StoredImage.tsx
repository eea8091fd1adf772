import type { StoredFile } from '@hearthline/contracts/files/schemas';
import { Image, type ImageContentFit } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useEnvironment } from '../../context/environment';
import { useSession } from '../../context/session';
import { AppText } from '../../design-system/AppText';
import { Icon } from '../../design-system/Icon';
import { Column } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { RowButton } from '../shared/RowButton';

interface StoredImageProps {
  file: StoredFile;
  contentFit: ImageContentFit;
  hasRetryButton?: boolean;
}

/** Fills its parent. Key it by `file.url` where the file can change. */
export function StoredImage({ file, contentFit, hasRetryButton }: StoredImageProps): ReactNode {
  const palette = usePalette();
  const uri = useEnvironment().apiUrl + file.url;
  const token = useSession().session?.token;
  const source = useMemo(
    () => ({ uri, headers: { authorization: `Bearer ${token}` } }),
    [uri, token],
  );
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <Column grow gap="sm" align="center" justify="center">
        <Icon name="image-off-outline" color="secondary" size="lg" />
        <AppText variant="label" color="secondary">
          Couldn’t load this photo
        </AppText>
        {hasRetryButton && <RowButton label="Retry" onPress={() => setStatus('loading')} />}
      </Column>
    );
  }
  return (
    <Column grow justify="center">
      {status === 'loading' && <ActivityIndicator aria-label="Loading" color={palette.primary} />}
      <Image
        source={source}
        accessibilityLabel={file.name}
        // The default policy writes the unencrypted image to a disk cache.
        cachePolicy="memory"
        contentFit={contentFit}
        // The viewer zooms, so it needs the full resolution.
        allowDownscaling={contentFit === 'cover'}
        style={StyleSheet.absoluteFill}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
    </Column>
  );
}
