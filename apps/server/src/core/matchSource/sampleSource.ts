import {
  SAMPLE_PLAYERS,
  sampleHistory,
  sampleMatch,
  samplePosts,
} from '@gma/sample-matches';
import {SECOND_MS} from '../clock';
import {pageOf} from './pageOf';
import type {HistoryEntry, MatchSource, SourceContext} from './types';

const BY_ACCOUNT = new Map(
  SAMPLE_PLAYERS.map(player => [player.accountId, player]),
);

/** Simulated players, whose games run up to the server's clock. */
export function sampleSource({clock}: SourceContext): MatchSource {
  const gamesOf = (accountId: number): HistoryEntry[] =>
    sampleHistory(accountId, Math.floor(clock.now().getTime() / SECOND_MS));

  return {
    bringsReplays: false,
    async profile(accountId) {
      const player = BY_ACCOUNT.get(accountId);
      return player
        ? {
            name: player.name,
            bracket: player.bracket,
            avatarUrl: '',
            simulated: true,
          }
        : null;
    },
    async history(accountId, cursor) {
      return (BY_ACCOUNT.get(accountId)?.isPrivate ?? true)
        ? 'private'
        : pageOf(gamesOf(accountId), cursor);
    },
    match: async ({matchId}) => sampleMatch(matchId),
    simulatedFeed: (match, player) =>
      match.players[player]?.accountId === SAMPLE_PLAYERS[0]?.accountId
        ? samplePosts(match, player)
        : null,
    players: async () =>
      SAMPLE_PLAYERS.map(player => ({
        accountId: player.accountId,
        name: player.name,
        bracket: player.bracket,
        games: player.isPrivate ? 0 : gamesOf(player.accountId).length,
        note: player.description,
      })),
  };
}
