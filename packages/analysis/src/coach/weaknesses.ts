import {HABITS, peerRateOf, type Habit} from '../habits';
import {isCauseOf} from '../habits/habits';
import {FITTED_SPREADS, type Spread} from '../habits/readings';
import {clamp, maxBy} from '../numbers';
import {
  isVisiblyBehind,
  meanBy,
  measuredIn,
  RECENT_GAMES,
  type CoachGame,
  type Measured,
} from './games';

/** How a player stands on one habit over their recent games. */
export interface Gap {
  habit: Habit;
  measured: Measured[];
  affected: number;
  /** The share of games in which it shows for others of the same positions. */
  peerRate: number;
  /** Points of win chance lost in an average game beyond the peers. */
  seenCost: number;
  /** The same, less the share that is likely luck. */
  cost: number;
  /** The gap divided by its likely error over the same number of future games. */
  certainty: number;
  /** Ranks it for the focus: cost times certainty, so a costly habit that may be luck ranks below a certain one. */
  priority: number;
}

const MIN_MEASURED = 5;
const MIN_AFFECTED = 3;
/** Below these it costs too little, or is too uncertain, to spend a week on. */
const MIN_COST = 0.25;
const MIN_CERTAINTY = 0.15;
/** A cause takes the place of its symptom when it accounts for this much of the cost. */
const EXPLAINED_SHARE = 0.75;

export function meanCost(measured: readonly Measured[], {cap}: Spread): number {
  return meanBy(measured, ({cost}) => clamp(cost, -cap, cap));
}

/** Every habit that the recent games can show, whether the player is behind on it or not. */
export function gapsOf(
  games: readonly CoachGame[],
  spreads = FITTED_SPREADS,
): Gap[] {
  const recent = games.slice(0, RECENT_GAMES);
  const readings = HABITS.map(habit => ({
    habit,
    measured: measuredIn(recent, habit),
  }));
  const mostGames = (isScoreboard: boolean): number =>
    Math.max(
      ...readings.map(({habit, measured}) =>
        (habit.tier === 'scoreboard') === isScoreboard ? measured.length : 0,
      ),
    );
  const [scoreboards, replays] = [mostGames(true), mostGames(false)];
  return readings.flatMap(({habit, measured}) => {
    const spread = spreads[habit.kind];
    const count = measured.length;
    if (!spread || count === 0) {
      return [];
    }
    const weight = count + spread.evenTrustGames;
    const mean = meanCost(measured, spread);
    const gap = (mean * count) / weight;
    // A support's habit costs nothing in their games as a core; a missing replay only hides it.
    const share = count / (habit.tier === 'scoreboard' ? scoreboards : replays);
    const cost = gap * share;
    const certainty = gap / (spread.noise * Math.sqrt(1 / weight + 1 / count));
    return {
      habit,
      measured,
      affected: measured.filter(({present}) => present).length,
      peerRate: meanBy(
        measured,
        ({game}) => peerRateOf(habit.kind, game.position) ?? 0,
      ),
      seenCost: mean * share,
      cost,
      certainty,
      priority: cost * Math.abs(certainty),
    };
  });
}

export function isWeakness(gap: Gap): boolean {
  return (
    gap.measured.length >= MIN_MEASURED &&
    gap.affected >= MIN_AFFECTED &&
    gap.affected / gap.measured.length > gap.peerRate &&
    gap.cost >= MIN_COST &&
    gap.certainty >= MIN_CERTAINTY &&
    isVisiblyBehind(gap.habit, gap.measured)
  );
}

/** The gaps with repeated evidence. Either a symptom or its causes are kept, never both. */
export function weaknessesIn(gaps: readonly Gap[]): Gap[] {
  const all = gaps.filter(isWeakness);
  let kept = all;
  for (const symptom of all) {
    const causes = all.filter(({habit}) => isCauseOf(habit, symptom.habit));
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
