import {sayObjective} from '../../objectives';
import type {FindingWords} from '../findingWords';

export const freeBuilding: FindingWords<'free_building'> = {
  title: 'Gave up a building',
  happened: building =>
    `They took ${sayObjective(building)} with all five of you alive, no fight and nothing traded for it. That is on the whole team.`,
  advice: (_, {support}) => [
    support
      ? 'Clear the wave from behind the tower with your spells: no creeps, no push.'
      : 'When they group on a tower, choose at once: teleport to defend it, or push the opposite lane and take one of theirs.',
    'Keep the lanes pushed out, so that they have to show themselves long before they reach a building.',
  ],
};
