import {setImmediate as nextTurn} from 'node:timers/promises';
import {ANALYSIS_VERSION, type Match} from '@gma/analysis';
import {
  and,
  arrayContains,
  asc,
  desc,
  eq,
  inArray,
  isNotNull,
  lt,
  notExists,
  sql,
} from 'drizzle-orm';
import type {Context, Job} from '../../core/context';
import type {Db, Tx} from '../../core/database';
import {users, type UserRow} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {gamesRestudied} from '../matches/hooks';
import {COUNTS, isGame, NEWEST_FIRST} from '../matches/queries';
import {gameRowOf, ratingsOf} from '../matches/rows';
import {columnsOf, STORED_MATCH} from '../matches/storedMatch';
import {prepareStudies} from '../matches/study';
import {games, matches, type GameRow} from '../matches/tables';

/** As many as the longest window of the stats, so that a user's first batch settles all their screens. */
const BATCH = 100;
const IS_OUTDATED = lt(games.analysisVersion, ANALYSIS_VERSION);

interface Seat {
  matchId: number;
  match: Match;
  player: number;
  /** The match's own row is outdated too: no teammate's batch has reached it. */
  isFirst: boolean;
}

interface Restudied {
  matchId: number;
  /** Null where the study failed. */
  game: GameRow | null;
  ratings?: ReturnType<typeof ratingsOf>;
  columns?: ReturnType<typeof columnsOf>;
}

/**
 * Studies one batch of one user's outdated games, and then queues itself for the next. The user with the
 * newest outdated game goes first. One job at a time keeps the load and the queue the same for any number of users.
 */
export const restudyGames: Job<unknown> = {
  name: 'upgrade.restudy',
  concurrency: 1,
  key: () => '',
  async run(ctx) {
    const user = await nextUser(ctx.db);
    if (!user) {
      return;
    }
    const restudied = await studySeats(ctx, user, [
      ...(await outdatedSeats(ctx.db, user)),
      ...(await unlistedSeats(ctx.db, user)),
    ]);
    await ctx.db.transaction(async tx => {
      const [locked] = await lockUsers(tx, [user.id]);
      if (locked) {
        const changesRecentGames = await hasOutdatedRecentGame(tx, user);
        await store(tx, locked, restudied);
        if (changesRecentGames) {
          await gamesRestudied.run(ctx, tx, {user: locked});
        }
      }
      await ctx.jobs.enqueue(tx, restudyGames, [{}]);
    });
  },
};

export async function startRestudying(ctx: Context): Promise<void> {
  if (await nextUser(ctx.db)) {
    await ctx.jobs.enqueue(ctx.db, restudyGames, [{}]);
  }
}

export async function nextUser(db: Db): Promise<UserRow | undefined> {
  const newest = db
    .select({id: games.userId})
    .from(games)
    .where(IS_OUTDATED)
    .orderBy(desc(games.analysisVersion), desc(games.startedAt))
    .limit(1);
  const [user] = await db.select().from(users).where(inArray(users.id, newest));
  return user;
}

/** Older batches can come hours later, and change nothing that the coach or the stats read. */
async function hasOutdatedRecentGame(tx: Tx, user: UserRow): Promise<boolean> {
  const recent = await tx
    .select({version: games.analysisVersion})
    .from(games)
    .where(and(eq(games.userId, user.id), COUNTS))
    .orderBy(...NEWEST_FIRST)
    .limit(BATCH);
  return recent.some(({version}) => version < ANALYSIS_VERSION);
}

function outdatedSeats(db: Db, user: UserRow): Promise<Seat[]> {
  return db
    .select({
      matchId: games.matchId,
      match: STORED_MATCH,
      player: games.player,
      isFirst: sql<boolean>`${lt(matches.analysisVersion, ANALYSIS_VERSION)}`,
    })
    .from(games)
    .innerJoin(matches, eq(matches.id, games.matchId))
    .where(and(eq(games.userId, user.id), IS_OUTDATED))
    .orderBy(...NEWEST_FIRST)
    .limit(BATCH);
}

/** Up to 0.2.0, an unscored match was stored without being listed. */
async function unlistedSeats(db: Db, user: UserRow): Promise<Seat[]> {
  const listed = db
    .select({id: games.matchId})
    .from(games)
    .where(and(eq(games.userId, user.id), eq(games.matchId, matches.id)));
  const rows = await db
    .select({match: STORED_MATCH})
    .from(matches)
    .where(
      and(
        arrayContains(matches.accountIds, [user.accountId]),
        eq(matches.isScored, false),
        notExists(listed),
      ),
    )
    .limit(BATCH);
  return rows.map(({match}) => ({
    matchId: match.id,
    match,
    player: match.players.findIndex(line => line.accountId === user.accountId),
    isFirst: true,
  }));
}

/** The slow part, so it holds no lock, and lets requests through between matches. */
async function studySeats(
  ctx: Context,
  user: UserRow,
  seats: Seat[],
): Promise<Restudied[]> {
  const study = await prepareStudies(
    ctx,
    ctx.db,
    seats.map(seat => seat.match),
  );
  const restudied: Restudied[] = [];
  for (const {matchId, match, player, isFirst} of seats) {
    await nextTurn();
    ctx.closing.throwIfAborted();
    try {
      const studied = study(match);
      restudied.push({
        matchId,
        game: gameRowOf(
          {userId: user.id, bracket: user.bracket},
          studied,
          player,
        ),
        ...(isFirst && {
          ratings: ratingsOf(studied),
          columns: columnsOf(match),
        }),
      });
    } catch (err) {
      ctx.log.error({err, matchId}, 'Could not study a stored match again');
      restudied.push({matchId, game: null});
    }
  }
  return restudied.sort((a, b) => a.matchId - b.matchId);
}

/** Each write is skipped where the row has changed since it was read, as by a new timeline or a deletion. */
async function store(
  tx: Tx,
  user: UserRow,
  restudied: Restudied[],
): Promise<void> {
  const ids = restudied.map(each => each.matchId);
  const present = await tx
    .select({id: matches.id})
    .from(matches)
    .where(inArray(matches.id, ids))
    .orderBy(asc(matches.id))
    .for('no key update');
  for (const {matchId, game, ratings, columns} of restudied) {
    if (!present.some(({id}) => id === matchId)) {
      continue;
    }
    const isThis = eq(matches.id, matchId);
    if (ratings && columns) {
      await tx
        .update(matches)
        .set(ratings)
        .where(and(isThis, lt(matches.analysisVersion, ANALYSIS_VERSION)));
      await tx
        .update(matches)
        .set(columns)
        .where(and(isThis, isNotNull(matches.json)));
    }
    await (game
      ? tx
          .insert(games)
          .values(game)
          .onConflictDoUpdate({
            target: [games.userId, games.matchId],
            set: game,
            setWhere: IS_OUTDATED,
          })
      : // It keeps its old figures, and must not hold up every other game.
        tx
          .update(games)
          .set({analysisVersion: ANALYSIS_VERSION})
          .where(isGame(user.id, matchId)));
  }
}
