import {at, type Match} from '@gma/analysis';
import {eq, inArray} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {users} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {isGame} from './queries';
import {gameRowOf, matchRowOf} from './rows';
import {STORED_MATCH} from './storedMatch';
import {accountsIn, prepareStudies} from './study';
import {games, matches, type GameRow} from './tables';

export interface Replaced {
  match: Match;
  /** The new rows of the match's users, who are locked. */
  games: GameRow[];
}

/**
 * Replaces a stored match with a fresh copy from the source, and studies it again for all of its users.
 * `choose` sees the stored one under lock, and returns what to store, or null to leave it.
 */
export async function replaceMatch(
  ctx: Context,
  tx: Tx,
  fresh: Match,
  choose: (stored: Match) => Match | null,
): Promise<Replaced | null> {
  const isThis = eq(games.matchId, fresh.id);
  // Also those who do not hold it yet: their import may be storing it just now.
  const players = await tx
    .select({id: users.id})
    .from(users)
    .where(inArray(users.accountId, accountsIn(fresh)))
    .union(tx.select({id: games.userId}).from(games).where(isThis));
  const locked = await lockUsers(
    tx,
    players.map(player => player.id),
  );
  const [stored] = await tx
    .select({match: STORED_MATCH})
    .from(matches)
    .where(eq(matches.id, fresh.id))
    .for('no key update');
  const chosen = stored && choose(stored.match);
  if (!chosen) {
    return null;
  }
  const match = withStoredPlayers(chosen, stored.match);
  const study = (await prepareStudies(ctx, tx, [match]))(match);
  await tx
    .update(matches)
    .set(matchRowOf(ctx, study))
    .where(eq(matches.id, match.id));
  const seats = await tx
    .select({userId: games.userId, player: games.player})
    .from(games)
    .where(isThis);
  const replaced: Replaced = {match, games: []};
  for (const {userId, player} of seats) {
    const user = locked.find(each => each.id === userId);
    if (user) {
      const game = gameRowOf({userId, bracket: user.bracket}, study, player);
      await tx.update(games).set(game).where(isGame(userId, match.id));
      replaced.games.push(game);
    }
  }
  return replaced;
}

/** The stored copy says who played. A player whom it hides may have deleted their data, and must not come back. */
function withStoredPlayers(fresh: Match, stored: Match): Match {
  const players = fresh.players.map((player, index) => {
    const {accountId, name, bracket} = at(stored.players, index);
    const isNamed = accountId !== null && accountId === player.accountId;
    return {
      ...player,
      accountId,
      name: isNamed ? (player.name ?? name) : name,
      bracket: player.bracket ?? bracket,
    };
  });
  return {...fresh, winner: fresh.winner ?? stored.winner, players};
}
