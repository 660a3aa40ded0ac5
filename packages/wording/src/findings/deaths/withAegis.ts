import {clock, sentences} from '../../format';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathWithAegis: FindingWords<'death_with_aegis'> = {
  title: 'Lost both lives',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} although you had taken the Aegis at ${clock(death.aegisSec)}, so both lives were gone.`,
      sayOtherDeaths(death, you),
    ),
  advice: () => [
    'The Aegis revives you where you fell. Spend the first life only where your team can stand over you, and keep your escape for the second.',
    'Once the Aegis is spent the push is over: back off with whatever you took.',
  ],
};
