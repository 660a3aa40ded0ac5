import {pgTable, text} from 'drizzle-orm/pg-core';
import {ownerId} from '../auth/tables';

export const coachings = pgTable('coachings', {
  userId: ownerId().primaryKey(),
  focusKind: text(),
});
