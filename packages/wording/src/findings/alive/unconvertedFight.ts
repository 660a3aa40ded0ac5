import {clock} from '../../format';
import {heroList} from '../../names';
import type {FindingWords} from '../findingWords';

export const unconvertedFight: FindingWords<'unconverted_fight'> = {
  title: 'Nothing taken after a won fight',
  happened: (opening, you) =>
    `The fight at ${clock(opening.fightSec)} left ${heroList(you, opening.dead)} dead, but your team took nothing in the next ${opening.withinSec} s.`,
  advice: (_, {support}) => [
    support
      ? 'Ping the nearest tower or Roshan as the last kill lands, and walk there: someone has to call it.'
      : 'With two or more enemies dead, walk to the nearest tower or Roshan before any camp.',
    'Push the lanes out before you fight, so that a win leaves creeps at a tower.',
    'Heal on the way instead of going home: their timers are the only window you get.',
  ],
};
