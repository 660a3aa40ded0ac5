import {sentences} from '../../format';
import {isUntraded, type DeathScene} from '../../study/deathScenes';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {company, deathDetector, killedYou} from './deathDetector';

const WELL_AHEAD = 0.7;
const WELL_BEHIND = 0.3;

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
  title: 'Picked off',
  judge: scene => (isPickOff(scene) ? {} : null),
  happened: scene =>
    sentences(
      `${killedYou(scene)} with ${scene.alliesLost.length < 2 ? 'no teamfight on and ' : ''}nothing taken in return.`,
      company(scene),
    ),
  advice: (
    {wasTopEarner, chanceBefore, conceded, followedAlly, killer},
    {support},
  ) => [
    conceded.some(taken => taken.kind === 'roshan') &&
      'While Roshan is up, one death can hand him over. Stay within reach of your team until he has fallen.',
    followedAlly &&
      'When a teammate is caught and you cannot turn it, leave: one death is cheaper than two.',
    wasTopEarner &&
      'You had earned the most gold on your team, so you were the kill they wanted. Farm on your own side until you can see their catch.',
    chanceBefore >= WELL_AHEAD &&
      'You were well ahead, and a lone kill is their only way back. Move with a teammate when you cross the river.',
    chanceBefore <= WELL_BEHIND &&
      'From behind, the dark parts of the map are theirs. Stay where you have vision or a tower behind you.',
    support &&
      'Ward and push waves only when you can see most of their team, or with a core beside you.',
    killer !== null &&
      `Know where ${killer} is before you show on a wave; if you do not, assume they are coming for you.`,
    'Count the enemies on the map before each wave or camp. With three missing, step back towards your team.',
  ],
});
