import type { TextSpan } from '@hearthline/contracts/clinical/schemas';
import { hasModifier, type AnalyzedSentence } from '../text/context';
import {
  PhraseIndex,
  selectMatches,
  selectStartIndexes,
  type MatchesByList,
  type PhraseMatch,
} from '../text/phrases';
import { getTokenSpan, type Sentence } from '../text/tokens';
import {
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

export interface VitalReading extends TextSpan {
  vital: VitalName;
  /** Temperatures are °F. */
  value: number;
}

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

const MAX_LINKING_WORD_COUNT = 8;
const MAX_OTHER_WORD_COUNT = 2;
const MAX_REPEAT_DISTANCE = 16;
const MAX_CELSIUS = 45;
const FAHRENHEIT_PATTERN = /^(?:9|10)\d\.\d$/;
const MIN_PULSE_PRESSURE = 10;

const VITAL_NAMES = Object.keys(VITALS) as VitalName[];
const ALL_LABELS = [
  ...Object.values(VITALS).flatMap(({ labels }) => labels),
  'bp|pressure|pain|weight|wt',
];
const OTHER_QUANTITIES = [`#number ${OTHER_UNIT}`, '#number /|over #number'];
const NUMBER_PAIRS = ['#number /|over #number'];
const BARE_NUMBERS = [', #number $'];

const phraseIndex = new PhraseIndex([
  ...Object.values(VITALS).flatMap(({ labels, unitPhrases }) => [labels, unitPhrases]),
  ...READING_SEQUENCES.map(({ phrases }) => phrases),
  ALL_LABELS,
  OTHER_QUANTITIES,
  NUMBER_PAIRS,
  BARE_NUMBERS,
  REPEAT_READINGS,
  VITAL_EXCEPTIONS,
  BLOOD_PRESSURE_EXCEPTIONS,
]);

function listNumberIndexes(tokens: Sentence, { indexes }: PhraseMatch): number[] {
  return indexes.filter((index) => tokens[index]?.alias === '#number');
}

function matchVitalPhrases(tokens: Sentence): MatchedSentence {
  const matchesByList = phraseIndex.findMatches(tokens);
  const repeats = selectMatches(matchesByList, REPEAT_READINGS);
  return {
    tokens,
    matchesByList,
    labelIndexes: selectStartIndexes(matchesByList, ALL_LABELS),
    otherQuantityIndexes: selectStartIndexes(matchesByList, OTHER_QUANTITIES),
    repeatIndexes: new Set(repeats.flatMap((match) => listNumberIndexes(tokens, match))),
  };
}

/** Undefined when the number cannot be a reading of that vital sign. */
function readValue(tokens: Sentence, { vital, valueIndex }: Candidate): number | undefined {
  const number = Number(tokens[valueIndex]?.word);
  const isCelsius = vital === 'temperature' && number <= MAX_CELSIUS;
  const value = isCelsius ? Math.round(number * 18 + 320) / 10 : number;
  const [min, max] = VITALS[vital].range;
  return value >= min && value <= max ? value : undefined;
}

/** The number that follows a label, after any linking words. */
function findValueIndex(
  { tokens, labelIndexes }: MatchedSentence,
  label: PhraseMatch,
): number | undefined {
  const isUnambiguous = UNAMBIGUOUS_LABELS.has(tokens[label.lastIndex]?.word ?? '');
  let otherWordCount = 0;
  for (let offset = 1; offset <= MAX_LINKING_WORD_COUNT + 1; offset += 1) {
    const token = tokens[label.lastIndex + offset];
    const isClockTime = token?.alias === '#time' || /^\d{4}$/.test(token?.word ?? '');
    if (isClockTime) continue;
    if (token?.alias === '#number') return label.lastIndex + offset;
    if (token && LINKING_WORDS.has(token.word)) continue;

    otherWordCount += 1;
    const endsReading = !token || token.word === ',' || labelIndexes.has(label.lastIndex + offset);
    if (!isUnambiguous || endsReading || otherWordCount > MAX_OTHER_WORD_COUNT) break;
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
  const firstValueIndex = findValueIndex(sentence, label);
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

/** In a list of vital signs, an item that is only a number such as 98.6 is the temperature. */
function listBareTemperatureCandidates({ tokens, matchesByList }: MatchedSentence): Candidate[] {
  return selectMatches(matchesByList, BARE_NUMBERS)
    .filter(({ lastIndex }) => FAHRENHEIT_PATTERN.test(tokens[lastIndex]?.word ?? ''))
    .map(({ lastIndex }) => ({
      vital: 'temperature',
      valueIndex: lastIndex,
      firstIndex: lastIndex,
      lastIndex,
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

function listCandidates(tokens: Sentence): Candidate[] {
  if (!tokens.some(({ alias }) => alias === '#number')) return [];
  const sentence = matchVitalPhrases(tokens);
  if (sentence.matchesByList.size === 0) return [];
  const bloodPressures = listBloodPressureCandidates(sentence);
  return [
    ...bloodPressures,
    ...(bloodPressures.length > 0 ? listBareTemperatureCandidates(sentence) : []),
    ...listSequenceCandidates(sentence),
    ...VITAL_NAMES.flatMap((vital) => listNamedCandidates(sentence, vital)),
  ];
}

/** The client's own current readings. Limits in an order or in teaching are not readings. */
export function findVitalReadings(sentence: AnalyzedSentence): VitalReading[] {
  return listCandidates(sentence.tokens).flatMap((candidate) => {
    const { vital, firstIndex, lastIndex } = candidate;
    const value = readValue(sentence.tokens, candidate);
    const isExcluded = hasModifier(
      sentence,
      [firstIndex, lastIndex],
      ['hypothetical', 'historical', 'otherPerson'],
    );
    return value === undefined || isExcluded
      ? []
      : { vital, value, ...getTokenSpan(sentence.tokens, firstIndex, lastIndex) };
  });
}
