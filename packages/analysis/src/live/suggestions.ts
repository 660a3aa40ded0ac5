import type {HeroAdvice, Position} from '@gma/contract';
import {heroBuildsOf, matchupsOf, usualPositionsOf} from '../builds';
import {THREAT_WORDS} from '../builds/threats';
import {counted, listed, sentences} from '../format';
import {HEROES, heroName, roleName} from '../game';
import {sumBy} from '../numbers';
import {dangersOf, NOTABLE_EDGE} from './dangers';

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

/** One ground for a pick, in win-rate points. */
interface Ground {
  points: number;
  text: string | false;
}

const SHOWN = 5;
/** A hero belongs in a position where it plays this share of its games. */
export const LEAST_POSITION_SHARE = 0.2;
const LEAST_OWN_GAMES = 3;
/** The player's record counts as if it began with this many even games. */
const PRIOR_GAMES = 30;
const PRACTICE = {mostPoints: 2, fullAtGames: 10};
const COUNTER_POINTS = 1.5;
/** Too small to outweigh any other ground: it orders heroes of which nothing else is known. */
const POPULARITY = {mostPoints: 0.5, fullAtGames: 500};

export function suggestHeroes(
  position: Position,
  enemies: number[],
  taken: ReadonlySet<number>,
  {games, rates}: LivePlayer,
): HeroAdvice[] {
  const dangers = dangersOf(enemies);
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
    const grounds: Ground[] = [
      ownRecord(own),
      bracketRate(rates.get(heroId)?.winRate),
      matchupEdge(edges),
      ...dangers
        .filter(({threat}) => threat.counters.has(heroId))
        .map(({threat, from}) => ({
          points: COUNTER_POINTS,
          text: `Answers the ${THREAT_WORDS[threat.name]} of ${listed(from.map(heroName))}.`,
        })),
      {
        points:
          POPULARITY.mostPoints *
          Math.min(1, (usualGames || 0) / POPULARITY.fullAtGames),
        text: false,
      },
    ];
    grounds.sort((a, b) => b.points - a.points);
    return {
      heroId,
      points: sumBy(grounds, ground => ground.points),
      reason:
        sentences(...grounds.map(ground => ground.text)) ||
        `A common ${roleName(position)} in strong players' games.`,
    };
  })
    .sort((a, b) => b.points - a.points)
    .slice(0, SHOWN)
    .map(({points, ...advice}) => advice);
}

function ownRecord(own: PlayedGame[]): Ground {
  const wins = own.filter(game => game.won).length;
  return {
    points:
      (100 * (wins - own.length / 2)) / (own.length + PRIOR_GAMES) +
      PRACTICE.mostPoints * Math.min(1, own.length / PRACTICE.fullAtGames),
    text:
      own.length > 0 &&
      `You won ${wins} of ${counted(own.length, 'game')} on it in this position.`,
  };
}

function bracketRate(winRate: number | undefined): Ground {
  return winRate === undefined
    ? {points: 0, text: false}
    : {
        points: 100 * (winRate - 0.5),
        text: `Wins ${(100 * winRate).toFixed(1)}% in your bracket.`,
      };
}

function matchupEdge(edges: {id: number; edge: number}[]): Ground {
  const named = (words: string, sign: number): string | false => {
    const notable = edges.filter(({edge}) => edge * sign >= NOTABLE_EDGE);
    return (
      notable.length > 0 &&
      `${words} ${listed(notable.map(({id}) => heroName(id)))}.`
    );
  };
  return {
    points: sumBy(edges, ({edge}) => edge),
    text: sentences(
      named('Does well against', 1),
      named('Has a harder time against', -1),
    ),
  };
}
