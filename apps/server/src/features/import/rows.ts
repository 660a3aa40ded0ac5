import {
  lobbyFiguresOf,
  resultOf,
  summaryOf,
  type Match,
  type MatchStudy,
} from '@gma/analysis';
import {SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {isReplayExpected} from '../matches/replayLife';
import {accountsIn} from '../matches/study';
import type {GameRow, matches} from '../matches/tables';

export function endOf(match: Match): Date {
  return new Date((match.startedAt + match.durationSec) * SECOND_MS);
}

export function matchRowOf(
  ctx: Context,
  match: Match,
  study: MatchStudy,
): typeof matches.$inferInsert {
  const facts = {endedAt: endOf(match), hasTimeline: match.timeline !== null};
  const isScored = match.winner !== null;
  return {
    ...facts,
    id: match.id,
    isScored,
    accountIds: accountsIn(match),
    ratings: study.positions.map((position, player) => ({
      position,
      imp: study.imps[player] ?? 0,
    })),
    replayCheckAt:
      isScored && isReplayExpected(ctx, facts) ? ctx.clock.now() : null,
    data: match,
  };
}

/** Null for an unscored game, which counts nowhere. */
export function gameRowOf(
  ctx: Context,
  {userId, bracket}: {userId: string; bracket: number | null},
  match: Match,
  study: MatchStudy,
  player: number,
): GameRow | null {
  const line = match.players[player];
  const result = resultOf(match, player);
  if (!line || !result) {
    return null;
  }
  const summary = summaryOf(study, player);
  return {
    userId,
    matchId: match.id,
    player,
    startedAt: new Date(match.startedAt * SECOND_MS),
    durationSec: match.durationSec,
    queue: match.queue,
    result,
    hero: line.heroId,
    position: summary.position,
    kills: line.kills,
    deaths: line.deaths,
    assists: line.assists,
    gpm: line.gpm,
    xpm: line.xpm,
    imp: summary.imp,
    lobby: lobbyFiguresOf(study, player, bracket),
    summary,
  };
}
