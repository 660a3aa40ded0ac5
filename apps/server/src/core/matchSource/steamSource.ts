import {steamIdOf} from '@gma/contract';
import type {z} from 'zod';
import {MINUTE_MS, SECOND_MS} from '../clock';
import {
  UpstreamError,
  upstreamSettings,
  type Limit,
  type Upstream,
  type Urgency,
} from '../upstream';
import {
  STEAM_NOT_EXPOSED,
  SteamHistory,
  SteamSequence,
  SteamSummaries,
} from './replies';
import {
  HISTORY_PAGE_SIZE,
  type MatchFeed,
  type MatchSource,
  type SourceContext,
} from './types';
import {usableMatch} from './usableMatch';

const HISTORY = '/IDOTA2Match_570/GetMatchHistory/V001';
/** GetMatchDetails has answered only with errors since patch 7.36, so scoreboards come from here too. */
const SEQUENCE = '/IDOTA2Match_570/GetMatchHistoryBySequenceNum/V001';
const SUMMARIES = '/ISteamUser/GetPlayerSummaries/v0002';
const FEED_PAGE_SIZE = 100;
const SEQUENCE_WINDOW_MS = 5 * SECOND_MS;

/** Steam's Web API: a player's newest 500 games as scoreboards, with no ranks. */
export function steamSource(ctx: SourceContext, api: Upstream): MatchSource {
  const limit = sequenceLimit(ctx);

  async function sequence(
    from: number,
    count: number,
    urgency: Urgency,
  ): Promise<z.infer<typeof SteamSequence>['result']['matches']> {
    const {result} = await api.get(SEQUENCE, {
      query: {start_at_match_seq_num: from, matches_requested: count},
      schema: SteamSequence,
      urgency,
      limit,
    });
    return result.matches;
  }

  // Every player waits on the feed.
  const feed: MatchFeed = {
    async end() {
      const {result} = await api.get(HISTORY, {
        schema: SteamHistory,
        urgency: 'waiting',
      });
      if (result.status === STEAM_NOT_EXPOSED || result.matches.length === 0) {
        throw new UpstreamError('Steam lists no recent matches');
      }
      return Math.max(...result.matches.map(match => match.match_seq_num));
    },
    async page(from) {
      const matches = await sequence(from, FEED_PAGE_SIZE, 'waiting');
      return {
        games: matches.map(match => ({
          endedAt: match.start_time + match.duration,
          accountIds: match.players.flatMap(seat => seat.account_id ?? []),
          read: () => usableMatch(match),
        })),
        next: Math.max(from, ...matches.map(match => match.match_seq_num + 1)),
        hasMore: matches.length === FEED_PAGE_SIZE,
      };
    },
  };

  return {
    bringsReplays: false,
    callsPerDay: api.callsPerDay,
    feed,
    async profile(accountId, urgency) {
      const {response} = await api.get(SUMMARIES, {
        query: {steamids: steamIdOf(accountId)},
        schema: SteamSummaries,
        urgency,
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
      const {result} = await api.get(HISTORY, {
        query: {
          account_id: accountId,
          matches_requested: HISTORY_PAGE_SIZE,
          start_at_match_id: cursor ?? undefined,
        },
        schema: SteamHistory,
        urgency,
      });
      if (result.status === STEAM_NOT_EXPOSED) {
        return 'private';
      }
      // Hidden matches count as remaining, so an empty page ends it too.
      const last = result.matches.at(-1);
      return {
        games: result.matches.map(match => ({
          matchId: match.match_id,
          locator: String(match.match_seq_num),
          startedAt: match.start_time,
          slot: match.players.find(seat => seat.account_id === accountId)
            ?.player_slot,
        })),
        nextCursor:
          last && result.results_remaining > 0
            ? String(last.match_id - 1)
            : null,
      };
    },
    async match({matchId, locator}, urgency) {
      const [match] = locator
        ? await sequence(Number(locator), 1, urgency)
        : [];
      return match?.match_id === matchId ? usableMatch(match) : null;
    },
  };
}

function sequenceLimit({config}: SourceContext): Limit {
  const perMinute = upstreamSettings(config.env).STEAM_MATCH_CALLS_PER_MINUTE;
  const calls = Math.ceil((perMinute * SEQUENCE_WINDOW_MS) / MINUTE_MS);
  const windowMs = Math.ceil((calls * MINUTE_MS) / perMinute);
  return {name: 'sequence', windowMs, calls};
}
