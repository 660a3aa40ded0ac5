import type {MetricName} from '../peers';
import type {PlayerView, Role} from '../study/playerView';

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

export interface HabitEvidence extends Observation {
  /** The peers' figure in words, such as `1.2 is usual for an Archon Lion`. */
  usual: string;
}

export interface Habit {
  kind: string;
  /** The cause, put as the thing to do. */
  title: string;
  /** What `value` counts, in the plural. */
  unit: string;
  /** A count is of things that went wrong. With an amount, more is better. */
  shape: 'count' | 'amount';
  decimals: 0 | 1;
  isPercentage?: true;
  /** `basics` weigh more below Legend and `advanced` above. `scoreboard` ones show only a symptom, so a replay's habits go first. */
  tier: 'basics' | 'advanced' | 'scoreboard';
  /** The benchmark that has its peers. Without one, the habit has a fitted table of its own. */
  metric?: MetricName;
  /** The benchmark counts games that cannot show the habit, so it has its own table all the same. */
  hasOwnPeers?: true;
  /** Null when this game cannot show it. */
  observe(view: PlayerView): Observation | null;
  evidence(evidence: HabitEvidence): string;
  /** One thing to do next game. `goal` is the target in words: `at most 2`, `none`, `at least 45`. */
  drill(goal: string, role: Role): string;
  steps: readonly string[];
}
