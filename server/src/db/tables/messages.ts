import { MESSAGE_LENGTH } from '@lorg/contract';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { hasLength, instant } from './columns.ts';
import { listings } from './listings.ts';

export const deliveryState = pgEnum('delivery_state', ['queued', 'sent', 'failed']);

export const contactMessages = pgTable(
  'contact_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    senderName: text().notNull(),
    senderEmail: text().notNull(),
    body: text().notNull(),
    sentAt: instant().defaultNow(),
    deliveryState: deliveryState().notNull().default('queued'),
  },
  (table) => [
    index('contact_messages_listing').on(table.listingId),
    check('contact_messages_body_length', hasLength(table.body, MESSAGE_LENGTH)),
  ],
);

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text(),
    body: text().notNull(),
    appVersion: text().notNull(),
    createdAt: instant().defaultNow(),
    deliveryState: deliveryState().notNull().default('queued'),
  },
  (table) => [check('feedback_body_length', hasLength(table.body, MESSAGE_LENGTH))],
);
