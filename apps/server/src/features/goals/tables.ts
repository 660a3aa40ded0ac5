import type {JudgedGoal} from '@gma/analysis';
import type {Comparator, GameCheck, GoalMetric} from '@gma/contract';
import {
  boolean,
  doublePrecision,
  index,
  json,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../../core/database/columns';
import {ownerId} from '../auth/tables';

/** What judging a goal finds, besides its window. See `AdvancedGoal`. */
interface Judgement {
  heldAt: number[];
  gamesLeft: number | null;
  answers: GameCheck[];
}

export const goals = pgTable(
  'goals',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    metric: text().$type<GoalMetric>().notNull(),
    comparator: text().$type<Comparator>().notNull(),
    target: doublePrecision().notNull(),
    windowGames: smallint().notNull(),
    /** Empty when the player gave it no name. */
    label: text().notNull(),
    habitKind: text(),
    turbo: boolean().notNull(),
    ticks: json().$type<JudgedGoal['ticks']>().notNull(),
    /** The run that met it, or until then its latest window; oldest first. */
    games: json().$type<GameCheck[]>().notNull(),
    /** Null for a goal stored by 0.2.0, until it is judged again. */
    judgement: json().$type<Judgement>(),
    createdAt: instant().notNull(),
    setAt: instant().notNull(),
    metAt: instant(),
    archivedAt: instant(),
  },
  table => [index('goals_user').on(table.userId)],
);
export type GoalRow = typeof goals.$inferSelect;
