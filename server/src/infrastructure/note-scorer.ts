import type { AlertSeverity } from '@hearthline/contracts/clinical/rules';
import type { RubricElement } from '@hearthline/contracts/clinical/schemas';

/** A scorer that has not answered by then must reject. */
export const SCORING_TIMEOUT_MS = 30_000;

export interface ScoringRequest {
  /** Without the client's name, phone numbers, emails and SSNs. */
  text: string;
  authorType: 'nurse' | 'aide';
  /** Whether the text repeats the client's previous note. */
  isCopied: boolean;
  /** The severity of the most severe risk to the client that the note describes. */
  riskSeverity: AlertSeverity | undefined;
}

export interface NoteScore {
  /** A whole number from 0 to 100. */
  score: number;
  findings: string[];
  rubricElements: RubricElement[];
}

export interface NoteScorer {
  /** Shown beside each score. */
  name: string;
  scoreNote(request: ScoringRequest): Promise<NoteScore>;
}
