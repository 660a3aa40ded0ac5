import type {Pattern} from '@gma/contract';
import type {Habit, HabitKind} from '../habits';
import {overlaps} from '../habits/habits';
import {roundTo} from '../numbers';
import {
  averagesOf,
  inMainMode,
  linkTo,
  RECENT_GAMES,
  winsIn,
  type Averages,
  type CoachGame,
  type GameLink,
} from './games';
import {suggestGoal, type SuggestedGoal} from './goalSuggestion';
import {
  ROUTINES,
  sightingsOf,
  winRateGapOf,
  type Routine,
  type RoutineKind,
  type Sighting,
} from './routines';
import type {Trends} from './trends';
import type {Movement} from './weekChanges';
import {gapsOf, peerRateIn, weaknessesIn, type Gap} from './weaknesses';

/** In how many of the newer `games` the pattern showed, and in how many of the `games` before those. */
export interface PatternTrend {
  direction: Pattern['course'];
  newer: number;
  older: number;
  games: number;
}

export interface WinRecord {
  wins: number;
  games: number;
}

interface HabitPattern {
  type: 'habit';
  kind: HabitKind;
  averages: Averages;
  /** Set when the longer history shows it moving. */
  moved: (Movement & {isBetter: boolean}) | null;
  /** The affected games, newest first. */
  matches: (GameLink & {
    value: number;
    expected: number;
    momentsSec: number[];
  })[];
}

interface RoutinePattern {
  type: 'routine';
  kind: RoutineKind;
  withIt: WinRecord;
  withoutIt: WinRecord;
  matches: GameLink[];
}

type Found = (HabitPattern | RoutinePattern) &
  Pick<
    Pattern,
    'gamesAffected' | 'gamesMeasured' | 'peerRate' | 'costPerGame'
  > & {
    /** Null with too few games to tell. */
    trend: PatternTrend | null;
  };

export type PatternFacts = Found & {goal: SuggestedGoal | null};

const MAX_PATTERNS = 4;
const MIN_ROUTINE_GAMES = 3;
const MIN_GAMES_EACH_HALF = 4;
const TREND_DEVIATIONS = 1.5;

/** The habits that are weaknesses over both roles. */
export function patternGapsOf(
  games: readonly CoachGame[],
  isShown: (gap: Gap) => boolean = () => true,
): Gap[] {
  return weaknessesIn(gapsOf(games).filter(isShown));
}

/** Costliest first. None is the symptom or the cause of the week's focus, or a habit that an earlier focus has `mended`. */
export function patternsOf(
  games: readonly CoachGame[],
  focus: Habit | undefined,
  trends: Trends | null,
  mended: readonly HabitKind[] = [],
): PatternFacts[] {
  const gaps = patternGapsOf(
    games,
    ({habit}) =>
      !mended.includes(habit.kind) &&
      (!focus || habit === focus || !overlaps(habit, focus)),
  );
  return [
    ...gaps.map(gap => habitPattern(gap, trends)),
    ...ROUTINES.flatMap(routine => routinePattern(routine, games) ?? []),
  ]
    .sort((a, b) => b.costPerGame - a.costPerGame)
    .slice(0, MAX_PATTERNS)
    .map(found => ({...found, goal: suggestGoal(found.kind, games)}));
}

function habitPattern(gap: Gap, trends: Trends | null): Found {
  const {habit, measured, affected, cost} = gap;
  const moved = trends?.moved.find(
    ({line}) => line.type === 'habit' && line.kind === habit.kind,
  );
  return {
    moved: moved ? {...moved.line, isBetter: moved.isBetter} : null,
    type: 'habit',
    kind: habit.kind,
    averages: averagesOf(inMainMode(measured)),
    gamesAffected: affected,
    gamesMeasured: measured.length,
    peerRate: habit.recorded ? null : roundTo(peerRateIn(gap), 3),
    costPerGame: roundTo(cost, 2),
    trend: trendOf(measured),
    matches: measured
      .filter(({present}) => present)
      .map(({game, value, expected, moments}) => ({
        ...linkTo(game),
        value,
        expected,
        momentsSec: moments,
      })),
  };
}

function routinePattern(
  routine: Routine,
  games: readonly CoachGame[],
): Found | null {
  const sightings = sightingsOf(routine, games);
  const effect = winRateGapOf(sightings);
  const recent = sightings.slice(0, RECENT_GAMES);
  const affected = recent.filter(({present}) => present);
  if (!effect || affected.length < MIN_ROUTINE_GAMES) {
    return null;
  }
  const recordOf = (side: CoachGame[]): WinRecord => ({
    wins: winsIn(side),
    games: side.length,
  });
  return {
    type: 'routine',
    kind: routine.kind,
    withIt: recordOf(effect.shown),
    withoutIt: recordOf(effect.others),
    gamesAffected: affected.length,
    gamesMeasured: recent.length,
    peerRate: null,
    costPerGame: roundTo(
      (100 * effect.gap * affected.length) / recent.length,
      2,
    ),
    trend: trendOf(recent),
    matches: affected.map(({game}) => linkTo(game)),
  };
}

/** The newer half of the games against the older. */
function trendOf(sightings: readonly Sighting[]): PatternTrend | null {
  const half = sightings.length >> 1;
  if (half < MIN_GAMES_EACH_HALF) {
    return null;
  }
  const countIn = (from: number): number =>
    sightings.slice(from, from + half).filter(({present}) => present).length;
  const [newer, older] = [countIn(0), countIn(half)];
  const rate = (newer + older) / (2 * half);
  const luck = Math.sqrt(2 * half * rate * (1 - rate));
  const hasMoved = Math.abs(newer - older) > TREND_DEVIATIONS * luck;
  return {
    direction: hasMoved
      ? newer < older
        ? 'improving'
        : 'worsening'
      : 'steady',
    newer,
    older,
    games: half,
  };
}
