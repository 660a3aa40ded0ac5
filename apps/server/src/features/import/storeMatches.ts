import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Match} from '@gma/analysis';
import {and, eq, inArray, isNotNull, or, sql} from 'drizzle-orm';
import {HOUR_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {deletedAmong} from '../auth/deletedPlayers';
import {users, type UserRow} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {hideDeletedPlayers} from '../matches/hidePlayers';
import {endOf} from '../matches/replayLife';
import {gameRowOf, matchRowOf} from '../matches/rows';
import {accountsIn, prepareStudies} from '../matches/study';
import {games, matches} from '../matches/tables';
import {
  gamesImported,
  lockingForNewGames,
  type Arrival,
  type ImportedGame,
} from './hooks';
import {checkReplay} from './replays';
import {imports} from './tables';

/** A source can take this long to list a finished game, and it is still news. */
const LISTING_DELAY_MS = 2 * HOUR_MS;

/** The user whose history is being read. */
export interface Importer {
  userId: string;
  stage: 'first' | 'backfill' | 'poll';
}

type MatchInsert = typeof matches.$inferInsert;

interface Recipient {
  userId: string;
  accountId: number;
  bracket: number | null;
  checkedAt: Date | null;
}

/**
 * Studies each match once, and gives it to every user in it whose games are being followed.
 * One transaction, and safe to repeat.
 */
export async function storeMatches(
  ctx: Context,
  fetched: Match[],
  importer?: Importer,
): Promise<void> {
  if (fetched.length === 0) {
    return;
  }
  const batch = await hideDeletedPlayers(ctx, fetched);
  const named = [...new Set(batch.flatMap(accountsIn))];
  const recipients = await recipientsOf(ctx, batch, importer);
  const study = await prepareStudies(ctx, ctx.db, batch);
  const matchRows: MatchInsert[] = [];
  const found: ImportedGame[] = [];
  for (const match of batch.toSorted((a, b) => a.id - b.id)) {
    await nextTurn();
    try {
      const studied = study(match);
      const parts = recipients.flatMap(recipient => {
        const player = match.players.findIndex(
          each => each.accountId === recipient.accountId,
        );
        const arrival = arrivalOf(ctx, match, recipient, importer);
        return player < 0
          ? []
          : {...gameRowOf(recipient, studied, player), match, arrival};
      });
      matchRows.push(matchRowOf(ctx, studied));
      found.push(...parts);
    } catch (err) {
      ctx.log.error({err, matchId: match.id}, 'Could not study a match');
    }
  }

  const namesDeletedPlayer = await ctx.db.transaction(async tx => {
    const present = await lockRecipients(ctx, tx, recipients, found, named);
    if ((await deletedAmong(ctx, tx, named)).size > 0) {
      return true;
    }
    // What was fetched for a user who has since deleted their data must not be stored.
    const isOrphaned =
      importer && !present.some(user => user.id === importer.userId);
    const wanted = matchRows.filter(row =>
      present.some(user => row.accountIds.includes(user.accountId)),
    );
    if (isOrphaned || wanted.length === 0) {
      return false;
    }
    const parsedSince = await addMatches(ctx, tx, wanted);
    for (const user of present) {
      // A game left out counts as missing, and is studied again from the stored timeline.
      const own = found.filter(
        game => game.userId === user.id && !parsedSince.includes(game.matchId),
      );
      await addGames(ctx, tx, user, own);
    }
    return false;
  });
  // Someone deleted their data during the study.
  if (namesDeletedPlayer) {
    await storeMatches(ctx, batch, importer);
  }
}

/**
 * Returns the recipients who still exist. Also locks others whom a new game reaches, such as
 * followers, and every user whom the matches name, whose deletion would otherwise miss them.
 */
async function lockRecipients(
  ctx: Context,
  tx: Tx,
  recipients: Recipient[],
  found: ImportedGame[],
  named: number[],
): Promise<UserRow[]> {
  const ids = recipients.map(each => each.userId);
  const playerIds = found.flatMap(game =>
    game.arrival === 'new' ? game.userId : [],
  );
  const namedUsers = await tx
    .select({id: users.id})
    .from(users)
    .where(inArray(users.accountId, named));
  const alsoLock = new Set(namedUsers.map(user => user.id));
  if (playerIds.length > 0) {
    await lockingForNewGames.run(ctx, tx, {playerIds, alsoLock});
  }
  const locked = await lockUsers(tx, [...ids, ...alsoLock]);
  return locked.filter(user => ids.includes(user.id));
}

/** Adds or locks each match, in the order given. Returns the scoreboards whose timeline is stored by now. */
async function addMatches(
  ctx: Context,
  tx: Tx,
  rows: MatchInsert[],
): Promise<number[]> {
  const added = await tx
    .insert(matches)
    .values(rows)
    // It changes nothing, but locks the row: a teammate's deletion could remove it.
    .onConflictDoUpdate({
      target: matches.id,
      set: {isScored: matches.isScored},
      setWhere: sql`false`,
    })
    .returning({matchId: matches.id, checkAt: matches.replayCheckAt});
  await ctx.jobs.enqueue(
    tx,
    checkReplay,
    added.flatMap(({matchId, checkAt}) => (checkAt ? [{matchId}] : [])),
  );
  if (added.length === rows.length) {
    return [];
  }
  const scoreboards = rows.flatMap(row => (row.hasTimeline ? [] : row.id));
  const parsed = await tx
    .select({id: matches.id})
    .from(matches)
    .where(
      and(inArray(matches.id, scoreboards), eq(matches.hasTimeline, true)),
    );
  return parsed.map(row => row.id);
}

function recipientsOf(
  {db}: Context,
  batch: Match[],
  importer: Importer | undefined,
): Promise<Recipient[]> {
  return db
    .select({
      userId: users.id,
      accountId: users.accountId,
      bracket: users.bracket,
      checkedAt: imports.checkedAt,
    })
    .from(users)
    .innerJoin(imports, eq(imports.userId, users.id))
    .where(
      and(
        inArray(users.accountId, [...new Set(batch.flatMap(accountsIn))]),
        or(
          isNotNull(imports.checkedAt),
          importer && eq(users.id, importer.userId),
        ),
      ),
    );
}

function arrivalOf(
  {clock}: Context,
  match: Match,
  {userId, checkedAt}: Recipient,
  importer: Importer | undefined,
): Arrival {
  if (userId === importer?.userId && importer.stage !== 'poll') {
    return importer.stage;
  }
  if (!checkedAt) {
    return 'first';
  }
  const since = Math.min(checkedAt.getTime(), clock.now().getTime());
  return endOf(match).getTime() > since - LISTING_DELAY_MS ? 'new' : 'late';
}

async function addGames(
  ctx: Context,
  tx: Tx,
  user: UserRow,
  found: ImportedGame[],
): Promise<void> {
  if (found.length === 0) {
    return;
  }
  const inserted = await tx
    .insert(games)
    .values(found)
    .onConflictDoNothing()
    .returning({matchId: games.matchId});
  if (inserted.length === 0) {
    return;
  }
  await tx
    .update(imports)
    .set({
      imported: sql`${imports.imported} + ${inserted.length}`,
      remaining: sql`greatest(0, ${imports.remaining} - ${inserted.length})`,
    })
    .where(eq(imports.userId, user.id));
  await gamesImported.run(ctx, tx, {
    user,
    games: found
      .filter(game => inserted.some(row => row.matchId === game.matchId))
      .sort((a, b) => b.startedAt.getTime() - a.startedAt.getTime()),
  });
}
