import type {Position} from '@gma/contract';
import {counted, sentences} from '../format';
import {targetInWords, type Habit, type HabitReading} from '../habits';
import {asShown, averageAsShown, measureOf, stepAt} from '../habits/targets';
import {clamp, maxBy, roundTo} from '../numbers';
import {
  averagesOf,
  inMainMode,
  isMostlyTurbo,
  isVisiblyBehind,
  meanBy,
  RECENT_GAMES,
  type CoachGame,
  type Measured,
} from './games';
import {isWeakness, weaknessesIn, type Gap} from './weaknesses';
import {againstPeers, ofGames, points} from './words';

/** A focus as it is stored: all that was decided when it was set. */
export interface FocusPlan {
  kind: string;
  why: string;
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

/** The surest of the dear weaknesses; failing any, the habit with the least margin. */
export function pickFocus(
  gaps: readonly Gap[],
  games: readonly CoachGame[],
): Gap | undefined {
  const open = gaps.filter(gap => latestShareOf(gap, games) >= SHARE_TO_START);
  // A thin margin is worth a week only if most games will show it.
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
export function barIn(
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

export function reaches(habit: Habit, value: number, bar: number): boolean {
  const shown = asShown(habit, value);
  return habit.shape === 'count' ? shown <= bar : shown >= bar;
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
  const rescaled = barIn(habit, plan, {expected: peers});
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
              barIn(habit, {peers, target: tried}, reading),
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
    why: whyOf(gap, games.length),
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

/** `Pick-offs: at most 1`. */
export function targetLine(habit: Habit, {target}: FocusPlan): string {
  return `${measureOf(habit)}: ${targetInWords(habit, target)}`;
}

function usualPosition(measured: readonly Measured[]): Position {
  const positions = measured.map(({game}) => game.position);
  return (
    maxBy(positions, one => positions.filter(each => each === one).length) ?? 1
  );
}

export function whyOf(gap: Gap, played: number): string {
  const {habit, measured, affected, cost} = gap;
  if (played < SETTLED_GAMES) {
    return `A first reading from ${counted(played, 'game')}, to be checked on Monday. ${againstPeers(habit, measured)}`;
  }
  return isWeakness(gap)
    ? sentences(
        `You were clearly behind your peers here in ${ofGames(affected, measured.length)}.`,
        `Allowing for luck, it costs you about ${points(cost)} of win chance a game.`,
      )
    : 'This is not a clear weakness, so the week is for sharpening it.';
}
