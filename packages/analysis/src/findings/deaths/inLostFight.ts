import {otherSide} from '../../match/sides';
import {wasForTheBase} from '../../study/deathScenes';
import {outlookAt} from '../../study/outlook';
import {teamPriceOf} from '../../study/price';
import {aliveAt} from '../../study/replay';
import {deathDetector} from './deathDetector';

const MIN_DEFICIT = 2;
/** Dying sooner than this after a teammate left no time to run. */
const TIME_TO_LEAVE_SEC = 5;

export const deathInLostFight = deathDetector({
  kind: 'death_in_lost_fight',
  judge(scene, view) {
    const {fight, timeSec} = scene;
    const afterAllySec = fight?.secAfterAlly ?? 0;
    if (
      !fight ||
      fight.alliesDeadBefore - fight.enemiesDeadBefore < MIN_DEFICIT ||
      afterAllySec < TIME_TO_LEAVE_SEC ||
      wasForTheBase(scene)
    ) {
      return null;
    }
    // Buybacks can put a fight back in the balance, and a team that is far ahead can win one short-handed.
    const allies = aliveAt(view.replay, view.side, timeSec - 1);
    const enemies = aliveAt(view.replay, otherSide(view.side), timeSec - 1);
    return enemies - allies >= MIN_DEFICIT &&
      outlookAt(teamPriceOf(view, timeSec).wpBefore) !== 'ahead'
      ? {fight, afterAllySec, allies, enemies}
      : null;
  },
});
