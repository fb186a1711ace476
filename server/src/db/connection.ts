import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Connection = NodePgDatabase & { $client: pg.PoolClient };
export type Queryable = Database | Connection;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** These run out before the app's own 15 s, so that the app hears why. */
const CONNECT_TIMEOUT_MS = 4000;
const STATEMENT_TIMEOUT_MS = 8000;
const SILENCE_TIMEOUT_MS = 10_000;

export const NO_TIME_LIMIT = { statement_timeout: 0, query_timeout: 0 };

/** SQLSTATE classes: a broken connection, no resources left, a shutdown or cancellation. */
const OUTAGE_CODES = /^(08|53|57)/;
const FOREIGN_KEY_VIOLATION = '23503';

class NoConnectionError extends Error {}

/** pg drops a broken connection and rejects its query. Unheard, the event would end the process. */
function ignoreBrokenConnection(): void {}

export function openDatabase(url: string, options: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: SILENCE_TIMEOUT_MS,
    ...options,
  });
  pool.on('error', ignoreBrokenConnection);
  pool.on('connect', (client) => client.on('error', ignoreBrokenConnection));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Unlike Drizzle's own handle, this one exposes its client, so other libraries can join in. */
export async function inTransaction<Result>(
  db: Database,
  work: (transaction: Connection) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect().catch((cause: unknown) => {
    throw new NoConnectionError('No connection to the database', { cause });
  });
  try {
    const connection = drizzle(client, DRIZZLE_OPTIONS);
    const result = await connection.transaction(() => work(connection));
    client.release();
    return result;
  } catch (error) {
    // After an outage the rollback may not have run, so the connection is closed, not reused.
    client.release(isDatabaseOutage(error));
    throw error;
  }
}

/** Tells a database that is away from one that refused our query. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof NoConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  if (!(error.cause instanceof pg.DatabaseError)) return true;
  return OUTAGE_CODES.test(error.cause.code ?? '');
}

/** A write found that its listing or poster had been deleted a moment before. */
export function lostItsParentRow(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  return error.cause instanceof pg.DatabaseError && error.cause.code === FOREIGN_KEY_VIOLATION;
}
