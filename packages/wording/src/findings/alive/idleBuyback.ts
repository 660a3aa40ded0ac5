import {sayObjectives} from '../../objectives';
import type {FindingWords} from '../findingWords';

export const idleBuyback: FindingWords<'idle_buyback'> = {
  title: 'Bought back for nothing',
  happened: ({conceded, withinSec}) =>
    `You bought back, but no enemy died in the next ${withinSec} s and they still took ${sayObjectives(conceded)}.`,
  advice: () => [
    'Buy back when it gives your team the numbers to fight. If it does not, let the building go and keep the gold for the next push.',
    'Ask who else has buyback before you spend yours.',
  ],
};
