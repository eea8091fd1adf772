import { PhraseIndex, selectMatches, type MatchesByList, type PhraseMatch } from '../text/phrases';
import type { Sentence } from '../text/tokens';
import {
  ANAPHORIC_READINGS,
  BARE_TEMPERATURE_EXCEPTIONS,
  BARE_TEMPERATURES,
  BLOOD_PRESSURE_EXCEPTIONS,
  LINKING_WORDS,
  OTHER_UNIT,
  READING_SEQUENCES,
  REPEAT_READINGS,
  UNAMBIGUOUS_LABELS,
  VITAL_EXCEPTIONS,
  VITALS,
  type VitalName,
} from '../vocabulary/vitals';

/** A number that may be a reading, with the tokens that say of what. */
interface Candidate extends Pick<PhraseMatch, 'firstIndex' | 'lastIndex'> {
  vital: VitalName;
  valueIndex: number;
}

interface MatchedSentence {
  tokens: Sentence;
  matchesByList: MatchesByList;
  /** The tokens that start the label of any measurement. */
  labelIndexes: Set<number>;
  /** The numbers that have the unit of something other than a vital sign. */
  otherQuantityIndexes: Set<number>;
  /** The numbers in a phrase of `REPEAT_READINGS`. */
  repeatIndexes: Set<number>;
}

const MAX_VALUE_DISTANCE = 14;
const MAX_OTHER_WORD_COUNT = 5;
const MAX_REPEAT_DISTANCE = 16;
const MAX_CELSIUS = 45;
const MIN_PULSE_PRESSURE = 10;

const VITAL_NAMES = Object.keys(VITALS) as VitalName[];
const ALL_LABELS = [
  ...Object.values(VITALS).flatMap(({ labels }) => labels),
  'bp|pressure|pain|weight|wt',
];
const OTHER_QUANTITIES = [
  `#number ${OTHER_UNIT}`,
  '#number /|over #number',
  '#number x a|per|daily|day|week|/',
];
const NUMBER_PAIRS = ['#number /|over #number'];

const phraseIndex = new PhraseIndex([
  ...Object.values(VITALS).flatMap(({ labels, unitPhrases }) => [labels, unitPhrases]),
  ...READING_SEQUENCES.map(({ phrases }) => phrases),
  ALL_LABELS,
  OTHER_QUANTITIES,
  NUMBER_PAIRS,
  BARE_TEMPERATURES,
  BARE_TEMPERATURE_EXCEPTIONS,
  ANAPHORIC_READINGS,
  REPEAT_READINGS,
  VITAL_EXCEPTIONS,
  BLOOD_PRESSURE_EXCEPTIONS,
]);

function listNumberIndexes(tokens: Sentence, { indexes }: PhraseMatch): number[] {
  return indexes.filter((index) => tokens[index]?.alias === '#number');
}

function matchVitalPhrases(tokens: Sentence): MatchedSentence {
  const matchesByList = phraseIndex.findMatches(tokens);
  const selectNumberIndexes = (list: string[]): Set<number> =>
    new Set(matchesByList.get(list)?.flatMap((match) => listNumberIndexes(tokens, match)));
  return {
    tokens,
    matchesByList,
    labelIndexes: new Set(matchesByList.get(ALL_LABELS)?.map(({ firstIndex }) => firstIndex)),
    otherQuantityIndexes: selectNumberIndexes(OTHER_QUANTITIES),
    repeatIndexes: selectNumberIndexes(REPEAT_READINGS),
  };
}

/** Undefined when the number cannot be a reading of that vital sign. */
export function readValue(
  tokens: Sentence,
  { vital, valueIndex }: Pick<Candidate, 'vital' | 'valueIndex'>,
): number | undefined {
  const number = Number(tokens[valueIndex]?.word);
  const isCelsius = vital === 'temperature' && number <= MAX_CELSIUS;
  const value = isCelsius ? Math.round(number * 18 + 320) / 10 : number;
  const [min, max] = VITALS[vital].range;
  return value >= min && value <= max ? value : undefined;
}

function isUnambiguousLabel(tokens: Sentence, label: PhraseMatch): boolean {
  return UNAMBIGUOUS_LABELS.has(tokens[label.lastIndex]?.word ?? '');
}

/** The number that follows a label, after any linking words, clock times and other quantities. */
function findValueIndex(
  { tokens, labelIndexes, otherQuantityIndexes }: MatchedSentence,
  vital: VitalName,
  label: PhraseMatch,
): number | undefined {
  const maxOtherWordCount = isUnambiguousLabel(tokens, label) ? MAX_OTHER_WORD_COUNT : 0;
  let otherWordCount = 0;
  for (let index = label.lastIndex + 1; index <= label.lastIndex + MAX_VALUE_DISTANCE; index += 1) {
    const token = tokens[index];
    if (!token || token.word === '/') break;
    if (token.alias === '#number' || token.alias === '#time') {
      if (!otherQuantityIndexes.has(index) && readValue(tokens, { vital, valueIndex: index })) {
        return index;
      }
    } else if (!LINKING_WORDS.has(token.word)) {
      otherWordCount += 1;
      if (labelIndexes.has(index) || otherWordCount > maxOtherWordCount) break;
    }
  }
  return undefined;
}

/** Later readings that do not repeat the label: the 86 of "sat 94, dropped to 86". */
function listRepeatIndexes(
  { labelIndexes, repeatIndexes }: MatchedSentence,
  valueIndex: number,
): number[] {
  const indexes: number[] = [];
  for (let index = valueIndex + 1; index <= valueIndex + MAX_REPEAT_DISTANCE; index += 1) {
    if (labelIndexes.has(index)) break;
    if (repeatIndexes.has(index)) indexes.push(index);
  }
  return indexes;
}

function listLabelledCandidates(
  sentence: MatchedSentence,
  vital: VitalName,
  label: PhraseMatch,
): Candidate[] {
  const firstValueIndex = findValueIndex(sentence, vital, label);
  if (firstValueIndex === undefined) return [];
  return [firstValueIndex, ...listRepeatIndexes(sentence, firstValueIndex)]
    .filter((index) => !sentence.otherQuantityIndexes.has(index))
    .filter((index) => vital === 'oxygen' || sentence.tokens[index + 1]?.word !== '%')
    .map((valueIndex) => ({
      vital,
      valueIndex,
      firstIndex: label.firstIndex,
      lastIndex: valueIndex,
    }));
}

/** A plausible pair such as 136/84 is a blood pressure, with or without a label. */
function listBloodPressureCandidates({ tokens, matchesByList }: MatchedSentence): Candidate[] {
  return selectMatches(matchesByList, NUMBER_PAIRS, BLOOD_PRESSURE_EXCEPTIONS).flatMap(
    ({ firstIndex, lastIndex }) => {
      const systolic: Candidate = {
        vital: 'systolic',
        valueIndex: firstIndex,
        firstIndex,
        lastIndex,
      };
      const diastolic: Candidate = { ...systolic, vital: 'diastolic', valueIndex: lastIndex };
      const systolicValue = readValue(tokens, systolic);
      const diastolicValue = readValue(tokens, diastolic);
      const isPlausible =
        systolicValue && diastolicValue && systolicValue - diastolicValue >= MIN_PULSE_PRESSURE;
      return isPlausible ? [systolic, diastolic] : [];
    },
  );
}

/** A sequence counts only if each of its numbers is plausible. */
function listSequenceCandidates({ tokens, matchesByList }: MatchedSentence): Candidate[] {
  return READING_SEQUENCES.flatMap(({ phrases, vitals }) =>
    selectMatches(matchesByList, phrases).flatMap((match) => {
      const { firstIndex, lastIndex } = match;
      const numberIndexes = listNumberIndexes(tokens, match);
      const candidates = vitals.map((vital, position) => ({
        vital,
        valueIndex: numberIndexes[position] ?? -1,
        firstIndex,
        lastIndex,
      }));
      return candidates.every((candidate) => readValue(tokens, candidate)) ? candidates : [];
    }),
  );
}

/** A number such as 98.6 or 101.3 is a temperature, unless the sentence is about a weight. */
function listBareTemperatureCandidates({
  matchesByList,
  otherQuantityIndexes,
}: MatchedSentence): Candidate[] {
  return selectMatches(
    matchesByList,
    BARE_TEMPERATURES,
    BARE_TEMPERATURE_EXCEPTIONS,
    VITAL_EXCEPTIONS,
  )
    .map(({ firstIndex }) => firstIndex)
    .filter((index) => !otherQuantityIndexes.has(index))
    .map((index) => ({
      vital: 'temperature',
      valueIndex: index,
      firstIndex: index,
      lastIndex: index,
    }));
}

/** The numbers that a label or a unit marks as readings of `vital`. */
function listNamedCandidates(sentence: MatchedSentence, vital: VitalName): Candidate[] {
  const labels = selectMatches(sentence.matchesByList, VITALS[vital].labels, VITAL_EXCEPTIONS);
  const units = selectMatches(sentence.matchesByList, VITALS[vital].unitPhrases, VITAL_EXCEPTIONS);
  return [
    ...labels.flatMap((label) => listLabelledCandidates(sentence, vital, label)),
    ...units.map(({ firstIndex, lastIndex }) => ({
      vital,
      valueIndex: firstIndex,
      firstIndex,
      lastIndex,
    })),
  ];
}

/** A reading of the vital sign that the previous sentence names: "Checked her sugar. It was 48." */
function listAnaphoricCandidates(sentence: MatchedSentence, previousTokens: Sentence): Candidate[] {
  const [match] = selectMatches(sentence.matchesByList, ANAPHORIC_READINGS, OTHER_QUANTITIES);
  if (match?.firstIndex !== 0) return [];
  const previousMatches = phraseIndex.findMatches(previousTokens);
  const vitals = VITAL_NAMES.filter((vital) =>
    selectMatches(previousMatches, VITALS[vital].labels, VITAL_EXCEPTIONS).some((label) =>
      isUnambiguousLabel(previousTokens, label),
    ),
  );
  const [valueIndex = -1] = listNumberIndexes(sentence.tokens, match);
  const { firstIndex, lastIndex } = match;
  return vitals.length === 1
    ? vitals.map((vital) => ({ vital, valueIndex, firstIndex, lastIndex }))
    : [];
}

export function listCandidates(tokens: Sentence, previousTokens: Sentence): Candidate[] {
  if (!tokens.some(({ alias }) => alias === '#number')) return [];
  const sentence = matchVitalPhrases(tokens);
  const namedVitals = VITAL_NAMES.filter(
    (vital) =>
      sentence.matchesByList.has(VITALS[vital].labels) ||
      sentence.matchesByList.has(VITALS[vital].unitPhrases),
  );
  return [
    ...listBloodPressureCandidates(sentence),
    ...listSequenceCandidates(sentence),
    ...namedVitals.flatMap((vital) => listNamedCandidates(sentence, vital)),
    ...listAnaphoricCandidates(sentence, previousTokens),
    ...listBareTemperatureCandidates(sentence),
  ];
}
