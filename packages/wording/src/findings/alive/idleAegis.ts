import {clock} from '../../format';
import {advise, spell} from '../advice/advice';
import {playing} from '../advice/heroLines';
import type {FindingWords} from '../findingWords';

export const idleAegis: FindingWords<'idle_aegis'> = {
  title: 'An Aegis that bought nothing',
  happened: ({takenSec}) =>
    `Your Aegis from ${clock(takenSec)} brought no building and no won fight.`,
  advice: (_, __, matchup) => [
    ...(matchup
      ? playing(
          matchup.own,
          'lead',
          ({aim}) => aim === 'buildings' || aim === 'high_ground',
        )
      : []),
    matchup?.fightSpells[0] &&
      advise`An Aegis is a timer: push the lanes out, then hit a tower with ${spell(matchup.fightSpells[0].spell)} ready for the defenders.`,
    'An Aegis is a timer: push the lanes out, then walk at a tower with your team.',
    'If your team is not ready, take their jungle with the Aegis instead of farming your own.',
  ],
};
