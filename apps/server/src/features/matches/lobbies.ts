import {lobbyFiguresOf} from '@gma/analysis';
import {and, eq, inArray, sql} from 'drizzle-orm';
import {gamesImported} from '../import/hooks';
import {studySettings} from './study';
import {games} from './tables';

/** Keeps each lobby's figures on the narrow row, so that no comparison has to read a whole match. */
export const storeLobbies = gamesImported.subscribe(async (ctx, tx, event) => {
  const {benchmarks} = studySettings(ctx);
  const byMatch = Object.fromEntries(
    event.games.map(({match, player}) => [
      match.id,
      lobbyFiguresOf(match, player, event.user.bracket, benchmarks),
    ]),
  );
  await tx
    .update(games)
    .set({
      lobby: sql`${JSON.stringify(byMatch)}::text::json -> ${games.matchId}::text`,
    })
    .where(
      and(
        eq(games.userId, event.user.id),
        inArray(
          games.matchId,
          event.games.map(game => game.matchId),
        ),
      ),
    );
});
