import type { NoteScorer } from '../../../infrastructure/note-scorer';
import type { Settings } from '../../../settings';

type NoteModelSettings = Pick<
  Settings,
  'NOTE_MODEL_URL' | 'NOTE_MODEL_NAME' | 'NOTE_MODEL_API_KEY'
>;

export function createNoteScorer(settings: NoteModelSettings): NoteScorer {
  return { name: settings.NOTE_MODEL_NAME ?? 'rubric' };
}
