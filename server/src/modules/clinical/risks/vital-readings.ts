import type { TextSpan } from '@hearthline/contracts/clinical/schemas';
import { hasModifier, type AnalyzedSentence } from '../text/context';
import { getTokenSpan } from '../text/tokens';
import type { VitalName } from '../vocabulary/vitals';
import { listCandidates, readValue } from './vital-candidates';

export interface VitalReading extends TextSpan {
  vital: VitalName;
  /** Temperatures are °F. */
  value: number;
  sentence: AnalyzedSentence;
}

const EXCLUDING_MODIFIERS = ['hypothetical', 'unrealized', 'historical', 'otherPerson'] as const;

/** The client's own current readings. Limits in an order or in teaching are not readings. */
export function findVitalReadings(sentences: AnalyzedSentence[]): VitalReading[] {
  const readings: VitalReading[] = [];
  for (const sentence of sentences) {
    const { index, tokens } = sentence;
    for (const candidate of listCandidates(tokens, sentences[index - 1]?.tokens ?? [])) {
      const { vital, firstIndex, lastIndex } = candidate;
      const value = readValue(tokens, candidate);
      if (value && !hasModifier(sentence, [firstIndex, lastIndex], EXCLUDING_MODIFIERS)) {
        const { start, end } = getTokenSpan(tokens, firstIndex, lastIndex);
        readings.push({ vital, value, start, end, sentence });
      }
    }
  }
  return readings;
}
