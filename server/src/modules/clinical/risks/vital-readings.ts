import type { TextSpan } from '@hearthline/contracts/clinical/schemas';
import { hasModifier, type AnalyzedSentence } from '../text/context';
import { PhraseSet, type PhraseMatch } from '../text/phrases';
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

const MAX_LINKING_WORD_COUNT = 8;
const MAX_OTHER_WORD_COUNT = 2;
const MAX_REPEAT_DISTANCE = 14;
const MAX_CELSIUS = 45;
const FAHRENHEIT_PATTERN = /^(?:9|10)\d\.\d$/;
const MIN_PULSE_PRESSURE = 10;

const VITAL_PHRASES = (Object.keys(VITALS) as VitalName[]).map((vital) => ({
  vital,
  labels: new PhraseSet(VITALS[vital].labels),
  unitPhrases: new PhraseSet(VITALS[vital].unitPhrases),
}));
const allLabels = new PhraseSet([
  ...Object.values(VITALS).flatMap(({ labels }) => labels),
  'bp|pressure|pain|weight|wt',
]);
const readingSequences = READING_SEQUENCES.map(({ phrase, vitals }) => ({
  phrases: new PhraseSet([phrase]),
  vitals,
}));
const vitalExceptions = new PhraseSet(VITAL_EXCEPTIONS);
const repeatReadings = new PhraseSet(REPEAT_READINGS);
const otherQuantities = new PhraseSet([`#number ${OTHER_UNIT}`, '#number /|over #number']);
const numberPairs = new PhraseSet(['#number /|over #number']);
const bareNumbers = new PhraseSet([', #number $']);
const bloodPressureExceptions = new PhraseSet(BLOOD_PRESSURE_EXCEPTIONS);

/** Undefined when the number cannot be a reading of that vital sign. */
function readValue(tokens: Sentence, { vital, valueIndex }: Candidate): number | undefined {
  const number = Number(tokens[valueIndex]?.word);
  const isCelsius = vital === 'temperature' && number <= MAX_CELSIUS;
  const value = isCelsius ? Math.round(number * 18 + 320) / 10 : number;
  const [min, max] = VITALS[vital].range;
  return value >= min && value <= max ? value : undefined;
}

/** The number that follows a label, after any linking words. */
function findValueIndex(tokens: Sentence, label: PhraseMatch): number | undefined {
  const isUnambiguous = UNAMBIGUOUS_LABELS.has(tokens[label.lastIndex]?.word ?? '');
  let otherWordCount = 0;
  for (let offset = 1; offset <= MAX_LINKING_WORD_COUNT + 1; offset += 1) {
    const token = tokens[label.lastIndex + offset];
    const isClockTime = token?.alias === '#time' || /^\d{4}$/.test(token?.word ?? '');
    if (isClockTime) continue;
    if (token?.alias === '#number') return label.lastIndex + offset;
    if (token && LINKING_WORDS.has(token.word)) continue;

    otherWordCount += 1;
    const endsReading =
      !token ||
      token.word === ',' ||
      allLabels.findMatchesAt(tokens, label.lastIndex + offset).length > 0;
    if (!isUnambiguous || endsReading || otherWordCount > MAX_OTHER_WORD_COUNT) break;
  }
  return undefined;
}

/** Later readings that do not repeat the label: the 86 of "sat 94, dropped to 86". */
function listRepeatIndexes(tokens: Sentence, valueIndex: number): number[] {
  const indexes: number[] = [];
  for (let index = valueIndex + 1; index <= valueIndex + MAX_REPEAT_DISTANCE; index += 1) {
    if (allLabels.findMatchesAt(tokens, index).length > 0) break;
    for (const match of repeatReadings.findMatchesAt(tokens, index)) {
      indexes.push(
        ...match.indexes.filter((matchIndex) => tokens[matchIndex]?.alias === '#number'),
      );
    }
  }
  return indexes;
}

function listLabelledCandidates(
  tokens: Sentence,
  vital: VitalName,
  label: PhraseMatch,
): Candidate[] {
  const firstValueIndex = findValueIndex(tokens, label);
  if (firstValueIndex === undefined) return [];
  return [firstValueIndex, ...listRepeatIndexes(tokens, firstValueIndex)]
    .filter((index) => otherQuantities.findMatchesAt(tokens, index).length === 0)
    .filter((index) => vital === 'oxygen' || tokens[index + 1]?.word !== '%')
    .map((valueIndex) => ({
      vital,
      valueIndex,
      firstIndex: label.firstIndex,
      lastIndex: valueIndex,
    }));
}

/** A plausible pair such as 136/84 is a blood pressure, with or without a label. */
function listBloodPressureCandidates(tokens: Sentence): Candidate[] {
  return numberPairs
    .findMatches(tokens, bloodPressureExceptions)
    .flatMap(({ firstIndex, lastIndex }) => {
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
    });
}

/** A sequence counts only if each of its numbers is plausible. */
function listSequenceCandidates(tokens: Sentence): Candidate[] {
  return readingSequences.flatMap(({ phrases, vitals }) =>
    phrases.findMatches(tokens).flatMap(({ indexes, firstIndex, lastIndex }) => {
      const numberIndexes = indexes.filter((index) => tokens[index]?.alias === '#number');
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
function listBareTemperatureCandidates(tokens: Sentence): Candidate[] {
  return bareNumbers
    .findMatches(tokens)
    .filter(({ lastIndex }) => FAHRENHEIT_PATTERN.test(tokens[lastIndex]?.word ?? ''))
    .map(({ lastIndex }) => ({
      vital: 'temperature',
      valueIndex: lastIndex,
      firstIndex: lastIndex,
      lastIndex,
    }));
}

function listCandidates(tokens: Sentence): Candidate[] {
  if (!tokens.some(({ alias }) => alias === '#number')) return [];
  const bloodPressures = listBloodPressureCandidates(tokens);
  return [
    ...bloodPressures,
    ...(bloodPressures.length > 0 ? listBareTemperatureCandidates(tokens) : []),
    ...listSequenceCandidates(tokens),
    ...VITAL_PHRASES.flatMap(({ vital, labels, unitPhrases }) => [
      ...labels
        .findMatches(tokens, vitalExceptions)
        .flatMap((label) => listLabelledCandidates(tokens, vital, label)),
      ...unitPhrases
        .findMatches(tokens, vitalExceptions)
        .map((match) => ({ ...match, vital, valueIndex: match.firstIndex })),
    ]),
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
