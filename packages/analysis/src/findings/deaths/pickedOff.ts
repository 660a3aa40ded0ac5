import {isUntraded, type DeathScene} from '../../study/deathScenes';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {deathDetector} from './deathDetector';

function isPickOff(scene: DeathScene): boolean {
  return (
    scene.timeSec >= LANING_ENDS_SEC &&
    scene.fight === null &&
    scene.nearFight === null &&
    !scene.underSiege &&
    isUntraded(scene)
  );
}

export const deathPickedOff = deathDetector({
  kind: 'death_picked_off',
  judge: scene => (isPickOff(scene) ? {} : null),
});
