import {initiationOf} from '../initiation';
import {deathDetector} from './deathDetector';

export const deathFirstInFight = deathDetector({
  kind: 'death_first_in_fight',
  judge(scene, view) {
    const {fight} = scene;
    return fight && fight.alliesDeadBefore + fight.enemiesDeadBefore === 0
      ? {fight, initiation: initiationOf(scene, view)}
      : null;
  },
});
