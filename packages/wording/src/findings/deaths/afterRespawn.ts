import {sentences} from '../../format';
import {avoidingCatch} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathAfterRespawn: FindingWords<'death_after_respawn'> = {
  title: 'Died again straight away',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} soon after you respawned.`,
      sayOtherDeaths(death, you),
    ),
  advice: (_, you, matchup) => [
    ...avoidingCatch(matchup, you),
    'Their heroes are still on the map when you respawn: go to the side that they have left.',
    'Do not teleport into a fight that has already started.',
  ],
};
