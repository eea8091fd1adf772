export interface NoteScorer {
  name: string;
}
