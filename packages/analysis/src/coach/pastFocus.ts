import {habitByKind, type Habit, type HabitKind} from '../habits';
import {shortfallOf} from '../habits/targets';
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
  /** Over the later half of the games that it judged. */
  during: Stretch;
  hadImproved: boolean;
}

export interface FollowedFocus extends PastFocus {
  /** Null with too few games since it ended. */
  since: Stretch | null;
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
  scope: FocusScope,
  {at, ...before}: Averages & {at: number},
  games: readonly CoachGame[],
  endedAt: number,
): PastFocus | null {
  const all = judgedIn(scope, habit, playedBetween(games, at, endedAt));
  const judged = all.slice(0, Math.max(MIN_GAMES_SINCE, all.length >> 1));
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
      };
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
    return {...past, since: null, status: 'tooEarly'};
  }
  const since = {...averagesOf(judged), games: judged.length};
  const isSound =
    hasImproved(habit, past.before, since) || !isVisiblyBehind(habit, judged);
  if (past.hadImproved) {
    return {...past, since, status: isSound ? 'held' : 'slipped'};
  }
  return {
    ...past,
    since,
    status: hasImproved(habit, past.before, since) ? 'better' : 'unchanged',
  };
}
