import {isUntraded} from '../../study/deathScenes';
import {deathDetector} from './deathDetector';

export const deathBadTrade = deathDetector({
  kind: 'death_bad_trade',
  judge: scene => (scene.fight === null && !isUntraded(scene) ? {} : null),
});
