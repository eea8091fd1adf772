import { SCORING_TIMEOUT_MS, type NoteScorer } from '../../../infrastructure/note-scorer';
import type { Settings } from '../../../settings';
import { createModelScorer } from './model-scorer';
import { rubricScorer } from './rubric-scorer';

type NoteModelSettings = Pick<
  Settings,
  'NOTE_MODEL_URL' | 'NOTE_MODEL_NAME' | 'NOTE_MODEL_API_KEY'
>;

export function createNoteScorer(settings: NoteModelSettings): NoteScorer {
  if (!settings.NOTE_MODEL_URL) return rubricScorer;
  return createModelScorer({
    url: settings.NOTE_MODEL_URL,
    // A server that hosts one model accepts any name.
    modelName: settings.NOTE_MODEL_NAME ?? 'default',
    apiKey: settings.NOTE_MODEL_API_KEY,
    timeoutMs: SCORING_TIMEOUT_MS,
  });
}
