import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { SegmentedTabs } from '../../components/shared/SegmentedTabs';
import { Gutter } from '../../design-system/layout';
import { spacing } from '../../design-system/tokens';
import { ImportHistoryList } from './ImportHistoryList';
import { ImportSourceList } from './ImportSourceList';

const VIEW_OPTIONS = [
  { value: 'sources', label: 'Sources' },
  { value: 'history', label: 'History' },
] as const;

export function ImportListScreen(): ReactNode {
  const isHistory = useLocalSearchParams().view === 'history';
  return (
    <ScreenLayout title="Import" subtitle="Files and syncs" permission="imports.use">
      <Gutter style={{ paddingBottom: spacing.md }}>
        <SegmentedTabs
          options={VIEW_OPTIONS}
          value={isHistory ? 'history' : 'sources'}
          onChange={(view) => router.setParams({ view })}
        />
      </Gutter>
      {isHistory ? <ImportHistoryList /> : <ImportSourceList />}
    </ScreenLayout>
  );
}
