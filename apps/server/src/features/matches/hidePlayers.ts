import type {Match} from '@gma/analysis';
import type {Context} from '../../core/context';
import {deletedAmong} from '../auth/deletedPlayers';
import {accountsIn} from './study';

/** The match with these accounts as anonymous players. */
export function hidePlayers(match: Match, accountIds: number[]): Match {
  const players = match.players.map(player =>
    player.accountId !== null && accountIds.includes(player.accountId)
      ? {...player, accountId: null, name: null}
      : player,
  );
  return {...match, players};
}

/** The source still names a player who has deleted their data, so each match from it passes through here. */
export async function hideDeletedPlayers(
  ctx: Context,
  batch: Match[],
): Promise<Match[]> {
  const deleted = await deletedAmong(ctx, ctx.db, batch.flatMap(accountsIn));
  return batch.map(match => hidePlayers(match, [...deleted.keys()]));
}
