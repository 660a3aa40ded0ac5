import {score} from '../../format';
import {heroAt} from '../../names';
import {advise, spell} from '../advice/advice';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathOutnumbered: FindingWords<'death_outnumbered'> = {
  title: 'Fought outnumbered',
  happened: (death, you) =>
    `${killedYou(death, you)} in a ${score(death.fight)} fight that began with ${death.allies} alive against ${death.enemies}.`,
  advice(_, you, matchup) {
    const threat = matchup?.threats.find(
      ({danger, isPassive}) => danger === 'hold' && !isPassive,
    );
    const ultimate = matchup?.ultimates[0];
    const own = matchup?.fightSpells[0];
    return [
      ultimate &&
        advise`Short-handed against ${spell(ultimate)}, give up the ground and wait for the respawn.`,
      threat &&
        advise`While a teammate is dead, stay beyond ${heroAt(you, threat.player)}'s ${spell(threat.spell)}: it forces a fight that you cannot win.`,
      own &&
        advise`Wait for the respawn, and keep ${spell(own.spell)} for a fight on even numbers.`,
      'Check the death timers before you step up: with fewer heroes alive, give up the ground.',
      'While a teammate is dead, push out a far lane instead of standing where they can start on you.',
    ];
  },
};
