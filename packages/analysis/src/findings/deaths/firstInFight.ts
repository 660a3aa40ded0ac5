import {deathDetector} from './deathDetector';

export const deathFirstInFight = deathDetector({
  kind: 'death_first_in_fight',
  judge: ({fight}) =>
    fight && fight.alliesDeadBefore + fight.enemiesDeadBefore === 0
      ? {fight}
      : null,
});
