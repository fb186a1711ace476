import { sql } from 'drizzle-orm';
import { check, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';

export const posters = pgTable(
  'posters',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    createdAt: instant().defaultNow(),
  },
  (table) => [check('posters_email_lower_case', sql`${table.email} = lower(${table.email})`)],
);
