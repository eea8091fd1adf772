// Each word of the vocabulary has a numeric ID, so that a token's string is looked up once and
// phrase matching compares integers. Phrases are parsed when their module loads, before any note.

const UNKNOWN_WORD_ID = -1;

const idsByWord = new Map<string, number>();

/** Returns the ID of `word`, and assigns one if the word is new. */
export function registerWord(word: string): number {
  const id = idsByWord.get(word) ?? idsByWord.size;
  idsByWord.set(word, id);
  return id;
}

export function getWordId(word: string): number {
  return idsByWord.get(word) ?? UNKNOWN_WORD_ID;
}
