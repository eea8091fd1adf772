import type { RequirementSummary } from '@hearthline/contracts/compliance/requirement-schemas';
import { LICENSE_TYPE_LABELS } from '@hearthline/contracts/compliance/vocabulary';
import { formatCount } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../../components/shared/ContentCard';
import { NoticeBanner } from '../../../components/shared/NoticeBanner';
import { RecordRow } from '../../../components/shared/RecordRow';
import { TintedIcon } from '../../../components/shared/TintedIcon';
import { usePermission } from '../../../context/account';
import { useStateName } from '../use-state-name';

export function CatalogSetupRows({ summary }: { summary: RequirementSummary }): ReactNode {
  const stateName = useStateName();
  const canSetLicenses = usePermission('agency.manage');
  const licenseText = summary.licenseTypes.map((type) => LICENSE_TYPE_LABELS[type]).join(', ');
  return (
    <>
      {!summary.hasStateEntries && (
        <NoticeBanner
          hue="amber"
          icon="information-outline"
          title={`No ${stateName} entries`}
          message="The starter list has none for your state and license types, so it shows the federal ones. Add your state’s rules yourself."
        />
      )}
      <RowGroup>
        <RecordRow
          leading={<TintedIcon name="certificate-outline" />}
          title="License types"
          subtitle={licenseText || 'Not chosen, so every rule shows'}
          onPress={canSetLicenses ? () => router.push('/license-types') : undefined}
        />
        {summary.counts.adoptable > 0 && (
          <RecordRow
            leading={<TintedIcon name="calendar-sync-outline" />}
            title="Set up recurring deadlines"
            subtitle={`${formatCount(summary.counts.adoptable, 'requirement')} without a due date`}
            onPress={() => router.push('/requirements/adopt')}
          />
        )}
      </RowGroup>
    </>
  );
}
