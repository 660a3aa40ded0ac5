import {clock, sentences} from '../../format';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {company, deathDetector, killedYou} from './deathDetector';

const STRAIGHT_BACK_SEC = 60;

export const deathAfterRespawn = deathDetector({
  kind: 'death_after_respawn',
  title: 'Died again straight away',
  judge: ({previous, timeSec}) =>
    previous &&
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
  advice: () => [
    'Whatever killed you is still there when you respawn. Go to the other side of the map, or wait for your team.',
    'Use the death timer to choose a safe place to go next, and do not teleport into a fight that has already started.',
  ],
});
