import type {DataKind} from '../../match';
import {
  deathFactsOf,
  type DeathFacts,
  type DeathScene,
} from '../../study/deathScenes';
import type {ReplayView} from '../../study/playerView';
import {detector, type Detector} from '../detector';
import {initiatedFairTrade} from '../initiation';

interface DeathSpec<Kind, Extra> {
  kind: Kind;
  /** Beyond the log of kills, which every death needs. */
  needs?: readonly DataKind[];
  /** What this kind adds to the death's facts, or null when the death is not of this kind. */
  judge(scene: DeathScene, view: ReplayView): Extra | null;
}

/** A detector of the player's own deaths. One that paid off is never a mistake. */
export function deathDetector<
  Kind extends `death${string}`,
  Extra extends object,
>({
  kind,
  needs = [],
  judge,
}: DeathSpec<Kind, Extra>): Detector<Kind, DeathFacts & Extra> {
  return detector({
    kind,
    needs: ['kills', ...needs],
    find(view) {
      const found: (DeathFacts & Extra)[] = [];
      for (const scene of view.scenes) {
        const extra = scene.paidOff ? null : judge(scene, view);
        if (extra && !initiatedFairTrade(scene, view)) {
          found.push(Object.assign(deathFactsOf(scene), extra));
        }
      }
      return found;
    },
  });
}
