import {sentences} from '../../format';
import {heroAt} from '../../names';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathPickedOff: FindingWords<'death_picked_off'> = {
  title: 'Picked off',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} with ${death.alliesLost.length < 2 ? 'no teamfight on and ' : ''}nothing taken in return.`,
      sayOtherDeaths(death, you),
    ),
  advice: ({wasTopEarner, outlook, conceded, followedAlly, killer}, you) => [
    conceded.some(taken => taken.kind === 'roshan') &&
      'While Roshan is up, one death can hand him over. Stay within reach of your team until he has fallen.',
    followedAlly &&
      'When a teammate is caught and you cannot turn it, leave: one death is cheaper than two.',
    wasTopEarner &&
      'You had earned the most gold on your team, so you were the kill they wanted. Farm on your own side until you can see their catch.',
    outlook === 'ahead' &&
      'You were well ahead, and a lone kill is their only way back. Move with a teammate when you cross the river.',
    outlook === 'behind' &&
      'From behind, the dark parts of the map are theirs. Stay where you have vision or a tower behind you.',
    you.support &&
      'Ward and push waves only when you can see most of their team, or with a core beside you.',
    killer !== null &&
      `Know where ${heroAt(you, killer)} is before you show on a wave; if you do not, assume they are coming for you.`,
    'Count the enemies on the map before each wave or camp. With three missing, step back towards your team.',
  ],
};
