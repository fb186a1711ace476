import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';
import { posters } from './posters.ts';

/** One row an address: a new code replaces the one before. */
export const loginCodes = pgTable('login_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant(),
  attempts: integer().notNull().default(0),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    posterId: uuid()
      .notNull()
      .references(() => posters.id, { onDelete: 'cascade' }),
    expiresAt: instant(),
  },
  (table) => [index('sessions_poster').on(table.posterId)],
);
