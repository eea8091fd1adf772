import { formatNumber } from '@hearthline/contracts/format';
import type { RecordCounts } from '@hearthline/contracts/sync/schemas';
import type { ReactNode } from 'react';
import { SummaryTile } from '../../components/shared/SummaryTile';
import { Row } from '../../design-system/layout';

export function RecordCountTiles({ counts }: { counts: RecordCounts }): ReactNode {
  return (
    <Row gap="sm" align="stretch" wrap>
      <SummaryTile valueVariant="title" value={formatNumber(counts.createdCount)} label="New" />
      <SummaryTile valueVariant="title" value={formatNumber(counts.updatedCount)} label="Updated" />
      <SummaryTile
        valueVariant="title"
        value={formatNumber(counts.unchangedCount)}
        label="Unchanged"
      />
    </Row>
  );
}
