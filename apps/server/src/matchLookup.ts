// One match from the configured source, for the command line. It loads no database and no web server.
import {setTimeout as sleep} from 'node:timers/promises';
import type {Match} from '@gma/analysis';
import {Clock} from './core/clock';
import {SetupError, type Env} from './core/config';
import {matchDataSource} from './core/matchSource/matchDataSource';
import {
  matchDataServer,
  UpstreamError,
  upstreamSettings,
  type Spending,
  type UpstreamContext,
} from './core/upstream';
import {isReplayExpected} from './features/matches/replayLife';

export interface FoundMatch {
  match: Match;
  /** It has no timeline yet, and the source has been asked to parse its replay. */
  isBeingParsed: boolean;
}

/** Throws a `SetupError`, which names the setting, if no source can find a match by its ID. */
export function matchLookup(env: Env): (id: number) => Promise<FoundMatch> {
  const ctx = contextFor(env);
  const server = matchDataServer(ctx);
  if (!server) {
    const ofSteam = upstreamSettings(env).STEAM_API_KEY
      ? ' STEAM_API_KEY is not enough, as Steam finds no match by its ID.'
      : '';
    throw new SetupError(
      `to fetch a match, set MATCH_DATA_URL to a server that speaks the OpenDota API: OpenDota's public one, or a copy of your own.${ofSteam}`,
    );
  }
  const source = matchDataSource(ctx, server);
  return async matchId => {
    const match = await source.match({matchId}, 'waiting');
    if (!match) {
      throw new UpstreamError(
        'the server at MATCH_DATA_URL does not have this match. A game takes a few minutes to appear. The address usually ends in /api.',
      );
    }
    const stored = {
      hasTimeline: match.timeline !== null,
      endedAt: new Date((match.startedAt + match.durationSec) * 1000),
    };
    const isBeingParsed =
      isReplayExpected({clock: ctx.clock, source}, stored) &&
      (await source.requestParse?.(matchId, 'waiting').then(
        () => true,
        // The scoreboard is still worth a review.
        () => false,
      ));
    return {match, isBeingParsed: isBeingParsed ?? false};
  };
}

/** The budget lasts for this process only. */
function contextFor(env: Env): UpstreamContext {
  const budgets = new Map<string, Spending>();
  return {
    config: {env},
    clock: new Clock(),
    closing: new AbortController().signal,
    pause: ms => sleep(ms),
    async updateSpending(budget, change) {
      const before = budgets.get(budget) ?? {};
      const outcome = change(before);
      budgets.set(budget, outcome.spending ?? before);
      return outcome;
    },
  };
}
