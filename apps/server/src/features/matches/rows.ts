import {
  ANALYSIS_VERSION,
  at,
  gameKindOf,
  lobbyFiguresOf,
  resultOf,
  summaryOf,
  type MatchStudy,
} from '@gma/analysis';
import {SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {endOf, isReplayAwaited} from './replayLife';
import {columnsOf} from './storedMatch';
import type {GameRow, matches} from './tables';

type MatchInsert = typeof matches.$inferInsert;

export function matchRowOf(ctx: Context, study: MatchStudy): MatchInsert {
  const {match} = study;
  return {
    ...columnsOf(match),
    ...ratingsOf(study),
    id: match.id,
    endedAt: endOf(match),
    isScored: match.winner !== null,
    fetchedFormat: match.format,
    replayCheckAt: isReplayAwaited(ctx, match) ? ctx.clock.now() : null,
  };
}

export function ratingsOf({
  positions,
  imps,
}: MatchStudy): Pick<MatchInsert, 'ratings' | 'analysisVersion'> {
  return {
    ratings: positions.map((position, player) => ({
      position,
      imp: at(imps, player),
    })),
    analysisVersion: ANALYSIS_VERSION,
  };
}

export function gameRowOf(
  {userId, bracket}: {userId: string; bracket: number | null},
  study: MatchStudy,
  player: number,
): GameRow {
  const {match} = study;
  const line = at(match.players, player);
  const summary = summaryOf(study, player);
  return {
    userId,
    matchId: match.id,
    player,
    startedAt: new Date(match.startedAt * SECOND_MS),
    durationSec: match.durationSec,
    queue: match.queue,
    kind: gameKindOf(match),
    result: resultOf(match, player),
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
    analysisVersion: ANALYSIS_VERSION,
  };
}
