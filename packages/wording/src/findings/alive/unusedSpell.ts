import {spellNameOf} from '@gma/analysis';
import {score} from '../../format';
import type {FindingWords} from '../findingWords';

export const unusedSpell: FindingWords<'unused_spell'> = {
  title: 'A key spell left uncast',
  happened: fight =>
    `You survived a fight that went ${score(fight)} without casting ${spellNameOf(fight.spell)}.`,
  advice: ({spell}) => [
    `Stand in range for ${spellNameOf(spell)} before the fight starts.`,
  ],
};
