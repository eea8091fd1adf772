import { hasPermission } from '@hearthline/contracts/permissions';
import { IMPORT_KIND_DEFINITIONS, IMPORT_KINDS } from '@hearthline/contracts/sync/kinds';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { RecordRow } from '../../components/shared/RecordRow';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAccount } from '../../context/account';
import { IMPORT_KIND_GUIDES } from './import-kind-guides';

export function ImportListScreen(): ReactNode {
  const { user } = useAccount();
  const kinds = IMPORT_KINDS.filter((kind) =>
    hasPermission(user, IMPORT_KIND_DEFINITIONS[kind].permission),
  );
  return (
    <ScreenLayout title="Import" subtitle="CSV and Excel files" permission="imports.use">
      <ScreenScroll>
        <RowGroup>
          {kinds.map((kind) => (
            <RecordRow
              key={kind}
              leading={<TintedIcon name={IMPORT_KIND_GUIDES[kind].icon} />}
              title={IMPORT_KIND_DEFINITIONS[kind].label}
              subtitle={IMPORT_KIND_GUIDES[kind].summary}
              onPress={() => router.push(`/imports/${kind}`)}
            />
          ))}
        </RowGroup>
        <NoticeBanner
          hue="indigo"
          icon="information-outline"
          message="You’ll see a preview before anything is saved. Importing the same file twice changes nothing."
        />
      </ScreenScroll>
    </ScreenLayout>
  );
}
