import { formatCents, formatDateTime } from '@hearthline/contracts/format';
import type { ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { DetailRow } from '../../components/shared/DetailRow';
import { StatusTag } from '../../components/shared/StatusTag';
import { STATUS_HUES } from '../../design-system/status-hues';

export function ShiftBillingCard({ shift }: { shift: ShiftDetail }): ReactNode {
  const { billRateCents, payerName, processedAt } = shift;
  if (billRateCents === undefined && !payerName && !processedAt) return null;
  return (
    <RowGroup>
      {billRateCents !== undefined && (
        <DetailRow
          label="Amount"
          value={
            billRateCents === null ? (
              <StatusTag label="Rate missing" hue={STATUS_HUES.missing} />
            ) : (
              formatCents(billRateCents)
            )
          }
        />
      )}
      {payerName ? <DetailRow label="Payer" value={payerName} /> : null}
      {processedAt ? <DetailRow label="Processed on" value={formatDateTime(processedAt)} /> : null}
    </RowGroup>
  );
}
