import { SHORT_TEXT_MAX_LENGTH } from '@lorg/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { timestamp } from 'drizzle-orm/pg-core';

const SHORT_TEXT_LENGTH = { min: 1, max: SHORT_TEXT_MAX_LENGTH };

/** Milliseconds, like a JavaScript Date. With microseconds, a cursor would skip rows. */
export function instant() {
  return timestamp({ withTimezone: true, precision: 3 }).notNull();
}

/** A constraint takes no parameters, so its numbers are written in. */
export function inRange(value: SQLWrapper, min: number, max: number): SQL {
  return sql`${value} between ${min} and ${max}`.inlineParams();
}

export function hasLength(column: SQLWrapper, { min, max } = SHORT_TEXT_LENGTH): SQL {
  return inRange(sql`char_length(${column})`, min, max);
}
