import { readFileSync } from 'node:fs';
import { PASSING_SCORE } from '@hearthline/contracts/clinical/rules';
import { DEFAULT_VITAL_THRESHOLDS } from '@hearthline/contracts/clinical/vitals';
import { normalizeText } from '@hearthline/contracts/search';
import { detectRisks } from '@hearthline/server/modules/clinical/risks/detect-risks';
import { rubricScorer } from '@hearthline/server/modules/clinical/scoring/rubric-scorer';
import { buildScoringRequest } from '@hearthline/server/modules/clinical/scoring/scoring-request';
import { z } from 'zod';

const labelledNoteSchema = z.object({
  id: z.string(),
  clientName: z.string(),
  discipline: z.string(),
  text: z.string(),
  /** Absent for an excerpt, which has no meaningful score. */
  expectedScoreRange: z.enum(['pass', 'fail']).optional(),
  expectedAlertKinds: z.array(z.string()),
  nameMentions: z.array(z.string()).default([]),
  expectedRxcui: z.string().nullish(),
});
type LabelledNote = z.infer<typeof labelledNoteSchema>;

export const MEASURES = [
  'score side',
  'alert recall',
  'alert precision',
  'RxNorm code',
  'name removal',
] as const;

/** One comparison of a result with its label. */
interface Check {
  noteId: string;
  measure: (typeof MEASURES)[number];
  isCorrect: boolean;
  detail: string;
}

/** The labelled mentions, and the parts of the legal name, that are still in `redactedText`. */
function listLeakedNames(note: LabelledNote, redactedText: string): string[] {
  const words = ` ${normalizeText(redactedText)} `;
  const nameParts = normalizeText(note.clientName)
    .split(' ')
    .filter((part) => part.length > 1);
  return [...nameParts, ...note.nameMentions.map(normalizeText)].filter(
    (name) => words.includes(` ${name} `) || words.includes(` ${name}s `),
  );
}

async function checkNote(note: LabelledNote): Promise<Check[]> {
  const findings = detectRisks(note.text, note.clientName, DEFAULT_VITAL_THRESHOLDS);
  const request = buildScoringRequest({ ...note, findings });
  const { score, rubricElements } = await rubricScorer.scoreNote(request);
  const checks: Check[] = [];
  const addCheck = (measure: Check['measure'], isCorrect: boolean, detail: string): void => {
    checks.push({ noteId: note.id, measure, isCorrect, detail });
  };

  const scoreRange = score >= PASSING_SCORE ? 'pass' : 'fail';
  const elements = rubricElements.map(({ key, points }) => `${key} ${points}`).join(', ');
  if (note.expectedScoreRange) {
    addCheck('score side', scoreRange === note.expectedScoreRange, `scored ${score} (${elements})`);
  }
  for (const kind of note.expectedAlertKinds) {
    addCheck(
      'alert recall',
      findings.some((finding) => finding.kind === kind),
      kind,
    );
  }
  for (const { kind, detail } of findings) {
    addCheck('alert precision', note.expectedAlertKinds.includes(kind), `${kind} from “${detail}”`);
  }
  if (note.expectedRxcui) {
    const rxcui = findings.find(({ medication }) => medication)?.medication?.rxcui;
    addCheck(
      'RxNorm code',
      rxcui === note.expectedRxcui,
      `${rxcui}, expected ${note.expectedRxcui}`,
    );
  }
  const leakedNames = listLeakedNames(note, request.text);
  addCheck('name removal', leakedNames.length === 0, leakedNames.join(', '));
  return checks;
}

/** Runs risk detection, redaction and the rubric on each note of the JSONL files. */
export async function evaluateNoteFiles(paths: (string | URL)[]): Promise<Check[]> {
  const notes = paths
    .flatMap((path) => readFileSync(path, 'utf8').split('\n'))
    .filter((line) => line.trim() !== '')
    .map((line) => labelledNoteSchema.parse(JSON.parse(line)));
  return (await Promise.all(notes.map(checkNote))).flat();
}
