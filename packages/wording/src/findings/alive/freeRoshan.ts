import {chance, sentences} from '../../format';
import type {FindingWords} from '../findingWords';

export const freeRoshan: FindingWords<'free_roshan'> = {
  title: 'Gave up Roshan',
  happened: ({chanceBefore, hadNoWard}) =>
    sentences(
      `They took Roshan without a fight or a trade, with all five of you alive and the game at ${chance(chanceBefore)}. That is on the whole team.`,
      hadNoWard && 'You had placed no observer in the six minutes before.',
    ),
  advice: (_, {support}) => [
    support
      ? 'While Roshan is up, keep one observer on the way to the pit, and scan it when they all vanish.'
      : 'When they all vanish and Roshan is up, check the pit, or hit a tower at once so that he costs them something.',
    'Note the time of each Roshan kill, and play on that side of the map when he is due.',
  ],
};
