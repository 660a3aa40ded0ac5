import {sentences} from '../../format';
import {avoidingCatch} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathPickedOff: FindingWords<'death_picked_off'> = {
  title: 'Picked off',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} with nothing taken in return.`,
      sayOtherDeaths(death, you),
    ),
  advice: ({wasTopEarner, outlook, conceded, followedAlly}, you, matchup) => [
    ...avoidingCatch(matchup, you),
    conceded.some(taken => taken.kind === 'roshan') &&
      'While Roshan is up, one death can hand him over: stay within reach of your team.',
    followedAlly && 'When a teammate is caught and you cannot turn it, leave.',
    wasTopEarner &&
      'As the richest hero on your team, farm on your own side until you can see their catch.',
    outlook === 'ahead' &&
      'From ahead, a lone kill is their way back: cross the river only with a teammate.',
    outlook === 'behind' &&
      'From behind, stay where you have vision or a tower behind you.',
    you.support &&
      'Ward and push waves only when you can see most of their team, or with a core beside you.',
    'Count the enemies on the map before each wave or camp. With three missing, step back.',
  ],
};
