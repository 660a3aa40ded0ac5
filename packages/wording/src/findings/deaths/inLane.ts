import {ordinal, sentences} from '../../format';
import {heroAt} from '../../names';
import type {FindingWords} from '../findingWords';
import {killedYou, sayOtherDeaths} from './phrases';

export const deathInLane: FindingWords<'death_in_lane'> = {
  title: 'Died during laning',
  happened(death, you) {
    const {killer, nth, wasOpponent, fromAnotherLane} = death;
    const who = wasOpponent
      ? 'your lane opponent'
      : fromAnotherLane && 'from another lane';
    const opening =
      who && killer !== null
        ? `${heroAt(you, killer)}, ${who}, killed you`
        : `${killedYou(death, you)} during laning`;
    return sentences(
      `${opening}${nth > 1 ? `: already your ${ordinal(nth)} death` : ''}.`,
      sayOtherDeaths(death, you),
    );
  },
  advice: ({killer, fight, nth, fromAnotherLane}, you) => [
    fight !== null &&
      'An early skirmish goes to the side that brings more heroes. Count who can arrive before you join one or stay in it.',
    fromAnotherLane &&
      'When an enemy from another lane is off the map, play next to your tower until they show.',
    nth > 1 &&
      'Each death leaves them stronger for the next try. After one, buy regeneration and give up the creeps you cannot reach safely.',
    you.support &&
      'Trade hits only from full health, and from the side of the lane where both of them cannot reach you.',
    killer !== null &&
      `Stay above half health against ${heroAt(you, killer)}, and step back each time they gain a level before you.`,
    'Pull the wave towards your tower instead of walking past it for a last hit.',
  ],
};

export const deathBeforeLanes: FindingWords<'death_before_lanes'> = {
  title: 'Died before the lanes began',
  happened: (death, you) =>
    sentences(
      `${killedYou(death, you)} before the lanes had begun.`,
      sayOtherDeaths(death, you),
    ),
  advice: () => [
    'A bounty rune is worth less than a death: contest it only when you have the numbers.',
  ],
};
