import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { Section } from '../../components/shared/Section';
import { StatusTag } from '../../components/shared/StatusTag';
import { useAgencyToday } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { Column, SplitRow } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';
import type { Person } from '../../hooks/people';
import { describeSyncTime } from './sync-time';

interface PersonFieldsProps {
  person: Person;
  fields: { label: string; value: string | null; isReadOnly: boolean }[];
}

/** A person's directory fields, each with a badge if it is synced. */
export function PersonFields({ person, fields }: PersonFieldsProps): ReactNode {
  const today = useAgencyToday();
  const { syncedAt, externalId } = person;
  const idFields = externalId ? [{ label: 'ID', value: externalId, isReadOnly: true }] : [];
  return (
    <Section
      title="Details"
      accessory={syncedAt ? describeSyncTime(syncedAt, today) : 'Added in Hearthline'}
    >
      <RowGroup>
        {[...fields, ...idFields].map(({ label, value, isReadOnly }) => (
          <SplitRow
            key={label}
            accessible
            style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}
          >
            <Column>
              <AppText variant="label" color="secondary">
                {label}
              </AppText>
              <AppText
                variant={value ? 'bodyStrong' : 'body'}
                color={value ? 'text' : 'secondary'}
                selectable
              >
                {value || 'Not set'}
              </AppText>
            </Column>
            {isReadOnly && (
              <StatusTag label="Read-only" hue={STATUS_HUES.read_only} icon="lock-outline" />
            )}
          </SplitRow>
        ))}
      </RowGroup>
      {syncedAt ? (
        <AppText variant="caption" color="secondary">
          Read-only fields come from your agency’s system. Change them there.
        </AppText>
      ) : null}
    </Section>
  );
}
