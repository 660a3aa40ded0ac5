import {clock, sentences} from '../../format';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathAfterRespawn: FindingWords<'death_after_respawn'> = {
  title: 'Died again straight away',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} within a minute of your return from the death at ${clock(death.previousSec)}.`,
      sayOtherDeaths(death, you),
    ),
  advice: ({fight}) => [
    fight !== null &&
      'Fresh from the fountain, check that your team is gathered and has its spells before you join a fight.',
    'Their heroes are still on the map when you respawn. Go to the side that they have left, or wait for your team.',
    'Use the death timer to choose a safe place to go next, and do not teleport into a fight that has already started.',
  ],
};
