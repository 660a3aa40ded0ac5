import {heroAt} from '../../names';
import {advise, spell} from '../advice/advice';
import type {FindingWords} from '../findingWords';

export const stolenAegis: FindingWords<'stolen_aegis'> = {
  title: 'The Aegis was stolen',
  happened: ({thief}, you) =>
    `Your team killed Roshan, but ${heroAt(you, thief)} took the Aegis.`,
  advice({thief}, you, matchup) {
    const disable = matchup?.fightSpells.find(({does}) => does === 'disable');
    return [
      disable &&
        advise`As Roshan gets low, watch the entrance and keep ${spell(disable.spell)} for ${heroAt(you, thief)}.`,
      advise`While ${heroAt(you, thief)} is alive and unseen, stop with Roshan low and clear the pit before you finish him.`,
      'Agree who takes the Aegis, and have them stand on Roshan as he dies.',
    ];
  },
};
