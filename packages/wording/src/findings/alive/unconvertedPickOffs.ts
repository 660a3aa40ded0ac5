import {clock} from '../../format';
import {heroList} from '../../names';
import type {FindingWords} from '../findingWords';

export const unconvertedPickOffs: FindingWords<'unconverted_pick_offs'> = {
  title: 'Nothing taken with two of them dead',
  happened: ({dead, timeSec, withinSec}, you) =>
    `${heroList(you, dead)} were dead together at ${clock(timeSec)}, and you were alive. Your team took no building or Roshan in the next ${withinSec} s.`,
  advice: () => [
    'Two kills without a fight are as good as a won one. Group at once, on Roshan or on the tower with creeps nearest to it.',
    'Hunt on the side of the map where a kill opens something: near Roshan, or behind a pushed lane.',
  ],
};
