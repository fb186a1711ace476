import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { PostgresError } from 'postgres';

/** SQLSTATE classes: a broken connection, no resources left, a shutdown or cancellation. */
const OUTAGE_CODES = /^(08|53|57)/;
const FOREIGN_KEY_VIOLATION = '23503';

export class NoConnectionError extends Error {}

/** The code that PostgreSQL itself answered with, if it answered. */
function sqlStateOf({ cause }: DrizzleQueryError): string | undefined {
  const isAnswer = cause instanceof pg.DatabaseError || cause instanceof PostgresError;
  return isAnswer ? cause.code : undefined;
}

/** Tells a database that is away from one that refused our query. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof NoConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const sqlState = sqlStateOf(error);
  return sqlState === undefined || OUTAGE_CODES.test(sqlState);
}

/** A write found that its listing or poster had been deleted a moment before. */
export function lostItsParentRow(error: unknown): boolean {
  return error instanceof DrizzleQueryError && sqlStateOf(error) === FOREIGN_KEY_VIOLATION;
}
