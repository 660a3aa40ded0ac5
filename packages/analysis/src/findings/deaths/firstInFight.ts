import {initiationOf} from '../initiation';
import {deathDetector} from './deathDetector';
import {LANES_BEGIN_SEC} from './inLane';

export const deathFirstInFight = deathDetector({
  kind: 'death_first_in_fight',
  judge(scene, view) {
    const {fight} = scene;
    // In a brawl at the runes nobody has a place in the line yet.
    return fight &&
      scene.timeSec >= LANES_BEGIN_SEC &&
      fight.alliesDeadBefore + fight.enemiesDeadBefore === 0
      ? {fight, initiation: initiationOf(scene, view)}
      : null;
  },
});
