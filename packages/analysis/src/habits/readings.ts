import type {Position} from '@gma/contract';
import fitted from '../fitted/habits.json';
import {at, roundTo} from '../numbers';
import {comparisonsOf, type Norm, type PeerComparison} from '../peers';
import type {MatchFacts, PlayerView} from '../study/playerView';
import type {Habit, Observation} from './habit';
import {HABITS} from './habits';
import {shortfallOf} from './targets';

/** One habit in one game, against the player's peers. Plain JSON. */
export interface HabitReading {
  value: number;
  expected: number;
  /** Clearly worse than the peers. */
  present: boolean;
  /** Estimated points of win chance lost beyond the peers; negative when better than them. */
  cost: number;
  moments: number[];
}

export interface ObservedHabit {
  habit: Habit;
  observation: Observation;
  reading: HabitReading;
  /** Standard deviations worse than the peers; negative when better. */
  shortfallZ: number;
}

/** How a habit's cost varies, in points of win chance. */
export interface Spread {
  /** From game to game of one player: a standard deviation. */
  noise: number;
  /** After this many games, half of a player's gap to their peers is real and half is luck. */
  evenTrustGames: number;
  /** One game counts for at most this much. */
  cap: number;
}

export type Spreads = Record<string, Spread | undefined>;

export interface HabitTables {
  /** For the habits that have no benchmark. */
  norms: Record<string, Norm | undefined>;
  /** The share of games that show each habit, for positions 1 to 5. */
  rates: Record<string, number[] | undefined>;
  spreads: Spreads;
}

const FITTED = fitted as HabitTables;
export const FITTED_SPREADS = FITTED.spreads;
/** A game shows a habit with this many more rare events than the peers have, or another figure this many standard deviations worse. */
const CLEARLY_MORE = 0.6;
const CLEARLY_WORSE_Z = 0.5;

/** Every measurable habit of each of the ten players. */
export function observeHabits(
  facts: MatchFacts,
  views: readonly PlayerView[],
  norms = FITTED.norms,
): ObservedHabit[][] {
  const observed = views.map((): ObservedHabit[] => []);
  for (const habit of HABITS) {
    const observations = views.map(view =>
      view.line.xpm === 0 ? null : habit.observe(view),
    );
    const comparisons = comparisonsFor(
      habit,
      observations,
      facts,
      norms[habit.kind],
    );
    observations.forEach((observation, player) => {
      const comparison = comparisons[player];
      if (observation && comparison) {
        at(observed, player).push({
          habit,
          observation,
          reading: readingOf(habit, observation, comparison),
          shortfallZ: shortfallOf(habit, comparison.z, 0),
        });
      }
    });
  }
  return observed;
}

/** How often the habit shows in the games of players of this position. */
export function peerRateOf(kind: string, position: Position): number | null {
  return FITTED.rates[kind]?.[position - 1] ?? null;
}

function comparisonsFor(
  {metric, hasOwnPeers}: Habit,
  observations: (Observation | null)[],
  facts: MatchFacts,
  norm: Norm | undefined,
): (PeerComparison | null)[] {
  if (metric && !hasOwnPeers) {
    return facts.comparisons.map(comparisons => comparisons[metric]);
  }
  return norm && observations.some(Boolean)
    ? comparisonsOf(
        norm,
        facts.contexts,
        observations.map(seen => seen && seen.value / seen.scale),
      )
    : [];
}

function readingOf(
  habit: Habit,
  {value, scale, unitCost, moments}: Observation,
  comparison: PeerComparison,
): HabitReading {
  const expected = comparison.expected * scale;
  const shortfall = shortfallOf(habit, value, expected);
  // Scoreboard counts, such as deaths, are large enough to be judged in standard deviations.
  const isRareEvent = habit.shape === 'count' && !habit.metric;
  return {
    value: roundTo(value, 2),
    expected: roundTo(expected, 2),
    present: isRareEvent
      ? shortfall >= CLEARLY_MORE
      : shortfallOf(habit, comparison.z, 0) >= CLEARLY_WORSE_Z,
    cost: roundTo(100 * shortfall * unitCost, 2),
    moments,
  };
}
