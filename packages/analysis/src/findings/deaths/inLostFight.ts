import {wasForTheBase} from '../../study/deathScenes';
import {deathDetector} from './deathDetector';

const MIN_DEFICIT = 2;
/** Dying sooner than this after a teammate left no time to run. */
const TIME_TO_LEAVE_SEC = 5;

export const deathInLostFight = deathDetector({
  kind: 'death_in_lost_fight',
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
});
