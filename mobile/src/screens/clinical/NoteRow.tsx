import type { Note } from '@hearthline/contracts/clinical/schemas';
import { formatEmployeeName } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedCircle, TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import { describeRetries, formatWrittenAt, getNoteTag, getScoreHue } from './note-labels';

function ScoreBadge({ note }: { note: Note }): ReactNode {
  if (note.score === null) {
    return (
      <TintedIcon
        size="lg"
        name={note.status === 'failed' ? 'sync-alert' : 'timer-sand'}
        hue={getNoteTag(note).hue}
      />
    );
  }
  const hue = getScoreHue(note.score);
  return (
    <TintedCircle size="lg" hue={hue}>
      <AppText variant="heading" color={hue} tabular allowFontScaling={false}>
        {note.score}
      </AppText>
    </TintedCircle>
  );
}

export const NoteRow = memo(function NoteRow({
  note,
  today,
}: {
  note: Note;
  today: string;
}): ReactNode {
  const tag = getNoteTag(note);
  const writtenAt = formatWrittenAt(note.writtenAt, today);
  const retries = note.status === 'failed' ? describeRetries(note) : undefined;
  return (
    <RecordRow
      leading={<ScoreBadge note={note} />}
      title={note.clientName}
      subtitle={formatEmployeeName(note.employeeName, note.employeeDiscipline)}
      accessibilityDetail={`${writtenAt}, ${note.score === null ? (retries ?? 'no score') : `score ${note.score}`}`}
      tag={tag}
      edgeHue={retries ? tag.hue : undefined}
      onPress={() => router.push(`/notes/${note.id}`)}
    >
      <AppText variant="caption" color="secondary">
        {writtenAt}
      </AppText>
      {retries ? (
        <AppText variant="caption" color={tag.hue}>
          {retries}
        </AppText>
      ) : null}
    </RecordRow>
  );
});
