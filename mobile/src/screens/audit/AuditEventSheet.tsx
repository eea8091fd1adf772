import { ACTION_TEXTS } from '@hearthline/contracts/audit/action-texts';
import { listAuditDetails } from '@hearthline/contracts/audit/details';
import { ENTITY_TEXTS } from '@hearthline/contracts/audit/entity-texts';
import type { AuditEvent } from '@hearthline/contracts/audit/schemas';
import { describeAuditEvent } from '@hearthline/contracts/audit/sentences';
import type { AuditEntity } from '@hearthline/contracts/audit/vocabulary';
import { formatDate, formatTime } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { BottomSheet } from '../../components/shared/BottomSheet';
import { ContentCard, RowGroup } from '../../components/shared/ContentCard';
import { DetailRow } from '../../components/shared/DetailRow';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import { AuditEventIcon } from './AuditEventRow';

const RECORD_PATHS: Partial<Record<AuditEntity, string>> = {
  user: '/users',
  employee: '/employees',
  client: '/clients',
  shift: '/shifts',
  note: '/notes',
  credential: '/credentials',
  policy: '/policies',
  obligation: '/obligations',
};

export function AuditEventSheet({
  event,
  onDismiss,
}: {
  event: AuditEvent;
  onDismiss(): void;
}): ReactNode {
  const entityLabel = ENTITY_TEXTS[event.entity].label;
  const basePath = event.recordName ? RECORD_PATHS[event.entity] : undefined;

  function openRecord(): void {
    onDismiss();
    router.push(`${basePath}/${event.entityId}`);
  }

  return (
    <BottomSheet
      title={ACTION_TEXTS[event.action].label}
      subtitle={`${formatDate(event.at)} at ${formatTime(event.at)}`}
      onDismiss={onDismiss}
      actions={
        basePath && (
          <ActionButton
            label={`Open ${entityLabel.toLowerCase()}`}
            variant="tonal"
            onPress={openRecord}
          />
        )
      }
    >
      <Row gap="md">
        <AuditEventIcon event={event} />
        <AppText variant="bodyStrong" grow>
          {describeAuditEvent(event)}
        </AppText>
      </Row>
      <RowGroup>
        <DetailRow label="Record type" value={entityLabel} />
        {listAuditDetails(event).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </RowGroup>
      {event.reason ? (
        <ContentCard gap="xs">
          <AppText color="secondary">Reason given</AppText>
          <AppText>{event.reason}</AppText>
        </ContentCard>
      ) : null}
    </BottomSheet>
  );
}
