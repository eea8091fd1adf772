import { formatCount, formatNumber } from '@hearthline/contracts/format';
import type { ImportSource } from '@hearthline/contracts/sync/history';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import type { ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { StatusTag } from '../../components/shared/StatusTag';
import { useVisibleItems } from '../../components/shared/use-visible-items';
import { AppText } from '../../design-system/AppText';
import { Row, useHasLargeText } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';

const INITIAL_VISIBLE_COUNT = 5;

interface RowErrorsCardProps {
  errors: RowError[];
  /** Can exceed `errors.length`. */
  errorCount: number;
  /** In a sync, `rowNumber` is a record's index. */
  source?: ImportSource;
}

export function RowErrorsCard({
  errors,
  errorCount,
  source = 'file',
}: RowErrorsCardProps): ReactNode {
  const { visibleItems, moreButton } = useVisibleItems(errors, INITIAL_VISIBLE_COUNT);
  const hasLargeText = useHasLargeText();
  if (errorCount === 0) return null;

  const isFile = source === 'file';

  return (
    <ContentCard title={formatCount(errorCount, 'row error')}>
      {visibleItems.map(({ rowNumber, message }, index) => (
        <Row key={index} accessible gap="sm" align="flex-start" wrap={hasLargeText}>
          <StatusTag
            label={`Row ${formatNumber(isFile ? rowNumber : rowNumber + 1)}`}
            hue={STATUS_HUES.failed}
          />
          <AppText>{message}</AppText>
        </Row>
      ))}
      {moreButton}
      <AppText variant="label" color="secondary">
        {errorCount > errors.length ? `The first ${formatNumber(errors.length)} are listed. ` : ''}
        Rows with errors are left out.{' '}
        {isFile
          ? 'Fix them in the file and import it again.'
          : 'Fix them in the system they came from.'}
      </AppText>
    </ContentCard>
  );
}
