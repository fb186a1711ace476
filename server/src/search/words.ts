import { wordsOf } from '@lorg/contract';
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

/** The condition that a listing has every typed word. Text without words asks nothing. */
export function hasEveryWord(typed: string): SQL | undefined {
  const words = [...new Set(wordsOf(typed))].filter((word) => word !== 'and');
  if (words.length === 0) return undefined;
  return sql`${listings.searchWords} @@ ${allOf(words.map((word) => wordOrSynonym(word, words)))}`;
}
