import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';
import { posters } from './posters.ts';

/** Photos on disk that no listing holds. With an owner, one awaits its listing; without, deletion. */
export const loosePhotos = pgTable('loose_photos', {
  key: text().primaryKey(),
  ownerId: uuid().references(() => posters.id, { onDelete: 'set null' }),
  createdAt: instant().defaultNow(),
});
