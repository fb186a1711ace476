import { expect, test } from 'vitest';
import { wordsOf } from './words.ts';

test.each([
  ['DÚN Laoghaire', ['dun', 'laoghaire']],
  ['Oisi\u0301n', ['oisin']],
  ['black/white', ['black', 'white']],
  ['O’Connell', ['o', 'connell']],
  ["Patrick's Hill", ['patrick', 'hill']],
  ['🐶❤️ !', []],
])('the words of %j are %j', (text, words) => {
  expect(wordsOf(text)).toEqual(words);
});
