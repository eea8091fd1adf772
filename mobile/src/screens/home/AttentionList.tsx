import type { AttentionItem, AttentionKind } from '@hearthline/contracts/home/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { Section } from '../../components/shared/Section';
import { TintedIcon } from '../../components/shared/TintedIcon';
import type { IconName } from '../../design-system/Icon';
import type { Hue } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';

const KIND_APPEARANCES: Record<AttentionKind, { icon: IconName; hue: Hue }> = {
  stat_message: { icon: 'alarm-light-outline', hue: STATUS_HUES.stat },
  high_alert: { icon: 'alert-outline', hue: STATUS_HUES.high },
  expired_credential: { icon: 'card-account-details-outline', hue: STATUS_HUES.expired },
  expiring_credential: { icon: 'card-account-details-outline', hue: STATUS_HUES.expiring },
  pending_credential: { icon: 'card-account-details-outline', hue: STATUS_HUES.pending },
  overdue_obligation: { icon: 'clipboard-alert-outline', hue: STATUS_HUES.overdue },
  low_note_score: { icon: 'file-document-alert-outline', hue: STATUS_HUES.medium },
  missed_visit: { icon: 'calendar-remove-outline', hue: STATUS_HUES.missed_visit },
  open_shift: { icon: 'calendar-alert-outline', hue: STATUS_HUES.open },
  shift_exception: { icon: 'clock-alert-outline', hue: STATUS_HUES.late_clock_in },
};

export function AttentionList({ items }: { items: AttentionItem[] }): ReactNode {
  return (
    <Section title="Needs attention">
      <RowGroup>
        {items.length === 0 && (
          <RecordRow
            leading={<TintedIcon name="check" hue={STATUS_HUES.done} />}
            title="You’re all caught up"
            subtitle="Anything urgent will show up here."
          />
        )}
        {items.map(({ id, kind, title, detail, path }) => {
          const { icon, hue } = KIND_APPEARANCES[kind];
          return (
            <RecordRow
              key={`${kind} ${id}`}
              leading={<TintedIcon name={icon} hue={hue} />}
              title={title}
              subtitle={detail}
              edgeHue={hue}
              onPress={() => router.navigate(path)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
