import {spellNameOf} from '@gma/analysis';
import {score} from '../../format';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathSpellUncast: FindingWords<'death_spell_uncast'> = {
  title: 'Died with a key spell uncast',
  happened: (death, you) =>
    `${killedYou(death, you)} in a fight that went ${score(death.fight)}, and you never cast ${spellNameOf(death.spell)}.`,
  advice: ({spell}) => [
    `Cast ${spellNameOf(spell)} before your other spells, while you still can.`,
  ],
};
