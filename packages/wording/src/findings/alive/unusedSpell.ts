import {spellNameOf} from '@gma/analysis';
import {percent, score} from '../../format';
import {heroAt} from '../../names';
import {advise, spell} from '../advice/advice';
import {playing} from '../advice/heroLines';
import type {FindingWords} from '../findingWords';

export const unusedSpell: FindingWords<'unused_spell'> = {
  title: 'A key spell left uncast',
  happened: (fight, you) =>
    `You survived a ${score(fight)} fight, casting other spells but not ${spellNameOf(fight.spell)}, which ${heroAt(you, you.player)} players cast in ${percent(fight.usualRate)} of fights.`,
  advice: ({spell: key}, _, matchup) => [
    ...(matchup
      ? playing(matchup.own, 'fight', ({spells}) => spells[0] === key)
      : []),
    advise`Get in range for ${spell(key)} as the fight starts, instead of saving it for a better moment.`,
    'Cast the spell that matters most first.',
  ],
};
