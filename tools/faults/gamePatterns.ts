import {at} from '@gma/analysis';
import {
  SAMPLE_PLAYERS,
  sampleHistory,
  samplePayload,
} from '@gma/sample-matches';

/** Simulated matches to copy. */
export const GAME_PATTERNS = sampleHistory(
  at(SAMPLE_PLAYERS, 0).accountId,
  Date.UTC(2026, 2) / 1000,
)
  .slice(0, 10)
  .flatMap(game => samplePayload(game.matchId) ?? []);
