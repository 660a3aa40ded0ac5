import {habitByKind, type Habit, type HabitKind} from '../habits';
import {shortfallOf} from '../habits/targets';
import type {Drill} from './drills';
import {
  averagesOf,
  isVisiblyBehind,
  judgedIn,
  MIN_WEEK_GAMES,
  playedBetween,
  RECENT_GAMES,
  type Averages,
  type CoachGame,
  type FocusScope,
} from './games';

type Stretch = Averages & {games: number};

/** A focus that has been retired. */
export interface PastFocus extends FocusScope {
  kind: HabitKind;
  endedAt: number;
  before: Averages;
  /** Over the games of its last grade, or else the later half of all that it judged. */
  during: Stretch;
  hadImproved: boolean;
  /** Still visibly behind the peers as it ended. */
  wasBehind?: boolean;
  /** Those that it handed out, so that none is new if it returns. */
  drills?: number[];
}

export interface FollowedFocus extends PastFocus {
  /** Null with too few games since it ended. */
  since: Stretch | null;
  /** Games still to count before `since` is known. */
  gamesShort: number;
  status: 'tooEarly' | 'held' | 'slipped' | 'better' | 'unchanged';
}

const MIN_GAMES_SINCE = 5;
/** A habit has improved when this much of the gap to the peers has closed. */
const IMPROVED_SHARE = 0.25;

export function hasImproved(
  habit: Habit,
  before: Averages,
  after: Averages,
): boolean {
  const gapBefore = shortfallOf(habit, before.own, before.peers);
  const gain = gapBefore - shortfallOf(habit, after.own, after.peers);
  return gain > IMPROVED_SHARE * Math.abs(gapBefore);
}

/** Null when it judged too few games to have a before and after. */
export function retire(
  habit: Habit,
  scope: FocusScope & {from: number; drill?: Drill},
  {at, ...before}: Averages & {at: number},
  games: readonly CoachGame[],
  endedAt: number,
): PastFocus | null {
  const all = judgedIn(scope, habit, playedBetween(games, at, endedAt));
  const graded = all.filter(({game}) => game.startedAt >= scope.from);
  const judged =
    graded.length >= MIN_WEEK_GAMES
      ? graded
      : all.slice(0, Math.max(MIN_GAMES_SINCE, all.length >> 1));
  const during = {...averagesOf(judged), games: judged.length};
  return judged.length < MIN_WEEK_GAMES
    ? null
    : {
        kind: habit.kind,
        turbo: scope.turbo,
        role: scope.role,
        endedAt,
        before,
        during,
        hadImproved: hasImproved(habit, before, during),
        wasBehind: isVisiblyBehind(habit, judged),
        drills: scope.drill?.given,
      };
}

/** It ended level with the peers, and nothing since says otherwise. */
export function isMended(past: FollowedFocus): boolean {
  return (
    past.hadImproved &&
    !past.wasBehind &&
    (!past.since || past.status === 'held')
  );
}

/** How the habit has gone since. Null for a habit that a later release has dropped. */
export function followPastFocus(
  past: PastFocus,
  games: readonly CoachGame[],
): FollowedFocus | null {
  const habit = habitByKind(past.kind as string);
  if (!habit) {
    return null;
  }
  const later = playedBetween(games, past.endedAt, Infinity);
  const judged = judgedIn(past, habit, later.slice(0, RECENT_GAMES));
  if (judged.length < MIN_GAMES_SINCE) {
    const gamesShort = MIN_GAMES_SINCE - judged.length;
    return {...past, since: null, gamesShort, status: 'tooEarly'};
  }
  const since = {...averagesOf(judged), games: judged.length};
  const isSound =
    hasImproved(habit, past.before, since) || !isVisiblyBehind(habit, judged);
  if (past.hadImproved) {
    return {
      ...past,
      since,
      gamesShort: 0,
      status: isSound ? 'held' : 'slipped',
    };
  }
  return {
    ...past,
    since,
    gamesShort: 0,
    status: hasImproved(habit, past.before, since) ? 'better' : 'unchanged',
  };
}
