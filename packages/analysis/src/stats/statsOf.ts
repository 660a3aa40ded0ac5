import type {Result, Stats, Tone} from '@gma/contract';
import {ordinaryGames} from '../match/gameKind';
import {sumBy} from '../numbers';
import type {Benchmarks} from '../peers/benchmarks';
import {IMP_SPREAD} from '../peers/imp';
import {kdaOf, METRICS} from '../peers/metrics';
import {POSITIONS} from '../position';
import {mediansOf, type Median, type PlayedGame} from './medians';

export interface ScoredGame extends PlayedGame {
  result: Result;
  kills: number;
  deaths: number;
  assists: number;
  gpm: number;
  imp: number;
}

const FORM_GAMES = 5;
const BEST_HERO_GAMES = 3;
/** One game's standard deviation. */
export const RESULT_SPREAD = 0.5;

export function statsOf(
  newestFirst: readonly ScoredGame[],
  bracket: number | null,
  benchmarks?: Benchmarks,
): Omit<Stats, 'window'> {
  const {games, wins, winRate} = tallyOf(newestFirst);
  const ordinary = ordinaryGames(newestFirst);
  const counts = {
    games,
    wins,
    turboGames: sumBy(newestFirst, game => Number(game.queue === 'turbo')),
    form: formOf(newestFirst),
    formGames: FORM_GAMES,
    roles: POSITIONS.map(position => ({
      position,
      ...tallyOf(newestFirst.filter(game => game.position === position)),
    })).filter(role => role.games > 0),
    bestHeroes: bestHeroesOf(ordinary),
    bestHeroGames: BEST_HERO_GAMES,
  };
  const medians = mediansOf(ordinary, bracket, benchmarks);
  if (!medians) {
    const none = {imp: null, kda: null, gpm: null, deaths: null};
    return {
      ...counts,
      ...none,
      winRate: games > 0 ? winRate : null,
      peers: null,
    };
  }
  const imp = sumBy(ordinary, game => game.imp) / ordinary.length;
  const gpm = sumBy(ordinary, game => game.gpm) / ordinary.length;
  const deaths = sumBy(ordinary, game => game.deaths) / ordinary.length;
  const kda = totalKdaOf(ordinary);
  const root = Math.sqrt(games);
  return {
    ...counts,
    winRate,
    imp,
    kda,
    gpm,
    deaths,
    peers: {
      bracket,
      basis: medians.basis,
      samples: medians.samples,
      comparisons: {
        // Every bracket wins half its games, and IMP is already measured from the peers.
        winRate: compare(winRate, {value: 0.5, noise: RESULT_SPREAD / root}),
        imp: compare(imp, {
          value: 0,
          noise: IMP_SPREAD / Math.sqrt(ordinary.length),
        }),
        kda: compare(kda, medians.kda, METRICS.kda),
        gpm: compare(gpm, medians.gpm, METRICS.gpm),
        deaths: compare(deaths, medians.deaths, METRICS.deaths),
      },
    },
  };
}

function compare(
  value: number,
  {value: median, noise}: Median,
  {higherIsBetter} = {higherIsBetter: true},
): {median: number; delta: number; tone: Tone} {
  const delta = value - median;
  if (Math.abs(delta) <= noise) {
    return {median, delta, tone: 'neutral'};
  }
  return {median, delta, tone: delta > 0 === higherIsBetter ? 'good' : 'bad'};
}

function tallyOf(list: readonly ScoredGame[]): {
  games: number;
  wins: number;
  winRate: number;
} {
  const wins = sumBy(list, game => Number(game.result === 'win'));
  return {games: list.length, wins, winRate: wins / (list.length || 1)};
}

function totalKdaOf(list: readonly ScoredGame[]): number {
  return kdaOf({
    kills: sumBy(list, game => game.kills),
    deaths: sumBy(list, game => game.deaths),
    assists: sumBy(list, game => game.assists),
  });
}

function formOf(newestFirst: readonly ScoredGame[]): number[] {
  return newestFirst
    .slice(FORM_GAMES - 1)
    .map((_, end) => tallyOf(newestFirst.slice(end, end + FORM_GAMES)).winRate)
    .reverse();
}

function bestHeroesOf(list: readonly ScoredGame[]): Stats['bestHeroes'] {
  return [...new Set(list.map(game => game.hero))]
    .flatMap(hero => {
      const own = list.filter(game => game.hero === hero);
      const tally = tallyOf(own);
      return tally.games < BEST_HERO_GAMES || tally.wins === 0
        ? []
        : {hero, ...tally, kda: totalKdaOf(own)};
    })
    .sort(
      (a, b) => b.winRate - a.winRate || b.games - a.games || b.kda - a.kda,
    );
}
