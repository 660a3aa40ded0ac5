import {sentences} from '../../format';
import {heroAt} from '../../names';
import {advise, spell} from '../advice/advice';
import type {FindingWords} from '../findingWords';

export const freeRoshan: FindingWords<'free_roshan'> = {
  title: 'Gave up Roshan',
  happened: ({hadNoWard, aegisHolder}, you) =>
    sentences(
      `They took Roshan${aegisHolder === null ? '' : ` for ${heroAt(you, aegisHolder)}`} with all five of you alive, and no fight or trade.`,
      hadNoWard && 'You had placed no observer in six minutes.',
    ),
  advice({fastKiller}, you, matchup) {
    const disable = matchup?.fightSpells.find(({does}) => does === 'disable');
    return [
      fastKiller &&
        advise`${heroAt(you, fastKiller.player)}'s ${spell(fastKiller.spell)} kills Roshan fast: check the pit whenever ${heroAt(you, fastKiller.player)} is missing.`,
      disable &&
        advise`They are bunched and hurt in the pit: when they all vanish, smoke there and open with ${spell(disable.spell)}.`,
      you.support
        ? 'While Roshan is up, keep an observer on the way to the pit, and scan it when they all vanish.'
        : 'When they all vanish and Roshan is up, check the pit, or hit a tower at once.',
      'Note the time of each Roshan kill, and play on that side of the map when he is due.',
    ];
  },
};
