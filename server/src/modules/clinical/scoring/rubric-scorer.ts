import { RUBRIC_ELEMENT_KEYS, RUBRIC_SCORER_NAME } from '@hearthline/contracts/clinical/rules';
import type { NoteScore, NoteScorer, ScoringRequest } from '../../../infrastructure/note-scorer';
import { analyzeText, type AnalyzedSentence } from '../text/context';
import { createConceptSearch } from '../text/mentions';
import {
  DO_NOT_USE_ABBREVIATIONS,
  JUDGMENTAL_PHRASE,
  TEMPLATE_PLACEHOLDER,
  VAGUE_PHRASE,
} from '../vocabulary/deductions';
import { computeCredits, RUBRIC } from './rubric-elements';

interface Deduction {
  points: number;
  finding: string;
}

const ABBREVIATION_POINTS = 3;

// Each of these two keeps an otherwise complete note below the passing score.
const COPIED_NOTE: Deduction = {
  points: 35,
  finding: 'Describe this visit: most of the text repeats the client’s previous note',
};
const UNREPORTED_RISK: Deduction = {
  points: 25,
  finding:
    'Report a serious finding right away: the note describes one, and no call to a nurse or doctor',
};

const WORDING_RULES = [
  {
    concept: TEMPLATE_PLACEHOLDER,
    points: 10,
    maxCount: 1,
    advice: 'Fill in the template',
  },
  {
    concept: JUDGMENTAL_PHRASE,
    points: 5,
    maxCount: 2,
    advice: 'Describe behavior without judging it',
  },
  {
    concept: VAGUE_PHRASE,
    points: 4,
    maxCount: 5,
    advice: 'Say exactly what you saw',
  },
];

const searchWording = createConceptSearch(WORDING_RULES.map(({ concept }) => concept));

function listWordingDeductions(text: string, sentences: AnalyzedSentence[]): Deduction[] {
  const findMentions = searchWording(sentences);
  return WORDING_RULES.flatMap(({ concept, points, maxCount, advice }) => {
    const quotes = findMentions(concept, [])
      .filter(({ start }, index, mentions) => start >= (mentions[index - 1]?.end ?? 0))
      .map(({ start, end }) => text.slice(start, end));
    return [...new Set(quotes)]
      .slice(0, maxCount)
      .map((quote) => ({ points, finding: `${advice}: “${quote}”` }));
  });
}

function listAbbreviationDeductions(text: string): Deduction[] {
  return DO_NOT_USE_ABBREVIATIONS.flatMap(({ pattern, advice }) => {
    const quote = pattern.exec(text)?.[0];
    return quote ? { points: ABBREVIATION_POINTS, finding: `${advice}: “${quote}”` } : [];
  });
}

function sumPoints(items: { points: number }[]): number {
  return items.reduce((sum, { points }) => sum + points, 0);
}

async function scoreNote(request: ScoringRequest): Promise<NoteScore> {
  const { text, authorType, isCopied, riskSeverity } = request;
  const rubric = RUBRIC[authorType];
  const sentences = analyzeText(text);
  const credits = computeCredits(sentences, request);
  const rubricElements = RUBRIC_ELEMENT_KEYS.map((key) => {
    const { maxPoints } = rubric[key];
    return { key, points: Math.round(credits[key] * maxPoints), maxPoints };
  });
  const deductions = [
    ...(riskSeverity === 'high' && credits.follow_up === 0 ? [UNREPORTED_RISK] : []),
    ...(isCopied ? [COPIED_NOTE] : []),
    ...listWordingDeductions(text, sentences),
    ...listAbbreviationDeductions(text),
  ];
  const incompleteKeys = RUBRIC_ELEMENT_KEYS.filter(
    (key) => credits[key] < 1 && (key !== 'follow_up' || riskSeverity),
  );

  return {
    score: Math.max(0, sumPoints(rubricElements) - sumPoints(deductions)),
    findings: [
      ...deductions.map(({ finding }) => finding),
      ...incompleteKeys.map((key) => rubric[key].advice),
    ],
    rubricElements,
  };
}

/** Rule-based, and needs no network. */
export const rubricScorer: NoteScorer = { name: RUBRIC_SCORER_NAME, scoreNote };
