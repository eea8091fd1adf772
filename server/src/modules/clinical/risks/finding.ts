import type { AlertKind, AlertSeverity } from '@hearthline/contracts/clinical/rules';
import type { TextSpan } from '@hearthline/contracts/clinical/schemas';
import type { AnalyzedSentence } from '../text/context';
import type { Medication } from '../vocabulary/medications';

/** Something in one note that raises or joins an alert. */
export interface Finding {
  kind: AlertKind;
  severity: AlertSeverity;
  title: string;
  detail: string;
  medication?: Medication;
  spans: TextSpan[];
}

/** A finding before its evidence is quoted. The first piece of evidence is the one to quote. */
export interface Detection extends Omit<Finding, 'detail' | 'spans'> {
  evidence: (TextSpan & { sentence: AnalyzedSentence })[];
  /** The evidence is one indirect cue with its confirmation. */
  isSingleCue?: boolean;
}
