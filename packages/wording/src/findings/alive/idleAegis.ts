import {clock} from '../../format';
import type {FindingWords} from '../findingWords';

export const idleAegis: FindingWords<'idle_aegis'> = {
  title: 'An Aegis that bought nothing',
  happened: ({takenSec}) =>
    `You took the Aegis at ${clock(takenSec)}. In the time that it lasts, your team took no building and won no fight.`,
  advice: () => [
    'An Aegis is a timer. Push out the lanes in its first minute, then walk at a tower with your team and make them fight you.',
    'If your team is not ready to use it, take their jungle and outer towers with it instead of farming your own.',
  ],
};
