import {LANING_ENDS_SEC} from '../game/mechanics';
import {HABITS, type Habit, type HabitKind} from '../habits';
import {isCauseOf} from '../habits/habits';
import {maxBy, sumBy} from '../numbers';
import {
  averagesOf,
  isVisiblyBehind,
  largestGroups,
  meanBy,
  measuredIn,
  type Averages,
  type Measured,
} from './games';

export type Phase = 'lane' | 'mid' | 'late';

/** Where a habit shows in some of the player's games. Each part is there only when several games agree. */
export interface FocusCause {
  games: number;
  losses: number;
  /** The player's heroes on which it is worst, and on which it is no problem. */
  worstHero: HeroAverages | null;
  bestHero: HeroAverages | null;
  usualHeroId: number | null;
  /** For a way of dying: how many such deaths have a known killer, and the commonest killers. */
  deaths: number;
  killers: {heroId: number; kills: number}[];
  /** For a laning habit: the opponents in the lanes that showed it. */
  laneOpponents: {heroId: number; games: number}[];
  phase: {name: Phase; moments: number; of: number} | null;
  /** For a scoreboard figure: the habit behind it where the player is furthest behind, and one that is sound. */
  source: HabitAverages | null;
  soundPart: HabitAverages | null;
  /** Set when it shows in wins too, so it is not only the mark of a lost game. */
  inWins: (Averages & {games: number}) | null;
}

type HeroAverages = Averages & {heroId: number; games: number};
type HabitAverages = Averages & {kind: HabitKind};

const MID_GAME_ENDS_SEC = 1800;
const MIN_REPEATS = 2;
/** A killer is named from this many kills, or from two that are this share of the deaths. */
const MANY_KILLS = 3;
const KILL_SHARE = 0.2;
const MIN_MOMENTS = 4;
const MIN_WINS = 3;
const MOST_ENEMIES = 2;
const PHASE_SHARE = 0.6;
/** One way of dying is not the source of too many deaths unless it is this much of their gap. */
const SOURCE_SHARE = 0.4;
const LANING: readonly HabitKind[] = [
  'lane_last_hits',
  'lane_experience',
  'few_denies',
];

export function phaseAt(timeSec: number): Phase {
  if (timeSec < LANING_ENDS_SEC) {
    return 'lane';
  }
  return timeSec < MID_GAME_ENDS_SEC ? 'mid' : 'late';
}

export function focusCauseOf(
  habit: Habit,
  measured: readonly Measured[],
): FocusCause {
  const deaths = measured.flatMap(reading => deathsIn(habit, reading));
  const wins = measured.filter(({game}) => game.result === 'win');
  const opponents = measured.flatMap(({game, present}) =>
    present && LANING.includes(habit.kind) ? (game.laneOpponentIds ?? []) : [],
  );
  const moments =
    habit.kind === 'dying_often'
      ? deaths.map(([, timeSec]) => timeSec)
      : measured.flatMap(reading => reading.moments);
  return {
    games: measured.length,
    losses: measured.length - wins.length,
    ...heroesOf(habit, measured),
    usualHeroId: commonest(measured.map(({game}) => game.hero))[0]?.[0] ?? null,
    deaths: deaths.length,
    killers: commonest(deaths.map(([heroId]) => heroId))
      .filter(
        ([, kills]) =>
          kills >= Math.min(MANY_KILLS, KILL_SHARE * deaths.length),
      )
      .map(([heroId, kills]) => ({heroId, kills})),
    laneOpponents: commonest(opponents).map(([heroId, games]) => ({
      heroId,
      games,
    })),
    phase:
      habit.shape === 'count' && habit.kind !== 'risky_laning'
        ? phaseOf(moments)
        : null,
    ...partsOf(habit, measured),
    inWins:
      wins.length >= MIN_WINS && isVisiblyBehind(habit, wins)
        ? {...averagesOf(wins), games: wins.length}
        : null,
  };
}

function deathsIn(habit: Habit, {game, moments}: Measured): [number, number][] {
  return (game.killedBy ?? []).filter(
    ([, timeSec]) =>
      habit.kind === 'dying_often' ||
      (habit.shape === 'count' && moments.includes(timeSec)),
  );
}

function commonest(
  heroIds: readonly number[],
): [heroId: number, count: number][] {
  return largestGroups(heroIds, heroId => heroId)
    .filter(([, group]) => group.length >= MIN_REPEATS)
    .slice(0, MOST_ENEMIES)
    .map(([heroId, group]) => [heroId, group.length]);
}

function phaseOf(moments: readonly number[]): FocusCause['phase'] {
  const [name, group = []] = largestGroups(moments, phaseAt)[0] ?? [];
  return name &&
    moments.length >= MIN_MOMENTS &&
    group.length >= PHASE_SHARE * moments.length
    ? {name, moments: group.length, of: moments.length}
    : null;
}

function totalCost(measured: readonly Measured[]): number {
  return sumBy(measured, ({cost}) => cost);
}

function heroesOf(
  habit: Habit,
  measured: readonly Measured[],
): Pick<FocusCause, 'worstHero' | 'bestHero'> {
  const usualCost = meanBy(measured, ({cost}) => cost);
  const heroes = largestGroups(measured, ({game}) => game.hero).filter(
    ([, group]) => group.length >= MIN_REPEATS,
  );
  const worst = maxBy(
    heroes.filter(
      ([, group]) =>
        isVisiblyBehind(habit, group) &&
        totalCost(group) / group.length >= usualCost,
    ),
    ([, group]) => totalCost(group),
  );
  const best = maxBy(
    heroes.filter(
      ([, group]) => totalCost(group) < 0 && !isVisiblyBehind(habit, group),
    ),
    ([, group]) => -totalCost(group),
  );
  const factsOf = (hero: typeof worst): HeroAverages | null =>
    hero
      ? {heroId: hero[0], games: hero[1].length, ...averagesOf(hero[1])}
      : null;
  return {worstHero: factsOf(worst), bestHero: factsOf(best)};
}

function partsOf(
  symptom: Habit,
  measured: readonly Measured[],
): Pick<FocusCause, 'source' | 'soundPart'> {
  const games = measured.map(({game}) => game);
  const parts = HABITS.filter(habit => isCauseOf(habit, symptom))
    .map(habit => ({habit, readings: measuredIn(games, habit)}))
    .filter(({readings}) => readings.length >= MIN_REPEATS);
  const excessIn = (readings: readonly Measured[]): number =>
    meanBy(readings, ({value, expected}) => value - expected);
  const source = maxBy(
    parts.filter(
      ({habit, readings}) =>
        isVisiblyBehind(habit, readings) &&
        (symptom.shape !== 'count' ||
          excessIn(readings) >= SOURCE_SHARE * excessIn(measured)),
    ),
    ({readings}) => totalCost(readings),
  );
  const sound = parts.find(
    ({habit, readings}) =>
      habit.shape === 'amount' && !isVisiblyBehind(habit, readings),
  );
  const factsOf = (part: typeof source): HabitAverages | null =>
    part ? {kind: part.habit.kind, ...averagesOf(part.readings)} : null;
  return {source: factsOf(source), soundPart: factsOf(sound)};
}
