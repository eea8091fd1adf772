import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import type { NoteDetail } from '@hearthline/contracts/clinical/schemas';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { useApiMutation } from '../../hooks/api';
import { OverrideScoreSheet } from './OverrideScoreSheet';

export function NoteActions({ note }: { note: NoteDetail }): ReactNode {
  const [isOverriding, setIsOverriding] = useState(false);
  const review = useApiMutation(clinicalRoutes.reviewNote, { successMessage: 'Note reviewed' });
  const retry = useApiMutation(clinicalRoutes.retryScoring, { successMessage: 'Scoring again' });
  const params = { id: note.id };
  return (
    <>
      <ButtonRow>
        <ActionButton
          label="Override"
          variant="tonal"
          requiresConnection
          onPress={() => setIsOverriding(true)}
        />
        {note.status === 'scored' && (
          <ActionButton
            label="Mark reviewed"
            requiresConnection
            isPending={review.isPending}
            onPress={() => review.submit({ params })}
          />
        )}
        {note.status === 'failed' && (
          <ActionButton
            label="Retry"
            icon="refresh"
            requiresConnection
            isPending={retry.isPending}
            onPress={() => retry.submit({ params })}
          />
        )}
      </ButtonRow>
      {isOverriding && <OverrideScoreSheet note={note} onDismiss={() => setIsOverriding(false)} />}
    </>
  );
}
