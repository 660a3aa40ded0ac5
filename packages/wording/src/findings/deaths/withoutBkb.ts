import {clock, score} from '../../format';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathWithoutBkb: FindingWords<'death_without_bkb'> = {
  title: 'Died without using BKB',
  happened: (death, you) =>
    `${killedYou(death, you)} in a fight that went ${score(death.fight)}, and you never used the BKB you had bought at ${clock(death.boughtSec)}.`,
  advice: () => [
    'If it was ready, press it as you commit, not at low health. If you were stunned from the start, stand where you cannot be jumped first.',
    'A BKB saved for later is worth nothing on a dead hero: use it on the first spell aimed at you.',
    'If BKB is on cooldown, say so and sit the fight out until it is back.',
  ],
};
