import {heroAt} from '../../names';
import {advise, spell} from '../advice/advice';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathInLostFight: FindingWords<'death_in_lost_fight'> = {
  title: 'Died in a fight already lost',
  happened: (death, you) =>
    `You were ${death.allies} against ${death.enemies} when ${death.killer === null ? 'you died' : killedYou(death, you)}, ${death.afterAllySec} s after a teammate fell.`,
  advice(_, you, matchup) {
    const escape = matchup?.escape;
    const threat = matchup?.threats.find(
      ({danger, isPassive, isUltimate}) =>
        !isPassive &&
        !isUltimate &&
        ['hold', 'root', 'slow', 'silence'].includes(danger),
    );
    const chaser = matchup?.threats[0];
    const cover = matchup?.fightSpells.find(({does}) => does === 'disable');
    const [hero, theirs] = threat
      ? [heroAt(you, threat.player), spell(threat.spell)]
      : [];
    return [
      escape &&
        hero &&
        theirs &&
        advise`Two heroes down, leave with ${escape} before ${hero} can turn ${theirs} on you.`,
      escape &&
        advise`Keep ${escape} for the way out, and use it as the second teammate falls.`,
      cover &&
        chaser &&
        advise`Two heroes down, spend ${spell(cover.spell)} on ${heroAt(you, chaser.player)} to cover your retreat, not to fight on.`,
      hero &&
        theirs &&
        advise`You cannot outrun ${hero}'s ${theirs}: start leaving while it is still aimed at a teammate.`,
      chaser &&
        advise`Short-handed, you only feed ${heroAt(you, chaser.player)}'s ${spell(chaser.spell)}: break vision and teleport out.`,
      'Two heroes down, the fight is over: leave, and live to defend what they go for next.',
      'Do not go back for a teammate who is already caught; that turns a lost fight into a wipe.',
      'Pick your way out before a fight starts.',
    ];
  },
};
