import {Hook} from '../../core/hooks';
import type {UserRow} from '../auth/tables';
import type {GameRow} from './tables';

/** After an upgrade, the user's newest 100 games have been studied under today's definitions. The user is locked. */
export const gamesRestudied = new Hook<{user: UserRow}>();

/** A match in an older format was replaced by a fuller copy. It is no news. `games` are the rows of its users, who are locked. */
export const matchRefetched = new Hook<{matchId: number; games: GameRow[]}>();

/** The user's games and matches are about to be deleted: what refers to them must go first. The user is locked. */
export const gamesBeingDeleted = new Hook<{user: UserRow}>();

/** A recording has come for a game that was already imported. `game` is its updated row. The user is locked. */
export const gameRecorded = new Hook<{user: UserRow; game: GameRow}>();
