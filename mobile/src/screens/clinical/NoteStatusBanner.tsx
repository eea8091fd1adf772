import type { NoteDetail } from '@hearthline/contracts/clinical/schemas';
import { formatDateTime } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { STATUS_HUES } from '../../design-system/status-hues';
import { describeRetries } from './note-labels';

const SAVED_MESSAGE = 'The note is saved and was checked for risks.';

export function NoteStatusBanner({ note }: { note: NoteDetail }): ReactNode {
  if (note.status === 'pending') {
    return (
      <NoticeBanner
        hue={STATUS_HUES.pending}
        icon="timer-sand"
        title="Waiting for a score"
        message={SAVED_MESSAGE}
      />
    );
  }
  if (note.status === 'failed') {
    return (
      <NoticeBanner
        hue={STATUS_HUES.failed}
        icon="sync-alert"
        title="Scoring failed"
        message={`${describeRetries(note)}. ${SAVED_MESSAGE}`}
      />
    );
  }
  if (!note.reviewedAt) return null;

  const reviewedAt = formatDateTime(note.reviewedAt);
  return (
    <NoticeBanner
      hue={STATUS_HUES.done}
      icon="check-circle-outline"
      title={`${note.overrideReason ? 'Overridden' : 'Reviewed'} by ${note.reviewedByName}`}
      message={note.overrideReason ? `${note.overrideReason}\n${reviewedAt}` : reviewedAt}
    />
  );
}
