import {LANING_ENDS_SEC} from '../../study/lanes';
import {deathDetector} from './deathDetector';

const STRAIGHT_BACK_SEC = 60;

export const deathAfterRespawn = deathDetector({
  kind: 'death_after_respawn',
  // A base under siege has to be defended straight from the fountain.
  judge: ({previous, timeSec, underSiege}) =>
    previous &&
    !underSiege &&
    !previous.boughtBack &&
    timeSec >= LANING_ENDS_SEC &&
    timeSec - previous.backAtSec <= STRAIGHT_BACK_SEC
      ? {previousSec: previous.timeSec}
      : null,
});
