import type { NoteDetail, TextSpan } from '@hearthline/contracts/clinical/schemas';
import type { Hue } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';

interface TextSegment extends TextSpan {
  hue?: Hue;
}

/** A finding that quotes the note has the form `advice: “quote”`. */
export function parseFinding(finding: string): { advice: string; quote?: string } {
  const [, advice = finding, quote] = /^(.+?): “([^“”]+)”$/.exec(finding) ?? [];
  return { advice, quote };
}

function listQuoteSpans({ text, findings }: NoteDetail): TextSpan[] {
  return findings.flatMap((finding) => {
    const { quote } = parseFinding(finding);
    const start = quote ? text.indexOf(quote) : -1;
    return quote && start >= 0 ? { start, end: start + quote.length } : [];
  });
}

/** Covers the whole text. Risk evidence and the findings' quotes have a hue. */
export function splitIntoSegments(note: NoteDetail): TextSegment[] {
  const highlights = [
    ...note.riskSpans.map((span) => ({ ...span, hue: STATUS_HUES.high })),
    ...listQuoteSpans(note).map((span) => ({ ...span, hue: STATUS_HUES.medium })),
  ].sort((a, b) => a.start - b.start || b.end - a.end);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, hue } of highlights) {
    if (end <= offset) continue;
    if (start > offset) segments.push({ start: offset, end: start });
    segments.push({ start: Math.max(start, offset), end, hue });
    offset = end;
  }
  return [...segments, { start: offset, end: note.text.length }];
}
