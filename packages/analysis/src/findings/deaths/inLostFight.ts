import {counted, score} from '../../format';
import {wasForTheBase} from '../../study/deathScenes';
import {deathDetector, killedYou} from './deathDetector';

const MIN_DEFICIT = 2;
/** Dying sooner than this after a teammate left no time to run. */
const TIME_TO_LEAVE_SEC = 5;

export const deathInLostFight = deathDetector({
  kind: 'death_in_lost_fight',
  title: 'Died in a fight already lost',
  judge(scene) {
    const {fight} = scene;
    const afterAllySec = fight?.secAfterAlly ?? 0;
    return fight &&
      fight.alliesDeadBefore - fight.enemiesDeadBefore >= MIN_DEFICIT &&
      afterAllySec >= TIME_TO_LEAVE_SEC &&
      !wasForTheBase(scene)
      ? {fight, afterAllySec}
      : null;
  },
  happened: (scene, {fight, afterAllySec}) =>
    `Your team had already lost ${counted(fight.alliesDeadBefore, 'hero', 'heroes')} for ${fight.enemiesDeadBefore || 'none'} when, ${afterAllySec} s later, ${scene.killer === null ? 'you died too' : killedYou(scene)}. The fight went ${score(fight)}.`,
  advice: () => [
    'Two heroes down means the fight is over. Leave at once: alive, you can still defend what they go for next.',
    'Do not go back for a teammate who is already caught; that turns a lost fight into a wipe.',
    'Pick your way out before a fight starts, so that leaving takes no thought.',
  ],
});
