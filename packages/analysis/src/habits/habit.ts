import type {MetricName} from '../peers';
import type {PlayerView} from '../study/playerView';

export type HabitKind =
  | 'caught_alone'
  | 'risky_laning'
  | 'first_in'
  | 'going_in_alone'
  | 'overstaying'
  | 'rushing_back'
  | 'missing_fights'
  | 'not_converting'
  | 'hasty_buybacks'
  | 'holding_bkb'
  | 'spell_uncast'
  | 'missing_answer'
  | 'lane_last_hits'
  | 'farm_gaps'
  | 'thin_vision'
  | 'leaving_wards'
  | 'predictable_wards'
  | 'not_stacking'
  | 'lane_experience'
  | 'dying_often'
  | 'slow_farm'
  | 'few_denies'
  | 'low_levels'
  | 'low_involvement'
  | 'low_damage'
  | 'low_healing'
  | 'ignoring_towers'
  | 'dying_with_save'
  | 'no_scroll'
  | 'unspent_gold'
  | 'showing_alone';

/** What one game shows of one habit. */
export interface Observation {
  value: number;
  /** Peers are compared on `value / scale`: the number of occasions, say, or a change of unit. */
  scale: number;
  /** Where to look in the match. */
  moments: number[];
  /** The win chance, 0..1, that one unit of `value` is worth in an even game. An estimate. */
  unitCost: number;
}

/** A habit's figure in one game, beside the peers'. */
export interface HabitEvidence extends Omit<Observation, 'unitCost'> {
  kind: HabitKind;
  expected: number;
}

export interface Habit {
  kind: HabitKind;
  /** A `count` counts mistakes, so less is better. With an `amount`, more is better. */
  shape: 'count' | 'amount';
  decimals: 0 | 1;
  isPercentage?: true;
  /** `basics` weigh more below Legend and `advanced` above. `scoreboard` ones show only a symptom, so a replay's habits go first. */
  tier: 'basics' | 'advanced' | 'scoreboard';
  /** The benchmark that gives the peers' figure. Without one, the habit has a fitted table of its own. */
  metric?: MetricName;
  /** Uses its own table despite `metric`, whose benchmark includes games that cannot show the habit. */
  hasOwnPeers?: true;
  /** Only a recording shows it, so it has no peers. Up to `allowed` in a game is no fault. */
  recorded?: {allowed: number};
  /** Null when this game cannot show it, or the hero's job asks for something else. */
  observe(view: PlayerView): Observation | null;
}
