import {spellNameOf} from '@gma/analysis';
import {percent, score} from '../../format';
import {heroAt} from '../../names';
import {advise, spell} from '../advice/advice';
import {sayCounter} from '../advice/counters';
import {playing} from '../advice/heroLines';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathSpellUncast: FindingWords<'death_spell_uncast'> = {
  title: 'Died with a key spell uncast',
  happened: (death, you) =>
    `${killedYou(death, you)} in a ${score(death.fight)} fight. You cast other spells but not ${spellNameOf(death.spell)}, which ${heroAt(you, you.player)} players cast in ${percent(death.usualRate)} of such fights.`,
  advice: ({spell: key}, you, matchup) => [
    ...(matchup?.threats ?? [])
      .filter(
        ({counter}) => counter?.defence === key && counter.result !== 'fails',
      )
      .map(threat =>
        sayCounter(threat, heroAt(you, threat.player), 'fight', false),
      ),
    ...(matchup
      ? playing(matchup.own, 'fight', ({spells}) => spells[0] === key)
      : []),
    advise`Go into a fight only with ${spell(key)} ready, and use it before you are too low to act.`,
    'Cast that spell before the others: once the first stun lands, you may get no second chance.',
  ],
};
