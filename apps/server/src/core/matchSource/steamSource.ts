import {steamIdOf} from '@gma/contract';
import type {Upstream} from '../upstream';
import {chargedPlayer} from './chargedPlayer';
import {deliveredMatch} from './deliveredMatch';
import {
  STEAM_HISTORY,
  STEAM_NOT_EXPOSED,
  SteamHistory,
  SteamSummaries,
} from './replies';
import {steamSequence} from './steamSequence';
import {steamStream} from './steamStream';
import {HISTORY_PAGE_SIZE, type MatchSource, type SourceContext} from './types';

const SUMMARIES = '/ISteamUser/GetPlayerSummaries/v0002';

/** Steam's Web API: a player's newest 500 games as scoreboards, with no ranks. */
export function steamSource(ctx: SourceContext, api: Upstream): MatchSource {
  const readSequence = steamSequence(ctx, api);
  return {
    bringsReplays: false,
    callsPerDay: api.callsPerDay,
    stream: steamStream(ctx.clock, api, readSequence),
    async profile(accountId, urgency) {
      const {response} = await api.get(SUMMARIES, {
        query: {steamids: steamIdOf(accountId)},
        schema: SteamSummaries,
        urgency,
        accountId: chargedPlayer(accountId, urgency),
      });
      const [player] = response.players;
      return player
        ? {
            name: player.personaname,
            avatarUrl: player.avatarfull,
            simulated: false,
          }
        : null;
    },
    async history(accountId, cursor, urgency) {
      const {result} = await api.get(STEAM_HISTORY, {
        query: {
          account_id: accountId,
          matches_requested: HISTORY_PAGE_SIZE,
          start_at_match_id: cursor ?? undefined,
        },
        schema: SteamHistory,
        urgency,
        accountId: chargedPlayer(accountId, urgency),
      });
      if (result.status === STEAM_NOT_EXPOSED) {
        return 'private';
      }
      // Hidden matches count as remaining, so an empty page ends it too.
      const last = result.matches.at(-1);
      // A page that ignores the cursor would repeat for ever.
      const isOlder = last && last.match_id <= Number(cursor ?? Infinity);
      return {
        games: result.matches.map(match => ({
          matchId: match.match_id,
          locator: String(match.match_seq_num),
          startedAt: match.start_time,
          slot: match.players.find(seat => seat.account_id === accountId)
            ?.player_slot,
        })),
        nextCursor:
          isOlder && result.results_remaining > 0
            ? String(last.match_id - 1)
            : null,
      };
    },
    async match({matchId, locator, forAccount}, urgency) {
      const rows = locator
        ? await readSequence(Number(locator), 1, {
            urgency,
            accountId: forAccount,
          })
        : null;
      const row = rows?.find(each => each.match_id === matchId);
      return row ? deliveredMatch(row, ctx.clock) : null;
    },
  };
}
