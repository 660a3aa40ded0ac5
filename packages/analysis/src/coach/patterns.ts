import type {Pattern} from '@gma/contract';
import {percent} from '../format';
import {figureInWords, type Habit} from '../habits';
import {overlaps} from '../habits/habits';
import {averageInWords} from '../habits/targets';
import {roundTo} from '../numbers';
import {linkTo, RECENT_GAMES, winsIn, type CoachGame} from './games';
import {suggestGoal} from './goalSuggestion';
import {
  ROUTINES,
  sightingsOf,
  tollOf,
  type Routine,
  type Sighting,
} from './routines';
import {gapsOf, weaknessesIn, type Gap} from './weaknesses';
import {againstPeers, ofGames} from './words';

type Found = Omit<Pattern, 'id' | 'goal'>;

const MAX_PATTERNS = 4;
const MIN_ROUTINE_GAMES = 3;
const MIN_GAMES_EACH_HALF = 4;
const COURSE_DEVIATIONS = 1.5;

/** Costliest first. None is the symptom or the cause of the week's focus. */
export function patternsOf(
  games: readonly CoachGame[],
  focus: Habit | undefined,
): Omit<Pattern, 'id'>[] {
  const gaps = gapsOf(games).filter(
    ({habit}) => !focus || habit === focus || !overlaps(habit, focus),
  );
  return [
    ...weaknessesIn(gaps).map(habitPattern),
    ...ROUTINES.flatMap(routine => routinePattern(routine, games) ?? []),
  ]
    .sort((a, b) => b.costPerGame - a.costPerGame)
    .slice(0, MAX_PATTERNS)
    .map(found => ({...found, goal: suggestGoal(found.kind, games)}));
}

function habitPattern({habit, measured, affected, peerRate, cost}: Gap): Found {
  return {
    kind: habit.kind,
    title: habit.title,
    evidence: `${againstPeers(habit, measured)} You were clearly behind them in ${ofGames(affected, measured.length)}.`,
    steps: [...habit.steps],
    gamesAffected: affected,
    gamesMeasured: measured.length,
    peerRate: roundTo(peerRate, 3),
    costPerGame: roundTo(cost, 2),
    ...courseOf(measured),
    matches: measured
      .filter(({present}) => present)
      .map(({game, value, expected, moments}) => ({
        ...linkTo(game),
        figure: `${figureInWords(habit, value)}, against a usual ${averageInWords(habit, expected)}`,
        momentsSec: moments,
      })),
  };
}

function routinePattern(
  routine: Routine,
  games: readonly CoachGame[],
): Found | null {
  const sightings = sightingsOf(routine, games);
  const toll = tollOf(sightings);
  const recent = sightings.slice(0, RECENT_GAMES);
  const affected = recent.filter(({present}) => present);
  if (!toll || affected.length < MIN_ROUTINE_GAMES) {
    return null;
  }
  const record = (side: CoachGame[]): string =>
    `${ofGames(winsIn(side), side.length)} (${percent(winsIn(side) / side.length)})`;
  return {
    kind: routine.kind,
    title: routine.title,
    evidence: `You won ${record(toll.shown)} ${routine.when}, against ${record(toll.others)} otherwise. It happened in ${affected.length} of your last ${recent.length}.`,
    steps: [...routine.steps],
    gamesAffected: affected.length,
    gamesMeasured: recent.length,
    peerRate: null,
    costPerGame: roundTo((100 * toll.gap * affected.length) / recent.length, 2),
    ...courseOf(recent),
    matches: affected.map(({game}) => ({
      ...linkTo(game),
      figure: null,
      momentsSec: [],
    })),
  };
}

/** The newer half of the games against the older. */
function courseOf(
  sightings: readonly Sighting[],
): Pick<Pattern, 'course' | 'courseText'> {
  const half = sightings.length >> 1;
  if (half < MIN_GAMES_EACH_HALF) {
    return {
      course: 'steady',
      courseText: 'There are too few games to say whether it is improving.',
    };
  }
  const countIn = (from: number): number =>
    sightings.slice(from, from + half).filter(({present}) => present).length;
  const [newer, older] = [countIn(0), countIn(half)];
  const rate = (newer + older) / (2 * half);
  const luck = Math.sqrt(2 * half * rate * (1 - rate));
  const hasMoved = Math.abs(newer - older) > COURSE_DEVIATIONS * luck;
  return {
    course: hasMoved ? (newer < older ? 'improving' : 'worsening') : 'steady',
    courseText: `In ${newer} of the last ${half}, and ${older} of the ${half} before.`,
  };
}
