import type {Position} from '@gma/contract';
import {heroBuildsOf, matchupsOf, usualPositionsOf} from '../builds';
import {HEROES} from '../game';
import {sumBy} from '../numbers';
import {lineupThreatsOf} from '../heroes/threats';
import {NOTABLE_EDGE, type LineupThreat} from './threats';

export interface PlayedGame {
  heroId: number;
  position: Position;
  won: boolean;
}

export interface LivePlayer {
  /** The newest first. */
  games: readonly PlayedGame[];
  /** In the player's bracket, by hero ID. Empty without real figures. */
  rates: ReadonlyMap<number, {winRate: number}>;
}

export type PickReason =
  | {kind: 'ownRecord'; wins: number; games: number}
  | {kind: 'bracketWinRate'; winRate: number}
  | {kind: 'matchups'; goodAgainst: number[]; badAgainst: number[]}
  | ({kind: 'counters'} & LineupThreat);

export interface SuggestedHero {
  heroId: number;
  /** The strongest first. None when it is only a common pick. */
  reasons: PickReason[];
}

/** One thing for or against a pick, in win-rate points. */
interface Factor {
  points: number;
  /** Null when there is nothing to tell the player. */
  reason: PickReason | null;
}

const SHOWN = 5;
/** A hero belongs in a position where it plays this share of its games. */
export const LEAST_POSITION_SHARE = 0.2;
const LEAST_OWN_GAMES = 3;
/** The player's record counts as if it began with this many even games. */
const PRIOR_GAMES = 30;
const PRACTICE = {mostPoints: 2, fullAtGames: 10};
const COUNTER_POINTS = 1.5;
/** Too small to outweigh any other factor: it orders heroes of which nothing else is known. */
const POPULARITY = {mostPoints: 0.5, fullAtGames: 500};

export function suggestHeroes(
  position: Position,
  enemies: number[],
  taken: ReadonlySet<number>,
  {games, rates}: LivePlayer,
): SuggestedHero[] {
  const threats = lineupThreatsOf(enemies);
  const enemyMatchups = enemies.map(id => ({id, against: matchupsOf(id)}));

  return HEROES.flatMap(({id: heroId}) => {
    const own = games.filter(
      game => game.heroId === heroId && game.position === position,
    );
    const usualGames =
      usualPositionsOf(heroId)[position] >= LEAST_POSITION_SHARE &&
      heroBuildsOf(heroId).find(build => build.position === position)?.samples;
    if (taken.has(heroId) || (!usualGames && own.length < LEAST_OWN_GAMES)) {
      return [];
    }
    const edges = enemyMatchups.map(({id, against}) => ({
      id,
      edge: -(against.find(each => each.heroId === heroId)?.advantage ?? 0),
    }));
    const factors: Factor[] = [
      ownRecord(own),
      bracketRate(rates.get(heroId)?.winRate),
      matchupEdge(edges),
      ...threats
        .filter(({threat}) => threat.counters.has(heroId))
        .map(({threat, from}): Factor => ({
          points: COUNTER_POINTS,
          reason: {kind: 'counters', threat: threat.name, enemies: from},
        })),
      {
        points:
          POPULARITY.mostPoints *
          Math.min(1, (usualGames || 0) / POPULARITY.fullAtGames),
        reason: null,
      },
    ];
    factors.sort((a, b) => b.points - a.points);
    return {
      heroId,
      points: sumBy(factors, factor => factor.points),
      reasons: factors.flatMap(({reason}) => reason ?? []),
    };
  })
    .sort((a, b) => b.points - a.points)
    .slice(0, SHOWN)
    .map(({points, ...hero}) => hero);
}

function ownRecord(own: PlayedGame[]): Factor {
  const wins = own.filter(game => game.won).length;
  return {
    points:
      (100 * (wins - own.length / 2)) / (own.length + PRIOR_GAMES) +
      PRACTICE.mostPoints * Math.min(1, own.length / PRACTICE.fullAtGames),
    reason:
      own.length > 0 ? {kind: 'ownRecord', wins, games: own.length} : null,
  };
}

function bracketRate(winRate: number | undefined): Factor {
  return winRate === undefined
    ? {points: 0, reason: null}
    : {
        points: 100 * (winRate - 0.5),
        reason: {kind: 'bracketWinRate', winRate},
      };
}

function matchupEdge(edges: {id: number; edge: number}[]): Factor {
  const notable = (sign: number): number[] =>
    edges.filter(({edge}) => edge * sign >= NOTABLE_EDGE).map(({id}) => id);
  const [goodAgainst, badAgainst] = [notable(1), notable(-1)];
  return {
    points: sumBy(edges, ({edge}) => edge),
    reason:
      goodAgainst.length + badAgainst.length > 0
        ? {kind: 'matchups', goodAgainst, badAgainst}
        : null,
  };
}
