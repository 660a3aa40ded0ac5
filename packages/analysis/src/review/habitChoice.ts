import {carryOf} from '../causes';
import type {HabitKind} from '../habits';
import type {ObservedHabit} from '../habits/readings';
import {otherSide, teamKillsOf, teamOf} from '../match/sides';
import {at, maxBy} from '../numbers';
import type {PlayerView} from '../study/playerView';
import {weightOf} from './habitWeight';

/** Each recent game with the same habit adds this much weight. */
const RECURRENCE_WEIGHT = 0.15;
/** In standard deviations: a figure less far behind is level with the peers'. */
const LEVEL_Z = 0.1;
/** A coach gets to these last, and only when they are this many standard deviations behind. */
const DETAILS: Partial<Record<HabitKind, number>> = {
  few_denies: 0.6,
  ignoring_towers: 0.5,
  not_stacking: 0.5,
};
/** A win with this many kills for each of theirs needs no small corrections. */
const STOMP_KILL_RATIO = 2.5;
/** Nor does the hero who carried a win, with this many kills for each death. */
const CARRIED_KILL_RATIO = 2;
/** Low in any win that did not need the player in every fight. */
const OF_A_QUIET_WIN: readonly HabitKind[] = [
  'low_involvement',
  'low_damage',
  'low_healing',
  'slow_farm',
];
/** With gold this many standard deviations ahead at 10:00, the lane's time went on kills. */
const RICH_LANE_Z = 0.5;
/** In whole things, such as dewards. */
const LEAST_GAP = 1.5;
/** So many deaths come before any detail, wherever they are more than the peers'. */
const MANY_DEATHS = 8;

/** What a coach would bring up first. Undefined where nothing is worth a drill. `timesBefore` counts recent games with a habit. */
export function firstToFix(
  view: PlayerView,
  observed: readonly ObservedHabit[],
  timesBefore: (kind: HabitKind) => number,
): ObservedHabit | undefined {
  const weightiest = (habits: ObservedHabit[]): ObservedHabit | undefined =>
    maxBy(
      habits,
      seen =>
        weightOf(view, seen) *
        (1 + RECURRENCE_WEIGHT * timesBefore(seen.habit.kind)),
    );
  const isMinor = (seen: ObservedHabit): boolean =>
    seen.habit.kind in DETAILS ||
    (isOneOff(seen) && timesBefore(seen.habit.kind) === 0);
  const isAhead = wasWellAhead(view);
  const telling = observed.filter(
    seen =>
      !isOffByOne(seen) &&
      !isBelied(view, seen) &&
      !(isAhead && OF_A_QUIET_WIN.includes(seen.habit.kind)),
  );
  const major = telling.filter(seen => !isMinor(seen));
  const clear = weightiest(major.filter(({reading}) => reading.present));
  if (clear || isAhead) {
    return clear;
  }
  return (
    major.find(
      ({habit, reading, shortfallZ}) =>
        habit.kind === 'dying_often' &&
        reading.value >= MANY_DEATHS &&
        shortfallZ >= LEVEL_Z,
    ) ??
    weightiest(telling.filter(seen => isMinor(seen) && isWorthADrill(seen))) ??
    maxBy(
      // A count of zero is no evidence.
      major.filter(
        ({habit, reading, shortfallZ}) =>
          shortfallZ >= LEVEL_Z &&
          (habit.shape === 'amount' || reading.value > 0),
      ),
      ({shortfallZ}) => shortfallZ,
    )
  );
}

/** Behind the peers' figure, but the game shows that the player got what the figure stands for. */
export function isBelied(
  {match, side, line, comparisons}: PlayerView,
  {habit, reading}: ObservedHabit,
): boolean {
  switch (habit.kind) {
    case 'low_damage':
      return teamOf(side).every(
        ally =>
          (at(match.players, ally).heroDamage ?? 0) <= (line.heroDamage ?? 0),
      );
    case 'lane_last_hits':
      return (
        (comparisons.goldAt10?.z ?? 0) >= RICH_LANE_Z &&
        reading.value > reading.expected / 2
      );
    default:
      return false;
  }
}

function isOffByOne({habit, reading}: ObservedHabit): boolean {
  return (
    habit.shape === 'amount' &&
    habit.decimals === 0 &&
    !habit.recorded &&
    Math.abs(reading.expected - reading.value) < LEAST_GAP
  );
}

/** One moment is a mistake, and not yet a habit. */
function isOneOff({habit, reading}: ObservedHabit): boolean {
  return (
    habit.shape === 'count' &&
    !habit.recorded &&
    reading.value === 1 &&
    reading.moments.length === 1
  );
}

/** A stomp, or a win in which the player had the team's best line. */
export function wasWellAhead({match, side, player}: PlayerView): boolean {
  if (match.winner !== side) {
    return false;
  }
  const carry = carryOf(match, side);
  return (
    (carry?.players[0] === player &&
      carry.kills >= CARRIED_KILL_RATIO * carry.deaths) ||
    teamKillsOf(match, side) >
      STOMP_KILL_RATIO * teamKillsOf(match, otherSide(side))
  );
}

function isWorthADrill({
  habit: {kind},
  reading,
  shortfallZ,
}: ObservedHabit): boolean {
  // One lost ward may be luck.
  return (
    reading.present &&
    shortfallZ >= (DETAILS[kind] ?? 0) &&
    kind !== 'predictable_wards'
  );
}
