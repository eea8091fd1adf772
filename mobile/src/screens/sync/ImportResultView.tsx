import { formatCount } from '@hearthline/contracts/format';
import { IMPORT_KIND_DEFINITIONS, type ImportKind } from '@hearthline/contracts/sync/kinds';
import type { ImportResult } from '@hearthline/contracts/sync/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '../../components/navigation/actions';
import { ActionButton } from '../../components/shared/ActionButton';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { ContentCard } from '../../components/shared/ContentCard';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { StateMessage } from '../../components/shared/StateMessage';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useHome } from '../../hooks/home';
import { IMPORT_KIND_GUIDES } from './import-kind-guides';
import { RecordCountTiles } from './RecordCountTiles';
import { RowErrorsCard } from './RowErrorsCard';

interface ImportResultViewProps {
  kind: ImportKind;
  result: ImportResult;
  onPickFile(): void;
}

export function ImportResultView({ kind, result, onPickFile }: ImportResultViewProps): ReactNode {
  const { label, recordName } = IMPORT_KIND_DEFINITIONS[kind];
  const isSettingUp = useHome().data?.setupProgress?.hasShifts === false;
  const nextKind = isSettingUp ? IMPORT_KIND_GUIDES[kind].nextKind : undefined;
  return (
    <ScreenLayout
      title={`Import ${label}`}
      actionBar={
        <ButtonRow>
          {!nextKind && <ActionButton label="Another file" variant="tonal" onPress={onPickFile} />}
          <ActionButton label="Done" variant={nextKind ? 'tonal' : 'primary'} onPress={goBack} />
          {nextKind && (
            <ActionButton
              label={`Next: ${IMPORT_KIND_DEFINITIONS[nextKind].label}`}
              onPress={() => router.replace(`/imports/${nextKind}`)}
            />
          )}
        </ButtonRow>
      }
    >
      <ScreenScroll>
        <StateMessage
          icon="check"
          hue={STATUS_HUES.done}
          title={`${formatCount(result.validRowCount, recordName)} imported`}
          hint={
            result.errorCount > 0
              ? `${formatCount(result.errorCount, 'row was', 'rows were')} left out.`
              : 'Every row in the file was read.'
          }
        />
        <ContentCard>
          <RecordCountTiles counts={result} />
        </ContentCard>
        <RowErrorsCard errors={result.errors} errorCount={result.errorCount} />
      </ScreenScroll>
    </ScreenLayout>
  );
}
