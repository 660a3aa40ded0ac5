import {sayObjectives} from '../../objectives';
import {advise, spell} from '../advice/advice';
import type {FindingWords} from '../findingWords';

export const idleBuyback: FindingWords<'idle_buyback'> = {
  title: 'Bought back for nothing',
  happened: ({conceded, withinSec}) =>
    `You bought back, but no enemy died in the next ${withinSec} s and they still took ${sayObjectives(conceded)}.`,
  advice: (_, __, matchup) => [
    matchup?.fightSpells[0] &&
      advise`Buy back only with ${spell(matchup.fightSpells[0].spell)} ready and the numbers to fight; otherwise let the building go.`,
    'Buy back only when it gives your team the numbers to fight; otherwise let the building go.',
    'Ask who else has buyback before you spend yours.',
  ],
};
