import {score} from '../../format';
import {otherSide} from '../../match/sides';
import {wasForTheBase} from '../../study/deathScenes';
import {aliveAt} from '../../study/replay';
import {deathDetector, killedYou} from './deathDetector';

export const deathOutnumbered = deathDetector({
  kind: 'death_outnumbered',
  title: 'Fought outnumbered',
  judge(scene, {replay, side}) {
    const {fight} = scene;
    if (!fight || wasForTheBase(scene)) {
      return null;
    }
    const beganSec = fight.source.firstDeathSec - 1;
    const [allies, enemies] = [
      aliveAt(replay, side, beganSec),
      aliveAt(replay, otherSide(side), beganSec),
    ];
    return allies < enemies ? {fight, allies, enemies} : null;
  },
  happened: (scene, {fight, allies, enemies}) =>
    `${killedYou(scene)} in a fight that began with ${allies} of your heroes alive against ${enemies}, and went ${score(fight)}.`,
  advice: () => [
    'Check the death timers before you step up. With fewer heroes alive, give up the ground or the tower and wait.',
    'While a teammate is dead, push out a far lane instead of standing where they can start on you.',
  ],
});
