import { listingSummarySchema } from '@lorg/contract';
import { sql } from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';

/** The thumbnail's address depends on a setting, so it is added when the row is read. */
const STORED_FIELDS = listingSummarySchema.omit({ thumbUrl: true }).keyof().options;

/** The contract's summary of a row as JSON, without its braces. A change to it needs a migration. */
export const summaryFields = sql.raw(
  STORED_FIELDS.map((field) => `json_field('${field}', ${snakeCase(field)})`).join(` || ',' || `),
);
