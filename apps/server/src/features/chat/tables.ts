import type {ChatSubject} from '@gma/chat';
import type {ChatMessage} from '@gma/contract';
import {
  bigint,
  boolean,
  index,
  json,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../../core/database/columns';
import {reviews} from '../reviews/tables';

/** They go with their review, which goes with its user. */
export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of the thread; the clock can be set back. */
    sequence: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, {onDelete: 'cascade'}),
    role: text().$type<ChatMessage['role']>().notNull(),
    text: text().notNull(),
    /** On an answer: it spent one of a free player's questions. */
    isCounted: boolean().notNull().default(false),
    /** On an answer: what the next question may follow up on, and the questions to offer. */
    subject: json().$type<ChatSubject>(),
    createdAt: instant().notNull(),
  },
  table => [index('chat_messages_thread').on(table.reviewId, table.sequence)],
);
