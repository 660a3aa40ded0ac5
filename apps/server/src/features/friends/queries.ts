import type {Friend, TeammateList} from '@gma/contract';
import {and, count, desc, eq, isNull, ne, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../../core/database';
import {notFound} from '../../core/http';
import {users} from '../auth/tables';
import {imports} from '../import/tables';
import {NEWEST_FIRST, ROW_COLUMNS, toMatchRow} from '../matches/queries';
import {games} from '../matches/tables';
import {isFollow} from './following';
import {follows} from './tables';

const RECENT_GAMES = 50;
const TEAMMATES_SHOWN = 20;

const PROFILE = {displayName: users.displayName, avatarUrl: users.avatarUrl};
const PLAYER_ID = sql<string>`${users.accountId}::text`;

export function friendsOf(db: Db, userId: string): Promise<Friend[]> {
  return friendsWhere(db, eq(follows.userId, userId));
}

export async function describeFriend(
  db: Db,
  userId: string,
  friendId: string,
): Promise<Friend> {
  const [friend] = await friendsWhere(db, isFollow(userId, friendId));
  if (!friend) {
    throw notFound('friend');
  }
  return friend;
}

async function friendsWhere(
  db: Db,
  condition: SQL | undefined,
): Promise<Friend[]> {
  const newest = db
    .select({matchId: games.matchId})
    .from(games)
    .where(eq(games.userId, follows.friendId))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .as('newest');
  const rows = await db
    .select({
      ...PROFILE,
      friendPlayerId: PLAYER_ID,
      notify: follows.notify,
      isPrivate: imports.isPrivate,
      game: ROW_COLUMNS,
    })
    .from(follows)
    .innerJoin(users, eq(users.id, follows.friendId))
    .leftJoin(imports, eq(imports.userId, users.id))
    .leftJoinLateral(newest, sql`true`)
    .leftJoin(
      games,
      and(eq(games.userId, users.id), eq(games.matchId, newest.matchId)),
    )
    .where(condition)
    .orderBy(sql`lower(${users.displayName})`, users.accountId);
  return rows.map(({isPrivate, game, ...friend}) => ({
    ...friend,
    private: isPrivate ?? false,
    lastGame: game && !isPrivate ? toMatchRow(game) : null,
  }));
}

/** Signed-in, public players from the user's side in recent games, whom they do not follow yet. */
export function teammatesOf(
  db: Db,
  userId: string,
): Promise<TeammateList['teammates']> {
  const own = db
    .select({matchId: games.matchId, result: games.result})
    .from(games)
    .where(eq(games.userId, userId))
    .orderBy(...NEWEST_FIRST)
    .limit(RECENT_GAMES)
    .as('own');
  return db
    .select({...PROFILE, playerId: PLAYER_ID, gamesTogether: count()})
    .from(own)
    .innerJoin(
      games,
      and(eq(games.matchId, own.matchId), eq(games.result, own.result)),
    )
    .innerJoin(users, eq(users.id, games.userId))
    .innerJoin(imports, eq(imports.userId, users.id))
    .leftJoin(
      follows,
      and(eq(follows.userId, userId), eq(follows.friendId, users.id)),
    )
    .where(
      and(
        ne(users.id, userId),
        eq(imports.isPrivate, false),
        isNull(follows.userId),
      ),
    )
    .groupBy(users.id)
    .orderBy(desc(count()), users.accountId)
    .limit(TEAMMATES_SHOWN);
}
