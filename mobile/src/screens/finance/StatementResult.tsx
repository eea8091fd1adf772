import { formatMonthList } from '@hearthline/contracts/finance/labels';
import type { StatementSummary } from '@hearthline/contracts/finance/pnl-schemas';
import { financeRoutes } from '@hearthline/contracts/finance/routes';
import { formatCount } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiQuery } from '../../hooks/api';
import { RowErrorsCard } from '../sync/RowErrorsCard';
import { VarianceReport, VarianceSkeleton } from './VarianceReport';

/** What was imported, and the variance from its first month through its last. */
export function StatementResult({ summary }: { summary: StatementSummary }): ReactNode {
  const { months, validRowCount, errors, errorCount } = summary;
  const query = useApiQuery(financeRoutes.getPnl, {
    query: { from: months[0], to: months.at(-1) },
  });
  return (
    <ScreenScroll>
      <NoticeBanner
        hue={STATUS_HUES.done}
        icon="check-circle-outline"
        title={`${formatCount(validRowCount, 'row')} imported`}
        message={formatMonthList(months)}
      />
      <RowErrorsCard errors={errors} errorCount={errorCount} />
      <QueryBoundary query={query} skeleton={<VarianceSkeleton />}>
        {(pnl) => <VarianceReport pnl={pnl} />}
      </QueryBoundary>
    </ScreenScroll>
  );
}
