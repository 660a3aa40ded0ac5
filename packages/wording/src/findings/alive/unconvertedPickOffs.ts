import {heroList} from '../../names';
import {converting} from '../advice/converting';
import type {FindingWords} from '../findingWords';

export const unconvertedPickOffs: FindingWords<'unconverted_pick_offs'> = {
  title: 'Nothing taken with two of them dead',
  happened: ({dead, withinSec}, you) =>
    `${heroList(you, dead)} were dead, but your team took no building or Roshan in the next ${withinSec} s.`,
  advice: converting,
};
