import { ACTION_TEXTS } from '@hearthline/contracts/audit/action-texts';
import { ENTITY_TEXTS } from '@hearthline/contracts/audit/entity-texts';
import type { AuditFilter } from '@hearthline/contracts/audit/schemas';
import { formatDate } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { StatusTag } from '../../components/shared/StatusTag';
import { Row } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { sizes, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { useUserName } from './UserInput';

interface AppliedFiltersProps {
  filter: AuditFilter;
  onChange(filter: AuditFilter): void;
}

/** One tag per applied filter. Pressing a tag removes its filter. */
export function AppliedFilters({ filter, onChange }: AppliedFiltersProps): ReactNode {
  const labels: Record<keyof AuditFilter, string | undefined> = {
    userId: useUserName(filter.userId),
    action: filter.action && ACTION_TEXTS[filter.action].label,
    entity: filter.entity && ENTITY_TEXTS[filter.entity].label,
    from: filter.from && `From ${formatDate(filter.from)}`,
    to: filter.to && `To ${formatDate(filter.to)}`,
  };
  return (
    <Row wrap style={{ columnGap: spacing.sm, marginVertical: -spacing.sm }}>
      {Object.entries(labels).map(
        ([name, label]) =>
          label && (
            <Touchable
              key={name}
              label={`Remove filter: ${label}`}
              style={{ minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' }}
              onPress={() => onChange({ ...filter, [name]: undefined })}
            >
              <StatusTag label={label} hue={STATUS_HUES.selected} icon="close" />
            </Touchable>
          ),
      )}
    </Row>
  );
}
