import type {HabitEvidence} from '@gma/analysis';
import type {Position} from '@gma/contract';

export interface HabitWords {
  /** The thing to do, not the fault. */
  title: string;
  /** What the habit's figure counts, in the plural. */
  unit: string;
  /** `usual` is the peers' figure, such as `1.2 is usual for an Archon Lion`. */
  evidence(facts: HabitEvidence & {usual: string}): string;
  /** One thing to do next game. `target` is such as `at most 2`, `none` or `at least 45`. */
  drill(target: string, position: Position): string;
  steps: readonly string[];
}
