import {clock, sentences} from '../../format';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {company, deathDetector, killedYou} from './deathDetector';

const STRAIGHT_BACK_SEC = 60;

export const deathAfterRespawn = deathDetector({
  kind: 'death_after_respawn',
  title: 'Died again straight away',
  // A base under siege has to be defended straight from the fountain.
  judge: ({previous, timeSec, underSiege}) =>
    previous &&
    !underSiege &&
    !previous.boughtBack &&
    timeSec >= LANING_ENDS_SEC &&
    timeSec - previous.backAtSec <= STRAIGHT_BACK_SEC
      ? {previousSec: previous.timeSec}
      : null,
  happened: (scene, {previousSec}) =>
    sentences(
      `${killedYou(scene)} within a minute of your return from the death at ${clock(previousSec)}.`,
      company(scene),
    ),
  advice: ({fight}) => [
    fight !== null &&
      'Fresh from the fountain, check that your team is gathered and has its spells before you join a fight.',
    'Their heroes are still on the map when you respawn. Go to the side that they have left, or wait for your team.',
    'Use the death timer to choose a safe place to go next, and do not teleport into a fight that has already started.',
  ],
});
