import type {HabitKind} from '../habits';
import {ordinaryGames} from '../match/gameKind';
import {maxBy} from '../numbers';
import {RESULT_SPREAD} from '../stats/statsOf';
import {phaseAt} from './focusCause';
import {
  averagesOf,
  inMainMode,
  largestGroups,
  meanBy,
  measuredIn,
  RECENT_GAMES,
  winsIn,
  type Averages,
  type CoachGame,
} from './games';
import {WEIGHTS} from './score';
import {gapsOf, weaknessesIn} from './weaknesses';

export interface PoolHero {
  heroId: number;
  games: number;
  wins: number;
  imp: number;
  /** `keep` is clearly above an even record, and `rest` clearly below both that and the player's other heroes. */
  verdict: 'keep' | 'rest' | 'even';
  /** The costliest habit that is worse on this hero than on the others. Null too for a hero not played lately. */
  weakness: (Averages & {kind: HabitKind}) | null;
}

export interface ToughEnemy {
  heroId: number;
  games: number;
  wins: number;
  /** Of the player, over the games with a replay. */
  kills: number;
  laneKills: number;
  replays: number;
}

export interface HeroPool {
  games: number;
  wins: number;
  imp: number;
  heroes: PoolHero[];
  /** The most played of the heroes with too few games for a verdict. */
  tooFew: {heroId: number; games: number}[];
  minGames: number;
  /** Rises by one each week, so that advice can take turns. */
  week: number;
  enemies: ToughEnemy[];
}

const MIN_GAMES = 5;
const MOST_HEROES = 5;
const MOST_OTHERS = 3;
/** A hero that none of the latest games had is no longer in the pool. */
const POOL_GAMES = 50;
/** An assumption: after this many games, half of a hero's edge is real. */
const EVEN_TRUST_GAMES = 10;
/** In points of the coach score. */
const CLEAR_EDGE = 3;
/** The record gives the verdict, unless IMP is this far the other way. */
const CONTRARY_IMP = 10;
/** Some thirty habits are tried on a few games, so a weak spot must be surer than a pattern. */
const MIN_CERTAINTY = 0.4;
/** Dozens of enemies are tried, so some fall short by luck: one in twenty passes this. */
const ENEMY_DEVIATIONS = 1.645;

/** Null under five games. */
export function heroPoolOf(
  all: readonly CoachGame[],
  week = 0,
): HeroPool | null {
  const games = ordinaryGames(all).filter(game => !game.abandoned);
  if (games.length < MIN_GAMES) {
    return null;
  }
  const lately = new Set(games.slice(0, POOL_GAMES).map(game => game.hero));
  const pool = largestGroups(games, game => game.hero).filter(([heroId]) =>
    lately.has(heroId),
  );
  return {
    games: games.length,
    wins: winsIn(games),
    imp: meanBy(games, game => game.imp),
    heroes: pool
      .filter(([, own]) => own.length >= MIN_GAMES)
      .slice(0, MOST_HEROES)
      .map(([heroId, own]) => poolHero(heroId, own, games)),
    tooFew: pool
      .filter(([, own]) => own.length < MIN_GAMES)
      .slice(0, MOST_OTHERS)
      .map(([heroId, own]) => ({heroId, games: own.length})),
    minGames: MIN_GAMES,
    week,
    enemies: toughEnemiesIn(games),
  };
}

/** The points of the coach score that results and IMP earn, less a constant. */
function formOf(games: readonly CoachGame[]): number {
  return meanBy(
    games,
    ({result, imp}) =>
      (result === 'win' ? WEIGHTS.winRate : 0) + (WEIGHTS.imp * imp) / 100,
  );
}

function poolHero(
  heroId: number,
  own: readonly CoachGame[],
  games: readonly CoachGame[],
): PoolHero {
  const wins = winsIn(own);
  const gamesSince = games.findIndex(game => game.hero === heroId);
  // As they stood at this hero's last game, so that its verdict moves only when it is played.
  const others = games.slice(gamesSince).filter(game => game.hero !== heroId);
  const overEven =
    (WEIGHTS.winRate * (wins - own.length / 2)) /
    (own.length + EVEN_TRUST_GAMES);
  const imp = meanBy(own, game => game.imp);
  let verdict: PoolHero['verdict'] = 'even';
  if (overEven >= CLEAR_EDGE && imp > -CONTRARY_IMP) {
    verdict = 'keep';
  } else if (
    overEven <= -CLEAR_EDGE &&
    formOf(own) < formOf(others) &&
    imp < CONTRARY_IMP
  ) {
    verdict = 'rest';
  }
  const weakness = maxBy(
    weaknessesIn(
      gapsOf(own).filter(
        ({habit, measured, certainty}) =>
          certainty >= MIN_CERTAINTY &&
          meanBy(measured, ({cost}) => cost) >
            meanBy(measuredIn(others, habit), ({cost}) => cost),
      ),
    ),
    ({priority}) => priority,
  );
  return {
    heroId,
    games: own.length,
    wins,
    imp,
    verdict,
    weakness:
      weakness && gamesSince < RECENT_GAMES
        ? {
            kind: weakness.habit.kind,
            ...averagesOf(inMainMode(weakness.measured)),
          }
        : null,
  };
}

function toughEnemiesIn(games: readonly CoachGame[]): ToughEnemy[] {
  const winRate = winsIn(games) / games.length;
  const meetings = games.flatMap(game =>
    (game.enemyHeroIds ?? []).map(heroId => ({heroId, game})),
  );
  return largestGroups(meetings, ({heroId}) => heroId)
    .map(([heroId, group]) => {
      const met = group.map(({game}) => game);
      const shortfall = winRate * met.length - winsIn(met);
      return {
        heroId,
        met,
        deviations: shortfall / (RESULT_SPREAD * Math.sqrt(met.length)),
      };
    })
    .filter(
      ({met, deviations}) =>
        met.length >= MIN_GAMES &&
        2 * winsIn(met) < met.length &&
        deviations >= ENEMY_DEVIATIONS,
    )
    .sort((a, b) => b.deviations - a.deviations)
    .slice(0, MOST_OTHERS)
    .map(({heroId, met}) => {
      const kills = met
        .flatMap(game => game.killedBy ?? [])
        .filter(([killer]) => killer === heroId);
      return {
        heroId,
        games: met.length,
        wins: winsIn(met),
        kills: kills.length,
        laneKills: kills.filter(([, timeSec]) => phaseAt(timeSec) === 'lane')
          .length,
        replays: met.filter(game => game.killedBy).length,
      };
    });
}
