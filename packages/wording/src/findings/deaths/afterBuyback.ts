import {heroAt} from '../../names';
import {advise, spell} from '../advice/advice';
import {survivingFight} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathAfterBuyback: FindingWords<'death_after_buyback'> = {
  title: 'Died after buying back',
  happened: (death, you) =>
    `${killedYou(death, you)} ${death.timeSec - death.buybackSec} s after your buyback.`,
  advice(_, you, matchup) {
    const threat = matchup?.threats.find(
      ({isPassive, danger}) =>
        !isPassive && ['hold', 'silence', 'root', 'burst'].includes(danger),
    );
    return [
      threat &&
        advise`After a buyback you have no third life: stay back until ${heroAt(you, threat.player)} has used ${spell(threat.spell)} on someone else.`,
      ...survivingFight(matchup, you),
      'After a buyback you have no third life. Come back to the edge of the fight and let a teammate go first.',
      'Buy back together with your teammates: one hero returning alone just dies twice.',
    ];
  },
};
