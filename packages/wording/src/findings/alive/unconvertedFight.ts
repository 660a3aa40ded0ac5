import {clock, spelled} from '../../format';
import {heroList} from '../../names';
import {converting} from '../advice/converting';
import type {FindingWords} from '../findingWords';

export const unconvertedFight: FindingWords<'unconverted_fight'> = {
  title: 'Nothing taken after a won fight',
  happened: ({fightSec, dead, withinSec}, you) =>
    `After the fight at ${clock(fightSec)}, ${dead.length > 3 ? `${spelled(dead.length)} of them` : heroList(you, dead)} were dead, but your team took no building or Roshan within ${withinSec} s.`,
  advice: converting,
};
