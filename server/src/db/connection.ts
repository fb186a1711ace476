import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isDatabaseOutage, NoConnectionError } from './errors.ts';
import {
  CONNECT_TIMEOUT_MS,
  DRIZZLE_OPTIONS,
  SILENCE_TIMEOUT_MS,
  STATEMENT_TIMEOUT_MS,
} from './options.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Connection = NodePgDatabase & { $client: pg.PoolClient };
export type Queryable = Database | Connection;

export const NO_TIME_LIMIT = { statement_timeout: 0, query_timeout: 0 };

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
