import { ABUSE_NEGLECT } from '../vocabulary/abuse-neglect';
import { CHEST_PAIN } from '../vocabulary/chest-pain';
import type { Concept } from '../vocabulary/concept';
import { MODIFIERS, type Modifier } from '../vocabulary/context-rule';
import { FALL } from '../vocabulary/falls';
import { HOSPITALIZATION } from '../vocabulary/hospitalization';
import { MENTAL_STATUS_CHANGE } from '../vocabulary/mental-status';
import { RESPIRATORY_DISTRESS } from '../vocabulary/respiratory-distress';
import { SUICIDAL_IDEATION } from '../vocabulary/suicidal-ideation';
import { ABUSE_TOPIC } from '../vocabulary/topics/abuse-neglect';
import { CHEST_PAIN_TOPIC } from '../vocabulary/topics/chest-pain';
import { FALL_TOPIC } from '../vocabulary/topics/falls';
import { HOSPITALIZATION_TOPIC } from '../vocabulary/topics/hospitalization';
import { MENTAL_STATUS_TOPIC } from '../vocabulary/topics/mental-status';
import { RESPIRATORY_TOPIC } from '../vocabulary/topics/respiratory-distress';
import { SUICIDAL_TOPIC } from '../vocabulary/topics/suicidal-ideation';
import { WOUND_INFECTION } from '../vocabulary/wounds';
import type { Finding } from './finding';

export interface EventKind extends Pick<Finding, 'kind' | 'severity' | 'title'> {
  concept: Concept;
  /** Weak evidence, for a note in which no kind's `concept` has a mention. */
  topic?: Concept;
  excludingModifiers: readonly Modifier[];
  /** Even a passing remark raises this kind. See `isAside`. */
  includesAsides?: boolean;
}

/** An incident matters even when it is usual for the client. A symptom does not. */
const INCIDENT_MODIFIERS = MODIFIERS.filter((modifier) => modifier !== 'habitual');

/** The kinds that a mention of one concept raises. */
export const EVENT_KINDS: EventKind[] = [
  {
    kind: 'chest_pain',
    severity: 'high',
    title: 'Chest pain',
    concept: CHEST_PAIN,
    topic: CHEST_PAIN_TOPIC,
    includesAsides: true,
    excludingModifiers: MODIFIERS,
  },
  {
    kind: 'respiratory_distress',
    severity: 'high',
    title: 'Trouble breathing',
    concept: RESPIRATORY_DISTRESS,
    topic: RESPIRATORY_TOPIC,
    excludingModifiers: MODIFIERS,
  },
  {
    kind: 'mental_status_change',
    severity: 'high',
    title: 'Change in mental status',
    concept: MENTAL_STATUS_CHANGE,
    topic: MENTAL_STATUS_TOPIC,
    excludingModifiers: MODIFIERS,
  },
  {
    kind: 'suicidal_ideation',
    severity: 'high',
    title: 'Suicidal thoughts',
    concept: SUICIDAL_IDEATION,
    topic: SUICIDAL_TOPIC,
    includesAsides: true,
    // A suicide that is feared, or was almost attempted, matters too.
    excludingModifiers: ['negated', 'hypothetical', 'historical', 'otherPerson'],
  },
  {
    kind: 'fall',
    severity: 'high',
    title: 'Fall',
    concept: FALL,
    topic: FALL_TOPIC,
    excludingModifiers: INCIDENT_MODIFIERS,
  },
  {
    kind: 'hospitalization',
    severity: 'high',
    title: 'Hospital or ER visit',
    concept: HOSPITALIZATION,
    topic: HOSPITALIZATION_TOPIC,
    excludingModifiers: INCIDENT_MODIFIERS,
  },
  {
    kind: 'abuse_neglect',
    severity: 'high',
    title: 'Possible abuse or neglect',
    concept: ABUSE_NEGLECT,
    topic: ABUSE_TOPIC,
    // Abuse has another person as its subject.
    excludingModifiers: ['negated', 'hypothetical', 'historical'],
  },
  {
    kind: 'wound_infection',
    severity: 'medium',
    title: 'Signs of wound infection',
    concept: WOUND_INFECTION,
    includesAsides: true,
    excludingModifiers: MODIFIERS,
  },
];
