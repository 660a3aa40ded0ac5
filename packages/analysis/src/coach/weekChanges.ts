import {HABITS, type Habit, type HabitKind} from '../habits';
import {overlaps} from '../habits/habits';
import {FITTED_SPREADS} from '../habits/readings';
import {averageAsShown, shortfallOf} from '../habits/targets';
import {ordinaryGames} from '../match/gameKind';
import {IMP_SPREAD} from '../peers/imp';
import {RESULT_SPREAD} from '../stats/statsOf';
import {
  averagesOf,
  inMainMode,
  isMostlyTurbo,
  isTurbo,
  isVisiblyBehind,
  meanBy,
  measuredIn,
  MIN_WEEK_GAMES,
  winsIn,
  type Averages,
  type CoachGame,
} from './games';
import {meanCost, type Gap} from './weaknesses';

/** A figure's average in the week, and in the games before it. */
export interface Movement {
  now: number;
  games: number;
  before: number;
  earlierGames: number;
}

export type Move =
  | ({type: 'winRate' | 'imp'} & Movement)
  | ({type: 'habit'; kind: HabitKind; peers: number} & Movement);

/** One line of a report's "improved" or "needs work". */
export type WeekChange =
  Move | ({type: 'stillBehind'; kind: HabitKind; games: number} & Averages);

export interface Change {
  /** In standard deviations of luck; positive for the better. */
  size: number;
  line: Move;
  habit?: Habit;
}

/** The least that a change must be: in standard deviations of luck, and in points of win chance a game. */
interface Thresholds {
  deviations: number;
  worth: number;
  /** For a count, in mistakes a game: one rare event in a short week is no change. */
  mistakes: number;
}

const MIN_EARLIER_GAMES = 5;
const IN_A_WEEK: Thresholds = {deviations: 1.5, worth: 1, mistakes: 0.5};
/** The plain figure must show this much of a change against the peers, or it was mostly the heroes that changed. */
const PLAIN_SHARE = 0.5;
const MAX_LINES = 3;

/**
 * What moved between the week and the games before it, the clearest first. `needsWork` ends with
 * the costliest of the player's known `weaknesses` that the week still shows.
 */
export function changesIn(
  week: readonly CoachGame[],
  earlier: readonly CoachGame[],
  weaknesses: readonly Gap[],
): {improved: WeekChange[]; needsWork: WeekChange[]} {
  const reported = changesBetween(week, earlier, IN_A_WEEK);
  const lines = (sign: number): WeekChange[] =>
    reported.filter(({size}) => sign * size > 0).map(({line}) => line);
  const lasting = weaknesses
    .filter(({habit}) => isNew(habit, reported))
    .toSorted((a, b) => b.cost - a.cost)
    .flatMap(({habit}) => stillBehind(habit, week) ?? []);
  return {
    improved: lines(1).slice(0, MAX_LINES),
    needsWork: [...lines(-1), ...lasting.slice(0, 1)].slice(0, MAX_LINES),
  };
}

/** The clearest first. A habit is never listed beside its cause or symptom. */
export function changesBetween(
  newer: readonly CoachGame[],
  earlier: readonly CoachGame[],
  least: Thresholds,
): Change[] {
  const reported: Change[] = [];
  const changes = [
    ...overallChanges(newer, earlier),
    ...HABITS.flatMap(habit => habitChange(habit, newer, earlier, least) ?? []),
  ].sort((a, b) => Math.abs(b.size) - Math.abs(a.size));
  for (const change of changes) {
    if (
      Math.abs(change.size) >= least.deviations &&
      isNew(change.habit, reported)
    ) {
      reported.push(change);
    }
  }
  return reported;
}

function isNew(habit: Habit | undefined, reported: readonly Change[]): boolean {
  return (
    !habit || !reported.some(line => line.habit && overlaps(line.habit, habit))
  );
}

/** Null when either side has too few games. */
function luckOf(noise: number, now: number, before: number): number | null {
  return now < MIN_WEEK_GAMES || before < MIN_EARLIER_GAMES
    ? null
    : noise * Math.sqrt(1 / now + 1 / before);
}

function overallChanges(
  allOfWeek: readonly CoachGame[],
  allEarlier: readonly CoachGame[],
): Change[] {
  const figures = [
    {
      type: 'winRate' as const,
      noise: RESULT_SPREAD,
      among: (games: readonly CoachGame[]) => games,
      of: (games: readonly CoachGame[]) => winsIn(games) / games.length,
    },
    {
      type: 'imp' as const,
      noise: IMP_SPREAD,
      among: ordinaryGames<CoachGame>,
      of: (games: readonly CoachGame[]) => meanBy(games, ({imp}) => imp),
    },
  ];
  return figures.flatMap(({type, noise, among, of}) => {
    const [week, earlier] = [among(allOfWeek), among(allEarlier)];
    const luck = luckOf(noise, week.length, earlier.length);
    const [now, before] = [of(week), of(earlier)];
    return luck === null
      ? []
      : {
          size: (now - before) / luck,
          line: {
            type,
            now,
            games: week.length,
            before,
            earlierGames: earlier.length,
          },
        };
  });
}

function habitChange(
  habit: Habit,
  week: readonly CoachGame[],
  earlier: readonly CoachGame[],
  least: Thresholds,
): Change | null {
  const spread = FITTED_SPREADS[habit.kind];
  const now = inMainMode(measuredIn(week, habit));
  if (!spread || now.length < MIN_WEEK_GAMES) {
    return null;
  }
  const turbo = isMostlyTurbo(now.map(({game}) => game));
  const before = measuredIn(earlier, habit).filter(
    ({game}) => isTurbo(game) === turbo,
  );
  const luck = luckOf(spread.noise, now.length, before.length);
  if (!luck) {
    return null;
  }
  const cost = meanCost(now, spread);
  const gain = meanCost(before, spread) - cost;
  const {own, peers} = averagesOf(now);
  const {own: was, peers: peersWere} = averagesOf(before);
  const plainGain = shortfallOf(habit, was, own);
  const gainOnPeers = plainGain - shortfallOf(habit, peersWere, peers);
  if (
    Math.abs(gain) < least.worth ||
    (habit.shape === 'count' && Math.abs(plainGain) < least.mistakes) ||
    Math.sign(gain) * plainGain <= PLAIN_SHARE * Math.abs(gainOnPeers) ||
    averageAsShown(habit, own) === averageAsShown(habit, was) ||
    // Level with the peers needs no work.
    (gain < 0 && (cost < least.worth || !isVisiblyBehind(habit, now)))
  ) {
    return null;
  }
  return {
    habit,
    size: gain / luck,
    line: {
      type: 'habit',
      kind: habit.kind,
      now: own,
      games: now.length,
      before: was,
      earlierGames: before.length,
      peers,
    },
  };
}

function stillBehind(
  habit: Habit,
  week: readonly CoachGame[],
): WeekChange | null {
  const measured = inMainMode(measuredIn(week, habit));
  return measured.length > 1 &&
    isVisiblyBehind(habit, measured) &&
    measured.some(({present}) => present)
    ? {
        type: 'stillBehind',
        kind: habit.kind,
        games: measured.length,
        ...averagesOf(measured),
      }
    : null;
}
