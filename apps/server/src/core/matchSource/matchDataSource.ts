import {bracketOfRankTier} from '@gma/analysis';
import type {z} from 'zod';
import {SECOND_MS} from '../clock';
import {
  nullIfMissing,
  type Upstream,
  type UpstreamContext,
  type Urgency,
} from '../upstream';
import {chargedPlayer} from './chargedPlayer';
import {deliveredMatch} from './deliveredMatch';
import {Accepted, ServerHistory, ServerMatch, ServerPlayer} from './replies';
import {HISTORY_PAGE_SIZE, type HistoryPage, type MatchSource} from './types';

const PARSE_COST = 10;
/** A refresh reports no progress, so the history is read again after each of these waits. */
const REFRESH_WAITS_MS = [2, 4, 8].map(seconds => seconds * SECOND_MS);

/** A server that speaks the OpenDota API: whole histories, ranks, and timelines on request. */
export function matchDataSource(
  {pause, clock}: UpstreamContext,
  server: Upstream,
): MatchSource {
  const player = (
    accountId: number,
    urgency: Urgency,
  ): Promise<z.infer<typeof ServerPlayer> | null> =>
    server.find(`/players/${accountId}`, {
      schema: ServerPlayer,
      urgency,
      accountId: chargedPlayer(accountId, urgency),
    });

  /** Has the server fetch the player's games, rank and privacy setting from Steam. A read-only mirror answers 404. */
  const refresh = (accountId: number, urgency: Urgency): Promise<unknown> =>
    server
      .post(`/players/${accountId}/refresh`, {
        schema: Accepted,
        urgency,
        accountId: chargedPlayer(accountId, urgency),
      })
      .catch(nullIfMissing);

  /** A cursor is the offset, then the ID of the game before it, which 0.2.0 left out. */
  async function pageAt(
    accountId: number,
    cursor: string | null,
    urgency: Urgency,
  ): Promise<HistoryPage> {
    const [offset = 0, lastIdSoFar = Infinity] =
      cursor?.split('/').map(Number) ?? [];
    const rows = await server.get(`/players/${accountId}/matches`, {
      // Without `significant`, Turbo is left out.
      query: {significant: 0, limit: HISTORY_PAGE_SIZE, offset},
      schema: ServerHistory,
      urgency,
      accountId: chargedPlayer(accountId, urgency),
    });
    const lastId = rows.at(-1)?.match_id ?? Infinity;
    // A server that ignores `offset` would repeat its first page for ever.
    const hasMore = rows.length >= HISTORY_PAGE_SIZE && lastId < lastIdSoFar;
    return {
      games: rows.map(row => ({
        matchId: row.match_id,
        startedAt: row.start_time,
        slot: row.player_slot,
      })),
      nextCursor: hasMore ? `${offset + rows.length}/${lastId}` : null,
    };
  }

  /** The server may never have seen this player, or remember them as private. */
  async function refreshedPage(accountId: number): Promise<HistoryPage> {
    const [refreshed] = await Promise.allSettled([
      refresh(accountId, 'waiting'),
    ]);
    let page = await pageAt(accountId, null, 'waiting');
    if (refreshed.status === 'rejected' && page.games.length === 0) {
      throw refreshed.reason;
    }
    for (const waitMs of REFRESH_WAITS_MS) {
      if (page.games.length === 0) {
        await pause(waitMs);
        page = await pageAt(accountId, null, 'waiting');
      }
    }
    return page;
  }

  return {
    bringsReplays: true,
    callsPerDay: server.callsPerDay,
    async profile(accountId, urgency) {
      const found = await player(accountId, urgency);
      if (!found?.rank_tier) {
        // Only for the next reading's sake.
        await refresh(accountId, urgency).catch(() => {});
      }
      return (
        found && {
          name: found.profile.personaname,
          avatarUrl: found.profile.avatarfull,
          bracket: bracketOfRankTier(found.rank_tier),
          simulated: false,
        }
      );
    },
    async history(accountId, cursor, urgency) {
      const page =
        urgency === 'waiting' && cursor === null
          ? await refreshedPage(accountId)
          : await pageAt(accountId, cursor, urgency);
      // A private history is served as an empty one.
      const isPrivate =
        page.games.length === 0 &&
        (await player(accountId, urgency))?.profile.fh_unavailable;
      return isPrivate ? 'private' : page;
    },
    async match({matchId, forAccount}, urgency) {
      const payload = await server.find(`/matches/${matchId}`, {
        schema: ServerMatch.refine(match => match.match_id === matchId),
        urgency,
        accountId: forAccount,
      });
      return payload && deliveredMatch(payload, clock);
    },
    // The job that this starts ends alike in success and failure, so it is never asked about.
    async requestParse(matchId, urgency, forAccount) {
      await server.post(`/request/${matchId}`, {
        schema: Accepted,
        urgency,
        cost: PARSE_COST,
        accountId: forAccount,
      });
    },
  };
}
