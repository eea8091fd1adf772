import { formatCount, formatNumber } from '@hearthline/contracts/format';
import type { ImportSource } from '@hearthline/contracts/sync/history';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { ContentCard } from '../../components/shared/ContentCard';
import { StatusTag } from '../../components/shared/StatusTag';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';

const INITIAL_VISIBLE_COUNT = 5;
const MORE_COUNT = 50;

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
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  if (errorCount === 0) return null;

  const isFile = source === 'file';
  const hasHiddenErrors = visibleCount < errors.length;
  return (
    <ContentCard title={formatCount(errorCount, 'row error')}>
      {errors.slice(0, visibleCount).map(({ rowNumber, message }, index) => (
        <Row key={index} accessible gap="sm" align="flex-start">
          <StatusTag
            label={`Row ${formatNumber(isFile ? rowNumber : rowNumber + 1)}`}
            hue={STATUS_HUES.failed}
          />
          <AppText grow>{message}</AppText>
        </Row>
      ))}
      {hasHiddenErrors && (
        <ActionButton
          label="Show more"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + MORE_COUNT)}
        />
      )}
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
