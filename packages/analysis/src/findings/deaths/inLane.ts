import {LANING_ENDS_SEC} from '../../study/lanes';
import {deathDetector} from './deathDetector';

const RUNE_FIGHT_SEC = 30;

export const deathInLane = deathDetector({
  kind: 'death_in_lane',
  judge(scene, view) {
    if (scene.timeSec >= LANING_ENDS_SEC) {
      return null;
    }
    const {killer} = scene;
    const beforeLanes = scene.timeSec <= RUNE_FIGHT_SEC;
    const opponents = view.lane?.opponents;
    const isLaning = !beforeLanes && killer !== null && opponents !== undefined;
    const wasOpponent = isLaning && opponents.includes(killer);
    return {
      nth: view.scenes.indexOf(scene) + 1,
      beforeLanes,
      wasOpponent,
      fromAnotherLane: isLaning && !wasOpponent,
    };
  },
});
