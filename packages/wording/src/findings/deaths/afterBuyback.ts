import {clock, sentences} from '../../format';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathAfterBuyback: FindingWords<'death_after_buyback'> = {
  title: 'Died after buying back',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} ${death.timeSec - death.buybackSec} s after your buyback at ${clock(death.buybackSec)}.`,
      sayOtherDeaths(death, you),
    ),
  advice: () => [
    'After a buyback you have no third life, and a longer timer. Come back to the edge of the fight and let a teammate go first.',
    'Buy back together with your teammates: one hero returning alone just dies twice.',
  ],
};
