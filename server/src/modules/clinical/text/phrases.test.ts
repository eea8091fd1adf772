import { expect, test } from 'vitest';
import { listInflections } from './inflections';
import { PhraseIndex, selectMatches } from './phrases';
import { splitSentences } from './tokens';

function listMatchedWords(phrase, text, exceptions = []) {
  const phrases = [phrase];
  const phraseIndex = new PhraseIndex([phrases, exceptions]);
  const [tokens] = splitSentences(text, () => false);
  const matchesByList = phraseIndex.findMatches(tokens);
  return selectMatches(matchesByList, phrases, exceptions).map(({ indexes }) =>
    indexes.map((index) => tokens[index].word).join(' '),
  );
}

test.each([
  ['an optional slot', 'on the? floor', 'on floor', ['on floor']],
  ['a prefix', 'confus*', 'new confusion', ['confusion']],
  ['an inflection', '~slide off', 'she slid off', ['slid off']],
  ['a gap before the anchor', 'she .. tripped', 'she then tripped', ['she tripped']],
  ['a short gap only up to a comma', 'she .. tripped', 'she sat, tripped', []],
  ['a long gap across a comma', 'she ... tripped', 'she sat, tripped', ['she tripped']],
  ['an inverted slot', 'fell !asleep', 'fell asleep, fell over', ['fell over']],
  ['the start of a clause', '^ out|off', 'passed out and off', ['off']],
  ['the end of a clause', 'out|off $', 'out of it, dozed off', ['off']],
])('matches %s', (_feature, phrase, text, expected) => {
  expect(listMatchedWords(phrase, text)).toEqual(expected);
});

test('drops a match that shares a token with an exception', () => {
  expect(listMatchedWords('fell', 'he fell asleep', ['fell asleep'])).toEqual([]);
});

test('rejects a phrase without a required slot', () => {
  expect(() => new PhraseIndex([['the? !floor']])).toThrow('needs a required slot');
});

test.each([
  ['slip', ['slips', 'slipped', 'slipping']],
  ['shove', ['shoves', 'shoved', 'shoving']],
  ['cry', ['cries', 'cried', 'crying']],
  ['take', ['takes', 'took', 'taken', 'taking']],
])('inflects "%s"', (word, expected) => {
  expect(listInflections(word)).toEqual(expect.arrayContaining(expected));
});
