import {bracketOfRankTier} from '@gma/analysis';
import type {z} from 'zod';
import {SECOND_MS} from '../clock';
import {nullIfMissing, type Upstream, type Urgency} from '../upstream';
import {Accepted, ServerHistory, ServerMatch, ServerPlayer} from './replies';
import {
  HISTORY_PAGE_SIZE,
  type HistoryPage,
  type MatchSource,
  type SourceContext,
} from './types';
import {usableMatch} from './usableMatch';

const PARSE_COST = 10;
/** A refresh reports no progress, so the history is read again after each of these waits. */
const REFRESH_WAITS_MS = [2, 4, 8].map(seconds => seconds * SECOND_MS);

/** A server that speaks the OpenDota API: whole histories, ranks, and timelines on request. */
export function matchDataSource(
  {pause}: SourceContext,
  server: Upstream,
): MatchSource {
  const player = (
    accountId: number,
    urgency: Urgency,
  ): Promise<z.infer<typeof ServerPlayer> | null> =>
    server.find(`/players/${accountId}`, {schema: ServerPlayer, urgency});

  /** Has the server fetch the player's games, rank and privacy setting from Steam. A read-only mirror answers 404. */
  const refresh = (accountId: number, urgency: Urgency): Promise<unknown> =>
    server
      .post(`/players/${accountId}/refresh`, {schema: Accepted, urgency})
      .catch(nullIfMissing);

  async function pageAt(
    accountId: number,
    offset: number,
    urgency: Urgency,
  ): Promise<HistoryPage> {
    const rows = await server.get(`/players/${accountId}/matches`, {
      // Without `significant`, Turbo is left out.
      query: {significant: 0, limit: HISTORY_PAGE_SIZE, offset},
      schema: ServerHistory,
      urgency,
    });
    return {
      games: rows.map(row => ({
        matchId: row.match_id,
        startedAt: row.start_time,
        slot: row.player_slot,
      })),
      nextCursor:
        rows.length < HISTORY_PAGE_SIZE ? null : String(offset + rows.length),
    };
  }

  /** The server may never have seen this player, or remember them as private. */
  async function refreshedPage(accountId: number): Promise<HistoryPage> {
    const [refreshed] = await Promise.allSettled([
      refresh(accountId, 'waiting'),
    ]);
    let page = await pageAt(accountId, 0, 'waiting');
    if (refreshed.status === 'rejected' && page.games.length === 0) {
      throw refreshed.reason;
    }
    for (const waitMs of REFRESH_WAITS_MS) {
      if (page.games.length === 0) {
        await pause(waitMs);
        page = await pageAt(accountId, 0, 'waiting');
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
          : await pageAt(accountId, Number(cursor), urgency);
      // A private history is served as an empty one.
      const isPrivate =
        page.games.length === 0 &&
        (await player(accountId, urgency))?.profile.fh_unavailable;
      return isPrivate ? 'private' : page;
    },
    async match({matchId}, urgency) {
      const payload = await server.find(`/matches/${matchId}`, {
        schema: ServerMatch.refine(match => match.match_id === matchId),
        urgency,
      });
      return payload && usableMatch(payload);
    },
    // The job that this starts ends alike in success and failure, so it is never asked about.
    async requestParse(matchId, urgency) {
      await server.post(`/request/${matchId}`, {
        schema: Accepted,
        urgency,
        cost: PARSE_COST,
      });
    },
  };
}
