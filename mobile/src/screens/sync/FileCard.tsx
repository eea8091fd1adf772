import { formatFileSize } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useCardStyle } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { sizes } from '../../design-system/tokens';
import type { FileImport } from './use-file-import';

interface FileCardProps {
  fileImport: FileImport<unknown, unknown>;
  onChangeFile(): void;
}

/** The picked file, with the progress of its preview or import. */
export function FileCard({
  fileImport: { file, isPreviewing, isImporting },
  onChangeFile,
}: FileCardProps): ReactNode {
  const cardStyle = useCardStyle();
  if (!file) return null;

  const isBusy = isImporting || isPreviewing;
  const activity = isImporting ? 'Importing…' : 'Checking every row…';
  return (
    <View style={cardStyle}>
      <RecordRow
        leading={<TintedIcon name="file-table-outline" />}
        title={file.name}
        subtitle={isBusy ? activity : formatFileSize(file.size)}
        action={
          <RowButton
            label="Change"
            accessibilityLabel="Change file"
            disabled={isImporting}
            onPress={onChangeFile}
          />
        }
      />
      {isBusy && (
        <View style={{ height: sizes.edge }}>
          <ProgressBar indeterminate aria-label={activity} />
        </View>
      )}
    </View>
  );
}
