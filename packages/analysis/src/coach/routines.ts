import {habitByKind, type Habit, type HabitKind} from '../habits';
import {at} from '../numbers';
import {RESULT_SPREAD} from '../stats/statsOf';
import {winsIn, type CoachGame} from './games';

export type RoutineKind = 'wide_pool' | 'playing_on';
/** Whatever a pattern or a goal can be about. */
export type PatternKind = HabitKind | RoutineKind;

/** A habit that shows between games rather than in one, so it needs no replay. */
export interface Routine {
  kind: RoutineKind;
  /** Whether `games[index]` shows it. Null when too little came before it. */
  shows(games: readonly CoachGame[], index: number): boolean | null;
}

const POOL_GAMES = 30;
const MIN_POOL_GAMES = 15;
const SHORTEST_BREAK_MS = 20 * 60_000;

export const ROUTINES: readonly Routine[] = [
  {
    kind: 'wide_pool',
    shows(games, index) {
      const before = games.slice(index + 1, index + 1 + POOL_GAMES);
      const {hero} = at(games, index);
      return before.length < MIN_POOL_GAMES
        ? null
        : before.every(game => game.hero !== hero);
    },
  },
  {
    kind: 'playing_on',
    shows(games, index) {
      const previous = games[index + 1];
      if (!previous) {
        return null;
      }
      const endedAt = previous.startedAt + 1000 * previous.durationSec;
      return (
        previous.result === 'loss' &&
        at(games, index).startedAt - endedAt < SHORTEST_BREAK_MS
      );
    },
  },
];

function routineByKind(kind: string): Routine | undefined {
  return ROUTINES.find(routine => routine.kind === kind);
}

export function habitOrRoutineByKind(
  kind: string,
): Habit | Routine | undefined {
  return habitByKind(kind) ?? routineByKind(kind);
}

export interface Sighting {
  game: CoachGame;
  present: boolean;
}

export function sightingsOf(
  routine: Routine,
  games: readonly CoachGame[],
): Sighting[] {
  return games.flatMap((game, index) => {
    const present = game.abandoned ? null : routine.shows(games, index);
    return present === null ? [] : {game, present};
  });
}

const MIN_GAMES_EACH_WAY = 8;
/** One player in twenty passes this by luck. */
const MIN_DEVIATIONS = 1.645;
/** An assumption: real differences in win rate have this standard deviation. */
const LIKELY_GAP = 0.05;

/** How much less often the player wins with the routine than without, shrunk to allow for luck. Null without good evidence. */
export function winRateGapOf(
  sightings: readonly Sighting[],
): {gap: number; shown: CoachGame[]; others: CoachGame[]} | null {
  const side = (wanted: boolean): CoachGame[] =>
    sightings.filter(({present}) => present === wanted).map(({game}) => game);
  const [shown, others] = [side(true), side(false)];
  if (Math.min(shown.length, others.length) < MIN_GAMES_EACH_WAY) {
    return null;
  }
  const seen = winsIn(others) / others.length - winsIn(shown) / shown.length;
  const variance = RESULT_SPREAD ** 2 * (1 / shown.length + 1 / others.length);
  const trust = LIKELY_GAP ** 2 / (LIKELY_GAP ** 2 + variance);
  return seen < MIN_DEVIATIONS * Math.sqrt(variance)
    ? null
    : {gap: seen * trust, shown, others};
}
