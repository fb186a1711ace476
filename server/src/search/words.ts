import { COUNTIES, wordsOf } from '@lorg/contract';
import { sql, type SQL } from 'drizzle-orm';
import { listings } from '../db/tables/listings.ts';
import { synonymsOf } from './synonyms.ts';

function allOf(queries: SQL[]): SQL {
  return sql`(${sql.join(queries, sql` && `)})`;
}

function anyOf(queries: SQL[]): SQL {
  return sql`(${sql.join(queries, sql` || `)})`;
}

/** "Lab" finds Labrador. */
function startsWith(word: string): SQL {
  return sql`to_tsquery('simple', quote_literal(plain_words(${word})) || ':*')`;
}

/** "Collies" finds Collie. */
function hasStems(phrase: string[]): SQL {
  return sql`plainto_tsquery('english_stems', plain_words(${phrase.join(' ')}))`;
}

function wordOrSynonym(word: string, typedWords: string[]): SQL {
  const phrases = [[word], ...synonymsOf(word, typedWords)];
  return anyOf([startsWith(word), ...phrases.map(hasStems)]);
}

/** "And" only joins words, and no listing spells out the "Co." of "Co. Mayo". */
function isFiller(word: string, next = ''): boolean {
  const namesCounty =
    COUNTIES.some((county) => county.toLowerCase() === next) || next === 'londonderry';
  return word === 'and' || (namesCounty && ['co', 'county'].includes(word));
}

/** The condition that a listing has every typed word. Text without words asks nothing. */
export function hasEveryWord(typed: string): SQL | undefined {
  const meant = wordsOf(typed).filter((word, index, all) => !isFiller(word, all[index + 1]));
  const words = [...new Set(meant)];
  if (words.length === 0) return undefined;
  return sql`${listings.searchWords} @@ ${allOf(words.map((word) => wordOrSynonym(word, words)))}`;
}
