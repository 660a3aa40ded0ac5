import {otherSide} from '../../match/sides';
import {wasForTheBase} from '../../study/deathScenes';
import {aliveAt} from '../../study/replay';
import {deathDetector} from './deathDetector';

export const deathOutnumbered = deathDetector({
  kind: 'death_outnumbered',
  judge(scene, {replay, side}) {
    const {fight, wholeFight} = scene;
    if (
      !fight ||
      !wholeFight ||
      fight.kills > fight.losses ||
      wasForTheBase(scene)
    ) {
      return null;
    }
    const beganSec = wholeFight.firstDeathSec - 1;
    const [allies, enemies] = [
      aliveAt(replay, side, beganSec),
      aliveAt(replay, otherSide(side), beganSec),
    ];
    return allies < enemies ? {fight, allies, enemies} : null;
  },
});
