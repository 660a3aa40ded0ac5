import {score} from '../../format';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathOutnumbered: FindingWords<'death_outnumbered'> = {
  title: 'Fought outnumbered',
  happened: (death, you) =>
    `${killedYou(death, you)} in a fight that began with ${death.allies} of your heroes alive against ${death.enemies}, and went ${score(death.fight)}.`,
  advice: () => [
    'Check the death timers before you step up. With fewer heroes alive, give up the ground or the tower and wait.',
    'While a teammate is dead, push out a far lane instead of standing where they can start on you.',
  ],
};
