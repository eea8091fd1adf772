import type { NoteDetail } from '@hearthline/contracts/clinical/schemas';
import type { ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { useAgencyToday } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { usePalette } from '../../design-system/palette';
import { splitIntoSegments } from './evidence';
import { formatWrittenAt } from './note-labels';

export function NoteTextCard({ note }: { note: NoteDetail }): ReactNode {
  const palette = usePalette();
  const today = useAgencyToday();
  return (
    <ContentCard title="Visit note" accessory={formatWrittenAt(note.writtenAt, today)} gap="sm">
      <AppText selectable>
        {splitIntoSegments(note).map(({ start, end, hue }) =>
          hue ? (
            <AppText key={start} color={hue} style={{ backgroundColor: palette.hues[hue].tint }}>
              {note.text.slice(start, end)}
            </AppText>
          ) : (
            note.text.slice(start, end)
          ),
        )}
      </AppText>
    </ContentCard>
  );
}
