/** Lowercases, removes accents and apostrophes, and turns other punctuation into single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .toLowerCase();
}

/** The returned predicate is true for text that contains every word of `search`, in any order. */
export function createSearchMatcher(search: string): (text: string) => boolean {
  const words = normalizeText(search).split(' ');
  return (text) => {
    const normalizedText = normalizeText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
