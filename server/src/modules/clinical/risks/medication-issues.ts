import type { AnalyzedSentence } from '../text/context';
import type { Mention, MentionFinder } from '../text/mentions';
import {
  COMBINED_MEDICATIONS,
  INDIRECT_MEDICATION_ISSUE,
  MEDICATION_ISSUE,
  UNNAMED_MEDICATION_ISSUE,
} from '../vocabulary/medication-issues';
import { MEDICATIONS_BY_NAME, type Medication } from '../vocabulary/medications';
import { MEDICATION_TOPIC } from '../vocabulary/topics/medication-issues';
import type { Detection } from './finding';
import { isAnecdote } from './note-tone';

export const MEDICATION_CONCEPTS = [
  MEDICATION_ISSUE,
  UNNAMED_MEDICATION_ISSUE,
  COMBINED_MEDICATIONS,
  INDIRECT_MEDICATION_ISSUE,
  MEDICATION_TOPIC,
];

/** How many tokens from "missed two doses" the name of its medication can be. */
const MAX_NAME_DISTANCE = 12;

// A dose that a relative forgot to give, or that is always skipped, is still the client's issue.
const EXCLUDING_MODIFIERS = ['negated', 'hypothetical', 'unrealized', 'historical'] as const;
const LIST_WORDS = new Set([',', 'and', 'or', '/', '&', '+', 'her', 'his']);

function isHighRisk(medication: Medication | undefined): boolean {
  return medication !== undefined && medication.drugClass !== 'other';
}

/** A high-risk medication outranks others, and an ingredient outranks a class. */
function rankMedication(medication: Medication | undefined): number {
  return (isHighRisk(medication) ? 2 : 0) + (medication?.rxcui ? 1 : 0);
}

/** The medications in the mention or in a list that continues it; without any, the nearest one. */
function listMedications({ sentence: { tokens }, firstIndex, lastIndex }: Mention): Medication[] {
  const getMedication = (index: number): Medication | undefined =>
    MEDICATIONS_BY_NAME.get(tokens[index]?.word ?? '');

  const medications: Medication[] = [];
  for (let index = firstIndex; index <= lastIndex + MAX_NAME_DISTANCE; index += 1) {
    const medication = getMedication(index);
    if (medication) medications.push(medication);
    else if (index > lastIndex && !LIST_WORDS.has(tokens[index]?.word ?? '')) break;
  }
  if (medications.some(({ rxcui }) => rxcui)) return medications;

  const drugClass = medications[0]?.drugClass;
  for (let distance = 1; distance <= MAX_NAME_DISTANCE; distance += 1) {
    const nearest = getMedication(lastIndex + distance) ?? getMedication(firstIndex - distance);
    if (nearest && (!drugClass || nearest.drugClass === drugClass)) return [nearest];
  }
  return medications;
}

/** The medication of a note that names exactly one. */
function findOnlyMedication(sentences: AnalyzedSentence[]): Medication | undefined {
  const medications = new Set(
    sentences.flatMap(({ tokens }) =>
      tokens.flatMap(({ word }) => MEDICATIONS_BY_NAME.get(word) ?? []),
    ),
  );
  return medications.size === 1 ? [...medications][0] : undefined;
}

function formatMedicationName({ name, rxcui, drugClass }: Medication): string {
  return drugClass === 'insulin' && rxcui ? `insulin ${name}` : name;
}

/** Whether the mention starts and ends with two different names of one ingredient. */
function isDuplicateTherapy({ sentence: { tokens }, firstIndex, lastIndex }: Mention): boolean {
  const firstName = tokens[firstIndex]?.word ?? '';
  const lastName = tokens[lastIndex]?.word ?? '';
  const rxcui = MEDICATIONS_BY_NAME.get(firstName)?.rxcui;
  return (
    Boolean(rxcui) && firstName !== lastName && rxcui === MEDICATIONS_BY_NAME.get(lastName)?.rxcui
  );
}

/** Indirect wording is the fallback, since it is the least certain of which medication is meant. */
function findIssueMentions(findMentions: MentionFinder): Mention[] {
  const mentions = [
    ...findMentions(MEDICATION_ISSUE, EXCLUDING_MODIFIERS),
    ...findMentions(UNNAMED_MEDICATION_ISSUE, EXCLUDING_MODIFIERS).filter(
      (mention) => listMedications(mention).length > 0,
    ),
    ...findMentions(COMBINED_MEDICATIONS, EXCLUDING_MODIFIERS).filter(isDuplicateTherapy),
  ];
  return mentions.length > 0
    ? mentions
    : findMentions(INDIRECT_MEDICATION_ISSUE, EXCLUDING_MODIFIERS);
}

function buildDetection(sentences: AnalyzedSentence[], mentions: Mention[]): Detection {
  const onlyMedication = mentions.length > 0 ? findOnlyMedication(sentences) : undefined;
  const issues = mentions
    .flatMap((mention) => {
      const medications = listMedications(mention);
      return (medications.length > 0 ? medications : [onlyMedication]).map((medication) => ({
        mention,
        medication,
      }));
    })
    .sort((a, b) => rankMedication(b.medication) - rankMedication(a.medication));
  const medication = issues[0]?.medication;
  return {
    kind: 'medication_issue',
    severity: isHighRisk(medication) ? 'high' : 'medium',
    title: medication
      ? `Medication issue: ${formatMedicationName(medication)}`
      : 'Medication issue',
    medication,
    evidence: issues.map(({ mention }) => mention),
  };
}

export function detectMedicationIssue(
  sentences: AnalyzedSentence[],
  findMentions: MentionFinder,
): Detection {
  const mentions = findIssueMentions(findMentions);
  return buildDetection(sentences, isAnecdote(mentions, findMentions) ? [] : mentions);
}

export function detectMedicationTopic(
  sentences: AnalyzedSentence[],
  findMentions: MentionFinder,
): Detection {
  return buildDetection(sentences, findMentions(MEDICATION_TOPIC, EXCLUDING_MODIFIERS));
}
