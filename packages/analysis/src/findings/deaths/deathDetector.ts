import {listed, score, sentences} from '../../format';
import type {DeathScene} from '../../study/deathScenes';
import {named} from '../../study/objectives';
import type {ReplayView, Role} from '../../study/playerView';
import {detector, type Detector} from '../detector';

interface DeathSpec<Extra> {
  kind: `death${string}`;
  title: string;
  /** What this kind adds to the scene, or null when the death is not of this kind. */
  judge(scene: DeathScene, view: ReplayView): Extra | null;
  happened(scene: DeathScene, extra: Extra): string;
  advice(scene: DeathScene, role: Role, extra: Extra): (string | false)[];
}

/** A wait shorter than this is not worth a sentence. */
const LONG_DEATH_SEC = 50;

/** A detector of the player's own deaths. Each account ends with what the death led to. */
export function deathDetector<Extra extends object>(
  spec: DeathSpec<Extra>,
): Detector {
  return detector<{timeSec: number; scene: DeathScene; extra: Extra}>({
    kind: spec.kind,
    title: spec.title,
    find(view) {
      const found = [];
      for (const scene of view.scenes) {
        const extra = scene.paidOff ? null : spec.judge(scene, view);
        if (extra) {
          found.push({timeSec: scene.timeSec, scene, extra});
        }
      }
      return found;
    },
    happened: ({scene, extra}) =>
      sentences(spec.happened(scene, extra), aftermath(scene)),
    advice: ({scene, extra}, role) => spec.advice(scene, role, extra),
  });
}

export function killedYou({killer}: DeathScene): string {
  return killer === null
    ? 'You died, with no enemy hero credited,'
    : `${killer} killed you`;
}

/** The drop is the team's, so the account says who else fell. */
export function company(scene: DeathScene): string | null {
  const {fight, alliesLost, enemiesLost} = scene;
  if (fight) {
    return `The fight went ${score(fight)}.`;
  }
  return (
    sentences(
      alliesLost.length > 0 && `${listed(alliesLost)} died within 30 s of you.`,
      enemiesLost.length > 0 && `They lost ${listed(enemiesLost)}.`,
    ) || null
  );
}

function aftermath({
  conceded,
  boughtBack,
  deadSec,
}: DeathScene): string | false {
  if (conceded.length > 0) {
    return `Before you ${boughtBack ? 'bought' : 'were'} back, they took ${named(conceded)}.`;
  }
  if (boughtBack) {
    return 'You spent a buyback on it.';
  }
  return (
    deadSec >= LONG_DEATH_SEC &&
    `You were dead for about ${Math.round(deadSec / 5) * 5} s.`
  );
}
