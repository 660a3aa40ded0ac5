import {ordinal, sentences} from '../../format';
import {heroAt} from '../../names';
import {advise, spell} from '../advice/advice';
import {survivingLane} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathInLane: FindingWords<'death_in_lane'> = {
  title: 'Died during laning',
  happened(death, you) {
    const {killer, nth, fromAnotherLane, fight, enemiesLost} = death;
    const untraded = !fight && enemiesLost.length === 0;
    const opening =
      fromAnotherLane && killer !== null
        ? `${heroAt(you, killer)}, from another lane, killed you`
        : killedYou(death, you);
    return sentences(
      `${opening}${untraded ? ' with no kill in return' : ''}${nth !== null && nth > 2 ? `: your ${ordinal(nth)} death` : ''}.`,
      sayOtherDeaths(death, you),
    );
  },
  advice({fight, nth, fromAnotherLane}, you, matchup) {
    return [
      ...(matchup
        ? survivingLane(matchup, you, fromAnotherLane, fight !== null)
        : []),
      fight !== null &&
        'An early skirmish goes to the side that brings more heroes: count them before you join.',
      fromAnotherLane &&
        'When an enemy from another lane is missing, play next to your tower until they show.',
      nth !== null &&
        nth > 1 &&
        'Each death leaves them stronger: buy regeneration, and give up the creeps that you cannot reach safely.',
      you.support &&
        'Trade hits only from full health, and where both of them cannot reach you.',
      'Stay above half health, and step back each time they gain a level before you.',
      'Pull the wave towards your tower instead of walking past it.',
    ];
  },
};

export const deathBeforeLanes: FindingWords<'death_before_lanes'> = {
  title: 'Died before the lanes began',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} before the creeps had met.`,
      sayOtherDeaths(death, you),
    ),
  advice({fight}, you, matchup) {
    const threat = matchup?.threats.find(({danger}) =>
      ['hold', 'root', 'slow'].includes(danger),
    );
    const [hero, theirs] = threat
      ? [heroAt(you, threat.player), spell(threat.spell)]
      : [];
    return [
      hero &&
        theirs &&
        (fight
          ? advise`With ${hero}'s ${theirs}, nobody walks out of a level-one brawl: give up the rune unless you have more heroes.`
          : advise`${hero}'s ${theirs} sets up a kill at level one: go to a rune only with your team.`),
      'A bounty rune is worth less than a death: contest it only when you have the numbers.',
    ];
  },
};
