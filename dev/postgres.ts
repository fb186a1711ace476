import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/lorg';

/** The address of another database on the same server. */
export function siblingDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export function databaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

function explainNoServer(cause: NodeJS.ErrnoException): never {
  const problem = `Cannot use PostgreSQL at ${new URL(DATABASE_URL).host} (${cause.message || cause.code}).`;
  throw new Error(
    `${problem} Start it, or set DATABASE_URL=postgres://user:password@host:5432/lorg`,
  );
}

async function askServer(query: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: siblingDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch(explainNoServer);
  return client.query(query, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  const { rowCount } = await askServer('select from pg_database where datname = $1', [name]);
  if (rowCount) return;
  await askServer(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await askServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
