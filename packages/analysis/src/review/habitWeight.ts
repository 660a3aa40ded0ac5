import type {HabitKind} from '../habits';
import {shortfallOf} from '../habits/targets';
import type {ObservedHabit} from '../habits/readings';
import {teamOf} from '../match/sides';
import {at, clamp, sumBy} from '../numbers';
import type {PlayerView, ReplayView} from '../study/playerView';
import {priceOf} from '../study/price';

const LEGEND = 5;
/** A habit that suits the player's rank weighs more. */
const RANK_WEIGHT = 1.25;
/** Something that happened once is weak evidence of a habit. */
const ONE_OFF_WEIGHT = 0.6;
/** A scoreboard figure is a symptom, so it is chosen over a cause only when that cause is slight. */
const SYMPTOM_WEIGHT = 0.15;
/** What goes wrong in a lane that is then lost goes on costing all game; in a won lane it was made up for. */
const LANE_WEIGHTS = {lost: 1.5, even: 1, won: 0.6};
const LANE_HABITS: readonly HabitKind[] = [
  'risky_laning',
  'lane_last_hits',
  'lane_experience',
];
/** Few last hits matter less to a player who got the gold from kills. */
const RICH_ANYWAY_WEIGHT = 0.4;
const FARMING_HABITS: readonly HabitKind[] = ['farm_gaps', 'slow_farm'];
/** A moment counts in full from `open` upwards, and hardly at all at `lost`. In a win, it counts less beyond `won`. */
const CHANCE = {lost: 0.05, open: 0.35, won: 0.85};
const LEAST_STAKE = 0.1;
/** In a rout all five have poor figures: this share of the teammates' shortfall is put down to the game. */
const TEAM_SHARE = 0.5;
/** What a standard deviation of these is worth, where one of the other scoreboard figures is worth 1. */
const SCOREBOARD_WORTH: Partial<Record<HabitKind, number>> = {
  few_denies: 0.7,
  ignoring_towers: 0.8,
};

/** How much a habit mattered in this game. Weights compare only within one player's game. */
export function weightOf(view: PlayerView, seen: ObservedHabit): number {
  const earnedAnyway =
    FARMING_HABITS.includes(seen.habit.kind) &&
    (view.comparisons.gpm?.z ?? 0) > 0;
  return (
    (view.replay ? replayWeight(view, seen) : scoreboardWeight(view, seen)) *
    (earnedAnyway ? RICH_ANYWAY_WEIGHT : 1)
  );
}

function replayWeight(
  view: ReplayView,
  {habit, reading, shortfallZ}: ObservedHabit,
): number {
  if (habit.tier === 'scoreboard') {
    return reading.cost * SYMPTOM_WEIGHT;
  }
  const suitedTier =
    at(view.facts.contexts, view.player).bracket < LEGEND
      ? 'basics'
      : 'advanced';
  const laneWeight =
    view.lane && LANE_HABITS.includes(habit.kind)
      ? LANE_WEIGHTS[view.lane.outcome]
      : 1;
  // Half the usual last hits is a gap in skill, whatever their gold comes to.
  const strength =
    habit.shape === 'amount'
      ? Math.max(1, shortfallZ)
      : reading.value === 1
        ? ONE_OFF_WEIGHT
        : 1;
  return (
    reading.cost *
    strength *
    (reading.moments.length > 0
      ? sumBy(reading.moments, timeSec => stakeAt(view, timeSec)) /
        reading.moments.length
      : 1) *
    (habit.tier === suitedTier ? RANK_WEIGHT : 1) *
    laneWeight
  );
}

/** How open the game still was: 1 when it was anybody's, and near 0 once it was decided. */
function stakeAt({match, replay, side}: ReplayView, timeSec: number): number {
  const {wpBefore} = priceOf(replay, side, timeSec);
  const notLost = (wpBefore - CHANCE.lost) / (CHANCE.open - CHANCE.lost);
  const notWon = match.winner === side ? (1 - wpBefore) / (1 - CHANCE.won) : 1;
  return clamp(Math.min(notLost, notWon), LEAST_STAKE, 1);
}

/** Without a win chance, the habit is the figure that is furthest below the peers' and least shared by the team. */
function scoreboardWeight(
  {facts, player, side}: PlayerView,
  {habit, shortfallZ}: ObservedHabit,
): number {
  const {metric} = habit;
  const teammates = teamOf(side).filter(ally => ally !== player);
  const shared =
    metric && !habit.hasOwnPeers
      ? sumBy(teammates, ally =>
          shortfallOf(habit, at(facts.comparisons, ally)[metric]?.z ?? 0, 0),
        ) / teammates.length
      : 0;
  return (
    (shortfallZ - TEAM_SHARE * Math.max(0, shared)) *
    (SCOREBOARD_WORTH[habit.kind] ?? 1)
  );
}
