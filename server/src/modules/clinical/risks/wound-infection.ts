import { createMentionFinder, type AnalyzedSentence, type Mention } from '../text/context';
import { DEFINITE_INFECTION_SIGN, POSSIBLE_INFECTION_SIGNS, WOUND } from '../vocabulary/wounds';
import type { Detection } from './finding';

/** A wound's description is the sentence that names it and the next two. */
const DESCRIPTION_SENTENCE_COUNT = 3;
const MIN_POSSIBLE_SIGN_COUNT = 2;

const findWounds = createMentionFinder(WOUND, ['otherPerson']);
const findDefiniteSigns = createMentionFinder(DEFINITE_INFECTION_SIGN);
const possibleSignFinders = POSSIBLE_INFECTION_SIGNS.map((sign) => createMentionFinder(sign));

function findInfectionSigns(description: AnalyzedSentence[]): Mention[] {
  const possibleSigns = possibleSignFinders.flatMap((findSigns) =>
    findSigns(description).slice(0, 1),
  );
  return [
    ...findDefiniteSigns(description),
    ...(possibleSigns.length >= MIN_POSSIBLE_SIGN_COUNT ? possibleSigns : []),
  ];
}

export function detectWoundInfection(sentences: AnalyzedSentence[]): Detection {
  const evidence = sentences.flatMap((sentence, index) =>
    findWounds([sentence]).length > 0
      ? findInfectionSigns(sentences.slice(index, index + DESCRIPTION_SENTENCE_COUNT))
      : [],
  );
  return {
    kind: 'wound_infection',
    severity: 'medium',
    title: 'Signs of wound infection',
    evidence,
  };
}
