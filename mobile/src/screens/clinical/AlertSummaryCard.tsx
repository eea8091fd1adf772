import type { AlertSummary } from '@hearthline/contracts/clinical/schemas';
import type { ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';

export function AlertSummaryCard({ summary }: { summary: AlertSummary }): ReactNode {
  const name = summary.firstClientName ?? '';
  const nameIndex = summary.text.indexOf(name);
  return (
    <ContentCard gap="sm">
      <Row gap="sm">
        <TintedIcon size="sm" name="stethoscope" />
        <AppText variant="heading" role="heading">
          Summary
        </AppText>
      </Row>
      <AppText>
        {summary.text.slice(0, nameIndex)}
        <AppText variant="bodyStrong">{name}</AppText>
        {summary.text.slice(nameIndex + name.length)}
      </AppText>
    </ContentCard>
  );
}
