import {sentences} from '../../format';
import {survivingFight} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathInSiege: FindingWords<'death_in_siege'> = {
  title: 'Died as they broke the base',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} during their push into your base.`,
      sayOtherDeaths(death, you),
    ),
  advice: (_, you, matchup) => [
    ...survivingFight(matchup, you),
    'Defend from behind your buildings, and step up only with the whole team.',
    'If you cannot hold a building, let it go and stay alive for the next.',
  ],
};
