import {sayObjective} from '../../objectives';
import {advise, spell} from '../advice/advice';
import type {FindingWords} from '../findingWords';

export const freeBuilding: FindingWords<'free_building'> = {
  title: 'Gave up a building',
  happened: building =>
    `They took ${sayObjective(building)}${building.ownLane ? ', in your lane,' : ''} with all five of you alive and nothing traded.`,
  advice({ownLane}, {support}, matchup) {
    const disable = matchup?.fightSpells.find(({does}) => does === 'disable');
    const isSplitter = matchup?.jobs.some(
      job => job === 'split_pusher' || job === 'pusher',
    );
    return [
      isSplitter &&
        'Your hero takes towers fast: when they group on one of yours, take one of theirs.',
      disable &&
        advise`A tower is your best ground to fight on: call the teleports, and open with ${spell(disable.spell)}.`,
      ownLane &&
        'Before you leave your lane, push the wave out, or ask someone to hold it.',
      support
        ? 'Clear the wave from behind the tower: no creeps, no push.'
        : 'When they group on a tower, choose at once: teleport to defend it, or take one of theirs.',
      'Keep the lanes pushed out, so that they show long before they reach a building.',
    ];
  },
};
