import type { CredentialSummary } from '@hearthline/contracts/credentials/schemas';
import { formatNumber } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { RowGroup } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { spacing } from '../../design-system/tokens';

/** The share of employees with nothing expired or missing, and the way to the required types. */
export function ReadinessCard({ summary }: { summary: CredentialSummary }): ReactNode {
  const { employeeCount, readyEmployeeCount, hasRequirements } = summary;
  const fraction = readyEmployeeCount / employeeCount;
  return (
    <RowGroup>
      {employeeCount > 0 && (
        <Column accessible gap="sm" padding="lg">
          <Row wrap align="baseline" style={{ columnGap: spacing.sm }}>
            <AppText variant="headline" tabular>
              {formatNumber(readyEmployeeCount)} of {formatNumber(employeeCount)}
            </AppText>
            <AppText variant="label" color="secondary">
              employees up to date
            </AppText>
          </Row>
          <ProgressBar fraction={fraction} />
        </Column>
      )}
      <RecordRow
        leading={<TintedIcon name="format-list-checks" />}
        title="Required credentials"
        subtitle={hasRequirements ? undefined : 'Set them to see who is missing one'}
        onPress={() => router.push('/credential-requirements')}
      />
    </RowGroup>
  );
}
