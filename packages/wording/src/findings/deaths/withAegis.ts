import {clock, sentences} from '../../format';
import {heroAt} from '../../names';
import {advise, item, spell} from '../advice/advice';
import {survivingFight} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathWithAegis: FindingWords<'death_with_aegis'> = {
  title: 'Lost both lives',
  happened: (death, you) =>
    sentences(
      `You lost the Aegis from ${clock(death.aegisSec)}, and then ${death.killer === null ? 'your own life' : killedYou(death, you)}.`,
      sayOtherDeaths(death, you),
    ),
  advice(_, you, matchup) {
    const threat = matchup?.threats.find(
      ({danger, isPassive}) => danger === 'hold' && !isPassive,
    );
    return [
      matchup?.own.items.includes('black_king_bar') &&
        advise`The Aegis revives you where you fell: keep ${item('black_king_bar')} for the second life.`,
      threat &&
        advise`The Aegis revives you into ${heroAt(you, threat.player)}'s ${spell(threat.spell)}: spend the first life only where your team can stand over you.`,
      ...survivingFight(matchup, you),
      'The Aegis revives you where you fell: spend it only where your team can stand over you.',
      'Once the Aegis is spent the push is over: back off with whatever you took.',
    ];
  },
};
