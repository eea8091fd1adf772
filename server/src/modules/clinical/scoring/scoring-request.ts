import { ALERT_SEVERITIES, isClientRisk } from '@hearthline/contracts/clinical/rules';
import { normalizeText } from '@hearthline/contracts/search';
import type { ScoringRequest } from '../../../infrastructure/note-scorer';
import type { Finding } from '../risks/finding';
import { redactNote } from '../text/redaction';
import { splitWords } from '../vocabulary/word-classes';

const AIDE_DISCIPLINE_WORDS = new Set(
  splitWords(`
    hha chha cna stna lna gna na pca pcw psw hca cg dsp dcw aide aid assistant attendant caregiver
    giver companion homemaker sitter personal`),
);

export interface NoteFacts {
  text: string;
  clientName: string;
  discipline: string;
  findings: Finding[];
}

/** The only way that a note's text reaches a scorer. */
export function buildScoringRequest({
  text,
  clientName,
  discipline,
  findings,
}: NoteFacts): ScoringRequest {
  const disciplineWords = splitWords(normalizeText(discipline.replaceAll('.', '')));
  const risks = findings.filter(({ kind }) => isClientRisk(kind));
  return {
    text: redactNote(text, clientName),
    authorType: disciplineWords.some((word) => AIDE_DISCIPLINE_WORDS.has(word)) ? 'aide' : 'nurse',
    isCopied: findings.some(({ kind }) => kind === 'copied_note'),
    riskSeverity: ALERT_SEVERITIES.find((severity) =>
      risks.some((risk) => risk.severity === severity),
    ),
  };
}
