import type {Result} from '@gma/contract';
import {sideOf, teamOf, type Match, type MatchPlayer} from '../match';
import {at, maxBy, sumBy} from '../numbers';

/**
 * For each figure of the scoreboard: the share of the lobby's total that its leader usually has (the
 * median over 400 real matches), and the least that is worth telling.
 */
const FIGURES = {
  kills: {usualShare: 0.25, least: 8},
  assists: {usualShare: 0.18, least: 12},
  lastHits: {usualShare: 0.21, least: 150},
  gpm: {usualShare: 0.16, least: 500},
  heroDamage: {usualShare: 0.19, least: 15_000},
  towerDamage: {usualShare: 0.48, least: 4000},
  healing: {usualShare: 0.7, least: 5000},
} satisfies Partial<Record<keyof MatchPlayer, object>>;
export type ScoreboardFigure = keyof typeof FIGURES;

const STREAK = 3;
const LONG_STREAK = 5;
/** Below this many kills and assists, not dying means not fighting. */
const LEAST_TAKEDOWNS = 10;
const HIGH_PARTICIPATION = 0.8;

/** The one thing that stands out in a game, from public data alone. */
export type Highlight =
  | {kind: 'winStreak'; games: number}
  | {kind: 'deathless'; durationSec: number}
  | {kind: 'bestInGame'; figure: ScoreboardFigure; value: number}
  | {kind: 'endedLosingStreak'; games: number}
  | {kind: 'killParticipation'; takedowns: number; teamKills: number}
  | {kind: 'bestOnTeam'; figure: ScoreboardFigure; value: number};

/** `results` are the player's, newest first, from this game back. Null for an unremarkable game. */
export function highlightOf(
  match: Match,
  player: number,
  results: readonly Result[],
): Highlight | null {
  const own = at(match.players, player);
  const team = teamOf(sideOf(player)).map(mate => at(match.players, mate));
  const wins = runOf('win', results);
  const lossesBefore = wins === 1 ? runOf('loss', results.slice(1)) : 0;
  const takedowns = own.kills + own.assists;
  const teamKills = sumBy(team, mate => mate.kills);
  const wasActive = takedowns >= LEAST_TAKEDOWNS;

  if (wins >= LONG_STREAK) {
    return {kind: 'winStreak', games: wins};
  }
  if (own.deaths === 0 && wasActive) {
    return {kind: 'deathless', durationSec: match.durationSec};
  }
  const inGame = widestLead(own, match.players);
  if (inGame) {
    return {kind: 'bestInGame', ...inGame};
  }
  if (wins >= STREAK) {
    return {kind: 'winStreak', games: wins};
  }
  if (lossesBefore >= STREAK) {
    return {kind: 'endedLosingStreak', games: lossesBefore};
  }
  // A kill by a tower can still give assists, so a share above 1 proves nothing.
  const share = takedowns / teamKills;
  if (wasActive && share >= HIGH_PARTICIPATION && share <= 1) {
    return {kind: 'killParticipation', takedowns, teamKills};
  }
  const onTeam = widestLead(own, team);
  return onTeam ? {kind: 'bestOnTeam', ...onTeam} : null;
}

function runOf(result: Result, results: readonly Result[]): number {
  const end = results.findIndex(each => each !== result);
  return end < 0 ? results.length : end;
}

/** Of the figures in which the player beats all the others, the one with the most unusual share. */
function widestLead(
  own: MatchPlayer,
  rivals: readonly MatchPlayer[],
): {figure: ScoreboardFigure; value: number} | undefined {
  const leads = (Object.keys(FIGURES) as ScoreboardFigure[])
    .map(figure => ({figure, value: own[figure] ?? 0}))
    .filter(
      ({figure, value}) =>
        value >= FIGURES[figure].least &&
        rivals.every(
          rival => rival === own || (rival[figure] ?? Infinity) < value,
        ),
    );
  return maxBy(leads, ({figure, value}) => {
    const total = sumBy(rivals, rival => rival[figure] ?? 0);
    return value / total / FIGURES[figure].usualShare;
  });
}
