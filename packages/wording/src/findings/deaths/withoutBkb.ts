import {heroAt} from '../../names';
import {advise, item, spell} from '../advice/advice';
import {sayCounter} from '../advice/counters';
import {goesFirst, survivingFight} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou, inFight} from './phrases';

const BKB = 'black_king_bar';

export const deathWithoutBkb: FindingWords<'death_without_bkb'> = {
  title: 'Died without using BKB',
  happened: (death, you, matchup) =>
    `${killedYou(death, you)} ${inFight(death.fight, matchup)}, with your BKB unused.`,
  advice(_, you, matchup) {
    const threats = matchup?.threats ?? [];
    const [first, second] = threats.filter(
      ({counter}) => counter?.defence === BKB && counter.result === 'stops',
    );
    const piercing = threats.find(
      ({counter, danger}) => danger === 'hold' && counter?.result === 'fails',
    );
    const goesThrough =
      piercing &&
      sayCounter(
        piercing,
        heroAt(you, piercing.player),
        'fight',
        matchup !== null && goesFirst(matchup),
      );
    return [
      piercing?.player === matchup?.killer?.player && goesThrough,
      first &&
        second &&
        advise`They cast ${spell(first.spell)} and ${spell(second.spell)}, and ${item(BKB)} stops both: press it before you are in their range.`,
      first &&
        (first.danger === 'hold'
          ? advise`Once ${heroAt(you, first.player)}'s ${spell(first.spell)} lands you cannot press ${item(BKB)}: have it on before you step in.`
          : advise`${item(BKB)} stops ${heroAt(you, first.player)}'s ${spell(first.spell)}: press it as that comes, not at low health.`),
      piercing &&
        advise`You cannot press ${item(BKB)} under ${heroAt(you, piercing.player)}'s ${spell(piercing.spell)}: have it on first, to blunt the spells that follow.`,
      advise`Press ${item(BKB)} as you commit; if it is on cooldown, sit the fight out.`,
      ...survivingFight(matchup, you),
      'If you are disabled from the start, stand where you cannot be jumped first.',
    ];
  },
};
