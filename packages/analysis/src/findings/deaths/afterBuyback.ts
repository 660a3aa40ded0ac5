import {deathDetector} from './deathDetector';

export const SAME_PUSH_SEC = 90;

export const deathAfterBuyback = deathDetector({
  kind: 'death_after_buyback',
  judge: ({previous, timeSec}) =>
    previous?.boughtBack && timeSec - previous.backAtSec <= SAME_PUSH_SEC
      ? {buybackSec: previous.backAtSec}
      : null,
});
