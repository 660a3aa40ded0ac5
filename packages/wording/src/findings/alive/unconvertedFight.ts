import {clock, score} from '../../format';
import type {FindingWords} from '../findingWords';

export const unconvertedFight: FindingWords<'unconverted_fight'> = {
  title: 'Nothing taken after a won fight',
  happened: fight =>
    `The fight at ${clock(fight.fightSec)} went ${score(fight)} and left ${fight.allies} of your heroes alive, you among them, against ${fight.enemies || 'none'}. Your team took no building or Roshan within ${fight.withinSec} s of its last kill.`,
  advice: (_, {support}) => [
    support
      ? 'Ping the nearest tower or Roshan as the last kill lands, and walk there: someone has to call it.'
      : 'With two or more enemies dead, walk to the nearest tower or Roshan before any camp.',
    'Push the lanes out before you fight, so that a win leaves creeps at a tower.',
    'Heal on the way instead of going home: their timers are the only window you get.',
  ],
};
