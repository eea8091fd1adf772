import { IRREGULAR_FORMS } from '../vocabulary/irregular-verbs';

/** What precedes -ed and -ing. Stress decides whether a longer word doubles, so it gets both. */
function listStems(word: string): string[] {
  const doubledStem = word + word.slice(-1);
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(word)) return [doubledStem];
  if (/[aeiou][^aeiouwxy]$/.test(word)) return [word, doubledStem];
  return [word.replace(/(?<!e)e$/, '')];
}

/** A verb or a noun in all its forms: "slip" gives slip, slips, slipped, slipping and slippin. */
export function listInflections(word: string): string[] {
  return [
    word,
    /(?:[osxz]|[cs]h)$/.test(word) ? `${word}es` : `${word}s`,
    ...(/[^aeiou]y$/.test(word) ? ['ies', 'ied'].map((suffix) => word.slice(0, -1) + suffix) : []),
    ...listStems(word).flatMap((stem) => [`${stem}ed`, `${stem}ing`, `${stem}in`]),
    ...(IRREGULAR_FORMS.get(word) ?? []),
  ];
}
