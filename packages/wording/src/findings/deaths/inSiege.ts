import {sentences} from '../../format';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathInSiege: FindingWords<'death_in_siege'> = {
  title: 'Died as they broke the base',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} while they were taking buildings in your base.`,
      sayOtherDeaths(death, you),
    ),
  advice: () => [
    'Defend from behind your buildings, and step up only with the whole team. If you cannot hold one, let it go and stay alive for the next.',
    'In a siege, clear their creeps from range and wait for one of them to come too far.',
  ],
};
