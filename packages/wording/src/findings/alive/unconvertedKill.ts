import {heroList} from '../../names';
import {converting} from '../advice/converting';
import type {FindingWords} from '../findingWords';

export const unconvertedKill: FindingWords<'unconverted_kill'> = {
  title: 'Nothing taken with their core dead',
  happened: ({dead, withinSec}, you) =>
    `${heroList(you, dead)} was dead and all five of you alive, but your team took no building or Roshan within ${withinSec} s.`,
  advice: converting,
};
