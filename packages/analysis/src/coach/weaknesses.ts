import {HABITS, peerRateOf, RECORDED_HABITS, type Habit} from '../habits';
import {isCauseOf} from '../habits/habits';
import {FITTED_SPREADS, type Spread} from '../habits/readings';
import {clamp, maxBy, sumBy} from '../numbers';
import {
  isVisiblyBehind,
  meanBy,
  measuredIn,
  RECENT_GAMES,
  roleIn,
  type FocusRole,
  type CoachGame,
  type Measured,
} from './games';

/** How a player stands on one habit over their recent games. */
export interface Gap {
  habit: Habit;
  /** Set where only the games in that role are `measured`. */
  role?: FocusRole;
  measured: Measured[];
  affected: number;
  /** Points of win chance lost in an average game beyond the peers. */
  seenCost: number;
  /** The same, less the share that is likely luck. */
  cost: number;
  /** The gap divided by its likely error over the same number of future games. */
  certainty: number;
  /** Ranks it for the focus: cost times certainty, so a costly habit that may be luck ranks below a certain one. */
  priority: number;
  /** Set on one role's gap when the habit is a weakness over both, and this role shows it. */
  isPattern?: boolean;
}

/** Assumed, as there are no recordings to fit it on: near that of the fitted habits which follow a player closely. */
const RECORDED_SPREAD: Spread = {noise: 4, evenTrustGames: 10, cap: 13};
const MIN_MEASURED = 5;
const MIN_AFFECTED = 3;
/** Below these it costs too little, or is too uncertain, to spend a week on. */
const MIN_COST = 0.25;
const MIN_CERTAINTY = 0.15;
/** A cause takes the place of its symptom when it accounts for this much of the cost. */
const EXPLAINED_SHARE = 0.75;
/** Older games steady the estimate. These are as many as Monday's run has at hand: a week's worth. */
const OLDER_GAMES = 7;
/** What an older game, or one in the other role, counts for. */
const OTHER_GAME_WEIGHT = 0.75;

export function meanCost(measured: readonly Measured[], {cap}: Spread): number {
  return meanBy(measured, ({cost}) => clamp(cost, -cap, cap));
}

/**
 * Every habit that the recent games can show, whether the player is behind on it or not.
 * With `roles`, once for each of those that shows it.
 */
export function gapsOf(
  games: readonly CoachGame[],
  spreads = FITTED_SPREADS,
  roles: readonly (FocusRole | undefined)[] = [undefined],
): Gap[] {
  const recent = games.slice(0, RECENT_GAMES);
  const older = games.slice(RECENT_GAMES, RECENT_GAMES + OLDER_GAMES);
  const readings = [...HABITS, ...RECORDED_HABITS].map(habit => ({
    habit,
    all: measuredIn(recent, habit),
  }));
  const mostGames = (isScoreboard: boolean): number =>
    Math.max(
      ...readings.map(({habit, all}) =>
        (habit.tier === 'scoreboard') === isScoreboard ? all.length : 0,
      ),
    );
  const [scoreboards, replays] = [mostGames(true), mostGames(false)];
  const gaps: Gap[] = [];
  for (const {habit, all} of readings) {
    const spread = habit.recorded ? RECORDED_SPREAD : spreads[habit.kind];
    if (!spread || all.length === 0) {
      continue;
    }
    const known = all.concat(measuredIn(older, habit));
    const knownCost = meanCost(known, spread) * known.length;
    for (const role of roles) {
      const measured = role
        ? all.filter(({game}) => roleIn(game) === role)
        : all;
      const count = measured.length;
      if (count === 0) {
        continue;
      }
      const mean = meanCost(measured, spread);
      const weight =
        count +
        OTHER_GAME_WEIGHT * (known.length - count) +
        spread.evenTrustGames;
      const gap =
        (mean * count + OTHER_GAME_WEIGHT * (knownCost - mean * count)) /
        weight;
      // A support's habit costs nothing in their games as a core; a missing replay or recording only hides it.
      const share =
        count /
        (habit.recorded
          ? all.length
          : habit.tier === 'scoreboard'
            ? scoreboards
            : replays);
      const cost = gap * share;
      const certainty =
        gap / (spread.noise * Math.sqrt(1 / weight + 1 / count));
      gaps.push({
        habit,
        role,
        measured,
        affected: sumBy(measured, ({present}) => Number(present)),
        seenCost: mean * share,
        cost,
        certainty,
        priority: cost * Math.abs(certainty),
      });
    }
  }
  return gaps;
}

/** The share of games in which the habit shows for others of the same positions. */
export function peerRateIn({habit, measured}: Gap): number {
  return meanBy(
    measured,
    ({game}) => peerRateOf(habit.kind, game.position) ?? 0,
  );
}

/** Repeated, and wide enough to feel, though it may be cheap or down to luck. */
export function isFeltGap(gap: Gap): boolean {
  return (
    gap.measured.length >= MIN_MEASURED &&
    gap.affected >= MIN_AFFECTED &&
    gap.cost > 0 &&
    isVisiblyBehind(gap.habit, gap.measured)
  );
}

export function isWeakness(gap: Gap): boolean {
  return (
    gap.isPattern === true ||
    (gap.cost >= MIN_COST &&
      gap.certainty >= MIN_CERTAINTY &&
      gap.affected / gap.measured.length > peerRateIn(gap) &&
      isFeltGap(gap))
  );
}

/** The gaps with repeated evidence. Either a symptom or its causes are kept, never both. */
export function weaknessesIn(gaps: readonly Gap[]): Gap[] {
  const all = gaps.filter(isWeakness);
  let kept = all;
  for (const symptom of all) {
    const causes = all.filter(
      ({habit, role}) =>
        role === symptom.role && isCauseOf(habit, symptom.habit),
    );
    const main = maxBy(causes, ({cost}) => cost);
    if (main && main.seenCost >= EXPLAINED_SHARE * symptom.seenCost) {
      const priority = Math.max(main.priority, symptom.priority);
      kept = kept
        .filter(gap => gap !== symptom)
        .map(gap => (gap === main ? {...main, priority} : gap));
    } else {
      kept = kept.filter(gap => !causes.includes(gap));
    }
  }
  return kept;
}
