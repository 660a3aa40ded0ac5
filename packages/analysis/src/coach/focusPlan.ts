import type {Position} from '@gma/contract';
import type {Habit, HabitKind, HabitReading} from '../habits';
import {asShown, averageAsShown, stepAt} from '../habits/targets';
import {clamp, maxBy, roundTo} from '../numbers';
import {
  averagesOf,
  inMainMode,
  isMostlyTurbo,
  isVisiblyBehind,
  meanBy,
  RECENT_GAMES,
  type Averages,
  type CoachGame,
  type Measured,
} from './games';
import {isWeakness, weaknessesIn, type Gap} from './weaknesses';

/** Why a habit is the focus. */
export type FocusReason =
  | ({kind: 'firstReading'; games: number} & Averages)
  | {
      kind: 'weakness';
      gamesAffected: number;
      gamesMeasured: number;
      costPerGame: number;
    }
  | {kind: 'noClearWeakness'};

/** A focus as it is stored: all that was decided when it was set. */
export interface FocusPlan {
  kind: HabitKind;
  /** Plans stored by 0.1.0 and 0.2.0 hold the finished sentence. */
  why: FocusReason | string;
  /** Games count towards it from this time. */
  from: number;
  /** 1 in its first week. Weeks with too few games to judge are not counted. */
  week: number;
  /** Chosen from too few games to be sure of, so it is chosen again on Monday. */
  isProvisional: boolean;
  turbo: boolean;
  position: Position;
  /** The player's average and their peers', when it was set. */
  baseline: number;
  peers: number;
  target: number;
  /** Of ten games: how many hit the target before, and how many must now. */
  hitBefore: number;
  aim: number;
}

const LATEST_GAMES = 10;
/** A habit of the player's second role would leave most weeks with too few games to grade. */
const SHARE_TO_START = 0.5;
const SETTLED_GAMES = 10;
const LEAST_AIM = 5;
const AIM_STEP = 2;
/** For a player who is not behind: the target is this much better than their average. */
const STRETCH = 0.05;

/** Of the latest games, the share that can show the habit. */
export function latestShareOf(gap: Gap, games: readonly CoachGame[]): number {
  const latest = games.slice(0, LATEST_GAMES);
  const shown = gap.measured.filter(({game}) => latest.includes(game));
  return shown.length / latest.length;
}

/** The weakness with the highest priority. Without a weakness, the habit where the player does least well against their peers. */
export function pickFocus(
  gaps: readonly Gap[],
  games: readonly CoachGame[],
): Gap | undefined {
  const open = gaps.filter(gap => latestShareOf(gap, games) >= SHARE_TO_START);
  // A habit that is no clear weakness is worth a week only if most games will show it.
  const common = open.filter(
    ({measured}) => measured.length >= Math.min(games.length, RECENT_GAMES) / 2,
  );
  const priority = (gap: Gap): number => gap.priority;
  return (
    maxBy(weaknessesIn(open), priority) ??
    maxBy(
      common.filter(
        gap => gap.affected > 0 && isVisiblyBehind(gap.habit, gap.measured),
      ),
      priority,
    ) ??
    maxBy(
      common.filter(({habit}) => habit.shape === 'amount'),
      priority,
    ) ??
    maxBy(open, priority) ??
    maxBy(gaps, priority)
  );
}

/** Rare events have one target for every game. Other figures depend too much on hero, position and length. */
export function isScaled({shape, metric}: Habit): boolean {
  return shape === 'amount' || metric !== undefined;
}

/** The target in one game. */
export function targetInGame(
  habit: Habit,
  {target, peers}: Pick<FocusPlan, 'target' | 'peers'>,
  {expected}: Pick<HabitReading, 'expected'>,
): number {
  if (!isScaled(habit) || peers === 0) {
    return target;
  }
  return clamp(
    asShown(habit, (target * expected) / peers),
    habit.shape === 'amount' ? 10 ** -habit.decimals : 0,
    habit.isPercentage ? 100 : Infinity,
  );
}

export function reaches(habit: Habit, value: number, target: number): boolean {
  const shown = asShown(habit, value);
  return habit.shape === 'count' ? shown <= target : shown >= target;
}

/** Halfway from a figure to the peers', in round numbers, and always better than that figure as it is shown. */
function stepTowards(habit: Habit, own: number, peers: number): number {
  const halfway = (own + peers) / 2;
  const shown = averageAsShown(habit, own);
  if (habit.shape === 'count') {
    return Math.max(0, Math.min(Math.round(halfway), Math.ceil(shown) - 1));
  }
  const step = stepAt(own, habit.decimals);
  const wanted = own < peers ? halfway : own * (1 + STRETCH);
  const steps = Math.max(
    Math.round(wanted / step),
    Math.floor(roundTo(shown / step, 6)) + 1,
  );
  return Math.min(
    roundTo(steps * step, habit.decimals),
    habit.isPercentage ? 100 : Infinity,
  );
}

/** The next target after this one. Null when that would ask for more than the peers do. */
function raisedFrom(
  habit: Habit,
  target: number,
  peers: number,
): number | null {
  const next = stepTowards(habit, target, peers);
  return next !== target && reaches(habit, peers, next) ? next : null;
}

/** A met plan's next target: tougher as a figure, and also against the peers of the games played since. */
export function raisedTarget(
  plan: FocusPlan,
  {habit, measured}: Gap,
): number | null {
  const {peers} = averagesOf(inMainMode(measured));
  const rescaled = targetInGame(habit, plan, {expected: peers});
  const tougher = reaches(habit, rescaled, plan.target)
    ? rescaled
    : plan.target;
  return raisedFrom(habit, tougher, peers);
}

/** Without a `target`, it is set halfway to the peers. */
export function planFor(
  gap: Gap,
  games: readonly CoachGame[],
  from: number,
  target?: number,
): FocusPlan {
  const {habit} = gap;
  const measured = inMainMode(gap.measured);
  const {own, peers} = averagesOf(measured);
  const hitsInTen = (tried: number): number =>
    Math.round(
      10 *
        meanBy(measured, reading =>
          Number(
            reaches(
              habit,
              reading.value,
              targetInGame(habit, {peers, target: tried}, reading),
            ),
          ),
        ),
    );
  const halfway = stepTowards(habit, own, peers);
  // A target that most games already hit teaches nothing.
  const chosen =
    target ??
    (hitsInTen(halfway) > LEAST_AIM
      ? raisedFrom(habit, halfway, peers)
      : null) ??
    halfway;
  const hitBefore = hitsInTen(chosen);
  return {
    peers,
    target: chosen,
    kind: habit.kind,
    why: reasonFor(gap, games.length),
    from,
    week: 1,
    isProvisional: games.length < SETTLED_GAMES,
    turbo: isMostlyTurbo(measured.map(({game}) => game)),
    position: usualPosition(measured),
    baseline: own,
    hitBefore,
    aim: clamp(
      hitBefore + (hitBefore > LEAST_AIM ? 1 : AIM_STEP),
      LEAST_AIM,
      10,
    ),
  };
}

function usualPosition(measured: readonly Measured[]): Position {
  const positions = measured.map(({game}) => game.position);
  return (
    maxBy(positions, one => positions.filter(each => each === one).length) ?? 1
  );
}

export function reasonFor(gap: Gap, games: number): FocusReason {
  const {measured, affected, cost} = gap;
  if (games < SETTLED_GAMES) {
    return {kind: 'firstReading', games, ...averagesOf(inMainMode(measured))};
  }
  return isWeakness(gap)
    ? {
        kind: 'weakness',
        gamesAffected: affected,
        gamesMeasured: measured.length,
        costPerGame: cost,
      }
    : {kind: 'noClearWeakness'};
}
