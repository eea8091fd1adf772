import type { Obligation } from '@hearthline/contracts/compliance/obligation-schemas';
import { useState, type ReactNode } from 'react';
import { AttachmentView } from '../../../components/files/AttachmentView';
import { ContentCard } from '../../../components/shared/ContentCard';
import { RowButton } from '../../../components/shared/RowButton';
import { AppText } from '../../../design-system/AppText';
import { CompletionSheet } from './CompletionSheet';

export function EvidenceCard({ obligation }: { obligation: Obligation }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const { evidenceNote, evidenceFile } = obligation;
  const hasEvidence = Boolean(evidenceNote ?? evidenceFile);
  const actionLabel = hasEvidence ? 'Edit' : 'Add';
  return (
    <ContentCard
      title="Evidence"
      accessory={
        obligation.status === 'done' && (
          <RowButton
            label={actionLabel}
            accessibilityLabel={`${actionLabel} evidence`}
            requiresConnection
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      {evidenceNote && <AppText selectable>{evidenceNote}</AppText>}
      {evidenceFile && <AttachmentView file={evidenceFile} />}
      {!hasEvidence && (
        <AppText color="secondary">
          None yet. A note or a photo here goes into the survey binder.
        </AppText>
      )}
      {isEditing && (
        <CompletionSheet obligation={obligation} onDismiss={() => setIsEditing(false)} />
      )}
    </ContentCard>
  );
}
