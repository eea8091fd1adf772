import type { CredentialReadiness } from '@hearthline/contracts/compliance/dashboard-schemas';
import { formatCount, formatNumber } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { openDrawerScreen } from '../../../components/navigation/actions';
import { ContentCard } from '../../../components/shared/ContentCard';
import { StatusTag } from '../../../components/shared/StatusTag';
import { AppText } from '../../../design-system/AppText';
import { Icon } from '../../../design-system/Icon';
import { Row } from '../../../design-system/layout';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { Touchable } from '../../../design-system/Touchable';

export function CredentialReadinessCard({
  readiness,
}: {
  readiness: CredentialReadiness;
}): ReactNode {
  const { employeeCount, readyEmployeeCount } = readiness;
  const caption = `of ${formatCount(employeeCount, 'employee')} with nothing expired or missing`;
  const tags = (['expired', 'missing', 'expiring'] as const).flatMap((status) => {
    const count = readiness[`${status}Count`];
    return count > 0 ? { label: `${formatNumber(count)} ${status}`, hue: STATUS_HUES[status] } : [];
  });
  return (
    <Touchable
      label={[
        `Credential readiness: ${readyEmployeeCount} ${caption}`,
        ...tags.map((tag) => tag.label),
      ].join(', ')}
      onPress={() => openDrawerScreen('/credentials')}
    >
      <ContentCard
        title="Credential readiness"
        accessory={<Icon name="chevron-right" color="outline" />}
      >
        <Row gap="md">
          <AppText variant="headline" tabular>
            {formatNumber(readyEmployeeCount)}
          </AppText>
          <AppText grow variant="label" color="secondary">
            {caption}
          </AppText>
        </Row>
        <ProgressBar fraction={readyEmployeeCount / employeeCount} />
        {tags.length > 0 && (
          <Row gap="sm" wrap>
            {tags.map((tag) => (
              <StatusTag key={tag.label} {...tag} />
            ))}
          </Row>
        )}
      </ContentCard>
    </Touchable>
  );
}
