import {clock, sentences} from '../../format';
import {company, deathDetector, killedYou} from './deathDetector';

export const SAME_PUSH_SEC = 90;

export const deathAfterBuyback = deathDetector({
  kind: 'death_after_buyback',
  title: 'Died after buying back',
  judge: ({previous, timeSec}) =>
    previous?.boughtBack && timeSec - previous.backAtSec <= SAME_PUSH_SEC
      ? {buybackSec: previous.backAtSec}
      : null,
  happened: (scene, {buybackSec}) =>
    sentences(
      `${killedYou(scene)} ${scene.timeSec - buybackSec} s after your buyback at ${clock(buybackSec)}.`,
      company(scene),
    ),
  advice: () => [
    'After a buyback you have no third life, and a longer timer. Come back to the edge of the fight and let a teammate go first.',
    'Buy back together with your teammates: one hero returning alone just dies twice.',
  ],
});
